import { emptySchema } from './fields';
import { defineReply, defineRoute } from './route';

/** Read by iOS and Android, in their own formats, before they let the app open the server's links. */
export const appLinkRoutes = {
  getAppleAssociation: defineRoute({
    id: 'GET /.well-known/apple-app-site-association',
    schema: emptySchema,
    reply: defineReply<object>(),
  }),
  getAndroidAssetLinks: defineRoute({
    id: 'GET /.well-known/assetlinks.json',
    schema: emptySchema,
    reply: defineReply<object[]>(),
  }),
};
