import { defer } from '../../lib/defer';

export { Bell } from './bell';
export { PermissionBanner } from './permission-banner';
export { useLiveAlerts } from './use-live-alerts';

export const alertScreens = {
  Alerts: defer(async () => (await import('./alerts-screen')).AlertsScreen),
};
