import type { Insertable } from 'kysely';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/tables';

export type ConsentChange = Insertable<Tables['consents']>;

/** Each channel's fields on a patient. */
export const channels = [
  { channel: 'whatsapp', address: 'phone', flag: 'consentWhatsApp' },
  { channel: 'email', address: 'email', flag: 'consentEmail' },
] as const;

export async function logConsents(db: Db, changes: ConsentChange[]): Promise<void> {
  if (changes.length > 0) await db.insertInto('consents').values(changes).execute();
}

/** Grants or withdraws a channel for every patient of a practice who has this address. */
export async function setConsentAt(
  db: Db,
  change: Omit<ConsentChange, 'patientId'> & { address: string },
): Promise<void> {
  const { address, flag } = channels[change.channel === 'whatsapp' ? 0 : 1];
  const patients = await db
    .updateTable('patients')
    .set(flag, change.granted)
    .where('professionalId', '=', change.professionalId)
    .where(address, '=', change.address)
    .returning('id')
    .execute();
  await logConsents(
    db,
    patients.map(({ id }) => ({ ...change, patientId: id })),
  );
}
