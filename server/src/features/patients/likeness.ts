import { nameKey } from '@careslot/core/names';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import type { PatientRow } from '../../infra/database/tables/patients';
import { selectPatients } from './store';

export interface Details {
  name: string;
  phone?: string | null;
  email?: string | null;
  birthDate?: string | null;
}

const contacts = ['phone', 'email'] as const;

const firstName = (name: string): string | undefined => nameKey(name).split(' ')[0];

const sharesContact = (a: Details, b: Details): boolean =>
  contacts.some((key) => a[key] && a[key] === b[key]);

/** The same name, one contact detail in common and nothing in conflict. */
export const isSamePerson = (a: Details, b: Details): boolean =>
  sharesContact(a, b) &&
  !([...contacts, 'birthDate'] as const).some((key) => a[key] && b[key] && a[key] !== b[key]) &&
  nameKey(a.name) === nameKey(b.name);

export const sharesFirstNameAndContact = (a: Details, b: Details): boolean =>
  sharesContact(a, b) && firstName(a.name) === firstName(b.name);

export const mayBeSamePerson = (a: Details, b: Details): boolean =>
  nameKey(a.name) === nameKey(b.name) || sharesFirstNameAndContact(a, b);

/** Patients with the name or a contact detail of any of these people, oldest first. */
export function findLookalikes(db: Db, professionalId: string, people: Details[]): Promise<PatientRow[]> {
  const values = (key: (typeof contacts)[number]): string[] => people.flatMap((person) => person[key] ?? []);
  return selectPatients(db, professionalId)
    .where(sql<boolean>`(name_key = any(${people.map(({ name }) => nameKey(name))}::text[])
      or phone = any(${values('phone')}::text[]) or email = any(${values('email')}::text[]))`)
    .orderBy('createdAt')
    .execute();
}

/** Finds, among many people, the few that someone could be. */
export interface LikenessIndex<Person extends Details> {
  add(person: Person): void;
  near(person: Details): Person[];
}

/** Only so many namesakes are compared, so that a file of one repeated name takes no longer than any other. */
const MAX_PER_KEY = 20;

function keysOf({ name, phone, email }: Details): string[] {
  const key = nameKey(name);
  const shared = [phone, email].filter(Boolean);
  return [key, ...shared.flatMap((contact) => [`${key}\n${contact}`, `${key.split(' ')[0]}\n\n${contact}`])];
}

export function createLikenessIndex<Person extends Details>(people: Person[] = []): LikenessIndex<Person> {
  const byKey = new Map<string, Person[]>();
  function add(person: Person): void {
    for (const key of keysOf(person)) {
      const others = byKey.get(key) ?? [];
      if (others.length < MAX_PER_KEY) byKey.set(key, [...others, person]);
    }
  }
  people.forEach(add);
  return { add, near: (person) => keysOf(person).flatMap((key) => byKey.get(key) ?? []) };
}

export const indexLookalikes = async (
  db: Db,
  professionalId: string,
  people: Details[],
): Promise<LikenessIndex<PatientRow>> =>
  createLikenessIndex(await findLookalikes(db, professionalId, people));
