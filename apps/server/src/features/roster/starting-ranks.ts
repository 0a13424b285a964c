import type { rosterRoutes } from '@diario/core/api/roster';
import type { InputOf } from '@diario/core/api/route';
import { assertNotInFuture } from '@diario/core/rules/dates';
import type { WriteContext } from '../../http/router';
import { getAcademyCalendar } from '../attendance/academy-calendar';
import { recomputeCurrentBelts } from '../belts/current-belts';
import { findOrCreateDiscipline, insertConfirmedGrading } from '../gradings/confirmed-gradings';

/**
 * Stores the rank as the entry's baseline and, when dated, as a confirmed grading too. It replaces
 * the previous starting rank of the same discipline.
 */
export async function saveStartingRank(
  context: WriteContext,
  input: InputOf<typeof rosterRoutes.saveStartingRank>,
): Promise<void> {
  const { id: userId, academyId, belt, degree, gradedOn } = input;
  const { db, getDiary } = context;
  const { today } = await getAcademyCalendar(context, academyId);
  if (gradedOn) assertNotInFuture(gradedOn, today, 'gradedOn');

  const diary = getDiary(userId);
  const { id: disciplineId, discipline } = await findOrCreateDiscipline(diary, input.discipline);
  const key = { userId, academyId, discipline };
  const previous = await db
    .deleteFrom('starting_ranks')
    .where((where) => where.and(key))
    .returning('gradingId')
    .executeTakeFirst();
  if (previous?.gradingId) await diary.deleteRow('gradings', previous.gradingId);

  await diary.updateRow('disciplines', disciplineId, {
    baselineBelt: belt,
    baselineDegree: degree,
    baselineDate: gradedOn ?? today,
  });
  const rank = { ...key, belt, degree };
  const grading = gradedOn
    ? await insertConfirmedGrading(context, { ...rank, id: crypto.randomUUID(), date: gradedOn })
    : undefined;
  await recomputeCurrentBelts(diary);
  await db
    .insertInto('starting_ranks')
    .values({ ...rank, gradingId: grading?.id ?? null, classCount: input.classCount ?? 0 })
    .execute();
}
