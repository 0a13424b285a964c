import { createUnauthorizedError } from '@diario/core/api/errors';
import { createSigner, createVerifier } from 'fast-jwt';

interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The id of the sign-in, whose deletion revokes the token. */
  sid: string;
  exp: number;
}

export interface TokenCodec {
  signToken(signIn: { id: string; userId: string; expiresAt: string }): string;
  /** Returns the id of the token's sign-in, or throws a 401. */
  verifyToken(token: string, now: Date): string;
}

export function createTokenCodec(secret: string): TokenCodec {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  // Expiry is checked below, against the injected clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
    ignoreExpiration: true,
  });

  function readClaims(token: string): TokenClaims {
    try {
      return verify(token) as TokenClaims;
    } catch {
      throw createUnauthorizedError();
    }
  }

  return {
    signToken: ({ id, userId, expiresAt }) =>
      sign({
        sub: userId,
        sid: id,
        jti: crypto.randomUUID(),
        exp: Math.floor(Date.parse(expiresAt) / 1000),
      }),
    verifyToken(token, now) {
      const { sid, exp } = readClaims(token);
      if (exp * 1000 <= now.getTime()) throw createUnauthorizedError();
      return sid;
    },
  };
}
