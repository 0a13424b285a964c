import { createHash } from 'node:crypto';
import { CODE_INTERVAL_SEC } from '@diario/core/api/accounts';
import { consumeRateLimits, type RateLimit } from '../../http/rate-limits';
import type { PublicContext } from '../../http/router';
import type { Services } from '../../services';
import { computeKeyedHash } from './keyed-hash';

const HOUR_SEC = 3_600;

const LIMITS_PER_EMAIL = {
  codeRequest: { maxCount: 1, windowSec: CODE_INTERVAL_SEC },
  wrongCode: { maxCount: 20, windowSec: 24 * HOUR_SEC },
  wrongPassword: { maxCount: 10, windowSec: HOUR_SEC / 4 },
};

/** High, because a whole academy or a carrier's NAT shares one IP address. */
const LIMIT_PER_IP = { maxCount: 2_000, windowSec: HOUR_SEC };

export const LIMITS_PER_ACCOUNT = {
  export: { maxCount: 60, windowSec: HOUR_SEC },
  inviteLookup: { maxCount: 300, windowSec: HOUR_SEC },
};

type LimitedAction = keyof typeof LIMITS_PER_EMAIL;

export const LIMITED_ACTIONS = Object.keys(LIMITS_PER_EMAIL) as LimitedAction[];

export function getEmailLimit(services: Services, action: LimitedAction, email: string): RateLimit {
  const key = `${action}:email:${computeKeyedHash(services, 'email', email)}`;
  return { key, ...LIMITS_PER_EMAIL[action] };
}

/** The e-mail's limit comes first, so that one person's retries cannot exhaust the IP address's. */
export function listLimits(
  context: PublicContext,
  action: LimitedAction,
  email: string,
): RateLimit[] {
  const key = `${action}:ip:${computeKeyedHash(context, 'ip', context.request.ip)}`;
  return [getEmailLimit(context, action, email), { key, ...LIMIT_PER_IP }];
}

/** Counts one use of `action`, or throws a 429. It must not be called inside a transaction. */
export async function consumeAccountLimit(
  services: Services,
  action: keyof typeof LIMITS_PER_ACCOUNT,
  userId: string,
): Promise<void> {
  // The counter can outlive the account, so it does not hold the id.
  const key = `${action}:account:${createHash('sha256').update(userId).digest('base64url')}`;
  await consumeRateLimits(services, [{ key, ...LIMITS_PER_ACCOUNT[action] }]);
}
