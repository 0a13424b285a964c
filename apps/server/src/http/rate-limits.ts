import { ApiError, hasStatus } from '@diario/core/api/errors';
import { formatCount } from '@diario/core/rules/format';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DatabaseUnavailableError } from '../db/connect';
import type { Services } from '../services';

/** A fixed-window counter in PostgreSQL, shared by all servers. */
export interface RateLimit {
  /** Stored as given, so it must not contain personal data. */
  key: string;
  maxCount: number;
  windowSec: number;
}

function formatWaitTime(durationSec: number): string {
  if (durationSec < 60) return formatCount(durationSec, 'segundo');
  if (durationSec < 3600) return formatCount(Math.ceil(durationSec / 60), 'minuto');
  return formatCount(Math.ceil(durationSec / 3600), 'hora');
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const message = `Muitas tentativas. Aguarde ${formatWaitTime(retryAfterSec)} e tente de novo.`;
  return new ApiError(429, { code: 'rate_limited', message }, retryAfterSec);
}

async function updateCounter(
  { pool }: Services,
  { key, maxCount, windowSec }: RateLimit,
  operation: 'consume' | 'reward',
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: maxCount,
    duration: windowSec,
  });
  try {
    await limiter[operation](key);
  } catch (error) {
    if (error instanceof RateLimiterRes) throw createRateLimitError(error);
    throw new DatabaseUnavailableError(error);
  }
}

/**
 * Counts one use against each limit in order, or throws a 429 and counts none.
 * It uses the pool, so it must not be called inside a transaction.
 */
export async function consumeRateLimits(services: Services, limits: RateLimit[]): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    try {
      await updateCounter(services, limit, 'consume');
    } catch (error) {
      // rate-limiter-flexible also increments the counter that refuses.
      const consumedCount = hasStatus(error, 429) ? index + 1 : index;
      await refundRateLimits(services, limits.slice(0, consumedCount));
      throw error;
    }
  }
}

export async function refundRateLimits(services: Services, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) await updateCounter(services, limit, 'reward');
}

/** Counts before `attempt` and refunds on success, so parallel attempts cannot exceed `limits`. */
export async function limitFailures<Result>(
  services: Services,
  limits: RateLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimits(services, limits);
  const result = await attempt();
  await refundRateLimits(services, limits);
  return result;
}

export async function resetRateLimits({ db }: Services, limits: RateLimit[]): Promise<void> {
  const keys = limits.map((limit) => limit.key);
  await db.deleteFrom('rate_limits').where('key', 'in', keys).execute();
}

export async function deleteExpiredRateLimits({ db }: Services): Promise<void> {
  // rate-limiter-flexible dates its rows by the system clock, not the injected one.
  await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
}
