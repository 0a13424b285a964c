import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import type { Grading, gradingRoutes } from '@diario/core/api/gradings';
import type { InputOf } from '@diario/core/api/route';
import { findGrading, isGradingDeleted } from '../features/gradings/queries';
import { redirectMergedEntries, resolveStudentId } from '../features/roster/merged-ids';
import { definePolicy, type PolicyContext } from './define-policy';
import { isActiveMember, requireStaff } from './roles';

/** Grants the student and academy of a confirmed grading, or null for the caller's own grading. */
export const allowGradingCreation = definePolicy(
  async ({ userId, academyId }: InputOf<typeof gradingRoutes.create>, { db, caller }) => {
    const studentId = userId && (await resolveStudentId(db, userId));
    if (!studentId || studentId === caller.userId) return null;
    if (!academyId) throw createForbiddenError();
    requireStaff(caller, academyId);
    if (!(await isActiveMember(db, studentId, academyId))) {
      throw createForbiddenError('Essa pessoa não faz parte da academia.');
    }
    return { userId: studentId, academyId };
  },
);

/** Grants the batch's items, with merged roster entries redirected to their members. */
export const allowGradingBatch = definePolicy(
  async ({ academyId, items }: InputOf<typeof gradingRoutes.createBatch>, { db, caller }) => {
    requireStaff(caller, academyId);
    const redirectedItems = await redirectMergedEntries(db, items);
    for (const { userId } of redirectedItems) {
      if (userId === caller.userId) {
        throw createForbiddenError('Outro professor precisa confirmar a sua graduação.');
      }
      if (!(await isActiveMember(db, userId, academyId))) {
        throw createForbiddenError(
          'Alguém da lista não faz parte da academia. Revise a lista em Dia de graduação.',
        );
      }
    }
    return redirectedItems;
  },
);

/** Returns undefined for a grading that is already deleted. */
async function findChangeableGrading(
  { id }: { id: string },
  { db, caller }: PolicyContext,
): Promise<Grading | undefined> {
  const grading = await findGrading(db, id);
  if (!grading && (await isGradingDeleted(db, id))) return undefined;
  if (grading?.userId === caller.userId) return grading;
  if (!grading?.academyId || !caller.roles[grading.academyId]) throw createNotFoundError();
  requireStaff(caller, grading.academyId);
  return grading;
}

/** Allows the student, and staff of the academy that confirmed the grading. */
export const allowGradingDeletion = definePolicy(findChangeableGrading);

/** Like `allowGradingDeletion`, except that nobody edits their own confirmed grading. */
export const allowGradingChange = definePolicy(async (input: { id: string }, context) => {
  const grading = await findChangeableGrading(input, context);
  if (grading?.confirmed && grading.userId === context.caller.userId) {
    throw createForbiddenError('Peça a um professor para corrigir uma graduação confirmada.');
  }
  return grading;
});
