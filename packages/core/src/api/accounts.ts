import { emptySchema } from './fields';
import { defineReply, defineRoute } from './route';

export interface Credentials {
  token: string;
  userId: string;
}

export const accountRoutes = {
  refreshToken: defineRoute({
    id: 'POST /auth/refresh',
    schema: emptySchema,
    reply: defineReply<Credentials>(),
  }),
  signOut: defineRoute({ id: 'POST /auth/logout', schema: emptySchema, reply: defineReply() }),
};
