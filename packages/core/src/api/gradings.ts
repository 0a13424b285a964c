import { array, object } from 'yup';
import { clampToNow, type LocalDate, type Timestamp } from '../rules/dates';
import type { DiaryRow, RowContext } from './diary-row';
import {
  beltField,
  booleanField,
  degreeField,
  disciplineField,
  idField,
  idSchema,
  localDateField,
  timestampField,
} from './fields';
import { defineQueuedRoute, defineReply, defineRoute, type InputOf, type Page } from './route';

const MAX_BATCH_SIZE = 500;

export interface Grading extends DiaryRow {
  userId: string;
  discipline: string;
  belt: string;
  degree: number;
  date: LocalDate;
  /** Null once the account that recorded it is deleted. */
  recordedBy: string | null;
  confirmed: boolean;
  /** The academy whose staff confirmed it. */
  academyId: string | null;
  createdAt: Timestamp;
}

export const gradingSchema = object({
  discipline: disciplineField.required('Escolha a modalidade.'),
  belt: beltField,
  degree: degreeField.required(),
  date: localDateField.required('Escolha a data.'),
});

export const rankSchema = gradingSchema.pick(['belt', 'degree']);

const batchItemSchema = rankSchema.concat(idSchema).shape({ userId: idField.required() });

export const gradingRoutes = {
  /** The gradings that the academy confirmed for one student, newest first. */
  listConfirmed: defineRoute({
    id: 'GET /gradings',
    schema: object({ academyId: idField.required(), userId: idField.required() }),
    reply: defineReply<Page<Grading>>(),
  }),
  /** With another member's `userId`, staff of `academyId` record a confirmed grading. */
  create: defineQueuedRoute({
    id: 'POST /gradings',
    label: 'Graduação',
    schema: gradingSchema.concat(idSchema).shape({
      createdAt: timestampField,
      userId: idField,
      academyId: idField.nullable(),
      postToWall: booleanField,
    }),
    reply: defineReply<Grading>(201),
  }),
  createBatch: defineQueuedRoute({
    id: 'POST /gradings/batch',
    label: 'Dia de graduação',
    schema: gradingSchema.pick(['discipline', 'date']).shape({
      academyId: idField.required(),
      postToWall: booleanField,
      items: array(batchItemSchema.required())
        .min(1, 'Escolha pelo menos um aluno.')
        .max(MAX_BATCH_SIZE)
        .required(),
    }),
    reply: defineReply<Page<Grading>>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /gradings/:id',
    label: 'Edição de graduação',
    schema: gradingSchema.partial().concat(idSchema),
    reply: defineReply<Grading>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /gradings/:id',
    label: 'Exclusão de graduação',
    schema: idSchema,
    reply: defineReply(),
  }),
};

/** A grading that a user records for themselves, which is never confirmed. */
export function buildGrading(
  { id, discipline, belt, degree, date, createdAt }: InputOf<typeof gradingRoutes.create>,
  { userId, savedAt }: RowContext,
): Grading {
  return {
    id,
    userId,
    discipline,
    belt,
    degree,
    date,
    recordedBy: userId,
    confirmed: false,
    academyId: null,
    createdAt: clampToNow(createdAt, savedAt),
    updatedAt: savedAt,
  };
}
