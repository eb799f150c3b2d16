import type { Language } from '@careslot/core/language';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infra/context';
import type { Db, Tx } from '../../infra/database/database';
import type { Professional } from '../../infra/database/tables/practice';

declare module '../../infra/context' {
  interface Topics {
    practiceCreated: Professional;
  }
}

export async function createPractice(
  ctx: Context,
  tx: Tx,
  accountId: string,
  language: Language,
): Promise<Professional> {
  const practice = await tx
    .insertInto('professionals')
    .values({ accountId, language, createdAt: ctx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await ctx.announce(tx, 'practiceCreated', practice);
  return practice;
}

export const updatePractice = (
  db: Db,
  id: string,
  { reminderRules, ...changes }: Partial<Professional>,
): Promise<Professional> =>
  db
    .updateTable('professionals')
    .set({ ...changes, id, reminderRules: reminderRules && JSON.stringify(reminderRules) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function hasSomethingToBook(db: Db, professionalId: string): Promise<boolean> {
  const offer = await db
    .selectFrom('serviceLocations as sl')
    .innerJoin('services as s', 's.id', 'sl.serviceId')
    .innerJoin('locations as l', 'l.id', 'sl.locationId')
    .select('s.id')
    .where('sl.professionalId', '=', professionalId)
    .where('s.active', '=', true)
    .where('l.active', '=', true)
    .limit(1)
    .executeTakeFirst();
  return offer !== undefined;
}

/** The deletion guard, for a row of `services` or `locations`. */
export const hasFutureAppointments = (table: 'services' | 'locations', now: Date): RawBuilder<boolean> => sql`
  exists (
    select from appointments a
    where a.professional_id = ${sql.table(table)}.professional_id
      and ${sql.ref(table === 'services' ? 'a.serviceId' : 'a.locationId')} = ${sql.table(table)}.id
      and a.status in ('pending', 'confirmed')
      and a.start_at > ${now}::timestamptz - interval '24 hours' and a.end_at > ${now})`;
