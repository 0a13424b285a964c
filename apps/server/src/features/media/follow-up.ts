import { setTimeout } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { describeError } from '../../http/errors';

/** Below the clients' request timeout. The task continues after the reply. */
const MAX_REPLY_DELAY_MS = 5_000;

/** For a `task` that follows a commit. Its failure is only logged, since the periodic cleanup retries. */
export function waitForFollowUp(
  { log }: FastifyRequest,
  task: Promise<void>,
  failureMessage: string,
): Promise<void> {
  return Promise.race([
    task.catch((error: unknown) => log.error({ error: describeError(error) }, failureMessage)),
    setTimeout(MAX_REPLY_DELAY_MS, undefined, { ref: false }),
  ]);
}
