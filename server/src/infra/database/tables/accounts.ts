import type { Generated } from 'kysely';

export interface AccountTables {
  accounts: { id: Generated<string>; email: string; passwordHash: string | null; createdAt: Date };
  sessions: { id: Generated<string>; accountId: string; expiresAt: Date };
}
