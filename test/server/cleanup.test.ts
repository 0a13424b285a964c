import { DAY_MS } from '@diario/core/rules/clock';
import { CLEANUP_INTERVAL_MS, runCleanup, scheduleCleanup } from '@diario/server/cleanup';
import Fastify from 'fastify';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ageRateLimits, requestCode } from '../support/accounts';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();

beforeEach(async () => void (await requestCode(server, (await server.createUser()).email)));
afterEach(() => vi.useRealTimers());

function countRows() {
  return Promise.all(
    ['email_codes', 'sign_ins', 'rate_limits'].map(
      async (table) => (await server.db.selectFrom(table).selectAll().execute()).length,
    ),
  );
}

async function startScheduledApp() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const app = Fastify();
  scheduleCleanup(app, server.services);
  await app.ready();
  return { close: () => app.close() };
}

test('rows that have not expired are kept', async () => {
  const expectedCounts = await countRows();
  await runCleanup(server.services, server.app.log);
  expect(await countRows()).toEqual(expectedCounts);
});

test('a scheduled run deletes expired codes, sign-ins and rate limits before the app closes', async () => {
  server.clock.advanceTime(90 * DAY_MS);
  await ageRateLimits(server, DAY_MS);
  const app = await startScheduledApp();
  vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);
  await app.close();
  expect(await countRows()).toEqual([0, 0, 0]);
});

test('closing the app stops the schedule', async () => {
  const app = await startScheduledApp();
  await app.close();
  expect(vi.getTimerCount()).toBe(0);
});
