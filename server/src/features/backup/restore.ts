import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Db, Tx } from '../../infra/database/database';
import { migrate, requireKnown } from '../../infra/database/migrate';
import type { Keys } from '../../infra/keys';
import { secretFits, WRONG_SECRET } from '../../infra/secret-check';
import { StartError } from '../../infra/start-error';
import { skipOverdue } from '../messages';
import { type Header, LAST_LINE } from './format';
import { advanceCounters, listTables } from './tables';

export interface RestoreOptions {
  /** Replace data that is already there. */
  force: boolean;
  /** Go on with another secret, giving up what was encrypted with the old one. */
  newSecret: boolean;
}

async function* readLines(path: string): AsyncGenerator<string> {
  try {
    yield* createInterface({ input: pipeline(createReadStream(path), createGunzip(), () => {}) });
  } catch (error) {
    throw new StartError(`${path} cannot be read as a backup: ${(error as Error).message}`);
  }
}

async function readHeader(lines: AsyncGenerator<string>, path: string): Promise<Header> {
  const first: string = (await lines.next()).value ?? '';
  if (!first.startsWith('{"careslotBackup":1,'))
    throw new StartError(`${path} is not a backup that this Careslot can read`);
  const header: Header = JSON.parse(first);
  requireKnown(header.migrations);
  return header;
}

async function loadRows(tx: Tx, lines: AsyncGenerator<string>, path: string): Promise<void> {
  for await (const line of lines) {
    if (line === LAST_LINE) return;
    const tab = line.indexOf('\t');
    const table = sql.id(line.slice(0, tab));
    await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${line.slice(tab + 1)}::text::json)`.execute(
      tx,
    );
  }
  throw new StartError(`${path} is incomplete`);
}

async function forgetOldSecret(tx: Tx, keys: Keys): Promise<void> {
  for (const table of ['secretCheck', 'calendarLinks', 'calendarEvents', 'sessions'] as const)
    await tx.deleteFrom(table).execute();
  await tx.updateTable('accounts').set({ totpSecret: null, recoveryCodes: [] }).execute();
  await secretFits(tx, keys);
}

/** One transaction, so that a restore that fails leaves the database as it was. Gives when the backup was taken. */
export const restoreBackup = (
  db: Db,
  keys: Keys,
  path: string,
  now: Date,
  { force, newSecret }: RestoreOptions,
): Promise<Date> =>
  db.transaction().execute(async (tx) => {
    if (!force && (await tx.selectFrom('accounts').select('id').limit(1).executeTakeFirst())) {
      throw new StartError('This database already holds data. Add --force to replace it.');
    }
    const lines = readLines(path);
    const header = await readHeader(lines, path);
    // The rows go into the schema that they came from, and are then migrated like any others.
    await sql`drop table ${sql.join([...(await listTables(tx)), 'migrations'].map((table) => sql.id(table)))} cascade`.execute(
      tx,
    );
    await migrate(tx, header.migrations);
    await loadRows(tx, lines, path);
    await advanceCounters(tx);
    await migrate(tx);

    if (!(await secretFits(tx, keys))) {
      if (!newSecret) throw new StartError(`${WRONG_SECRET} If it is lost, add --new-secret.`);
      await forgetOldSecret(tx, keys);
    }
    await tx.deleteFrom('appointments').where('status', '=', 'pending').execute();
    await skipOverdue(tx, now, 'restored');
    return new Date(header.createdAt);
  });
