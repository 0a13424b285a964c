import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { sql } from 'kysely';
import type { Services } from '../../services';
import type { LockedDiary } from '../sync/locked-diary';
import { validateQuota } from './quota';
import { rethrowStorageError } from './storage-error';
import { buildStoragePath, buildThumbnailPath, getExtension } from './storage-paths';

interface MediaCopy {
  sourceTechniqueId: string;
  /** The new technique, which is already in `diary` and has no media. */
  techniqueId: string;
  diary: LockedDiary;
}

/** Gives the recipient rows and files of their own. `context.db` is the transaction of `diary`. */
export async function copyTechniqueMedia(
  context: Pick<Services, 'db' | 'settings' | 'mediaStore'>,
  { sourceTechniqueId, techniqueId, diary }: MediaCopy,
): Promise<void> {
  const { db, mediaStore } = context;
  // The row lock keeps the owner from deleting a file while it is being copied.
  const sources = await db
    .selectFrom('media')
    .selectAll()
    // A copy that is made again after a restore gets the ids that the recipient's devices hold.
    .select(sql<string>`md5(id::text || ${techniqueId})::uuid`.as('copyId'))
    .where('techniqueId', '=', sourceTechniqueId)
    .where('isFileMissing', 'is not', true)
    .forKeyShare()
    .execute();
  if (sources.length === 0) return;
  await validateQuota(context, diary.userId, sumSizeBytes(sources));

  const copiedPaths: string[] = [];
  async function copyFile(path: string, sourcePath: string): Promise<string> {
    copiedPaths.push(path);
    await mediaStore.copyFile(path, sourcePath);
    return path;
  }

  try {
    for (const { copyId, storagePath, thumbnailPath, ...source } of sources) {
      const key = { id: copyId, userId: diary.userId, techniqueId };
      await diary.insertRow('media', {
        ...source,
        ...key,
        storagePath: await copyFile(buildStoragePath(key, getExtension(storagePath)), storagePath),
        thumbnailPath: thumbnailPath && (await copyFile(buildThumbnailPath(key), thumbnailPath)),
        updatedAt: diary.savedAt,
      });
    }
  } catch (error) {
    await Promise.allSettled(copiedPaths.map((path) => mediaStore.deleteFile(path)));
    rethrowStorageError(error);
  }
}
