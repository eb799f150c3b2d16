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
