import { createNotFoundError } from '@diario/core/api/errors';
import { blockRoutes, reportRoutes } from '@diario/core/api/moderation';
import { sql } from 'kysely';
import { allowOwnData } from '../../access/diary-access';
import { allowBlocking, allowReportDismissal } from '../../access/moderation-access';
import { allowStaff } from '../../access/roles';
import { allowCommentReaders } from '../../access/wall-access';
import { formatTimestamp, queryJsonList } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { buildPersonJson } from '../profile/person-sql';
import { findComment } from '../wall/comments';
import { selectCommentJson, selectPostJson } from '../wall/post-sql';
import { blockUser } from './blocks';

const MAX_LISTED_REPORTS = 100;

/** Ignores the viewer's blocks, so that staff can moderate someone whom they have blocked. */
function selectReportedContent(academyId: string) {
  return sql`
    select json_build_object(
      'id', r.id, 'createdAt', ${formatTimestamp('r.createdAt')}, 'reasons', r.reasons,
      'reportCount', r.count, 'post', ${selectPostJson(sql`r."postId"`, null)},
      'comment', ${selectCommentJson(sql`r."commentId"`)})
    from (
      select (array_agg(id order by "createdAt", id))[1] as id, "postId", "commentId", count(*),
        min("createdAt") as "createdAt", array_agg(distinct reason) as reasons
      from reports where "academyId" = ${academyId} group by "postId", "commentId"
    ) r
    order by r."createdAt", r.id limit ${sql.lit(MAX_LISTED_REPORTS)}`;
}

export function registerModerationRoutes(router: Router): void {
  router.addRoute(reportRoutes.list, allowStaff, ({ academyId }, { db }) =>
    queryJsonList(db, selectReportedContent(academyId)),
  );

  router.addWriteRoute(reportRoutes.create, allowCommentReaders, async (input, context) => {
    const { db, diary, grant: post } = context;
    if (input.commentId && (await findComment(db, input.commentId))?.postId !== post.id) {
      throw createNotFoundError('Esse comentário não está mais no mural.');
    }
    const { academyId } = post;
    await db
      .insertInto('reports')
      .values({ ...input, academyId, reporterId: diary.userId, createdAt: diary.savedAt })
      .onConflict((conflict) =>
        conflict.expression(sql`"reporterId", coalesce("commentId", "postId")`).doNothing(),
      )
      .execute();
    return { id: input.id };
  });

  router.addWriteRoute(reportRoutes.dismiss, allowReportDismissal, async (_input, context) => {
    const { db, grant: report } = context;
    if (!report) return {};
    await db
      .deleteFrom('reports')
      .where('postId', '=', report.postId)
      .where('commentId', 'is not distinct from', report.commentId)
      .execute();
    return {};
  });

  router.addRoute(blockRoutes.list, allowOwnData, (_input, { db, caller }) =>
    queryJsonList(
      db,
      sql`select ${buildPersonJson('blockedUserId')} from blocks where "userId" = ${caller.userId}`,
    ),
  );

  router.addWriteRoute(blockRoutes.create, allowBlocking, async (input, { db, caller }) => {
    await blockUser(db, caller.userId, input.userId);
    return input;
  });

  router.addWriteRoute(blockRoutes.remove, allowOwnData, async (input, { db, caller }) => {
    await db
      .deleteFrom('blocks')
      .where((where) => where.and({ userId: caller.userId, blockedUserId: input.userId }))
      .execute();
    return {};
  });
}
