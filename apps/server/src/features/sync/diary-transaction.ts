import {
  createConflictError,
  createNotFoundError,
  createUnauthorizedError,
  hasStatus,
} from '@diario/core/api/errors';
import { CANCELLED_KEY_CODE } from '@diario/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { LockedDiary } from './locked-diary';

export interface DiaryTransaction {
  db: Database;
  /** The caller's diary. */
  diary: LockedDiary;
  /** The diary of one of `otherUserIds`. Throws 404 for a user who does not exist. */
  getDiary: (userId: string) => LockedDiary;
}

interface DiaryTransactionOptions {
  userId: string;
  now: Date;
  idempotencyKey?: string;
  /** Other users whose diaries the transaction may change. */
  otherUserIds?: readonly string[];
}

/** The idempotency key is already recorded. The transaction rolls back, and the reply is 200. */
export class ReplayedWriteError extends Error {}

async function createRecordedKeyError(db: Database, userId: string, idempotencyKey: string | null) {
  const write = await db
    .selectFrom('diary_writes')
    .select('isCancelled')
    .where((where) => where.and({ userId, idempotencyKey }))
    .executeTakeFirstOrThrow();
  return write.isCancelled
    ? createConflictError(CANCELLED_KEY_CODE, 'Esse envio foi cancelado. Envie de novo.')
    : new ReplayedWriteError();
}

/** Locks each counter row, takes its next version, and records the write under that version. */
async function lockDiaries(
  db: Database,
  options: DiaryTransactionOptions,
): Promise<Map<string, LockedDiary>> {
  const { userId, now, idempotencyKey = null, otherUserIds = [] } = options;
  const userIds = [userId, ...otherUserIds];
  if (otherUserIds.length > 0) {
    // A fixed lock order keeps two users who write to each other's diary from deadlocking.
    await sql`select from diaries where "userId" = any(${userIds}) order by "userId" for update`.execute(
      db,
    );
  }

  // PostgreSQL would plan the statement again for each array of one id.
  const isLocked = userIds.length > 1 ? sql`"userId" = any(${userIds})` : sql`"userId" = ${userId}`;
  // Unlike a subquery, "on conflict" also sees a key committed while this statement waited.
  const { rows } = await sql<{ userId: string; version: number; isRecorded: boolean }>`
    with locked as (
      update diaries set version = version + 1, stamp = ${crypto.randomUUID().slice(-12)}
      where ${isLocked}
      returning "userId", version, stamp
    ), recorded as (
      insert into diary_writes ("userId", version, stamp, "idempotencyKey")
      select "userId", version, stamp, case when "userId" = ${userId} then ${idempotencyKey}::uuid end
      from locked
      on conflict ("userId", "idempotencyKey") do nothing
      returning "userId"
    )
    select "userId", version, "userId" in (table recorded) as "isRecorded" from locked`.execute(db);
  if (rows.some((row) => !row.isRecorded)) {
    throw await createRecordedKeyError(db, userId, idempotencyKey);
  }

  return new Map(
    rows.map((row) => [
      row.userId,
      new LockedDiary(db, row.userId, now.toISOString(), row.version),
    ]),
  );
}

/** Runs `write` with the diaries locked. A throw rolls back its changes and its idempotency key. */
export function runDiaryTransaction<Result>(
  pool: Database,
  options: DiaryTransactionOptions,
  write: (transaction: DiaryTransaction) => Promise<Result>,
): Promise<Result> {
  return pool.transaction().execute(async (db) => {
    const diaries = await lockDiaries(db, options);
    const diary = diaries.get(options.userId);
    if (!diary) throw createUnauthorizedError();

    function getDiary(userId: string): LockedDiary {
      const lockedDiary = diaries.get(userId);
      if (!lockedDiary) throw createNotFoundError('Não encontramos essa pessoa.');
      return lockedDiary;
    }

    const result = await write({ db, diary, getDiary });
    for (const lockedDiary of diaries.values()) await lockedDiary.storeCounter();
    return result;
  });
}

/** Records `idempotencyKey` as cancelled. Does nothing when it is already applied or cancelled. */
export async function cancelWrite(
  pool: Database,
  options: DiaryTransactionOptions & { idempotencyKey: string },
): Promise<void> {
  const { userId, idempotencyKey } = options;
  try {
    await runDiaryTransaction(pool, options, ({ db }) =>
      db
        .updateTable('diary_writes')
        .set({ isCancelled: true })
        .where((where) => where.and({ userId, idempotencyKey }))
        .execute(),
    );
  } catch (error) {
    if (!(error instanceof ReplayedWriteError || hasStatus(error, 409))) throw error;
  }
}
