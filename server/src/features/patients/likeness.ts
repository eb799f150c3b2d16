import { nameKey } from '@careslot/core/names';
import type { Db } from '../../infra/database/database';
import type { PatientRow } from '../../infra/database/tables/patients';
import { selectPatients } from './store';

export interface Details {
  name: string;
  phone?: string | null;
  email?: string | null;
}

const contacts = ['phone', 'email'] as const;

const firstName = (name: string): string | undefined => nameKey(name).split(' ')[0];

const sharesContact = (a: Details, b: Details): boolean =>
  contacts.some((key) => a[key] && a[key] === b[key]);

/** The same name, one contact detail in common and none in conflict. */
export const isSamePerson = (a: Details, b: Details): boolean =>
  nameKey(a.name) === nameKey(b.name) &&
  sharesContact(a, b) &&
  !contacts.some((key) => a[key] && b[key] && a[key] !== b[key]);

export const sharesFirstNameAndContact = (a: Details, b: Details): boolean =>
  firstName(a.name) === firstName(b.name) && sharesContact(a, b);

export const mayBeSamePerson = (a: Details, b: Details): boolean =>
  nameKey(a.name) === nameKey(b.name) || sharesFirstNameAndContact(a, b);

/** Patients with the same name or a contact detail in common, oldest first. */
export const findLookalikes = (db: Db, professionalId: string, details: Details): Promise<PatientRow[]> =>
  selectPatients(db, professionalId)
    .where((eb) =>
      eb.or([
        eb('nameKey', '=', nameKey(details.name)),
        ...contacts.flatMap((key) => (details[key] ? [eb(key, '=', details[key])] : [])),
      ]),
    )
    .orderBy('createdAt')
    .execute();
