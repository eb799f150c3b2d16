import Joi from 'joi';
import { boolean, count, id, instant, integer, string } from './fields';
import { patient } from './patient';
import { array, type Infer, nullable, object, oneOf, optional, withDefault } from './shape';

export const columnRoles = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'mobile',
  'phone',
  'email',
  'birthDate',
  'notes',
  'ignore',
] as const;
export type ColumnRole = (typeof columnRoles)[number];

const role = `(${columnRoles.join('|')})`;

export const importOptions = object({
  dryRun: withDefault(boolean, false),
  sheet: optional(
    integer(0, 1000).description("A workbook's sheet, from 0. By default the first that has a header."),
  ),
  columns: optional(
    Joi.string()
      .max(4000)
      .pattern(new RegExp(`^${role}(,${role})*$`))
      .description("Each column's role, comma-separated"),
  ),
  skipRows: optional(
    Joi.string()
      .max(12_000)
      .pattern(/^\d+(-\d+)?(,\d+(-\d+)?)*$/)
      .description('Rows that are not patients, such as 4,10-25'),
  ),
  dateOrder: optional(oneOf(['dmy', 'mdy']).description('Needed only when the dates could be either')),
  consentWhatsApp: withDefault(boolean, false).description(
    'The professional states that they hold this consent',
  ),
  consentEmail: withDefault(boolean, false).description(
    'The professional states that they hold this consent',
  ),
});
export type ImportOptions = Infer<typeof importOptions>;

export const importResult = object({
  importId: nullable(id).description('Null for a dry run'),
  sheets: array(string),
  sheet: count,
  columns: array(object({ header: string, example: string, role: oneOf(columnRoles) })),
  needsDateOrder: boolean,
  patients: array(
    object({
      row: count,
      name: string,
      phone: nullable(string),
      email: nullable(string),
      birthDate: nullable(string),
    }),
  ),
  problems: array(object({ row: count, message: string })).description('Each row that was left out, and why'),
});
export type ImportResult = Infer<typeof importResult>;

export const importList = object({ items: array(object({ id, at: instant, patientCount: count })) });
export const importUndone = object({
  removed: count,
  kept: count.description('They have had appointments since'),
});

const pair = object({ patient, other: patient });
export type DuplicatePair = Infer<typeof pair>;
export const duplicateList = object({ items: array(pair) });

export const mergeRequest = object({ otherId: id });
export const mergePreview = object({ patient, appointmentCount: count });
