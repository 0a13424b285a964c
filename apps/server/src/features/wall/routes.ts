import { createConflictError, createRuleError } from '@diario/core/api/errors';
import { postRoutes, type Post } from '@diario/core/api/posts';
import { allowMembers, allowStaff } from '../../access/roles';
import {
  allowMentionRemoval,
  allowPostDeletion,
  allowPostReaders,
  allowPostStaff,
} from '../../access/wall-access';
import { queryJson } from '../../db/json-queries';
import type { CallerContext, Router } from '../../http/router';
import { isAccountMember } from '../memberships/queries';
import { registerAnnouncementRoutes } from './announcement-routes';
import { registerCommentRoutes } from './comment-routes';
import { listCheckInPosts, listPosts } from './post-pages';
import { selectPostJson } from './post-sql';
import { deletePost, findPost, insertPost, unpinExcessPosts } from './posts';
import { registerWallSocket } from './socket/route';
import { assertNotDeleted, insertWallTombstone } from './tombstones';
import { listWallEntries } from './wall-page';

function queryPost({ id }: { id: string }, { db, caller }: CallerContext) {
  return queryJson<Post>(db, selectPostJson(id, caller.userId));
}

async function listAuthorId({ id }: { id: string }, { db }: CallerContext): Promise<string[]> {
  const post = await findPost(db, id);
  return post ? [post.authorId] : [];
}

export function registerWallRoutes(router: Router): void {
  router.addRoute(postRoutes.list, allowMembers, listPosts);
  router.addRoute(postRoutes.listWall, allowMembers, listWallEntries);
  router.addRoute(postRoutes.listCheckIns, allowMembers, listCheckInPosts);
  router.addRoute(postRoutes.get, allowPostReaders, queryPost);

  router.addWriteRoute(postRoutes.create, allowStaff, async (input, context) => {
    const { db, caller } = context;
    const targetUserId = input.kind === 'praise' ? input.targetUserId : null;
    if (targetUserId && !(await isAccountMember(db, targetUserId, [input.academyId]))) {
      const message = 'Escolha um aluno da academia que tenha conta no aplicativo.';
      throw createRuleError('invalid_target', message, 'targetUserId');
    }
    const pinned = input.kind === 'announcement' && input.pinned;
    // `context.now` precedes the wait for the lock, so it can disagree with the list's order.
    const createdAt = context.clock.now().toISOString();
    await insertPost(context, { ...input, targetUserId, pinned, createdAt });
    const post = await findPost(db, input.id);
    // A repeated id returns the stored post, which may be on a wall that its author has left.
    if (post?.authorId !== caller.userId || post.academyId !== input.academyId) {
      throw createConflictError();
    }
    await assertNotDeleted(db, post);
    if (post.pinned) await unpinExcessPosts(db, post);
    return queryPost(post, context);
  });

  router.addWriteRoute(postRoutes.update, allowPostStaff, async ({ id, pinned }, context) => {
    const { db, grant: post } = context;
    if (post.kind !== 'announcement') {
      throw createRuleError('not_announcement', 'Só avisos podem ser fixados.');
    }
    await db.updateTable('posts').set({ pinned }).where('id', '=', id).execute();
    if (pinned) await unpinExcessPosts(db, post);
    return queryPost(post, context);
  });

  router.addWriteRoute(
    postRoutes.remove,
    allowPostDeletion,
    async ({ id }, context) => {
      if (context.grant) await deletePost(context, context.grant);
      await insertWallTombstone(context, id);
      return {};
    },
    { listOtherUserIds: listAuthorId },
  );

  router.addWriteRoute(postRoutes.removeMention, allowMentionRemoval, async ({ id }, context) => {
    const { db, caller, grant: post } = context;
    if (post?.kind === 'praise') await deletePost(context, post);
    if (post?.kind === 'grading') {
      await db
        .deleteFrom('post_gradings')
        .using('gradings')
        .whereRef('gradings.id', '=', 'gradingId')
        .where((where) => where.and({ postId: post.id, userId: caller.userId }))
        .execute();
    }
    if (!(await findPost(db, id))) await insertWallTombstone(context, id);
    return {};
  });

  registerCommentRoutes(router);
  registerAnnouncementRoutes(router);
  registerWallSocket(router);
}
