import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  accounts: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    googleSub: string | null;
    /** Encrypted. */
    totpSecret: string | null;
    totpLastStep: Generated<number>;
    /** Keyed hashes of those not yet used. */
    recoveryCodes: Generated<string[]>;
    createdAt: Date;
  };
  accountCodes: {
    id: Generated<string>;
    email: string;
    purpose: 'signup' | 'reset' | 'confirm';
    codeHash: string;
    passwordHash: string | null;
    tries: Generated<number>;
    expiresAt: Date;
  };
  sessions: { id: Generated<string>; accountId: string; expiresAt: Date };
}

export type AccountRow = Selectable<AccountTables['accounts']>;
