import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/schema';

/** What the account holds outside its diary. Other people appear only by their display name. */
export async function readAccountRecords(db: Database, userId: string) {
  const listRows = async (query: RawBuilder<unknown>) => (await query.execute(db)).rows;
  return {
    account: await db
      .selectFrom('users')
      .select(['id', 'email', 'googleSub', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    memberships: await listRows(sql`
      select m."academyId", a.name as "academyName", a.city, m.role, m.status, m."joinedAt"
      from memberships m join academies a on a.id = m."academyId"
      where m."userId" = ${userId} order by m."joinedAt"`),
    posts: await listRows(sql`
      select id, "academyId", kind, "refId", text, "createdAt"
      from posts where "authorId" = ${userId} order by sequence`),
    praiseReceived: await listRows(sql`
      select p."academyId", author."displayName" as "authorName", p.text, p."createdAt"
      from posts p left join profiles author on author.id = p."authorId"
      where p."targetUserId" = ${userId} and p.kind = 'praise' order by p.sequence`),
    comments: await listRows(sql`
      select "postId", text, "createdAt"
      from comments where "authorId" = ${userId} order by sequence`),
    // A decline is silent, so the requester sees it as pending here too.
    buddies: await listRows(sql`
      select other."displayName", b."requesterId" = ${userId} as "isRequester", b."createdAt",
        case when b.status = 'declined' and b."requesterId" = ${userId} then 'pending'
          else b.status end as status
      from buddies b left join profiles other
        on other.id in (b."requesterId", b."addresseeId") and other.id <> ${userId}
      where b."requesterId" = ${userId} or b."addresseeId" = ${userId} order by b."createdAt"`),
    marks: await listRows(sql`
      select "academyId", "sessionId", "localDate", discipline
      from marks where "userId" = ${userId} order by "localDate"`),
    startingRanks: await listRows(sql`
      select "academyId", discipline, belt, degree, "classCount"
      from starting_ranks where "userId" = ${userId}`),
    blocks: await listRows(sql`
      select other."displayName"
      from blocks b left join profiles other on other.id = b."blockedUserId"
      where b."userId" = ${userId}`),
    reports: await listRows(sql`
      select "academyId", "postId", "commentId", reason, "createdAt"
      from reports where "reporterId" = ${userId} order by "createdAt"`),
    imports: await listRows(sql`
      select "fileName", "createdAt" from imports where "userId" = ${userId} order by "createdAt"`),
  };
}
