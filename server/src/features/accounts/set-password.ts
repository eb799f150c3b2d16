import type { Language } from '@careslot/core/language';
import type { Context } from '../../infra/context';
import type { AccountRow } from '../../infra/database/tables/accounts';
import { warnHolder } from './notices';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import { updateAccount } from './store';

export async function setPassword(
  ctx: Context,
  account: AccountRow,
  password: string,
  language: Language,
  keptSessionId?: string,
): Promise<AccountRow> {
  const passwordHash = await hashPassword(password);
  await ctx.db.transaction().execute(async (tx) => {
    await updateAccount(tx, account.id, { passwordHash });
    await endSessions(tx, account.id, { except: keptSessionId });
  });
  await warnHolder(ctx, account, 'changed', language);
  return { ...account, passwordHash };
}
