import { emptySchema } from './fields';
import { defineReply, defineRoute } from './route';

export const healthRoute = defineRoute({
  id: 'GET /health',
  schema: emptySchema,
  reply: defineReply<{ status: 'ok' }>(),
});
