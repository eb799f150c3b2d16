import { DAY_MS } from '@careslot/core/local-date';
import type { Context } from '../../infra/context';
import type { Db } from '../../infra/database/database';
import { interruptStreams } from '../../infra/events';
import { signSessionToken } from '../../infra/session-token';

const SESSION_LIFE_MS = 30 * DAY_MS;

export async function startSession(ctx: Context, accountId: string): Promise<{ token: string }> {
  const { id: sessionId } = await ctx.db
    .insertInto('sessions')
    .values({ accountId, expiresAt: new Date(ctx.clock.now().getTime() + SESSION_LIFE_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token: await signSessionToken(ctx, { accountId, sessionId }) };
}

/** Ends all of an account's sessions, or only one, or all but one. Their open streams end with them. */
export async function endSessions(
  db: Db,
  accountId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = db.deleteFrom('sessions').where('accountId', '=', accountId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '<>', except);
  await query.execute();
  await interruptStreams(db, accountId);
}

export async function forgetExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
