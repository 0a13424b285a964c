import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import { sql } from 'kysely';
import { isPair } from '../features/buddies/pairs';
import { definePolicy } from './define-policy';
import { requireStaff } from './roles';

/** Staff, but an instructor cannot close a report of their own content. Grants it, if it exists. */
export const allowReportDismissal = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const report = await db
    .selectFrom('reports')
    .innerJoin('posts', 'posts.id', 'reports.postId')
    .leftJoin('comments', 'comments.id', 'reports.commentId')
    .select(['reports.academyId', 'reports.postId', 'reports.commentId'])
    .select(({ fn }) => fn.coalesce('comments.authorId', 'posts.authorId').as('authorId'))
    .where('reports.id', '=', id)
    .executeTakeFirst();
  if (!report) return undefined;
  if (requireStaff(caller, report.academyId) !== 'owner' && report.authorId === caller.userId) {
    throw createForbiddenError('Outro professor precisa avaliar a denúncia do que você publicou.');
  }
  return report;
});

/** The list of blocks shows names, so only past or present fellow members and buddies qualify. */
export const allowBlocking = definePolicy(
  async ({ userId }: { userId: string }, { db, caller }) => {
    const { rows } = await sql`
      select from memberships
      where "userId" = ${userId} and "academyId" = any(${Object.keys(caller.roles)})
      union all
      select from buddies where ${isPair(caller.userId, userId)}`.execute(db);
    if (rows.length === 0) throw createNotFoundError('Não encontramos essa pessoa.');
  },
);
