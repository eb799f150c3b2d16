import type { TestProject } from 'vitest/node';
import { prepareSnapshot } from './database';
import { startPostgresServer } from './postgres-server';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

export default async function setUp(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  if (project.name !== 'postgres') return void (await prepareSnapshot());
  const server = await startPostgresServer();
  project.provide('postgresUrl', server.url);
  return server.remove;
}
