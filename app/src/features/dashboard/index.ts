import { defer } from '../../lib/defer';

export const dashboardScreens = {
  Dashboard: defer(async () => (await import('./dashboard-screen')).DashboardScreen),
};
