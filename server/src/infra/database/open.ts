import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';

type Where = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** The one place that knows which database is in use. Only the driver that is needed gets loaded. */
export async function openDatabase({ databaseUrl, dataDir }: Where, log: Logger): Promise<Database> {
  const database = databaseUrl
    ? await (await import('./postgres')).connectPostgres(databaseUrl, log)
    : await (await import('./embedded/open')).openEmbedded(dataDir, log);
  try {
    await database.db.transaction().execute(migrate);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
