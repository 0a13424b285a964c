import { sql, type Expression } from 'kysely';
import { formatTimestamp } from '../../db/json-queries';
import type { Parameter } from '../../db/precompile-json-query';
import { buildPersonJson } from '../profile/person-sql';

/** Whether `viewerId` has not blocked the user in `column`. A null viewer blocks nobody. */
export function isNotBlocked(column: string, viewerId: Parameter<string> | null) {
  return sql<boolean>`${sql.ref(column)} <> all (
    array(select "blockedUserId" from blocks where "userId" = ${viewerId}))`;
}

/** For the post aliased `p`. Announcements speak for the academy, so a block does not hide them. */
export function isPostVisible(viewerId: Parameter<string>) {
  return sql<boolean>`(p.kind = 'announcement' or ${isNotBlocked('p.authorId', viewerId)})`;
}

const CHECK_IN_JSON = sql`(select to_json(shown) from (
  select discipline, "durationMin", note from checkins where id = p."refId"
) shown)`;

const MEDIA_JSON = sql`(select to_json(shown) from (
  select m.id, m."userId", m."techniqueId", m.kind, m."storagePath", m."thumbnailPath",
    m."durationSec", m."sizeBytes", ${formatTimestamp('m.createdAt')} as "createdAt",
    ${formatTimestamp('m.updatedAt')} as "updatedAt"
) shown)`;

const TECHNIQUE_JSON = sql`(select to_json(shown) from (
  select t.id, t.name, t.discipline, t.type, t.position, t.tags, t.description, array(
    select ${MEDIA_JSON} from media m where m."techniqueId" = t.id order by m."createdAt", m.id
  ) as media
  from techniques t where t.id = p."refId"
) shown)`;

const AUTHOR_RANK_JSON = sql`(
  select json_build_object('belt', d."currentBelt", 'degree', d."currentDegree")
  from techniques t
  join disciplines d on d."userId" = t."ownerId" and d.discipline = t.discipline
  join academies a on a.id = p."academyId" and d.discipline = any(a.disciplines)
  where t.id = p."refId")`;

const LESSON_JSON = sql`(
  select json_build_object('localDate', l."localDate", 'startTime', s."startTime")
  from lessons l join sessions s on s.id = l."sessionId"
  where l."postId" = p.id order by l."localDate" desc, s."startTime" desc limit 1)`;

const GRADINGS_JSON = sql`(select json_agg(shown order by person->>'displayName', id) from (
  select g.id, g.discipline, g.belt, g.degree, g.date, ${buildPersonJson('g.userId')} as person
  from post_gradings pg join gradings g on g.id = pg."gradingId" where pg."postId" = p.id
) shown)`;

/** The `Post` for the row aliased `p`. Every reply and socket message builds its posts here. */
export function buildPostJson(viewerId: Parameter<string> | null) {
  return sql`(select to_json(post) from (
    select p.id, p."academyId", p."authorId", p.kind, p."refId", p."targetUserId", p.text, p.pinned,
      ${formatTimestamp('p.createdAt')} as "createdAt", p."localDate", p.sequence,
      ${buildPersonJson('p.authorId')} as author,
      (select count(*) from comments c
        where c."postId" = p.id and ${isNotBlocked('c.authorId', viewerId)}) as "commentCount",
      case p.kind when 'praise' then ${buildPersonJson('p.targetUserId')} end as target,
      case p.kind when 'checkin' then ${CHECK_IN_JSON} end as "checkIn",
      case p.kind when 'technique' then ${TECHNIQUE_JSON} end as technique,
      case p.kind when 'technique' then ${AUTHOR_RANK_JSON} end as "authorRank",
      case p.kind when 'technique' then ${LESSON_JSON} end as lesson,
      case p.kind when 'grading' then ${GRADINGS_JSON} end as gradings
  ) post)`;
}

/** The `Comment` for the row aliased `c`. */
export const COMMENT_JSON = sql`(select to_json(comment) from (
  select c.id, c."postId", c."authorId", ${buildPersonJson('c.authorId')} as author, c.text,
    ${formatTimestamp('c.createdAt')} as "createdAt"
) comment)`;

export function selectPostJson(
  id: string | Expression<unknown>,
  viewerId: Parameter<string> | null,
) {
  return sql`(select ${buildPostJson(viewerId)} from posts p where p.id = ${id})`;
}

export function selectCommentJson(id: string | Expression<unknown>) {
  return sql`(select ${COMMENT_JSON} from comments c where c.id = ${id})`;
}
