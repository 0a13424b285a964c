import type { Credentials } from '@diario/core/api/accounts';
import { ApiError } from '@diario/core/api/errors';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { createUnavailableError } from '../../http/errors';
import type { Services } from '../../services';
import { createSignIn } from './sign-ins';
import { findOrInsertUser, findUser } from './users';

const CLOCK_TOLERANCE_SEC = 30;

interface GoogleClaims {
  sub: string;
  email?: string;
  email_verified?: boolean;
  /** The domain of a Google Workspace account. */
  hd?: string;
}

function createInvalidTokenError(): ApiError {
  return new ApiError(401, {
    code: 'invalid_google_token',
    message: 'Não foi possível confirmar sua conta do Google. Tente de novo.',
  });
}

/** The returned function caches the provider's keys, so a server creates it once. */
export function createIdTokenVerifier({ openIdProvider, settings }: Services) {
  const getRemoteKey = createRemoteJWKSet(new URL(openIdProvider.jwksUrl));

  const getKey: JWTVerifyGetKey = async (header) => {
    try {
      return await getRemoteKey(header);
    } catch (error) {
      const isTokenError =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw error;
      throw createUnavailableError(
        'Não foi possível falar com o Google. Tente de novo em instantes.',
      );
    }
  };

  return async function verifyIdToken(idToken: string): Promise<GoogleClaims> {
    if (settings.GOOGLE_CLIENT_IDS.length === 0) throw createInvalidTokenError();
    try {
      const { payload } = await jwtVerify<GoogleClaims>(idToken, getKey, {
        algorithms: ['RS256'],
        issuer: openIdProvider.issuers,
        audience: settings.GOOGLE_CLIENT_IDS,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SEC,
      });
      return payload;
    } catch (error) {
      throw error instanceof ApiError ? error : createInvalidTokenError();
    }
  };
}

/** Google verifies a third party's address only once, and it may have changed hands since. */
function getAuthoritativeEmail(claims: GoogleClaims): string | undefined {
  const email = claims.email?.toLowerCase();
  const isGmail = email?.endsWith('@gmail.com') && claims.email_verified !== false;
  const isWorkspace = !!claims.hd && claims.email_verified === true;
  return isGmail || isWorkspace ? email : undefined;
}

/** Joins the account that has the same address, unless it belongs to another Google account. */
async function linkGoogleAccount(services: Services, claims: GoogleClaims) {
  const googleSub = claims.sub;
  const email = getAuthoritativeEmail(claims);
  if (email) {
    const { id } = await findOrInsertUser(services, { email });
    await services.db
      .updateTable('users')
      .set({ googleSub })
      .where((where) => where.and({ id, googleSub: null }))
      .execute();
  }
  return findOrInsertUser(services, { googleSub });
}

export function signInWithGoogle(services: Services, claims: GoogleClaims): Promise<Credentials> {
  return services.db.transaction().execute(async (db) => {
    const transaction = { ...services, db };
    const user =
      (await findUser(db, { googleSub: claims.sub })) ??
      (await linkGoogleAccount(transaction, claims));
    return createSignIn(transaction, user.id);
  });
}
