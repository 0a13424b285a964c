import { buildGrading, gradingRoutes, type Grading } from '../../api/gradings';
import type { InputOf, Page } from '../../api/route';
import { compareGradings } from '../../rules/belts';
import { isWriteTo, type QueuedWrite } from '../queued-write';

export function listGradingInputs(write: QueuedWrite): InputOf<typeof gradingRoutes.create>[] {
  if (isWriteTo(gradingRoutes.createBatch, write)) {
    const { items, ...sharedFields } = write.input;
    return items.map((item) => ({ ...sharedFields, ...item }));
  }
  return isWriteTo(gradingRoutes.create, write) ? [write.input] : [];
}

/** The gradings that `write` records for students of `academyId`, unconfirmed until applied. */
export function listQueuedGradings(write: QueuedWrite, academyId: string): Grading[] {
  return listGradingInputs(write).flatMap(({ userId, ...input }) => {
    if (!userId || input.academyId !== academyId) return [];
    const grading = buildGrading(input, { userId, savedAt: write.savedAt });
    return { ...grading, academyId, confirmed: write.appliedAt !== undefined };
  });
}

/** Applies `write` if it corrects or undoes one of `gradings`. */
export function applyGradingEdit(gradings: Grading[], write: QueuedWrite): Grading[] {
  if (isWriteTo(gradingRoutes.update, write)) {
    const { input } = write;
    return gradings.map((grading) =>
      grading.id === input.id ? { ...grading, ...input } : grading,
    );
  }
  if (isWriteTo(gradingRoutes.remove, write)) {
    return gradings.filter(({ id }) => id !== write.input.id);
  }
  return gradings;
}

/** Lays a queued write over the gradings that an academy confirmed for one student. */
export function applyGradingWrite(
  page: Page<Grading>,
  write: QueuedWrite,
  { academyId, userId }: InputOf<typeof gradingRoutes.listConfirmed>,
): Page<Grading> {
  const gradingsById = new Map(page.items.map((grading) => [grading.id, grading]));
  for (const grading of listQueuedGradings(write, academyId)) {
    if (grading.userId === userId && !gradingsById.has(grading.id)) {
      gradingsById.set(grading.id, grading);
    }
  }
  const gradings = applyGradingEdit([...gradingsById.values()], write);
  return { ...page, items: gradings.sort(compareGradings).reverse() };
}
