import { defer } from '../../lib/defer';

export { saveLocation } from './queries';

export const locationScreens = {
  Locations: defer(async () => (await import('./locations-screen')).LocationsScreen),
  EditLocation: defer(async () => (await import('./edit-location-screen')).EditLocationScreen),
};
