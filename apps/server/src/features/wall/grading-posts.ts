import { sql } from 'kysely';
import type { DiaryTransaction } from '../sync/diary-transaction';
import { insertPost } from './posts';

interface GradingPost {
  academyId: string;
  gradingIds: readonly string[];
}

/**
 * Makes one post, by the caller, for the gradings that have no post yet and whose student has an
 * account. Triggers keep it current, and delete it with its last grading.
 */
export async function createGradingPost(
  transaction: DiaryTransaction,
  { academyId, gradingIds }: GradingPost,
): Promise<void> {
  const { db } = transaction;
  const gradings = await db
    .selectFrom('gradings')
    .innerJoin('memberships', 'memberships.userId', 'gradings.userId')
    .leftJoin('post_gradings', 'post_gradings.gradingId', 'gradings.id')
    .select('gradings.id as gradingId')
    .where(sql<boolean>`gradings.id = any(${gradingIds})`)
    .where('post_gradings.postId', 'is', null)
    .where('memberships.academyId', '=', academyId)
    .where('memberships.isRoster', '=', false)
    .execute();
  if (gradings.length === 0) return;

  const postId = crypto.randomUUID();
  await insertPost(transaction, { id: postId, academyId, kind: 'grading' });
  await db
    .insertInto('post_gradings')
    .values(gradings.map(({ gradingId }) => ({ gradingId, postId })))
    .execute();
}
