import { accountRoutes, type AuthConfig } from '@diario/core/api/accounts';
import addressparser from 'nodemailer/lib/addressparser';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { sendCode } from './codes';
import { deleteAccount, listGradedUserIds } from './deletion';
import { createIdTokenVerifier, signInWithGoogle } from './google';
import { setPassword, signInWithPassword } from './passwords';
import { deleteSignIn, renewSignIn } from './sign-ins';
import { findUser } from './users';

function buildAuthConfig({ settings, openIdProvider }: Services): AuthConfig {
  const [clientId] = settings.GOOGLE_CLIENT_IDS;
  const contact = settings.CONTACT_EMAIL ?? settings.MAIL_FROM;
  return {
    google: clientId ? { clientId, authorizationUrl: openIdProvider.authorizationUrl } : null,
    contactEmail: addressparser(contact, { flatten: true })[0]?.address ?? contact,
  };
}

export function registerAccountRoutes(router: Router): void {
  const authConfig = buildAuthConfig(router.services);
  const verifyIdToken = createIdTokenVerifier(router.services);

  router.addPublicRoute(accountRoutes.getConfig, () => Promise.resolve(authConfig));

  router.addPublicRoute(accountRoutes.sendCode, async ({ email }, context) => {
    await sendCode(context, email);
    return {};
  });

  router.addPublicRoute(accountRoutes.setPassword, setPassword);

  router.addPublicRoute(accountRoutes.signInWithPassword, signInWithPassword);

  router.addPublicRoute(accountRoutes.signInWithGoogle, async ({ idToken }, context) =>
    signInWithGoogle(context, await verifyIdToken(idToken)),
  );

  router.addRoute(accountRoutes.refreshToken, allowOwnData, (_input, context) =>
    renewSignIn(context, context.caller.signInId),
  );

  router.addRoute(accountRoutes.signOut, allowOwnData, async (_input, context) => {
    await deleteSignIn(context, context.caller.signInId);
    return {};
  });

  router.addPublicRoute(accountRoutes.revokeSignIn, async ({ revocationToken }, context) => {
    await deleteSignIn(context, context.tokens.verifyRevocationToken(revocationToken));
    return {};
  });

  router.addRoute(accountRoutes.get, allowOwnData, async (_input, { db, caller }) => {
    const user = await findUser(db, { id: caller.userId });
    return { email: user?.email ?? null };
  });

  router.addWriteRoute(
    accountRoutes.remove,
    allowOwnData,
    async (_input, context) => {
      await deleteAccount(context);
      return {};
    },
    { listOtherUserIds: (_input, context) => listGradedUserIds(context) },
  );
}
