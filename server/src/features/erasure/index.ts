import type { Feature } from '../../infra/context';
import { eraseClosedAccounts } from './account';
import { routes } from './routes';
import { tidyMailSoon, workOnMail } from './tidy-mail';

export { requestErasure } from './patient-request';

export const erasure: Feature = {
  routes,
  listeners: { erasingPatient: tidyMailSoon },
  start: workOnMail,
  tidy: [eraseClosedAccounts, ({ mailer }) => mailer.tidy()],
};
