import { type RawBuilder, sql } from 'kysely';

/** The ids go as one array, so the statement is the same for any number of them, and can be prepared. */
export const among = (column: string, ids: (string | null | undefined)[]): RawBuilder<boolean> =>
  sql`${sql.ref(column)} = any(${[...new Set(ids.filter(Boolean))]}::uuid[])`;
