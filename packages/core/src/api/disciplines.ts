import { object } from 'yup';
import { getWorldDateRange, type LocalDate, type Timestamp } from '../rules/dates';
import type { DiaryRow, RowContext } from './diary-row';
import { beltField, degreeField, disciplineField, idSchema, localDateField } from './fields';
import { defineQueuedRoute, defineReply, type InputOf } from './route';

export interface UserDiscipline extends DiaryRow {
  userId: string;
  discipline: string;
  currentBelt: string;
  currentDegree: number;
  /** The rank that the user declared on `baselineDate`, without a grading. */
  baselineBelt: string;
  baselineDegree: number;
  baselineDate: LocalDate;
  createdAt: Timestamp;
}

export const disciplineSchema = object({
  discipline: disciplineField.required('Digite o nome da modalidade.'),
  currentBelt: beltField,
  currentDegree: degreeField.required(),
  baselineDate: localDateField,
});

export const disciplineRoutes = {
  create: defineQueuedRoute({
    id: 'POST /disciplines',
    label: 'Modalidade',
    schema: disciplineSchema.concat(idSchema),
    reply: defineReply<UserDiscipline>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /disciplines/:id',
    label: 'Edição de modalidade',
    schema: disciplineSchema.partial().concat(idSchema),
    reply: defineReply<UserDiscipline>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /disciplines/:id',
    label: 'Exclusão de modalidade',
    schema: idSchema,
    reply: defineReply(),
  }),
};

// With the earliest date on Earth, a grading dated today is never older than the baseline.
function getDefaultBaselineDate(savedAt: Timestamp): LocalDate {
  return getWorldDateRange(new Date(savedAt)).from;
}

export function buildDiscipline(
  input: InputOf<typeof disciplineRoutes.create>,
  { userId, savedAt }: RowContext,
): UserDiscipline {
  return {
    ...input,
    userId,
    baselineBelt: input.currentBelt,
    baselineDegree: input.currentDegree,
    baselineDate: input.baselineDate ?? getDefaultBaselineDate(savedAt),
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

/** A belt or degree in an update replaces the baseline; the current belt is always derived. */
export function buildDisciplineChanges(
  { id, currentBelt, currentDegree, ...fields }: InputOf<typeof disciplineRoutes.update>,
  { savedAt }: RowContext,
): Partial<UserDiscipline> {
  if (currentBelt === undefined && currentDegree === undefined) return fields;
  const changes: Partial<UserDiscipline> = {
    baselineDate: getDefaultBaselineDate(savedAt),
    ...fields,
  };
  if (currentBelt !== undefined) changes.baselineBelt = currentBelt;
  if (currentDegree !== undefined) changes.baselineDegree = currentDegree;
  return changes;
}
