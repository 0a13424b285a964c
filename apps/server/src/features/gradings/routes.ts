import { createDeletedError, createRuleError } from '@diario/core/api/errors';
import { buildGrading, gradingRoutes, type Grading } from '@diario/core/api/gradings';
import { assertNotInFuture, getWorldDateRange, type LocalDate } from '@diario/core/rules/dates';
import {
  allowGradingBatch,
  allowGradingCreation,
  allowGradingDeletion,
  allowGradingChange,
} from '../../access/grading-access';
import { allowStaff, isActiveMember } from '../../access/roles';
import type { CallerContext, Router } from '../../http/router';
import { getAcademyCalendar } from '../attendance/academy-calendar';
import { recomputeCurrentBelts } from '../belts/current-belts';
import { redirectMergedEntries, resolveStudentId } from '../roster/merged-ids';
import { createGradingPost } from '../wall/grading-posts';
import { findOrCreateDiscipline, insertConfirmedGrading } from './confirmed-gradings';
import { findGrading, listConfirmedGradings, omitVersion } from './queries';

/** The zone of an unconfirmed grading is unknown, so its limit is the latest date on Earth. */
export async function validateGradingDate(
  context: CallerContext,
  date: LocalDate,
  confirmingAcademyId?: string | null,
): Promise<void> {
  const today = confirmingAcademyId
    ? (await getAcademyCalendar(context, confirmingAcademyId)).today
    : getWorldDateRange(context.now).to;
  assertNotInFuture(date, today, 'date');
}

const LOCK_GRADING_OWNER = {
  async listOtherUserIds({ id }: { id: string }, { db }: CallerContext) {
    const grading = await findGrading(db, id);
    return grading ? [grading.userId] : [];
  },
};

export function registerGradingRoutes(router: Router): void {
  router.addRoute(gradingRoutes.listConfirmed, allowStaff, async (input, { db }) => ({
    items: await listConfirmedGradings(db, input),
    next: null,
  }));

  router.addWriteRoute(
    gradingRoutes.create,
    allowGradingCreation,
    async (input, context) => {
      const { db, diary, grant: confirmation } = context;
      await validateGradingDate(context, input.date, confirmation?.academyId);
      const grading = confirmation
        ? await insertConfirmedGrading(context, { ...input, ...confirmation })
        : await diary.insertRow('gradings', buildGrading(input, diary));
      if (!confirmation) await recomputeCurrentBelts(diary);

      // A queued grading can outlive the membership: it is then saved without its post.
      const { postToWall, academyId } = input;
      if (postToWall && academyId && (await isActiveMember(db, diary.userId, academyId))) {
        await createGradingPost(context, { academyId, gradingIds: [grading.id] });
      }
      return grading;
    },
    {
      listOtherUserIds: async ({ userId }, { db }) =>
        userId ? [await resolveStudentId(db, userId)] : [],
    },
  );

  router.addWriteRoute(
    gradingRoutes.createBatch,
    allowGradingBatch,
    async ({ academyId, discipline, date, postToWall }, context) => {
      const { grant: items } = context;
      await validateGradingDate(context, date, academyId);
      if (new Set(items.map((item) => item.userId)).size < items.length) {
        throw createRuleError('repeated_student', 'Há um aluno repetido na lista.', 'items');
      }
      const gradings: Grading[] = [];
      for (const item of items) {
        const input = { ...item, academyId, discipline, date };
        gradings.push(await insertConfirmedGrading(context, input));
      }
      if (postToWall) {
        await createGradingPost(context, { academyId, gradingIds: gradings.map(({ id }) => id) });
      }
      return { items: gradings, next: null };
    },
    {
      listOtherUserIds: async ({ items }, { db }) =>
        (await redirectMergedEntries(db, items)).map((item) => item.userId),
    },
  );

  router.addWriteRoute(
    gradingRoutes.update,
    allowGradingChange,
    async ({ id, ...changes }, context) => {
      const { grant: stored, getDiary } = context;
      if (!stored) throw createDeletedError();
      const diary = getDiary(stored.userId);
      if (changes.date) await validateGradingDate(context, changes.date, stored.academyId);
      if (stored.confirmed && changes.discipline) {
        await findOrCreateDiscipline(diary, changes.discipline);
      }
      const grading = await diary.updateRow('gradings', id, changes);
      await recomputeCurrentBelts(diary);
      return omitVersion(grading);
    },
    LOCK_GRADING_OWNER,
  );

  router.addWriteRoute(
    gradingRoutes.remove,
    allowGradingDeletion,
    async ({ id }, { grant: stored, getDiary }) => {
      if (!stored) return {};
      const diary = getDiary(stored.userId);
      await diary.deleteRow('gradings', id);
      await recomputeCurrentBelts(diary);
      return {};
    },
    LOCK_GRADING_OWNER,
  );
}
