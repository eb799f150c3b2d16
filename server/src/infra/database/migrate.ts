import { sql } from 'kysely';
import { StartError } from '../start-error';
import type { Database, Db } from './database';
import { migrations } from './migrations';

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Applies what is missing, up to and including `last` when given. Nodes that start together take turns. */
export const migrate = (database: Database, last?: string): Promise<void> =>
  database.exclusively(async () => {
    await database.runScript('create table if not exists migrations (name text primary key)');
    const applied = await appliedMigrations(database.db);
    const unknown = applied.find((name) => !(name in migrations));
    if (unknown)
      throw new StartError(`The database is from a newer Careslot (it has ${unknown}). Upgrade Careslot.`);
    for (const [name, script] of Object.entries(migrations).sort()) {
      if (applied.includes(name) || (last !== undefined && name > last)) continue;
      await database.runScript(`${script}; insert into migrations values ('${name}')`);
    }
  });
