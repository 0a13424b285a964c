import { createUnauthorizedError } from '@diario/core/api/errors';
import { createSigner, createVerifier } from 'fast-jwt';

const VERIFIED_TOKEN_CACHE_SIZE = 5_000;

interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The id of the sign-in, whose deletion revokes the token. */
  sid: string;
  exp: number;
}

/** Has no `sid`, so it never passes for `TokenClaims`. */
interface RevocationClaims {
  /** The id of the sign-in. */
  revokes: string;
}

export interface SignIn {
  id: string;
  userId: string;
  expiresAt: string;
}

export interface TokenCodec {
  signToken(signIn: SignIn): string;
  /** Returns the id of the token's sign-in, or throws a 401. */
  verifyToken(token: string, now: Date): string;
  signRevocationToken(signInId: string): string;
  /** Returns the id of the sign-in to revoke, or throws a 401. */
  verifyRevocationToken(revocationToken: string): string;
}

function readClaims(verify: (token: string) => unknown, token: string): unknown {
  try {
    return verify(token);
  } catch {
    throw createUnauthorizedError();
  }
}

export function createTokenCodec(secret: string): TokenCodec {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  // Expiry is checked below, against the injected clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
    ignoreExpiration: true,
    // Only the signature check is cached. Revocation is read from the database on each request.
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  const verifyRevocation = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['revokes'],
  });

  return {
    signToken: ({ id, userId, expiresAt }) =>
      sign({
        sub: userId,
        sid: id,
        jti: crypto.randomUUID(),
        exp: Math.floor(Date.parse(expiresAt) / 1000),
      }),
    verifyToken(token, now) {
      const { sid, exp } = readClaims(verify, token) as TokenClaims;
      if (exp * 1000 <= now.getTime()) throw createUnauthorizedError();
      return sid;
    },
    signRevocationToken: (signInId) => sign({ revokes: signInId }),
    verifyRevocationToken: (revocationToken) =>
      (readClaims(verifyRevocation, revocationToken) as RevocationClaims).revokes,
  };
}
