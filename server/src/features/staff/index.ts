import type { Feature } from '../../infra/context';
import { routes } from './routes';
import { forgetExpiredInvitations, leaveEverything } from './store';

export const staff: Feature = {
  routes,
  listeners: {
    closingAccount: (_ctx, tx, { account, practice }) => leaveEverything(tx, account, practice?.id),
  },
  tidy: [forgetExpiredInvitations],
};
