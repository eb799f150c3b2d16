import { expect, test } from 'vitest';
import { ok } from '../../server/src/testing/client';
import { openPractice } from '../../server/src/testing/practice';
import { logOf, useServerWithProviders } from '../fakes/providers';

const { server, fakes } = useServerWithProviders();

test('a day ahead, a patient with only an email address has email sent and WhatsApp skipped', async () => {
  const practice = await openPractice(server);
  const patient = { name: 'Ana Ruiz', email: 'ana@example.com', consentEmail: true, consentWhatsApp: false };
  const { appointmentId } = await ok(practice.book('2027-02-01T11:00:00-06:00', { patient }));
  await expect.poll(() => fakes.smtp.mailTo(patient.email)).toHaveLength(1);

  server.clock.set('2027-01-31T11:00:00-06:00');

  await expect
    .poll(async () => (await logOf(practice.api, appointmentId)).slice(0, 2))
    .toEqual(['01-31 11:00 whatsapp skipped no_address', '01-31 11:00 email sent']);
  expect((await fakes.smtp.mailTo(patient.email))[1].subject).toContain('Appointment reminder');
  expect(fakes.whatsApp.sent).toEqual([]);
});
