import { sql } from 'kysely';
import { getOwnerColumn } from '../sync/diary-tables';
import type { DiaryTransaction } from '../sync/diary-transaction';

// A check-in keeps its academy, so that it still counts as past attendance.
const SOURCES = [
  { table: 'checkins', changes: { visibility: 'private' } },
  { table: 'techniques', changes: { visibility: 'private', academyId: null } },
] as const;

/** Makes private what `userIds` share with the academy. Their diaries must be locked. */
export async function withdrawWallSources(
  { db, getDiary }: DiaryTransaction,
  academyId: string,
  userIds: string[],
): Promise<void> {
  await sql`
    delete from posts
    where "academyId" = ${academyId} and "authorId" = any(${userIds})
      and kind in ('checkin', 'technique')`.execute(db);
  // A trigger deletes a grading post with its last grading.
  await sql`
    delete from post_gradings link using gradings, posts
    where gradings.id = link."gradingId" and gradings."userId" = any(${userIds})
      and posts.id = link."postId" and posts."academyId" = ${academyId}`.execute(db);

  for (const { table, changes } of SOURCES) {
    const ownerColumn = sql.ref(getOwnerColumn(table));
    const { rows } = await sql<{ userId: string; ids: string[] }>`
      select ${ownerColumn} as "userId", array_agg(id) as ids from ${sql.table(table)}
      where ${ownerColumn} = any(${userIds}) and "academyId" = ${academyId}
        and visibility = 'academy'
      group by ${ownerColumn}`.execute(db);
    for (const { userId, ids } of rows) await getDiary(userId).updateRows(table, ids, changes);
  }
}
