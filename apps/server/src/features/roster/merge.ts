import type { UserDiscipline } from '@diario/core/api/disciplines';
import type { rosterRoutes } from '@diario/core/api/roster';
import type { InputOf } from '@diario/core/api/route';
import { getInitialRank, isLowerRank } from '@diario/core/rules/belts';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { recomputeCurrentBelts } from '../belts/current-belts';
import { findOrCreateDiscipline } from '../gradings/confirmed-gradings';
import type { DiaryTransaction } from '../sync/diary-transaction';
import type { LockedDiary } from '../sync/locked-diary';

function getBaselineRank(row: UserDiscipline) {
  return { belt: row.baselineBelt, degree: row.baselineDegree };
}

/** The entry's baseline replaces the member's when that is a beginner's or lower on the ladder. */
async function mergeDisciplines(entryDiary: LockedDiary, memberDiary: LockedDiary): Promise<void> {
  for (const source of await entryDiary.listRows('disciplines')) {
    const { discipline, baselineBelt, baselineDegree, baselineDate } = source;
    const target = await findOrCreateDiscipline(memberDiary, discipline);
    const targetRank = getBaselineRank(target);
    const isBeginner =
      targetRank.belt === getInitialRank(discipline).belt && targetRank.degree === 0;
    if (isBeginner || isLowerRank(discipline, targetRank, getBaselineRank(source))) {
      const baseline = { baselineBelt, baselineDegree, baselineDate };
      await memberDiary.updateRow('disciplines', target.id, baseline);
    }
  }
}

/** Gradings keep their ids, so that queued corrections still find them. */
async function moveGradings(entryDiary: LockedDiary, memberDiary: LockedDiary): Promise<void> {
  const { userId, savedAt } = memberDiary;
  for (const grading of await entryDiary.listRows('gradings')) {
    await entryDiary.deleteRow('gradings', grading.id);
    const isSelfRecorded = grading.recordedBy === userId;
    await memberDiary.insertRow('gradings', {
      ...grading,
      ...(isSelfRecorded && { confirmed: false, academyId: null }),
      userId,
      updatedAt: savedAt,
    });
  }
}

/** A row that the member already has stays with the entry, and is deleted with it. */
async function moveAttendance(db: Database, entryId: string, userId: string): Promise<void> {
  await sql`
    update marks set "userId" = ${userId}
    where "userId" = ${entryId} and ("sessionId", "localDate") not in (
      select "sessionId", "localDate" from marks where "userId" = ${userId})`.execute(db);
  await sql`
    insert into starting_ranks
      ("userId", "academyId", discipline, belt, degree, "gradingId", "classCount")
    select ${userId}, "academyId", discipline, belt, degree, "gradingId", "classCount"
    from starting_ranks where "userId" = ${entryId}
    on conflict ("userId", "academyId", discipline)
    do update set "classCount" = greatest(starting_ranks."classCount", excluded."classCount")
  `.execute(db);
}

/** Call with both diaries locked. */
export async function mergeRosterEntry(
  { db, getDiary }: DiaryTransaction,
  { id: entryId, academyId, userId }: InputOf<typeof rosterRoutes.merge>,
): Promise<void> {
  const entryDiary = getDiary(entryId);
  const memberDiary = getDiary(userId);
  await mergeDisciplines(entryDiary, memberDiary);
  await moveGradings(entryDiary, memberDiary);
  await recomputeCurrentBelts(memberDiary);
  await moveAttendance(db, entryId, userId);
  await db.insertInto('roster_merges').values({ entryId, academyId, userId }).execute();
  await db.deleteFrom('users').where('id', '=', entryId).execute();
}
