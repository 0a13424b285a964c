import { buildDiscipline, type UserDiscipline } from '@diario/core/api/disciplines';
import { createConflictError } from '@diario/core/api/errors';
import { buildGrading, type Grading, type gradingRoutes } from '@diario/core/api/gradings';
import type { InputOf } from '@diario/core/api/route';
import { getInitialRank } from '@diario/core/rules/belts';
import { findDisciplineByName, recomputeCurrentBelts } from '../belts/current-belts';
import type { DiaryTransaction } from '../sync/diary-transaction';
import type { LockedDiary } from '../sync/locked-diary';
import { omitVersion } from './queries';

/** A new discipline starts at a beginner's rank, to which undoing its only grading returns. */
export async function findOrCreateDiscipline(
  diary: LockedDiary,
  discipline: string,
): Promise<UserDiscipline> {
  const existing = await findDisciplineByName(diary, discipline);
  if (existing) return existing;
  const { belt, degree } = getInitialRank(discipline);
  const input = { id: crypto.randomUUID(), discipline, currentBelt: belt, currentDegree: degree };
  return diary.insertRow('disciplines', buildDiscipline(input, diary));
}

/** Records a grading in the diary of `input.userId`, confirmed by the transaction's caller. */
export async function insertConfirmedGrading(
  transaction: DiaryTransaction,
  input: InputOf<typeof gradingRoutes.create> & { userId: string; academyId: string },
): Promise<Grading> {
  const studentDiary = transaction.getDiary(input.userId);
  const { discipline } = await findOrCreateDiscipline(studentDiary, input.discipline);
  const grading = await studentDiary.insertRow('gradings', {
    ...buildGrading({ ...input, discipline }, studentDiary),
    confirmed: true,
    academyId: input.academyId,
    recordedBy: transaction.diary.userId,
  });
  // A repeated id returns the stored row, which staff may read only if it is their academy's.
  if (grading.academyId !== input.academyId) throw createConflictError();
  await recomputeCurrentBelts(studentDiary);
  return omitVersion(grading);
}
