import { defer } from '../../lib/defer';

export { FreedTimes } from './freed-times';

export const waitlistScreens = {
  Waitlist: defer(async () => (await import('./waitlist-screen')).WaitlistScreen),
  AddToWaitlist: defer(async () => (await import('./add-to-waitlist-screen')).AddToWaitlistScreen),
};
