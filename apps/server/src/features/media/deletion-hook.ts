import { setTimeout } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { describeError } from '../../http/errors';
import type { Router } from '../../http/router';
import { deletePendingFiles } from './cleanup';

/** Below the clients' request timeout. The deletion continues after the reply. */
const MAX_REPLY_DELAY_MS = 5_000;

/** Any DELETE may remove `media` rows by cascade, so each one clears their files before it replies. */
export function registerFileDeletionHook({ app, services }: Router): void {
  const mutex = new Mutex();

  app.addHook('onSend', (request, reply, _payload, done) => {
    if (request.method !== 'DELETE' || reply.statusCode >= 300) return done();
    const deletion = mutex
      .runExclusive(() => deletePendingFiles(services))
      // The rows are already gone, and the periodic cleanup retries their files.
      .catch((error: unknown) => {
        request.log.error({ error: describeError(error) }, 'file deletion failed');
      });
    const timeout = setTimeout(MAX_REPLY_DELAY_MS, undefined, { ref: false });
    void Promise.race([deletion, timeout]).then(() => done());
  });
}
