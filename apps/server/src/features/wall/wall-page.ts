import type { postRoutes, WallFilter, WallPage } from '@diario/core/api/posts';
import type { InputOf } from '@diario/core/api/route';
import { sql, type Expression } from 'kysely';
import { precompileJsonQuery } from '../../db/precompile-json-query';
import type { CallerContext } from '../../http/router';
import { selectBuddyIds } from '../buddies/pairs';
import { buildPersonJson } from '../profile/person-sql';
import { MAX_SEQUENCE, POST_PAGE_SIZE, selectPage } from './post-pages';
import { buildPostJson, isNotBlocked, isPostVisible, selectPostJson } from './post-sql';

const PEOPLE_PER_DAY = sql.lit(3);
const KEY_LIMIT = sql.lit(POST_PAGE_SIZE + 1);
const FIRST_PAGE_DATE = 'infinity';

interface WallQuery {
  academyId: Expression<string>;
  viewerId: Expression<string>;
  cursorDate: Expression<string>;
  cursorSequence: Expression<string>;
}

// A key is ("localDate", sequence, id). A day of check-ins has the key (date, 0, null).
// Each query for keys reads at most one page from an index, whatever the history's length.

function selectPostKeys(query: WallQuery, condition: Expression<unknown>) {
  return sql`(
    select p."localDate", p.sequence, p.id from posts p
    where p."academyId" = ${query.academyId} and ${condition} and ${isPostVisible(query.viewerId)}
      and (p."localDate", p.sequence) < (${query.cursorDate}, ${query.cursorSequence})
    order by p."localDate" desc, p.sequence desc limit ${KEY_LIMIT})`;
}

/** Skips from date to date, with one index probe each. */
function selectDayKeys(query: WallQuery, isCheckIn: Expression<unknown>) {
  const selectPreviousDate = (date: Expression<unknown>) => sql`(
    select p."localDate" from posts p
    where p."academyId" = ${query.academyId} and ${isCheckIn} and p."localDate" < ${date}
    order by p."localDate" desc limit 1)`;
  // After a post, that post's own date is still to be listed.
  const dayOffset = sql`(${query.cursorSequence} > 0)::int`;
  return sql`(
    with recursive days (date) as (
      select ${selectPreviousDate(sql`${query.cursorDate} + ${dayOffset}`)}
      union all
      select ${selectPreviousDate(sql`days.date`)} from days where date is not null
    )
    select date, 0::bigint, null::uuid from days where date is not null limit ${KEY_LIMIT})`;
}

function selectBuddyKeys(query: WallQuery) {
  const isBuddyGrading = sql`p.id = any(array(
    select "postId" from post_gradings join gradings g on g.id = "gradingId"
    where g."userId" = buddy.id))`;
  const keyQueries = [
    selectPostKeys(query, sql`p."authorId" = buddy.id and p.kind <> 'checkin'`),
    selectPostKeys(query, sql`p."targetUserId" = buddy.id`),
    selectPostKeys(query, isBuddyGrading),
    selectDayKeys(query, sql`p."authorId" = buddy.id and p.kind = 'checkin'`),
  ];
  return sql`
    select distinct buddy_keys.* from (${selectBuddyIds(query.viewerId)}) buddy (id),
      lateral (${sql.join(keyQueries, sql` union all `)}) buddy_keys`;
}

const KEY_QUERIES: Record<WallFilter, (query: WallQuery) => Expression<unknown>> = {
  all: (query) => sql`
    ${selectPostKeys(query, sql`p.kind <> 'checkin'`)} union all
    ${selectDayKeys(query, sql`p.kind = 'checkin' and ${isNotBlocked('p.authorId', query.viewerId)}`)}`,
  techniques: (query) => selectPostKeys(query, sql`p.kind = 'technique'`),
  buddies: selectBuddyKeys,
};

/** The `CheckInDay` for the key aliased `entry`. */
function buildDayJson({ academyId, viewerId }: WallQuery, filter: WallFilter) {
  const isShown =
    filter === 'buddies'
      ? sql`p."authorId" = any(array(${selectBuddyIds(viewerId)}))`
      : isNotBlocked('p.authorId', viewerId);
  return sql`(
    select json_build_object(
      'id', entry.date, 'kind', 'day', 'localDate', entry.date, 'sequence', 0,
      'personCount', cardinality(authors.ids),
      'people', array(
        select ${buildPersonJson('shown.authorId')}
        from unnest(authors.ids[1:${PEOPLE_PER_DAY}]) shown ("authorId")))
    from (
      select array_agg(distinct p."authorId") as ids from posts p
      where p."academyId" = ${academyId} and p.kind = 'checkin' and p."localDate" = entry.date
        and ${isShown}
    ) authors)`;
}

function buildWallPageJson(query: WallQuery, filter: WallFilter) {
  const { academyId, viewerId, cursorDate } = query;
  const rowQuery = sql`
    select to_char(entry.date, 'YYYY-MM-DD_') || entry.sequence as cursor,
      case when entry.id is null then ${buildDayJson(query, filter)}
        else ${selectPostJson(sql`entry.id`, viewerId)} end as item
    from (${KEY_QUERIES[filter](query)}) entry (date, sequence, id)
    order by entry.date desc, entry.sequence desc`;
  const pinnedQuery = sql`
    select ${buildPostJson(viewerId)} from posts p
    where p."academyId" = ${academyId} and p.pinned
      and ${sql.lit(filter === 'all')} and ${cursorDate} = ${sql.lit(FIRST_PAGE_DATE)}
    order by p.sequence desc`;
  return sql<WallPage>`
    select json_build_object('items', items, 'next', next, 'pinned', array(${pinnedQuery}))
    from (${selectPage(rowQuery, POST_PAGE_SIZE)}) page`;
}

function precompileWallQuery(filter: WallFilter) {
  return precompileJsonQuery<[string, string, string, string], WallPage>(
    (academyId, viewerId, date, sequence) => {
      const cursorDate = sql<string>`${date}::date`;
      const cursorSequence = sql<string>`${sequence}::bigint`;
      return buildWallPageJson({ academyId, viewerId, cursorDate, cursorSequence }, filter);
    },
  );
}

const WALL_QUERIES = {
  all: precompileWallQuery('all'),
  techniques: precompileWallQuery('techniques'),
  buddies: precompileWallQuery('buddies'),
};

export function listWallEntries(
  { academyId, filter = 'all', after }: InputOf<typeof postRoutes.listWall>,
  { db, caller }: CallerContext,
) {
  const [date = FIRST_PAGE_DATE, sequence = MAX_SEQUENCE] = after?.split('_') ?? [];
  return WALL_QUERIES[filter](db, academyId, caller.userId, date, sequence);
}
