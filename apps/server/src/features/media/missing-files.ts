import type { Media } from '@diario/core/api/media';
import type { Services } from '../../services';
import { runDiaryTransaction } from '../sync/diary-transaction';

/** Checks the file again under the diary's lock, which an upload holds while it stores one. */
function updateMissingFlag({ db, clock, mediaStore }: Services, media: Media): Promise<void> {
  return runDiaryTransaction(db, { userId: media.userId, now: clock.now() }, async ({ diary }) => {
    const isFileMissing = !(await mediaStore.findFile(media.storagePath));
    await diary.updateRows('media', [media.id], { isFileMissing });
  });
}

/** Scans outside any transaction, since a large library on S3 outlasts `DATABASE_TIMEOUT_SEC`. */
async function markUserFiles(services: Services, userId: string): Promise<number> {
  const { db, mediaStore } = services;
  const rows = await db.selectFrom('media').selectAll().where('userId', '=', userId).execute();
  let missingCount = 0;
  for (const media of rows) {
    const isFileMissing = !(await mediaStore.findFile(media.storagePath));
    if (isFileMissing) missingCount += 1;
    if (isFileMissing !== Boolean(media.isFileMissing)) await updateMissingFlag(services, media);
  }
  return missingCount;
}

/**
 * Sets `isFileMissing` on the rows whose file the store lacks, so that devices upload it again, and
 * clears it on the others. Returns the count of missing files.
 */
export async function markMissingFiles(services: Services): Promise<number> {
  const owners = await services.db.selectFrom('media').select('userId').distinct().execute();
  let missingCount = 0;
  for (const { userId } of owners) missingCount += await markUserFiles(services, userId);
  return missingCount;
}
