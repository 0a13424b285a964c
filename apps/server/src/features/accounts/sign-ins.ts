import type { Credentials } from '@diario/core/api/accounts';
import { createUnauthorizedError } from '@diario/core/api/errors';
import type { Role } from '@diario/core/api/memberships';
import { DAY_MS } from '@diario/core/rules/clock';
import { sql } from 'kysely';
import type { Services } from '../../services';

const SIGN_IN_LIFETIME_MS = 90 * DAY_MS;

/** What most requests need to know of their sender, read in one query. */
export interface Caller {
  userId: string;
  signInId: string;
  /** By academy id, for active memberships only. */
  roles: Record<string, Role>;
  diaryVersion: number;
  diaryStamp: string;
}

export async function createSignIn(
  { db, clock, tokens }: Services,
  userId: string,
): Promise<Credentials> {
  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_LIFETIME_MS).toISOString();
  const signIn = { id: crypto.randomUUID(), userId, expiresAt };
  await db.insertInto('sign_ins').values(signIn).execute();
  return { token: tokens.signToken(signIn), userId };
}

/** Throws a 401 unless `token` names a sign-in that is neither expired nor revoked. */
export async function authenticateToken(
  { db, clock, tokens }: Services,
  token: string,
): Promise<Caller> {
  const signInId = tokens.verifyToken(token, clock.now());
  const { rows } = await sql<Caller>`
    select s."userId", s.id as "signInId", d.version as "diaryVersion", d.stamp as "diaryStamp",
      (select coalesce(json_object_agg(m."academyId", m.role), '{}') from memberships m
        where m."userId" = s."userId" and m.status = 'active') as roles
    from sign_ins s join diaries d using ("userId")
    where s.id = ${signInId}`.execute(db);
  if (!rows[0]) throw createUnauthorizedError();
  return rows[0];
}
