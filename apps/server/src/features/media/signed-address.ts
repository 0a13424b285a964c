import { createHmac } from 'node:crypto';
import { createUnauthorizedError } from '@diario/core/api/errors';
import { buildRequest } from '@diario/core/api/http-client';
import { mediaRoutes } from '@diario/core/api/media';
import { MINUTE_MS } from '@diario/core/rules/clock';
import type { Services } from '../../services';
import { isSameSignature } from '../accounts/keyed-hash';

/** An address stays the same within one interval, so browsers can cache it, and lasts one more. */
const SIGNING_INTERVAL_MS = 15 * MINUTE_MS;

function buildSignature(secret: string, path: string, signInId: string, expiresAtMs: number) {
  const claims = `${signInId}_${expiresAtMs}`;
  const digest = createHmac('sha256', secret).update(`media\n${claims}\n${path}`).digest('hex');
  return `${claims}_${digest}`;
}

export function createSignature({ settings, clock }: Services, signInId: string, path: string) {
  const intervalIndex = Math.floor(clock.now().getTime() / SIGNING_INTERVAL_MS);
  const expiresAtMs = (intervalIndex + 2) * SIGNING_INTERVAL_MS;
  return buildSignature(settings.JWT_SECRET, path, signInId, expiresAtMs);
}

/** An address for players and image tags, which cannot send the bearer token. */
export function createSignedAddress(services: Services, signInId: string, path: string) {
  const signature = createSignature(services, signInId, path);
  return buildRequest(mediaRoutes.download, { path, signature }).path;
}

/** Throws a 401 unless `signature` is ours, is for `path`, is current and names a live sign-in. */
export async function authenticateSignature(
  { db, settings, clock }: Services,
  path: string,
  signature: string,
): Promise<{ userId: string }> {
  const [signInId = '', expiry] = signature.split('_');
  const expiresAtMs = Number(expiry);
  const expected = buildSignature(settings.JWT_SECRET, path, signInId, expiresAtMs);
  const isAuthentic = isSameSignature(signature, expected);
  if (!isAuthentic || expiresAtMs <= clock.now().getTime()) throw createUnauthorizedError();

  return db
    .selectFrom('sign_ins')
    .select('userId')
    .where('id', '=', signInId)
    .executeTakeFirstOrThrow(() => createUnauthorizedError());
}
