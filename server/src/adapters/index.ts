import type { Adapters } from '../infra/context';
import type { Db } from '../infra/database/database';
import type { Settings } from '../infra/settings';
import type { Clock } from '../ports/clock';
import { createLocalMailer } from './local-mailer';

interface Surroundings {
  settings: Settings;
  db: Db;
  clock: Clock;
  /** Writes a line for whoever is watching the console. */
  print(line: string): void;
}

/** The real client of each provider that is configured. One that isn't is never loaded. */
export async function chooseAdapters({ settings, db, clock, print }: Surroundings): Promise<Adapters> {
  return {
    mailer: createLocalMailer(db, clock, settings.dataDir, print),
    identity: settings.google && (await import('./google/identity')).createGoogleIdentity(settings.google),
  };
}
