import { array, object, type InferType } from 'yup';
import { clampToNow, type Timestamp } from '../rules/dates';
import { MAX_LENGTH, MAX_LINKED_TECHNIQUES, MAX_TAGS } from '../rules/limits';
import type { DiaryRow, RowContext } from './diary-row';
import {
  booleanField,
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

export const TECHNIQUE_TYPE_LABELS: Record<TechniqueType, string> = {
  sweep: 'Raspagem',
  submission: 'Finalização',
  pass: 'Passagem',
  strike: 'Golpe',
  combination: 'Combinação',
  takedown: 'Queda',
  defence: 'Defesa',
  other: 'Outro',
};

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
  isFavorite: boolean;
  /** May name techniques that were deleted since, as may `counterIds`. */
  followUpIds: string[];
  counterIds: string[];
  /** Set only on a copy. A name rather than an id, since the copy outlives the sender's account. */
  receivedFromName: string | null;
  /** The technique that this one is a copy of. */
  copiedFromId: string | null;
  /** The source's media that a buddy sent with this copy. Only the server sets it. */
  sentMediaIds?: string[] | null;
  /** When this copy was last saved from a wall. Only the server sets it. */
  savedFromWallAt?: Timestamp | null;
  /** True for a copy that the recipient has not opened. */
  isUnread: boolean;
  createdAt: Timestamp;
}

const linkedIdsField = array(idField.required()).max(MAX_LINKED_TECHNIQUES);

/** The fields that the editor sets. */
export const techniqueContentSchema = object({
  name: nameField.required('Dê um nome à técnica.'),
  discipline: disciplineField.required('Escolha a modalidade.'),
  type: defineEnum(TECHNIQUE_TYPES),
  position: defineOptionalText(MAX_LENGTH.name),
  tags: defineNameList(nameField, MAX_TAGS),
  description: defineOptionalText(MAX_LENGTH.description),
});

export type TechniqueContent = InferType<typeof techniqueContentSchema>;

const techniqueSchema = techniqueContentSchema.shape({
  visibility: visibilityField,
  academyId: idField.nullable(),
  isFavorite: booleanField,
  followUpIds: linkedIdsField,
  counterIds: linkedIdsField,
  isUnread: booleanField,
});

export const newTechniqueSchema = techniqueSchema.concat(idSchema).shape({
  createdAt: timestampField,
  receivedFromName: defineOptionalText(MAX_LENGTH.name),
  copiedFromId: idField.nullable(),
});

export const techniqueRoutes = {
  create: defineQueuedRoute({
    id: 'POST /techniques',
    label: 'Técnica',
    schema: newTechniqueSchema,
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
    isFavorite: false,
    followUpIds: [],
    counterIds: [],
    receivedFromName: null,
    copiedFromId: null,
    isUnread: false,
    ...input,
    ownerId: userId,
    createdAt: clampToNow(input.createdAt, savedAt),
    updatedAt: savedAt,
  };
}
