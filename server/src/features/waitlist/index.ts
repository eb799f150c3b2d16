import type { Feature } from '../../infra/context';
import { closeFulfilledEntries, forgetOldEntries } from './entries';
import { noteFreedTime } from './openings';
import { runDueRounds } from './rounds';
import { routes } from './routes';

export { joinFromPage, wantsEarlier, wishForEarlier } from './join';
export { acceptOffer, leaveWaitlist, type OpenedOffer, openOffer } from './offer';

export const waitlist: Feature = {
  routes,
  listeners: {
    appointments: (...change) =>
      (change[2].type === 'booked' ? closeFulfilledEntries : noteFreedTime)(...change),
  },
  start: (ctx) => ctx.jobs.sweep('offer-openings', () => runDueRounds(ctx)),
  tidy: [forgetOldEntries],
};
