import { array, object } from 'yup';
import type { LocalDate, Timestamp } from '../rules/dates';
import { MAX_LENGTH, MAX_TECHNIQUES_PER_CHECK_IN } from '../rules/limits';
import type { DiaryRow, RowContext } from './diary-row';
import {
  defineEnum,
  defineOptionalText,
  disciplineField,
  durationField,
  idField,
  idSchema,
  localDateField,
  timestampField,
  visibilityField,
  type Visibility,
} from './fields';
import { defineQueuedRoute, defineReply, type InputOf } from './route';

export type Attire = 'gi' | 'nogi';

export const ATTIRE_LABELS: Record<Attire, string> = { gi: 'Com kimono', nogi: 'Sem kimono' };

export interface CheckIn extends DiaryRow {
  userId: string;
  academyId: string | null;
  sessionId: string | null;
  discipline: string;
  durationMin: number;
  note: string | null;
  visibility: Visibility;
  occurredAt: Timestamp;
  localDate: LocalDate;
  /** May name techniques that were deleted since. */
  techniqueIds: string[];
  attire: Attire | null;
}

export const checkInSchema = object({
  discipline: disciplineField.required('Escolha a modalidade.'),
  durationMin: durationField.required('Informe a duração.'),
  occurredAt: timestampField.required(),
  localDate: localDateField.required(),
  recordedAt: timestampField,
  note: defineOptionalText(MAX_LENGTH.checkInNote),
  visibility: visibilityField,
  academyId: idField.nullable(),
  sessionId: idField.nullable(),
  techniqueIds: array(idField.required()).max(MAX_TECHNIQUES_PER_CHECK_IN),
  attire: defineEnum<Attire>(['gi', 'nogi']).nullable(),
});

export const checkInRoutes = {
  create: defineQueuedRoute({
    id: 'POST /checkins',
    label: 'Check-in',
    schema: checkInSchema.concat(idSchema),
    reply: defineReply<CheckIn>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /checkins/:id',
    label: 'Edição de check-in',
    schema: checkInSchema.partial().concat(idSchema),
    reply: defineReply<CheckIn>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /checkins/:id',
    label: 'Exclusão de check-in',
    schema: idSchema,
    reply: defineReply(),
  }),
};

export function buildCheckIn(
  { recordedAt, ...fields }: InputOf<typeof checkInRoutes.create>,
  { userId, savedAt }: RowContext,
): CheckIn {
  return {
    academyId: null,
    sessionId: null,
    note: null,
    visibility: 'private',
    techniqueIds: [],
    attire: null,
    ...fields,
    userId,
    updatedAt: savedAt,
  };
}

export function buildCheckInChanges({
  id,
  recordedAt,
  ...changes
}: InputOf<typeof checkInRoutes.update>): Partial<CheckIn> {
  return changes;
}
