import { setImmediate as pause } from 'node:timers/promises';
import type { Db } from '../../infra/database/database';
import type { Professional } from '../../infra/database/tables/practice';

/** A practice's own records. Keys, tokens and queues are the server's, and stay out. */
const tables = [
  'locations',
  'services',
  'serviceLocations',
  'availabilityRules',
  'datedHours',
  'timeOff',
  'patients',
  'consents',
  'series',
  'appointments',
  'appointmentHistory',
  'waitlistEntries',
  'audit',
] as const;

/** One JSON document, with a list for each kind of record. */
export async function* everythingAsJson(db: Db, practice: Professional): AsyncGenerator<string> {
  yield `{"professional":${JSON.stringify(practice)}`;
  for (const table of tables) {
    const rows = await db.selectFrom(table).selectAll().where('professionalId', '=', practice.id).execute();
    yield pause(`,\n"${table}":${JSON.stringify(rows)}`);
  }
  yield '}\n';
}
