import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import { isStaffRole } from '@diario/core/api/memberships';
import type { Database } from '../db/schema';
import type { PostRow } from '../db/tables/wall';
import { hasBlocked } from '../features/moderation/blocks';
import { findComment } from '../features/wall/comments';
import { findPost } from '../features/wall/posts';
import { definePolicy, type PolicyContext } from './define-policy';
import { requireMember, requireStaff } from './roles';

async function getReadablePost(id: string, { db, caller }: PolicyContext): Promise<PostRow> {
  const post = await findPost(db, id);
  if (!post) throw createNotFoundError('Essa publicação não está mais no mural.');
  requireMember(caller, post.academyId);
  return post;
}

async function listMentionedUserIds(db: Database, post: PostRow): Promise<string[]> {
  if (post.targetUserId) return [post.targetUserId];
  const gradings = await db
    .selectFrom('post_gradings')
    .innerJoin('gradings', 'gradings.id', 'gradingId')
    .select('userId')
    .distinct()
    .where('postId', '=', post.id)
    .execute();
  return gradings.map((grading) => grading.userId);
}

export const allowPostReaders = definePolicy(({ id }: { id: string }, context) =>
  getReadablePost(id, context),
);

export const allowPostStaff = definePolicy(async ({ id }: { id: string }, context) => {
  const post = await getReadablePost(id, context);
  requireStaff(context.caller, post.academyId);
  return post;
});

/** The author, staff, or the only person whom the post names. Grants the post, if it exists. */
export const allowPostDeletion = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const post = await findPost(db, id);
  if (!post || post.authorId === caller.userId) return post;
  const [mentionedId, ...otherIds] = await listMentionedUserIds(db, post);
  if (mentionedId !== caller.userId || otherIds.length > 0) requireStaff(caller, post.academyId);
  return post;
});

/** Grants the post only while it names the caller, who need not be a member any more. */
export const allowMentionRemoval = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const post = await findPost(db, id);
  if (!post) return undefined;
  if ((await listMentionedUserIds(db, post)).includes(caller.userId)) return post;
  requireMember(caller, post.academyId);
  return undefined;
});

export const allowCommentReaders = definePolicy(({ postId }: { postId: string }, context) =>
  getReadablePost(postId, context),
);

/** Members, except students whom the post's author has blocked. */
export const allowCommenters = definePolicy(async ({ postId }: { postId: string }, context) => {
  const { db, caller } = context;
  const post = await getReadablePost(postId, context);
  if (isStaffRole(caller.roles[post.academyId])) return;
  if (await hasBlocked(db, post.authorId, caller.userId)) {
    throw createForbiddenError('Não é possível comentar nesta publicação.');
  }
});

/** The author or staff. Grants the comment, if it exists. */
export const allowCommentDeletion = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const comment = await findComment(db, id);
  if (comment && comment.authorId !== caller.userId) requireStaff(caller, comment.academyId);
  return comment;
});
