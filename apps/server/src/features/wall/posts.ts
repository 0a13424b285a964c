import { createConflictError } from '@diario/core/api/errors';
import { MAX_PINNED_POSTS } from '@diario/core/api/posts';
import { toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';
import type { Database } from '../../db/schema';
import type { PostRow } from '../../db/tables/wall';
import type { DiaryTransaction } from '../sync/diary-transaction';

type NewPost = Pick<PostRow, 'id' | 'academyId' | 'kind'> &
  Partial<Pick<PostRow, 'refId' | 'targetUserId' | 'text' | 'pinned' | 'localDate' | 'createdAt'>>;

export function findPost(db: Database, id: string): Promise<PostRow | undefined> {
  return db.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The date of the transaction in the academy's time zone. */
export async function getWallDate(
  { db, diary }: DiaryTransaction,
  academyId: string,
): Promise<LocalDate> {
  const { timeZone } = await db
    .selectFrom('academies')
    .select('timeZone')
    .where('id', '=', academyId)
    .executeTakeFirstOrThrow(() => createConflictError());
  return toLocalDateInZone(new Date(diary.savedAt), timeZone);
}

/** The diary's owner is the author. Does nothing when the id or the source already has a post. */
export async function insertPost(transaction: DiaryTransaction, post: NewPost): Promise<void> {
  const { db, diary } = transaction;
  const localDate = post.localDate ?? (await getWallDate(transaction, post.academyId));
  await db
    .insertInto('posts')
    .values({ createdAt: diary.savedAt, ...post, localDate, authorId: diary.userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Also makes the source private, so the transaction must hold the author's diary. */
export async function deletePost({ db, getDiary }: DiaryTransaction, post: PostRow): Promise<void> {
  await db.deleteFrom('posts').where('id', '=', post.id).execute();
  if (!post.refId) return;
  const diary = getDiary(post.authorId);
  if (post.kind === 'checkin') {
    await diary.updateRow('checkins', post.refId, { visibility: 'private' });
  } else {
    await diary.updateRow('techniques', post.refId, { visibility: 'private', academyId: null });
  }
}

/** Call after pinning `pinnedPost`, which stays pinned. */
export async function unpinExcessPosts(db: Database, pinnedPost: PostRow): Promise<void> {
  const excessIds = db
    .selectFrom('posts')
    .select('id')
    .where((where) => where.and({ academyId: pinnedPost.academyId, pinned: true }))
    .where('id', '<>', pinnedPost.id)
    .orderBy('sequence', 'desc')
    .offset(MAX_PINNED_POSTS - 1);
  await db.updateTable('posts').set({ pinned: false }).where('id', 'in', excessIds).execute();
}
