import { object } from 'yup';
import type { Timestamp } from '../rules/dates';
import { MAX_LENGTH } from '../rules/limits';
import { defineText, idField, idSchema } from './fields';
import type { Person } from './profile';
import { sequenceCursorField } from './posts';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

export interface Comment {
  id: string;
  postId: string;
  authorId: string;
  author: Person;
  text: string;
  createdAt: Timestamp;
}

export const commentSchema = object({
  text: defineText(MAX_LENGTH.comment).required('Escreva o comentário.'),
});

export const commentRoutes = {
  /** Oldest first. */
  list: defineRoute({
    id: 'GET /comments',
    schema: object({ postId: idField.required(), after: sequenceCursorField }),
    reply: defineReply<Page<Comment>>(),
  }),
  create: defineQueuedRoute({
    id: 'POST /comments',
    label: 'Comentário',
    schema: commentSchema.concat(idSchema).shape({ postId: idField.required() }),
    reply: defineReply<Comment>(201),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /comments/:id',
    label: 'Exclusão de comentário',
    schema: idSchema,
    reply: defineReply(),
  }),
};
