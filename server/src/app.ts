import type { FastifyInstance } from 'fastify';
import { alerts } from './features/alerts';
import { appointments } from './features/appointments';
import { availability } from './features/availability';
import { booking } from './features/booking';
import { locations } from './features/locations';
import { patients } from './features/patients';
import { profile } from './features/profile';
import { services } from './features/services';
import { slots } from './features/slots';
import { stats } from './features/stats';
import { stream } from './features/stream';
import type { Context, Deps, Feature } from './infra/context';
import { openEventHub } from './infra/events';
import { createServer } from './infra/http/create-server';
import { describeApi } from './infra/http/openapi';
import { type Route, route } from './infra/http/route';
import { createKeys } from './infra/keys';
import { forgetExpiredAllowances } from './infra/throttle';

/** Listeners run in this order. */
const features: Feature[] = [
  profile,
  locations,
  services,
  availability,
  slots,
  patients,
  appointments,
  booking,
  alerts,
  stream,
  stats,
];

let apiDocument: string | undefined;

export const routes: Route[] = [
  ...features.flatMap((feature) => feature.routes ?? []),
  route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    produces: 'application/json',
    handle: async () => (apiDocument ??= JSON.stringify(describeApi(routes))),
  }),
];

export interface App {
  server: FastifyInstance;
  ctx: Context;
}

/** Builds the server and declares its jobs. The caller listens, and starts and stops the jobs. */
export async function buildApp(deps: Deps): Promise<App> {
  const ctx: Context = {
    ...deps,
    db: deps.database.db,
    keys: createKeys(deps.settings.secret),
    events: await openEventHub(deps.database),
    async announce(tx, topic, change) {
      for (const { listeners } of features) await listeners?.[topic]?.(ctx, tx, change);
    },
  };
  const server = await createServer(ctx, routes);
  server.addHook('preClose', async () => ctx.events.interruptAll());

  deps.jobs.every('forget-allowances', '17 * * * *', () => forgetExpiredAllowances(ctx));
  for (const feature of features) {
    const stop = await feature.start?.(ctx);
    if (stop) server.addHook('onClose', () => stop());
  }
  return { server, ctx };
}
