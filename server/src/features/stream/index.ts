import type { Feature } from '../../infra/context';
import { routes } from './routes';
import { forgetOldEvents } from './store';

export const stream: Feature = {
  routes,
  start: (ctx) => ctx.jobs.every('forget-events', '23 * * * *', () => forgetOldEvents(ctx)),
};
