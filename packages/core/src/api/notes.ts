import { object, type InferType } from 'yup';
import { clampToNow, type Timestamp } from '../rules/dates';
import { MAX_LENGTH } from '../rules/limits';
import type { DiaryRow, RowContext } from './diary-row';
import {
  defineEnum,
  defineOptionalText,
  defineText,
  idField,
  idSchema,
  timestampField,
  transformString,
} from './fields';
import { defineQueuedRoute, defineReply, type InputOf } from './route';

export const NOTE_KINDS = ['class', 'link', 'sparring', 'competition', 'general'] as const;

type NoteKind = (typeof NOTE_KINDS)[number];

export const NOTE_KIND_LABELS: Record<NoteKind, string> = {
  class: 'Aula',
  link: 'Link',
  sparring: 'Sparring',
  competition: 'Competição',
  general: 'Geral',
};

export interface TechniqueNote extends DiaryRow {
  userId: string;
  techniqueId: string;
  kind: NoteKind;
  text: string;
  url: string | null;
  createdAt: Timestamp;
}

function addDefaultScheme(link: string): string {
  return /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;
}

export const noteSchema = object({
  kind: defineEnum(NOTE_KINDS).required(),
  text: defineText(MAX_LENGTH.techniqueNote).required('Escreva a anotação.'),
  url: defineOptionalText(MAX_LENGTH.url)
    .transform(transformString(addDefaultScheme))
    .matches(/^https?:\/\/[^\s/?#.]+\.[^\s/?#]\S*$/i, 'Use um link que comece com http ou https.'),
});

export type NoteContent = InferType<typeof noteSchema>;

export const newNoteSchema = noteSchema
  .concat(idSchema)
  .shape({ techniqueId: idField.required(), createdAt: timestampField });

export const noteRoutes = {
  create: defineQueuedRoute({
    id: 'POST /notes',
    label: 'Anotação',
    schema: newNoteSchema,
    reply: defineReply<TechniqueNote>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /notes/:id',
    label: 'Edição de anotação',
    schema: noteSchema.partial().concat(idSchema),
    reply: defineReply<TechniqueNote>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /notes/:id',
    label: 'Exclusão de anotação',
    schema: idSchema,
    reply: defineReply(),
  }),
};

export function buildNote(
  input: InputOf<typeof noteRoutes.create>,
  { userId, savedAt }: RowContext,
): TechniqueNote {
  return {
    url: null,
    ...input,
    userId,
    createdAt: clampToNow(input.createdAt, savedAt),
    updatedAt: savedAt,
  };
}
