import { createDeletedError } from '@diario/core/api/errors';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { DiaryTransaction } from '../sync/diary-transaction';

interface WallItem {
  id: string;
  academyId: string;
  authorId: string;
  targetUserId?: string | null;
}

/** Also called for an `id` with no row: after a restore, a deletion can precede its create. */
export async function insertWallTombstone({ db, diary }: DiaryTransaction, id: string) {
  await db
    .insertInto('wall_tombstones')
    .values({ id, deletedBy: diary.userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Throws a 410 if the author, the person named or the academy's staff deleted `item`. */
export async function assertNotDeleted(db: Database, item: WallItem): Promise<void> {
  const { rows } = await sql`
    select from wall_tombstones
    where id = ${item.id} and (
      "deletedBy" in (${item.authorId}, ${item.targetUserId ?? null})
      or "deletedBy" in (
        select "userId" from memberships
        where "academyId" = ${item.academyId} and status = 'active' and role <> 'student'))
  `.execute(db);
  if (rows.length > 0) throw createDeletedError();
}
