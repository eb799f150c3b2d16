import { sql } from 'kysely';
import type { Db } from '../infra/database/database';

/** Every row of every table as text, the job queue's included. Empty tables are left out. */
export async function dumpTables(db: Db, schemas = ['public', 'pgboss']): Promise<Record<string, string>> {
  const { rows } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname::text, tablename::text from pg_tables where schemaname = any(${schemas}::text[])`.execute(
    db,
  );
  const dump: Record<string, string> = {};
  for (const { schemaname, tablename } of rows) {
    const table = await sql<{ text: string | null }>`
      select string_agg(to_jsonb(t)::text, chr(10) order by to_jsonb(t)::text collate "C") as text from ${sql.id(schemaname, tablename)} t`.execute(
      db,
    );
    if (table.rows[0]?.text) dump[tablename] = table.rows[0].text;
  }
  return dump;
}
