import { MINUTE_MS } from '@diario/core/rules/clock';
import { consumeRateLimits, limitFailures } from '@diario/server/http/rate-limits';
import { beforeEach, expect, test, vi } from 'vitest';
import { ageRateLimits } from '../support/accounts';
import { setUpServer } from '../support/server-fixture';

const MAX_COUNT = 3;
const HALF_WINDOW_MS = MINUTE_MS / 2;

const server = await setUpServer();
let limits;

beforeEach(() => {
  limits = [{ key: crypto.randomUUID(), maxCount: MAX_COUNT, windowSec: 60 }];
});

async function countAcceptedAttempts(attemptCount) {
  const results = await Promise.allSettled(
    Array.from({ length: attemptCount }, () => consumeRateLimits(server.services, limits)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test('parallel attempts are accepted up to the limit', async () => {
  expect(await countAcceptedAttempts(50)).toBe(MAX_COUNT);
});

test('a success after the end of its window adds no attempt to the next window', async () => {
  await countAcceptedAttempts(1);
  await ageRateLimits(server, HALF_WINDOW_MS);

  await limitFailures(server.services, limits, async () => {
    await ageRateLimits(server, HALF_WINDOW_MS);
    await countAcceptedAttempts(MAX_COUNT);
  });

  expect(await countAcceptedAttempts(1)).toBe(0);
});

test('a refusal at the end of its window adds no attempt to the next window', async () => {
  const { pool } = server.services;
  const runQuery = pool.query.bind(pool);
  await countAcceptedAttempts(MAX_COUNT);
  vi.spyOn(pool, 'query').mockImplementationOnce(async (query) => {
    const result = await runQuery(query);
    await ageRateLimits(server, 2 * HALF_WINDOW_MS);
    return result;
  });

  expect(await countAcceptedAttempts(1)).toBe(0);

  expect(await countAcceptedAttempts(10)).toBe(MAX_COUNT);
});
