import { type LocalDate, toEpochDay } from '@careslot/core/local-date';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import type { Hours } from './diary';
import type { Interval } from './intervals';

export interface StoredHours {
  weekly: [weekday: number, startMin: number, endMin: number][] | null;
  dated: [LocalDate, Interval[]][] | null;
}

/** The columns of `StoredHours`, for the location that the query calls `l`. */
export const hoursColumns = (from: LocalDate, to: LocalDate): RawBuilder<unknown> => sql`
  (select json_agg(array[weekday, start_min, end_min] order by start_min) from availability_rules
    where professional_id = l.professional_id and location_id = l.id) as weekly,
  (select json_agg(json_build_array(date, ranges)) from dated_hours
    where professional_id = l.professional_id and location_id = l.id and date between ${from} and ${to}) as dated`;

export function toHours(stored: StoredHours): Hours {
  const weekly: Interval[][] = [[], [], [], [], [], [], []];
  for (const [weekday, startMin, endMin] of stored.weekly ?? []) weekly[weekday]?.push([startMin, endMin]);
  return { weekly, dated: new Map(stored.dated?.map(([date, ranges]) => [toEpochDay(date), ranges])) };
}

/** The hours of every active location. */
export async function loadHours(
  db: Db,
  professionalId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<{ locationId: string; hours: Hours }[]> {
  const { rows } = await sql<StoredHours & { id: string }>`
    select l.id, ${hoursColumns(from, to)} from locations l
    where l.professional_id = ${professionalId} and l.active order by l.position`.execute(db);
  return rows.map((row) => ({ locationId: row.id, hours: toHours(row) }));
}
