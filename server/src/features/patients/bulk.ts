import { nameKey } from '@careslot/core/names';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import type { PatientRow } from '../../infra/database/tables/patients';

export type ImportedPatient = Pick<
  PatientRow,
  'name' | 'phone' | 'email' | 'birthDate' | 'notes' | 'possibleDuplicate'
>;

type Batch = Pick<
  PatientRow,
  'professionalId' | 'importId' | 'consentWhatsApp' | 'consentEmail' | 'createdAt'
>;

/** Stores many patients in one statement, with the consent that the professional stated for the addresses they have. */
export async function insertImported(db: Db, batch: Batch, patients: ImportedPatient[]): Promise<void> {
  const rows = JSON.stringify(patients.map((patient) => ({ ...patient, key: nameKey(patient.name) })));
  await sql`
    with added as (
      insert into patients (professional_id, import_id, created_at, name, name_key, phone, email, birth_date, notes,
        possible_duplicate, consent_whats_app, consent_email)
      select ${batch.professionalId}, ${batch.importId}, ${batch.createdAt}, name, key, phone, email, "birthDate", notes,
        "possibleDuplicate", ${batch.consentWhatsApp} and phone is not null, ${batch.consentEmail} and email is not null
      from jsonb_to_recordset(${rows}::text::jsonb) as p (
        name text, key text, phone text, email text, "birthDate" date, notes text, "possibleDuplicate" boolean)
      returning *)
    insert into consents (professional_id, patient_id, channel, address, granted, source, at)
    select professional_id, id, channel, address, true, 'import', created_at
    from added, lateral (values ('whatsapp', phone, consent_whats_app), ('email', email, consent_email)) c (channel, address, granted)
    where granted`.execute(db);
}

/** Removes an import's patients, except those who have since been given an appointment or a place on the waiting list. */
export async function deleteImported(
  db: Db,
  professionalId: string,
  importId: string,
): Promise<{ removed: number; kept: number }> {
  const removed = await db
    .deleteFrom('patients')
    .where((eb) => eb.and({ professionalId, importId }))
    .where(sql<boolean>`not exists (select from appointments where patient_id = patients.id)
      and not exists (select from waitlist_entries where patient_id = patients.id)`)
    .executeTakeFirstOrThrow();
  const kept = await db
    .updateTable('patients')
    .set({ importId: null })
    .where((eb) => eb.and({ professionalId, importId }))
    .executeTakeFirstOrThrow();
  return { removed: Number(removed.numDeletedRows), kept: Number(kept.numUpdatedRows) };
}
