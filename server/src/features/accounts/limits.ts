import type { Context } from '../../infra/context';
import { type Allowance, isLoopback, networkOf, refund, spendOrRefuse } from '../../infra/throttle';

const fromNetwork = (what: string, ip: string): Allowance[] =>
  isLoopback(ip) ? [] : [{ key: `${what} from ${networkOf(ip)}`, limit: 100, windowMin: 60 }];

export const limitEmails = (ctx: Context, email: string, ip: string): Promise<void> =>
  spendOrRefuse(ctx, ctx.db, [
    { key: `email to ${email}`, limit: 6, windowMin: 60 },
    ...fromNetwork('email', ip),
  ]);

/**
 * Runs a check of a secret, counting it only if it fails. A stranger's failures soon stop that stranger, and only
 * far more of them, from many places, stop the account's holder.
 */
export async function limitGuesses<T>(
  ctx: Context,
  subject: string,
  ip: string,
  check: () => Promise<T>,
): Promise<T> {
  const allowances = [
    { key: `guess ${subject} from ${networkOf(ip)}`, limit: 10, windowMin: 15 },
    ...fromNetwork('guess', ip),
  ];
  const overall = [{ key: `guess ${subject}`, limit: 60, windowMin: 60 }];
  await spendOrRefuse(ctx, ctx.db, allowances);
  await spendOrRefuse(ctx, ctx.db, overall);
  const result = await check();
  await refund(ctx, [...allowances, ...overall]);
  return result;
}
