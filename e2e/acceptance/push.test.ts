import { expect, test } from 'vitest';
import { ok } from '../../server/src/testing/client';
import { openPractice } from '../../server/src/testing/practice';
import { reachable, useServerWithProviders } from '../fakes/providers';

const { server, fakes } = useServerWithProviders();
const MONDAY = '2027-02-01T11:00:00-06:00';

test('a booking sends a sleeping phone a push that names nobody', async () => {
  const practice = await openPractice(server);
  await ok(practice.api.put('/api/device', { pushToken: 'sleeping-phone', platform: 'ios' }));

  const { appointmentId } = await ok(practice.book(MONDAY, { patient: reachable() }));

  await expect
    .poll(() => fakes.fcm.sentTo('sleeping-phone'))
    .toMatchObject([{ notification: { body: expect.stringContaining('11:00') }, data: { appointmentId } }]);
  expect(JSON.stringify(fakes.fcm.sent)).not.toContain('Ruiz');
  expect((await ok(practice.api.get('/api/alerts'))).items).toMatchObject([
    { type: 'booked', appointmentId },
  ]);
  expect((await ok(practice.api.get(`/api/appointments/${appointmentId}`))).status).toBe('confirmed');
});
