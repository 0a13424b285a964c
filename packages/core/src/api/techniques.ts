import { object } from 'yup';
import { clampToNow, type Timestamp } from '../rules/dates';
import { MAX_LENGTH, MAX_TAGS } from '../rules/limits';
import type { DiaryRow, RowContext } from './diary-row';
import {
  defineEnum,
  defineNameList,
  defineOptionalText,
  disciplineField,
  idField,
  idSchema,
  nameField,
  timestampField,
  visibilityField,
  type Visibility,
} from './fields';
import { defineQueuedRoute, defineReply, type InputOf } from './route';

export const TECHNIQUE_TYPES = [
  'sweep',
  'submission',
  'pass',
  'strike',
  'combination',
  'takedown',
  'defence',
  'other',
] as const;

export type TechniqueType = (typeof TECHNIQUE_TYPES)[number];

export interface Technique extends DiaryRow {
  ownerId: string;
  name: string;
  discipline: string;
  type: TechniqueType;
  position: string | null;
  tags: string[];
  description: string | null;
  visibility: Visibility;
  /** The academy whose wall shows it. */
  academyId: string | null;
  createdAt: Timestamp;
}

export const techniqueSchema = object({
  name: nameField.required('Dê um nome à técnica.'),
  discipline: disciplineField.required('Escolha a modalidade.'),
  type: defineEnum(TECHNIQUE_TYPES),
  position: defineOptionalText(MAX_LENGTH.name),
  tags: defineNameList(nameField, MAX_TAGS),
  description: defineOptionalText(MAX_LENGTH.description),
  visibility: visibilityField,
  academyId: idField.nullable(),
});

export const techniqueRoutes = {
  create: defineQueuedRoute({
    id: 'POST /techniques',
    label: 'Técnica',
    schema: techniqueSchema.concat(idSchema).shape({ createdAt: timestampField }),
    reply: defineReply<Technique>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /techniques/:id',
    label: 'Edição de técnica',
    schema: techniqueSchema.partial().concat(idSchema),
    reply: defineReply<Technique>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /techniques/:id',
    label: 'Exclusão de técnica',
    schema: idSchema,
    reply: defineReply(),
  }),
};

export function buildTechnique(
  input: InputOf<typeof techniqueRoutes.create>,
  { userId, savedAt }: RowContext,
): Technique {
  return {
    type: 'other',
    position: null,
    tags: [],
    description: null,
    visibility: 'private',
    academyId: null,
    ...input,
    ownerId: userId,
    createdAt: clampToNow(input.createdAt, savedAt),
    updatedAt: savedAt,
  };
}
