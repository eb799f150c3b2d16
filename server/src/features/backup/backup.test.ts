import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createKeys } from '../../infra/keys';
import { secretFits } from '../../infra/secret-check';
import { fillPractice } from '../../testing/busy-practice';
import { openTestDatabase } from '../../testing/database';
import { dumpTables } from '../../testing/dump';
import { newOwner } from '../../testing/practice';
import { useTestServer } from '../../testing/server';
import { restoreBackup, writeBackup } from '.';

const server = useTestServer();
let file;
let original;
let target;

const dump = (db) => dumpTables(db, ['public']);
const restore = ({ path = file, keys = server.ctx.keys, now = server.clock.now(), ...flags } = {}) =>
  restoreBackup(target.db, keys, path, now, { force: true, newSecret: false, ...flags });

beforeAll(async () => {
  const { db, keys, settings } = server.ctx;
  await secretFits(db, keys);
  await fillPractice(server, (await newOwner(server)).api, 'backed', 'patient');
  file = join(settings.dataDir, 'all.backup.gz');
  await writeBackup(db, file, server.clock.now());
  original = await dump(db);
  target = await openTestDatabase();
});
afterAll(() => target.close());

test('a restore brings back every row, and never replaces data unasked', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await restore({ force: false })).toEqual(server.clock.now());
  expect(await dump(target.db)).toEqual(original);
  await expect(restore({ force: false })).rejects.toThrow('--force');
});

test('a file that is cut short or is no backup, or the wrong secret, changes nothing', async () => {
  await restore();
  const bytes = readFileSync(file);
  for (const content of [bytes.subarray(0, bytes.length / 2), 'text']) {
    writeFileSync(`${file}.bad`, content);
    await expect(restore({ path: `${file}.bad` })).rejects.toThrow('cannot be read as a backup');
  }
  await expect(restore({ keys: createKeys('another secret') })).rejects.toThrow('another secret');
  expect(await dump(target.db)).toEqual(original);

  await restore({ keys: createKeys('another secret'), newSecret: true });
  expect((await dump(target.db)).appointments).toEqual(original.appointments);
});

test('messages that fell due meanwhile are skipped, and later ones still go', async () => {
  const now = new Date('2027-02-01T00:00:00Z');
  await restore({ now });
  const waiting = await target.db
    .selectFrom('messages')
    .select('sendAt')
    .where('state', '=', 'scheduled')
    .execute();
  expect(new Set(waiting.map(({ sendAt }) => sendAt > now))).toEqual(new Set([true]));
  expect((await dump(target.db)).messages).toContain('"restored"');
});

test('the embedded database keeps a week of daily backups, and a server none', async () => {
  for (let day = 0; day < 9; day++) {
    await server.ctx.jobs.runNow('tidy');
    server.clock.advance(1440);
  }
  const { dataDir } = server.ctx.settings;
  const kept = readdirSync(dataDir, { recursive: true })
    .filter((path) => path.startsWith('backups/'))
    .sort();
  const week = ['01-29', '01-30', '01-31', '02-01', '02-02', '02-03', '02-04'].map(
    (day) => `backups/careslot-2027-${day}.backup.gz`,
  );
  expect(kept).toEqual(server.ctx.database.isEmbedded ? week : []);
});
