import { object } from 'yup';
import type { LocalDate } from '../rules/dates';
import { idField, idSchema, localDateField } from './fields';
import type { Post } from './posts';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

/** A technique taught in one class on one date. It lasts as long as the technique's post. */
export interface Lesson {
  id: string;
  academyId: string;
  sessionId: string;
  localDate: LocalDate;
  postId: string;
}

interface LessonItem extends Lesson {
  post: Post;
}

export const lessonRoutes = {
  /** The date's lessons in all the caller's academies. */
  list: defineRoute({
    id: 'GET /lessons',
    schema: object({ localDate: localDateField.required() }),
    reply: defineReply<Page<LessonItem>>(),
  }),
  create: defineQueuedRoute({
    id: 'POST /lessons',
    label: 'Técnica da aula',
    schema: idSchema.shape({
      sessionId: idField.required(),
      localDate: localDateField.required(),
      techniqueId: idField.required(),
    }),
    reply: defineReply<Lesson>(201),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /lessons/:id',
    label: 'Retirada de técnica da aula',
    schema: idSchema,
    reply: defineReply(),
  }),
};
