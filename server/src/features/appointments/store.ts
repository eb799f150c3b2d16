import type { Insertable, UpdateObject } from 'kysely';
import { among } from '../../infra/database/among';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/tables';
import type { AppointmentRow } from '../../infra/database/tables/diary';
import { found, Refusal } from '../../infra/errors';
import { text } from './text';

export type NewAppointment = Insertable<Tables['appointments']>;
export type AppointmentPatch = UpdateObject<Tables, 'appointments'>;

const EXCLUSION_VIOLATION = '23P01';

function refuseOverlap(error: unknown): never {
  throw (error as { code?: string }).code === EXCLUSION_VIOLATION
    ? new Refusal('slot_taken', text.overlap)
    : error;
}

export const findAppointments = (db: Db, professionalId: string, ids: string[]): Promise<AppointmentRow[]> =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('professionalId', '=', professionalId)
    .where(among('id', ids))
    .where('status', '<>', 'pending')
    .execute();

export const getAppointment = async (db: Db, professionalId: string, id: string): Promise<AppointmentRow> =>
  found((await findAppointments(db, professionalId, [id]))[0]);

export const insertAppointments = (db: Db, appointments: NewAppointment[]): Promise<AppointmentRow[]> =>
  db.insertInto('appointments').values(appointments).returningAll().execute().catch(refuseOverlap);

export const patchAppointments = (
  db: Db,
  professionalId: string,
  ids: string[],
  patch: AppointmentPatch,
): Promise<AppointmentRow[]> =>
  db
    .updateTable('appointments')
    .set(patch)
    .where('professionalId', '=', professionalId)
    .where(among('id', ids))
    .returningAll()
    .execute()
    .catch(refuseOverlap);

export async function deleteHold(db: Db, id: string): Promise<void> {
  await db.deleteFrom('appointments').where('id', '=', id).where('status', '=', 'pending').execute();
}

export async function insertHistory(
  db: Db,
  entries: Insertable<Tables['appointmentHistory']>[],
): Promise<void> {
  await db.insertInto('appointmentHistory').values(entries).execute();
}
