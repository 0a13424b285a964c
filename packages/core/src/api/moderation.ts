import { object } from 'yup';
import type { Timestamp } from '../rules/dates';
import type { Comment } from './comments';
import { academyIdSchema, defineEnum, emptySchema, idField, idSchema } from './fields';
import type { Person } from './profile';
import type { Post } from './posts';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

export const REPORT_REASONS = ['offensive', 'harassment', 'spam', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Conteúdo ofensivo',
  harassment: 'Assédio ou ameaça',
  spam: 'Propaganda',
  other: 'Outro motivo',
};

/** All open reports of one post or comment. Staff never learn who reported it. */
export interface ReportedContent {
  /** The id of the first report. */
  id: string;
  createdAt: Timestamp;
  reasons: ReportReason[];
  reportCount: number;
  post: Post;
  comment: Comment | null;
}

export const reportRoutes = {
  /** The oldest 100. Resolving them brings the next. */
  list: defineRoute({
    id: 'GET /reports',
    schema: academyIdSchema,
    reply: defineReply<Page<ReportedContent>>(),
  }),
  create: defineQueuedRoute({
    id: 'POST /reports',
    label: 'Denúncia',
    schema: idSchema.shape({
      postId: idField.required(),
      commentId: idField.nullable(),
      reason: defineEnum(REPORT_REASONS).required(),
    }),
    reply: defineReply<{ id: string }>(201),
  }),
  /** Keeps the content and closes all its reports. Deleting the content also closes them. */
  dismiss: defineRoute({ id: 'DELETE /reports/:id', schema: idSchema, reply: defineReply() }),
};

const blockSchema = object({ userId: idField.required() });

export const blockRoutes = {
  list: defineRoute({ id: 'GET /blocks', schema: emptySchema, reply: defineReply<Page<Person>>() }),
  create: defineRoute({
    id: 'POST /blocks',
    schema: blockSchema,
    reply: defineReply<{ userId: string }>(201),
  }),
  remove: defineRoute({ id: 'DELETE /blocks/:userId', schema: blockSchema, reply: defineReply() }),
};
