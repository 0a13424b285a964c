import { string } from 'yup';
import type { Rank } from '../rules/belts';
import { isLocalDate, type LocalDate, type Timestamp } from '../rules/dates';
import { MAX_LENGTH } from '../rules/limits';
import type { CheckIn } from './check-ins';
import {
  academyIdSchema,
  booleanField,
  defineEnum,
  defineText,
  idField,
  idSchema,
  localDateField,
} from './fields';
import type { Grading } from './gradings';
import type { Media } from './media';
import type { Person } from './profile';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';
import type { Technique } from './techniques';

/** Pinning one more unpins the oldest. */
export const MAX_PINNED_POSTS = 3;

export type PostKind = 'checkin' | 'technique' | 'grading' | 'praise' | 'announcement';

export type WrittenPostKind = Extract<PostKind, 'praise' | 'announcement'>;

export type WallFilter = 'all' | 'techniques' | 'buddies';

/** All that others see of a technique, on the wall or in a copy. */
export type SharedTechniqueContent = Pick<
  Technique,
  'name' | 'discipline' | 'type' | 'position' | 'tags' | 'description'
>;

export interface SharedTechnique extends SharedTechniqueContent {
  id: string;
  media: Media[];
}

export interface PostGrading extends Pick<Grading, 'id' | 'discipline' | 'date' | keyof Rank> {
  person: Person;
}

/** A post with all that its card shows. The fields of the other kinds are null. */
export interface Post {
  id: string;
  academyId: string;
  authorId: string;
  kind: PostKind;
  refId: string | null;
  targetUserId: string | null;
  text: string | null;
  pinned: boolean;
  createdAt: Timestamp;
  /** A check-in's own date; for other kinds, the date of `createdAt` in the academy's zone. */
  localDate: LocalDate;
  /** Increases with each post. The wall sorts by `localDate`, then by `sequence`. */
  sequence: number;
  author: Person;
  commentCount: number;
  target: Person | null;
  checkIn: Pick<CheckIn, 'discipline' | 'durationMin' | 'note'> | null;
  technique: SharedTechnique | null;
  /** The author's belt in the technique's discipline, if the academy teaches it. */
  authorRank: Rank | null;
  /** The latest class in which the technique was taught. */
  lesson: { localDate: LocalDate; startTime: string } | null;
  gradings: PostGrading[] | null;
}

/** One date's check-in posts. Its `sequence` is 0, so it follows that date's other posts. */
export interface CheckInDay extends Pick<Post, 'id' | 'localDate' | 'sequence'> {
  kind: 'day';
  personCount: number;
  /** The first few. */
  people: Person[];
}

export type WallEntry = Post | CheckInDay;

export interface WallPage extends Page<WallEntry> {
  /** Empty except on the first unfiltered page. */
  pinned: Post[];
}

export const sequenceCursorField = string().matches(/^\d{1,15}$/);

/** `localDate` and `sequence`, joined by an underscore. */
const wallCursorField = string().test(
  'cursor',
  'Página inválida.',
  (text) => text === undefined || (/^.{10}_\d{1,15}$/.test(text) && isLocalDate(text.slice(0, 10))),
);

const filterField = defineEnum<WallFilter>(['all', 'techniques', 'buddies']);

export const postSchema = academyIdSchema.shape({
  kind: defineEnum<WrittenPostKind>(['praise', 'announcement']).required(),
  text: defineText(MAX_LENGTH.post).required('Escreva a mensagem.'),
  targetUserId: idField
    .nullable()
    .when('kind', { is: 'praise', then: (field) => field.required('Escolha o aluno.') }),
  pinned: booleanField,
});

export const postRoutes = {
  list: defineRoute({
    id: 'GET /posts',
    schema: academyIdSchema.shape({ after: sequenceCursorField }),
    reply: defineReply<Page<Post>>(),
  }),
  listWall: defineRoute({
    id: 'GET /wall',
    schema: academyIdSchema.shape({ filter: filterField, after: wallCursorField }),
    reply: defineReply<WallPage>(),
  }),
  listCheckIns: defineRoute({
    id: 'GET /wall/checkins',
    schema: academyIdSchema.shape({
      localDate: localDateField.required(),
      filter: filterField,
      after: sequenceCursorField,
    }),
    reply: defineReply<Page<Post>>(),
  }),
  get: defineRoute({ id: 'GET /posts/:id', schema: idSchema, reply: defineReply<Post>() }),
  create: defineQueuedRoute({
    id: 'POST /posts',
    label: 'Publicação no mural',
    schema: postSchema.concat(idSchema),
    reply: defineReply<Post>(201),
  }),
  update: defineQueuedRoute({
    id: 'PATCH /posts/:id',
    label: 'Fixação de aviso',
    schema: idSchema.shape({ pinned: booleanField.required() }),
    reply: defineReply<Post>(),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /posts/:id',
    label: 'Exclusão de publicação',
    schema: idSchema,
    reply: defineReply(),
  }),
  removeMention: defineQueuedRoute({
    id: 'DELETE /posts/:id/mention',
    label: 'Retirada do seu nome do mural',
    schema: idSchema,
    reply: defineReply(),
  }),
};
