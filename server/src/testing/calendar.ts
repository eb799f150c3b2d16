import { connectCalendar, type FakeGoogle } from '../../../e2e/fakes/google';
import { ok } from './client';
import { openPractice, type PracticeOptions } from './practice';
import type { TestServer } from './server';

/** A practice that is linked to a new Google account. */
export async function openLinkedPractice(server: TestServer, google: FakeGoogle, options?: PracticeOptions) {
  const practice = await openPractice(server, options);
  const { api } = practice;
  const user = google.newUser();
  await connectCalendar(api);
  await server.ctx.jobs.runNow('refresh-calendars');
  return {
    ...practice,
    user,
    link: () => ok(api.get('/api/calendar')),
    visit: (id: string) => ok(api.get(`/api/appointments/${id}`)),
    alertTypes: async (): Promise<string[]> =>
      (await ok(api.get('/api/alerts'))).items.map(({ type }: { type: string }) => type),
    /** Lets some minutes pass, and then writes the events that are due. */
    async write(minutes = 0): Promise<void> {
      server.clock.advance(minutes);
      await server.ctx.jobs.runNow('write-calendar');
    },
    /** Lets the busy times go stale, and then reads them again. */
    async read(): Promise<void> {
      server.clock.advance(1);
      await server.ctx.jobs.runNow('refresh-calendars');
    },
  };
}
