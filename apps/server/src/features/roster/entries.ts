import { createDeletedError, createNotFoundError } from '@diario/core/api/errors';
import { buildProfile } from '@diario/core/api/profile';
import type { RosterEntry, rosterRoutes } from '@diario/core/api/roster';
import type { InputOf } from '@diario/core/api/route';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { insertUser } from '../accounts/users';
import { enforceMemberLimit } from '../memberships/limits';
import type { DiaryTransaction } from '../sync/diary-transaction';
import { resolveStudentId } from './merged-ids';

/** Profiles require a goal, which is never shown for a roster entry. */
const UNUSED_WEEKLY_GOAL = 3;

export function selectRosterEntries(academyId: string) {
  return sql<RosterEntry>`
    select m."userId" as id, m."academyId", p."displayName", m.status <> 'active' as "isArchived",
      array(
        select json_build_object('discipline', r.discipline, 'classCount', r."classCount",
          'belt', coalesce(g.belt, r.belt), 'degree', coalesce(g.degree, r.degree),
          'gradedOn', g.date)
        from starting_ranks r left join gradings g on g.id = r."gradingId"
        where r."userId" = m."userId"
      ) as "startingRanks"
    from memberships m join profiles p on p.id = m."userId"
    where m."academyId" = ${academyId} and m."isRoster"`;
}

async function findRosterEntry(db: Database, academyId: string, id: string) {
  const { rows } = await sql<RosterEntry>`
    select * from (${selectRosterEntries(academyId)}) entry where id = ${id}`.execute(db);
  return rows[0];
}

export async function getRosterEntry(
  db: Database,
  { academyId, id }: Pick<RosterEntry, 'id' | 'academyId'>,
): Promise<RosterEntry> {
  const entry = await findRosterEntry(db, academyId, id);
  if (!entry) throw createNotFoundError();
  return entry;
}

/** A repeated id changes nothing. An id that is another user's violates a key, which gives 409. */
export async function insertRosterEntry(
  { db, diary: { savedAt } }: DiaryTransaction,
  { id, academyId, displayName }: InputOf<typeof rosterRoutes.create>,
): Promise<void> {
  if (await findRosterEntry(db, academyId, id)) return;
  if ((await resolveStudentId(db, id)) !== id) throw createDeletedError();

  await insertUser(db, { id, createdAt: savedAt });
  const profile = buildProfile(
    { displayName, weeklyGoal: UNUSED_WEEKLY_GOAL },
    { userId: id, savedAt },
  );
  await db
    .insertInto('profiles')
    .values({ ...profile, version: 0 })
    .execute();
  await db
    .insertInto('memberships')
    .values({
      id,
      academyId,
      userId: id,
      role: 'student',
      status: 'active',
      joinedAt: savedAt,
      isRoster: true,
    })
    .execute();
  await enforceMemberLimit(db, academyId);
}
