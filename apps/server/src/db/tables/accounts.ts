import type { Timestamp } from '@diario/core/rules/dates';

export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    passwordHash: string | null;
    googleSub: string | null;
    createdAt: Timestamp;
  };
  sign_ins: { id: string; userId: string; expiresAt: Timestamp };
}
