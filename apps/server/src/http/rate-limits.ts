import { ApiError } from '@diario/core/api/errors';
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

interface CountedUse {
  key: string;
  /** By the system clock, like the counter's `expire`. */
  windowEndMs: number;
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

async function incrementCounter(
  { pool }: Services,
  { key, maxCount, windowSec }: RateLimit,
): Promise<RateLimiterRes> {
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
  // Unlike `consume`, `penalty` also resolves when the counter exceeds `points`.
  return limiter.penalty(key).catch((cause: unknown) => {
    throw new DatabaseUnavailableError(cause);
  });
}

/**
 * Counts one use against each limit in order, or throws a 429 and counts none.
 * It uses the pool, so it must not be called inside a transaction.
 */
export async function consumeRateLimits(
  services: Services,
  limits: RateLimit[],
): Promise<CountedUse[]> {
  const uses: CountedUse[] = [];
  try {
    for (const limit of limits) {
      const counter = await incrementCounter(services, limit);
      uses.push({ key: limit.key, windowEndMs: Date.now() + counter.msBeforeNext });
      if (counter.consumedPoints > limit.maxCount) throw createRateLimitError(counter);
    }
    return uses;
  } catch (error) {
    await refundRateLimits(services, uses);
    throw error;
  }
}

/** The library's `reward` would credit the next window when the use's own has ended. */
export async function refundRateLimits({ db }: Services, uses: CountedUse[]): Promise<void> {
  for (const { key, windowEndMs } of uses) {
    await db
      .updateTable('rate_limits')
      .set((expression) => ({ points: expression('points', '-', 1) }))
      .where('key', '=', key)
      .where('expire', '<=', windowEndMs)
      .execute();
  }
}

/** Counts before `attempt` and refunds on success, so parallel attempts cannot exceed `limits`. */
export async function limitFailures<Result>(
  services: Services,
  limits: RateLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  const uses = await consumeRateLimits(services, limits);
  const result = await attempt();
  await refundRateLimits(services, uses);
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
