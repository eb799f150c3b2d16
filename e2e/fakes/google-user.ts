import { randomUUID } from 'node:crypto';
import type { calendar_v3 } from '@googleapis/calendar';

export type GoogleEvent = calendar_v3.Schema$Event;

export interface GoogleCalendar {
  id: string;
  accessRole: 'owner' | 'reader';
  /** Deleted events linger here as cancelled. */
  events: Map<string, GoogleEvent>;
  /** Free and busy times answer 200 with an error for it. */
  broken?: boolean;
  live(): GoogleEvent[];
  /** Adds a personal event between two instants or two dates. */
  add(start: string, end: string, fields?: GoogleEvent): GoogleEvent;
}

/** A status with its reason; `hang`; or `lost`, which does the work and loses the reply. */
export type GoogleFault = [status: number, reason: string] | 'hang' | 'lost';

export interface GoogleUser {
  sub: string;
  email: string;
  emailVerified: boolean;
  /** The end of a scope's name, or `everything`. */
  withholds?: string;
  primary: GoogleCalendar;
  calendars: GoogleCalendar[];
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
  /** Each Calendar call so far, such as `insert` or `freebusy`. */
  calls: string[];
  fault?(call: string): GoogleFault | undefined;
  addCalendar(name: string, accessRole?: GoogleCalendar['accessRole']): GoogleCalendar;
  revoke(): void;
}

const timeOf = (text: string) => (text.includes('T') ? { dateTime: text } : { date: text });

function createCalendar(id: string, accessRole: GoogleCalendar['accessRole']): GoogleCalendar {
  const events = new Map<string, GoogleEvent>();
  return {
    id,
    accessRole,
    events,
    live: () => [...events.values()].filter(({ status }) => status !== 'cancelled'),
    add(start, end, fields) {
      const id = randomUUID().replaceAll('-', '');
      const event = {
        id,
        status: 'confirmed',
        summary: 'Personal',
        start: timeOf(start),
        end: timeOf(end),
        ...fields,
      };
      events.set(id, event);
      return event;
    },
  };
}

export function createUser(fields: Partial<GoogleUser> = {}): GoogleUser {
  const email = fields.email ?? `${randomUUID()}@gmail.example`;
  const primary = createCalendar(email, 'owner');
  const user: GoogleUser = {
    sub: randomUUID(),
    email,
    emailVerified: true,
    primary,
    calendars: [primary],
    accessTokens: new Set(),
    refreshTokens: new Set(),
    calls: [],
    addCalendar(name, accessRole = 'owner') {
      // Like Google's holiday calendars, the id has characters that a path must encode.
      const calendar = createCalendar(`${name}#group@calendar.example`, accessRole);
      user.calendars.push(calendar);
      return calendar;
    },
    revoke() {
      user.accessTokens.clear();
      user.refreshTokens.clear();
    },
    ...fields,
  };
  return user;
}
