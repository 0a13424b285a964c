import type { Member, Membership, OwnMembership } from '@diario/core/api/memberships';
import type { Page } from '@diario/core/api/route';
import { findPresetDiscipline } from '@diario/core/rules/disciplines';
import { isSameName } from '@diario/core/rules/search';
import { sql } from 'kysely';
import { formatTimestamp, queryJsonRows } from '../../db/json-queries';
import type { Database } from '../../db/schema';
import type { JsonText } from '../../http/json-text';
import { PERSON_PROFILE_COLUMNS } from '../profile/person-sql';

export function findMembership(
  db: Database,
  filter: Partial<Membership>,
): Promise<Membership | undefined> {
  return db
    .selectFrom('memberships')
    .select(['id', 'academyId', 'userId', 'role', 'status', 'joinedAt', 'isRoster'])
    .where((where) => where.and(filter))
    .executeTakeFirst();
}

/** Includes those who asked to join, since they may be approved before a lock is taken. */
export async function listMemberUserIds(db: Database, academyId: string): Promise<string[]> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('academyId', '=', academyId)
    .where('status', '<>', 'removed')
    .execute();
  return members.map((member) => member.userId);
}

export async function listMembershipUserIds(
  db: Database,
  membershipIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select "userId" from memberships where id = any(${membershipIds})`.execute(db);
  return rows.map((row) => row.userId);
}

export async function listOwnMemberships(
  db: Database,
  userId: string,
  staffAcademyIds: string[],
): Promise<OwnMembership[]> {
  const isStaff = sql`a.id = any(${staffAcademyIds})`;
  const { rows } = await sql<OwnMembership>`
    select m.id, m."academyId", m."userId", m.role, m.status, m."joinedAt", m."isRoster",
      json_strip_nulls(json_build_object(
        'id', a.id, 'name', a.name, 'city', a.city, 'disciplines', a.disciplines,
        'timeZone', a."timeZone",
        'inviteCode', case when ${isStaff} then a."inviteCode" end,
        'pendingCount', case when ${isStaff} then (
          select count(*) from memberships where "academyId" = a.id and status = 'pending') end
      )) as academy
    from memberships m join academies a on a.id = m."academyId"
    where m."userId" = ${userId} and m.status <> 'removed'
    order by m."joinedAt", a.name`.execute(db);
  return rows;
}

/** The academy's disciplines, plus its members' other spellings of the free-text ones. */
export async function listDisciplineSpellings(db: Database, academyId: string): Promise<string[]> {
  const academy = await db
    .selectFrom('academies')
    .select('disciplines')
    .where('id', '=', academyId)
    .executeTakeFirst();
  const disciplines = academy?.disciplines ?? [];
  if (disciplines.every(findPresetDiscipline)) return disciplines;

  const rows = await db
    .selectFrom('memberships')
    .innerJoin('disciplines', 'disciplines.userId', 'memberships.userId')
    .select('discipline')
    .distinct()
    .where('academyId', '=', academyId)
    .execute();
  const spellings = rows.map((row) => row.discipline);
  return disciplines.flatMap((name) => [
    name,
    ...spellings.filter((other) => isSameName(name, other)),
  ]);
}

export async function listMembers(
  db: Database,
  academyId: string,
  isStaff: boolean,
): Promise<JsonText<Page<Member>>> {
  const disciplines = await listDisciplineSpellings(db, academyId);
  const isListed = isStaff
    ? sql`(m.status <> 'removed' or m."isRoster")`
    : sql`m.status = 'active' and not m."isRoster"`;
  const members = sql<Member>`
    select m.id, m."academyId", m."userId", m.role, m.status, m."isRoster",
      ${formatTimestamp('m.joinedAt')} as "joinedAt",
      ${PERSON_PROFILE_COLUMNS},
      array(
        select json_build_object(
          'discipline', d.discipline, 'belt', d."currentBelt", 'degree', d."currentDegree")
        from disciplines d where d."userId" = m."userId" and d.discipline = any(${disciplines})
        order by array_position(${disciplines}::text[], d.discipline)
      ) as belts
    from memberships m left join profiles p on p.id = m."userId"
    where m."academyId" = ${academyId} and ${isListed}
    order by m."joinedAt", m.id`;
  return queryJsonRows(db, members);
}

/** Whether `userId` is active in one of `academyIds`, and is not a roster entry. */
export async function isAccountMember(
  db: Database,
  userId: string,
  academyIds: readonly string[],
): Promise<boolean> {
  const memberships = await db
    .selectFrom('memberships')
    .select('academyId')
    .where((where) => where.and({ userId, status: 'active', isRoster: false }))
    .execute();
  return memberships.some(({ academyId }) => academyIds.includes(academyId));
}
