import { MINUTE_MS } from '@diario/core/rules/clock';
import { Mutex } from 'async-mutex';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { deleteExpiredCodes } from './features/accounts/codes';
import { deleteExpiredSignIns } from './features/accounts/sign-ins';
import { cleanUpMedia } from './features/media/cleanup';
import { deliverPendingCopies } from './features/media/pending-copies';
import { describeError } from './http/errors';
import { deleteExpiredRateLimits } from './http/rate-limits';
import type { Services } from './services';

export const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Every server runs every task, so a task must be idempotent and safe to run concurrently. */
const CLEANUP_TASKS: ((services: Services) => Promise<unknown>)[] = [
  deleteExpiredCodes,
  deleteExpiredRateLimits,
  deleteExpiredSignIns,
  cleanUpMedia,
  deliverPendingCopies,
];

/** A failed task is logged, and does not stop the others. */
export async function runCleanup(services: Services, log: FastifyBaseLogger): Promise<void> {
  for (const task of CLEANUP_TASKS) {
    try {
      await task(services);
    } catch (error) {
      log.error({ task: task.name, error: describeError(error) }, 'cleanup task failed');
    }
  }
}

/** Closing `app` stops the schedule and waits for a run in progress. */
export function scheduleCleanup(app: FastifyInstance, services: Services): void {
  const mutex = new Mutex();
  const timer = setInterval(() => {
    if (!mutex.isLocked()) void mutex.runExclusive(() => runCleanup(services, app.log));
  }, CLEANUP_INTERVAL_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await mutex.waitForUnlock();
  });
}
