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
  email_codes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Timestamp };
  /** `expire` is in milliseconds since the epoch. */
  rate_limits: { key: string; points: number; expire: number | null };
}
