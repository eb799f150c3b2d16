import { expect, test } from 'vitest';
import { ok } from '../../server/src/testing/client';
import { openPractice } from '../../server/src/testing/practice';
import { useTestServer } from '../../server/src/testing/server';
import { expectAccessible, link, press, see, useBrowser } from '../support/browser';
import { fillDetails, pickTime } from '../support/steps';

const server = useTestServer();
const tabs = useBrowser();

const mondays = { rules: [{ weekday: 1, start: '09:00', end: '10:00' }] };
const timesOn = (page) => page.locator('.time').allTextContents();

test('check 3: 30 minutes and a buffer of 10, on Mondays from 09:00 to 10:00, gives 09:00 and 09:15', async () => {
  const practice = await openPractice(server, { ...mondays, service: { bufferMin: 10 } });
  const page = await tabs.open(`${server.url}/${practice.slug}`);
  await see(page, 'Monday, February 1');
  expect(await timesOn(page)).toEqual(['09:00', '09:15']);
});

test('check 4: of two browsers that send the same slot, one is confirmed and the other keeps its form', async () => {
  const practice = await openPractice(server, mondays);
  const pages = [
    await tabs.open(`${server.url}/${practice.slug}`),
    await tabs.open(`${server.url}/${practice.slug}`),
  ];
  for (const [index, page] of pages.entries()) {
    await pickTime(page, '09:00');
    await fillDetails(page, `Patient ${index}`, `p${index}@example.com`);
  }
  await Promise.all(
    pages.map((page) =>
      press(page, 'Book appointment').then(() => see(page, /is confirmed|Slot just taken/)),
    ),
  );
  const confirmed = await Promise.all(pages.map((page) => page.getByText('is confirmed').count()));
  expect(confirmed.toSorted()).toEqual([0, 1]);

  const loser = pages[confirmed.indexOf(0)];
  expect([await timesOn(loser), await loser.getByLabel('Email', { exact: true }).inputValue()]).toEqual([
    ['09:30'],
    `p${confirmed.indexOf(0)}@example.com`,
  ]);
  await expectAccessible(loser);
  await pickTime(loser, '09:30');
  await press(loser, 'Book appointment');
  await see(loser, 'is confirmed');
});

test('check 7: twelve hours before the visit, with a cutoff of 24, cancelling is blocked and the page says why', async () => {
  const practice = await openPractice(server);
  const { manageUrl } = await ok(practice.book('2027-02-01T09:00:00-06:00'));
  server.clock.set('2027-01-31T21:00:00-06:00');
  const page = await tabs.open(`${manageUrl}/cancel`);
  await see(page, 'It is too late to cancel or reschedule online. Please contact Dr. Elena Vega.');
  await link(page, 'Call +52 55 5555 0100').waitFor();
  expect(await page.getByText('Cancel appointment').count()).toBe(0);
  await expectAccessible(page);
  await press(page, "I can't come");
  await see(page, "The practice knows that you can't come.");
});
