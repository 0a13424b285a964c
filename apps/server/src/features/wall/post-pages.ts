import type { Comment, commentRoutes } from '@diario/core/api/comments';
import type { Post, postRoutes } from '@diario/core/api/posts';
import type { InputOf, Page } from '@diario/core/api/route';
import { sql, type Expression } from 'kysely';
import { queryJson } from '../../db/json-queries';
import type { CallerContext } from '../../http/router';
import { selectBuddyIds } from '../buddies/pairs';
import { buildPostJson, COMMENT_JSON, isNotBlocked, isPostVisible } from './post-sql';

export const POST_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 100;

export const MAX_SEQUENCE = Number.MAX_SAFE_INTEGER;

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

function queryPage<Item>({ db }: CallerContext, rowQuery: Expression<unknown>, pageSize: number) {
  return queryJson<Page<Item>>(
    db,
    sql`select to_json(page) from (${selectPage(rowQuery, pageSize)}) page`,
  );
}

function queryPostPage(context: CallerContext, condition: Expression<unknown>, after?: string) {
  const { userId } = context.caller;
  const rowQuery = sql`
    select ${buildPostJson(userId)} as item, p.sequence as cursor from posts p
    where ${condition} and p.sequence < ${after ?? MAX_SEQUENCE} and ${isPostVisible(userId)}
    order by p.sequence desc`;
  return queryPage<Post>(context, rowQuery, POST_PAGE_SIZE);
}

export function listPosts(
  { academyId, after }: InputOf<typeof postRoutes.list>,
  context: CallerContext,
) {
  return queryPostPage(context, sql`p."academyId" = ${academyId}`, after);
}

export function listCheckInPosts(
  { academyId, localDate, filter, after }: InputOf<typeof postRoutes.listCheckIns>,
  context: CallerContext,
) {
  const matchesFilter =
    filter === 'buddies'
      ? sql`p."authorId" in (${selectBuddyIds(context.caller.userId)})`
      : sql`true`;
  const condition = sql`p."academyId" = ${academyId} and p.kind = 'checkin'
    and p."localDate" = ${localDate} and ${matchesFilter}`;
  return queryPostPage(context, condition, after);
}

export function listComments(
  { postId, after }: InputOf<typeof commentRoutes.list>,
  context: CallerContext,
) {
  const rowQuery = sql`
    select ${COMMENT_JSON} as item, c.sequence as cursor from comments c
    where c."postId" = ${postId} and c.sequence > ${after ?? 0}
      and ${isNotBlocked('c.authorId', context.caller.userId)}
    order by c.sequence`;
  return queryPage<Comment>(context, rowQuery, COMMENT_PAGE_SIZE);
}
