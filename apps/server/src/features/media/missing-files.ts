import type { Services } from '../../services';
import { runDiaryTransaction } from '../sync/diary-transaction';

async function markUserFiles({ db, clock, mediaStore }: Services, userId: string): Promise<number> {
  // An upload stores its file under the same lock, so a flag cannot miss it.
  return runDiaryTransaction(db, { userId, now: clock.now() }, async ({ diary }) => {
    let missingCount = 0;
    for (const media of await diary.listRows('media')) {
      const isFileMissing = !(await mediaStore.findFile(media.storagePath));
      if (isFileMissing) missingCount += 1;
      if (isFileMissing !== Boolean(media.isFileMissing)) {
        await diary.updateRow('media', media.id, { isFileMissing });
      }
    }
    return missingCount;
  });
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
