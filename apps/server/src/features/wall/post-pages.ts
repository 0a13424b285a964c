import type { Comment, commentRoutes } from '@diario/core/api/comments';
import type { Post, postRoutes } from '@diario/core/api/posts';
import type { InputOf, Page } from '@diario/core/api/route';
import { sql, type Expression } from 'kysely';
import { queryJson } from '../../db/json-queries';
import { precompileJsonQuery, type Parameter } from '../../db/precompile-json-query';
import type { CallerContext } from '../../http/router';
import { selectBuddyIds } from '../buddies/pairs';
import { buildPostJson, COMMENT_JSON, isNotBlocked, isPostVisible } from './post-sql';

export const POST_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 100;

export const MAX_SEQUENCE = String(Number.MAX_SAFE_INTEGER);

/**
 * Selects `items` and `next`. `rowQuery` selects `item` and `cursor`, in order. It is given a limit
 * one above `pageSize`, and the extra row tells whether a next page exists.
 */
export function selectPage(rowQuery: Expression<unknown>, pageSize: number) {
  const size = sql.lit(pageSize);
  return sql`
    select coalesce((array_agg(item))[1:${size}], '{}') as items,
      case when count(*) > ${size} then (array_agg(cursor::text))[${size}] end as next
    from (${rowQuery} limit ${size} + 1) page_rows`;
}

function buildPageJson<Item>(rowQuery: Expression<unknown>, pageSize: number) {
  return sql<Page<Item>>`select to_json(page) from (${selectPage(rowQuery, pageSize)}) page`;
}

function buildPostPageJson(
  viewerId: Parameter<string>,
  condition: Expression<unknown>,
  after: Parameter<string>,
) {
  const rowQuery = sql`
    select ${buildPostJson(viewerId)} as item, p.sequence as cursor from posts p
    where ${condition} and p.sequence < ${after} and ${isPostVisible(viewerId)}
    order by p.sequence desc`;
  return buildPageJson<Post>(rowQuery, POST_PAGE_SIZE);
}

const queryAcademyPosts = precompileJsonQuery(
  (viewerId: Expression<string>, academyId: Expression<string>, after: Expression<string>) =>
    buildPostPageJson(viewerId, sql`p."academyId" = ${academyId}`, after),
);

export function listPosts(
  { academyId, after = MAX_SEQUENCE }: InputOf<typeof postRoutes.list>,
  { db, caller }: CallerContext,
) {
  return queryAcademyPosts(db, caller.userId, academyId, after);
}

export function listCheckInPosts(
  { academyId, localDate, filter, after = MAX_SEQUENCE }: InputOf<typeof postRoutes.listCheckIns>,
  { db, caller }: CallerContext,
) {
  const matchesFilter =
    filter === 'buddies' ? sql`p."authorId" in (${selectBuddyIds(caller.userId)})` : sql`true`;
  const condition = sql`p."academyId" = ${academyId} and p.kind = 'checkin'
    and p."localDate" = ${localDate} and ${matchesFilter}`;
  return queryJson<Page<Post>>(db, buildPostPageJson(caller.userId, condition, after));
}

export function listComments(
  { postId, after }: InputOf<typeof commentRoutes.list>,
  { db, caller }: CallerContext,
) {
  const rowQuery = sql`
    select ${COMMENT_JSON} as item, c.sequence as cursor from comments c
    where c."postId" = ${postId} and c.sequence > ${after ?? 0}
      and ${isNotBlocked('c.authorId', caller.userId)}
    order by c.sequence`;
  return queryJson<Page<Comment>>(db, buildPageJson(rowQuery, COMMENT_PAGE_SIZE));
}
