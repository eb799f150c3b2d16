import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';

type Where = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** The one place that knows which database is in use. Only the driver that is needed gets loaded. */
export async function connectDatabase({ databaseUrl, dataDir }: Where, log: Logger): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).connectPostgres(databaseUrl, log)
    : (await import('./embedded/open')).openEmbedded(dataDir, log);
}

export async function openDatabase(where: Where, log: Logger): Promise<Database> {
  const database = await connectDatabase(where, log);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
