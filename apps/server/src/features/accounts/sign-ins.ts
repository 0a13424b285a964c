import type { Credentials } from '@diario/core/api/accounts';
import { createUnauthorizedError } from '@diario/core/api/errors';
import type { Role } from '@diario/core/api/memberships';
import { DAY_MS } from '@diario/core/rules/clock';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import type { SignIn, TokenCodec } from './tokens';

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

function getExpiry(now: Date): string {
  return new Date(now.getTime() + SIGN_IN_LIFETIME_MS).toISOString();
}

function issueCredentials(tokens: TokenCodec, signIn: SignIn): Credentials {
  return {
    token: tokens.signToken(signIn),
    revocationToken: tokens.signRevocationToken(signIn.id),
    userId: signIn.userId,
  };
}

export async function createSignIn(
  { db, clock, tokens }: Services,
  userId: string,
): Promise<Credentials> {
  const signIn = { id: crypto.randomUUID(), userId, expiresAt: getExpiry(clock.now()) };
  await db.insertInto('sign_ins').values(signIn).execute();
  return issueCredentials(tokens, signIn);
}

/** The new token names the same sign-in, so earlier ones stay valid until their own expiry. */
export async function renewSignIn(
  { db, clock, tokens }: Services,
  signInId: string,
): Promise<Credentials> {
  const signIn = await db
    .updateTable('sign_ins')
    .set({ expiresAt: getExpiry(clock.now()) })
    .where('id', '=', signInId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createUnauthorizedError());
  return issueCredentials(tokens, signIn);
}

export async function deleteSignIn({ db }: Services, signInId: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('id', '=', signInId).execute();
}

export async function deleteExpiredSignIns({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('sign_ins').where('expiresAt', '<=', clock.now().toISOString()).execute();
}

/** The caller of each of `signInIds`, in order, or undefined for one that is revoked. */
async function findCallers(db: Database, signInIds: readonly string[]) {
  // The subquery hides the array's length, or PostgreSQL would plan each execution again.
  // "limit 1" keeps the plan at one index lookup for each id.
  const { rows } = await sql<Caller>`
    select caller.* from unnest((select ${signInIds}::uuid[])) requested (id), lateral (
      select s."userId", s.id as "signInId", d.version as "diaryVersion", d.stamp as "diaryStamp",
        (select coalesce(json_object_agg(m."academyId", m.role), '{}') from memberships m
          where m."userId" = s."userId" and m.status = 'active') as roles
      from sign_ins s join diaries d using ("userId")
      where s.id = requested.id limit 1
    ) caller`.execute(db);
  const callersBySignInId = new Map(rows.map((caller) => [caller.signInId, caller]));
  return signInIds.map((signInId) => callersBySignInId.get(signInId));
}

export type CallerLoader = DataLoader<string, Caller | undefined>;

/** The loads of one event loop iteration share a statement. With no cache, none can be stale. */
export function createCallerLoader(db: Database): CallerLoader {
  return new DataLoader((signInIds) => findCallers(db, signInIds), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

/** Throws a 401 unless `token` names a sign-in that is neither expired nor revoked. */
export async function authenticateToken(
  { db, clock, tokens }: Services,
  token: string,
  callerLoader = createCallerLoader(db),
): Promise<Caller> {
  const caller = await callerLoader.load(tokens.verifyToken(token, clock.now()));
  if (!caller) throw createUnauthorizedError();
  return caller;
}
