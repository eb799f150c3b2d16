import { expect, test } from 'vitest';
import { openPractice } from '../../server/src/testing/practice';
import { useTestServer } from '../../server/src/testing/server';
import { useGoogle } from '../fakes/google';
import { link, press, see, useBrowser } from '../support/browser';

const google = useGoogle();
const server = useTestServer({ env: () => google.env });
const tabs = useBrowser();

test('check 6: once the calendar is connected in the app, its busy block is missing from the page', async () => {
  const { token, slug, serviceId, locationId } = await openPractice(server);
  google.newUser().primary.add('2027-02-01T09:00:00-06:00', '2027-02-01T09:30:00-06:00');
  const page = await tabs.open(
    `${server.url}/${slug}?service=${serviceId}&location=${locationId}&date=2027-02-01`,
  );
  await link(page, /^0?9:00/)
    .first()
    .waitFor();

  const app = await tabs.open(`${server.url}/app/integrations`, { token });
  await press(app, 'Connect Google Calendar');
  await see(app, /^Connected$/);
  await server.ctx.jobs.runNow('refresh-calendars');

  await page.reload();
  await link(page, /^0?9:30/)
    .first()
    .waitFor();
  expect(await link(page, /^0?9:(00|15)/).count()).toBe(0);
});
