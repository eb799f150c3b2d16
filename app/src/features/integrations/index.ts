import { defer } from '../../lib/defer';

export { CalendarBanner } from './calendar-banner';

export const integrationScreens = {
  Integrations: defer(async () => (await import('./integrations-screen')).IntegrationsScreen),
  BackFromGoogle: defer(async () => (await import('./back-from-google-screen')).BackFromGoogleScreen),
};
