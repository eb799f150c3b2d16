import { defer } from '../../lib/defer';

export { saveService } from './queries';

export const serviceScreens = {
  Services: defer(async () => (await import('./services-screen')).ServicesScreen),
  EditService: defer(async () => (await import('./edit-service-screen')).EditServiceScreen),
};
