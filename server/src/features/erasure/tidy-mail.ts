import type { Context } from '../../infra/context';
import type { Tx } from '../../infra/database/database';
import { defineJob } from '../../infra/jobs';

const tidyMail = defineJob<Record<string, never>>('tidy-mail');

/** The mail log is a file, which no foreign key reaches. */
export const tidyMailSoon = (ctx: Context, tx: Tx): Promise<void> => ctx.jobs.send(tx, tidyMail, {});

export const workOnMail = ({ jobs, mailer }: Context): void => jobs.work(tidyMail, () => mailer.tidy());
