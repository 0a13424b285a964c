import { Mutex } from 'async-mutex';
import type { Router } from '../../http/router';
import { deletePendingFiles } from './cleanup';
import { waitForFollowUp } from './follow-up';

/** Any DELETE may remove `media` rows by cascade, so each one clears their files before it replies. */
export function registerFileDeletionHook({ app, services }: Router): void {
  const mutex = new Mutex();

  app.addHook('onSend', (request, reply, _payload, done) => {
    if (request.method !== 'DELETE' || reply.statusCode >= 300) return done();
    const deletion = mutex.runExclusive(() => deletePendingFiles(services));
    void waitForFollowUp(request, deletion, 'file deletion failed').then(() => done());
  });
}
