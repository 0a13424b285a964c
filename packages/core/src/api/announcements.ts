import { object } from 'yup';
import { emptySchema, idField } from './fields';
import type { Post } from './posts';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

export const announcementRoutes = {
  /** Recent announcements of all the caller's academies, newest first. */
  listUnread: defineRoute({
    id: 'GET /announcements/unread',
    schema: emptySchema,
    reply: defineReply<Page<Post>>(),
  }),
  markRead: defineQueuedRoute({
    id: 'DELETE /announcements/unread/:postId',
    label: 'Leitura de aviso',
    schema: object({ postId: idField.required() }),
    reply: defineReply(),
  }),
};
