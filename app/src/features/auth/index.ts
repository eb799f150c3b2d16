import { defer } from '../../lib/defer';

export const AuthFlow = defer(async () => (await import('./auth-flow')).AuthFlow);
