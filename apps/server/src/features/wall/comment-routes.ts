import { commentRoutes } from '@diario/core/api/comments';
import { createConflictError } from '@diario/core/api/errors';
import {
  allowCommentDeletion,
  allowCommenters,
  allowCommentReaders,
} from '../../access/wall-access';
import { queryJson } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { findComment } from './comments';
import { listComments } from './post-pages';
import { selectCommentJson } from './post-sql';
import { assertNotDeleted, insertWallTombstone } from './tombstones';

export function registerCommentRoutes(router: Router): void {
  router.addRoute(commentRoutes.list, allowCommentReaders, listComments);

  router.addWriteRoute(commentRoutes.create, allowCommenters, async (input, context) => {
    const { db, diary, clock } = context;
    await db
      .insertInto('comments')
      .values({ ...input, authorId: diary.userId, createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const comment = await findComment(db, input.id);
    if (comment?.authorId !== diary.userId) throw createConflictError();
    await assertNotDeleted(db, comment);
    return queryJson(db, selectCommentJson(input.id));
  });

  router.addWriteRoute(commentRoutes.remove, allowCommentDeletion, async ({ id }, context) => {
    const { db, grant: comment } = context;
    if (comment) await db.deleteFrom('comments').where('id', '=', comment.id).execute();
    await insertWallTombstone(context, id);
    return {};
  });
}
