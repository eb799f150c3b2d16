import { defer } from '../../lib/defer';

export const Onboarding = defer(async () => (await import('./onboarding')).Onboarding);
