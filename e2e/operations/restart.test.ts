import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@careslot/core/local-date';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../server/src/testing/client';
import { createPostgresDatabase } from '../../server/src/testing/database';
import { openEventStream } from '../../server/src/testing/event-stream';
import { startPostgresServer } from '../../server/src/testing/postgres-server';
import { setUpPractice } from '../../server/src/testing/practice';
import { newFolder, runCommand, signUpAt, startProcess } from '../../server/src/testing/process';
import { link, press, see, useBrowser } from '../support/browser';
import { fillDetails, pickTime } from '../support/steps';

const tabs = useBrowser();
const rules = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
const dayAhead = (days) => addDays(new Date().toISOString().slice(0, 10), days);

let server;
let api;
let practice;

beforeAll(async () => {
  server = await startProcess();
  api = await signUpAt(server);
  practice = await setUpPractice(server.url, api, { rules });
});
afterAll(() => server.stop());

const diary = async (query = '') => (await ok(api.get(`/api/appointments?limit=500&${query}`))).items;

async function killAndRestart() {
  await server.stop('SIGKILL');
  server = await startProcess(server.env);
}

test("a newcomer finds the code in the console, and the secret and the mail log are their owner's alone", () => {
  expect(server.output()).toMatch(/It is \d{6}/);
  for (const name of ['secret', 'mail.log'])
    expect(statSync(join(server.env.DATA_DIR, name)).mode & 0o777).toBe(0o600);
});

test('bookings, moves and cancellations made with and without JavaScript survive kill -9', async () => {
  for (const [days, javaScriptEnabled] of [
    [5, true],
    [6, false],
  ]) {
    for (const [time, action] of [
      ['09:00', 'Reschedule'],
      ['10:00', 'Cancel appointment'],
    ]) {
      const page = await tabs.open(`${server.url}/${practice.slug}?date=${dayAhead(days)}`, {
        javaScriptEnabled,
      });
      await pickTime(page, time);
      await fillDetails(page, 'Ana Ruiz', 'ana@example.com');
      await press(page, 'Book appointment');
      await page.goto(await link(page, 'Manage appointment').getAttribute('href'));
      await link(page, action).click();
      if (action === 'Reschedule') {
        await page.goto(`${page.url()}?date=${dayAhead(days)}`);
        await pickTime(page, '15:00');
      }
      await press(page, /^Yes/);
      await see(page, /has been moved|is cancelled/);
    }
  }
  await killAndRestart();
  expect((await diary()).map(({ startAt, status }) => `${startAt.slice(0, 16)} ${status}`)).toEqual(
    [5, 6].flatMap((days) => [`${dayAhead(days)}T10:00 cancelled`, `${dayAhead(days)}T15:00 confirmed`]),
  );
});

test('a kill in the middle of bookings loses none that was acknowledged', async () => {
  const starts = (await practice.slots(dayAhead(10), dayAhead(12))).filter((_, index) => index % 2 === 0);
  const acknowledged = [];
  const booking = starts.map((start) =>
    practice.book(start).then(
      ({ body }) => body.appointmentId && acknowledged.push(body.appointmentId),
      () => {},
    ),
  );
  await expect.poll(() => acknowledged.length, { interval: 5 }).toBeGreaterThan(5);
  await killAndRestart();
  await Promise.all(booking);
  expect((await diary()).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test.each([
  [() => server.env, 'is in use by another Careslot'],
  [() => ({ PORT: 'eighty' }), 'PORT must be a number'],
  [() => ({ DATABASE_URL: 'postgres://127.0.0.1/none' }), 'DATABASE_URL needs SECRET to be set as well'],
  [() => ({ SECRET: 'short' }), 'SECRET length must be at least 32'],
  [() => ({ PUBLIC_URL: 'https://clinic.example/book' }), 'PUBLIC_URL must have no path'],
])('a start that cannot work stops with one line (%#)', async (env, line) => {
  const { failed, output } = await runCommand([], { DATA_DIR: newFolder(), ...env() });
  expect([failed, output.trim().split('\n')]).toEqual([true, [expect.stringContaining(line)]]);
});

test('it stops gracefully with a stream open, and moves to PostgreSQL by backup and restore', async () => {
  const before = await diary();
  const stream = await openEventStream(server.url, api.headers);
  expect(await server.stop()).toBe(0);
  await stream.ended;

  const file = join(newFolder(), 'move.backup.gz');
  expect((await runCommand(['backup', file], server.env)).failed).toBe(false);
  const postgres = await startPostgresServer();
  try {
    const SECRET = readFileSync(join(server.env.DATA_DIR, 'secret'), 'utf8');
    const env = { ...server.env, SECRET, DATABASE_URL: await createPostgresDatabase(postgres.url) };
    expect((await runCommand(['restore', file], env)).output).toMatch(
      /Repeat every erasure that was made after \d{4}-/,
    );
    expect((await runCommand([], { ...env, SECRET: 'x'.repeat(32) })).output).toContain('another secret');
    server = await startProcess(env);
    expect(await diary()).toEqual(before);
    await ok(practice.book((await practice.slots(dayAhead(20)))[0]));
    await server.stop();
  } finally {
    await postgres.remove();
  }
});
