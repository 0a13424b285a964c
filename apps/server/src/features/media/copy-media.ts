import type { Media } from '@diario/core/api/media';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import type { LockedDiary } from '../sync/locked-diary';
import { lockTechniqueMedia, queueMediaCopies } from './copy-queue';
import { validateCapacity } from './quota';
import { rethrowStorageError } from './storage-error';
import { buildStoragePath, buildThumbnailPath, getExtension } from './storage-paths';

interface MediaCopy {
  sourceTechniqueId: string;
  /** Restricts the copy to these of the source's media. */
  sourceMediaIds?: string[];
  /** The recipient's technique, which is in `diary`. */
  techniqueId: string;
  diary: LockedDiary;
}

/** Leaves out the media whose copy the recipient has deleted. */
async function lockSources(db: Database, copy: MediaCopy) {
  const { sourceTechniqueId, sourceMediaIds, techniqueId, diary } = copy;
  // Deterministic, so that a file is copied once, and keeps its id when a restore repeats the copy.
  const copyId = sql<string>`md5(media.id::text || ${techniqueId})::uuid`;
  // In a copy that was imported from an archive, media have new ids and the same `createdAt`.
  const isRequested = sourceMediaIds
    ? sql<boolean>`id = any(${sourceMediaIds})`
    : sql<boolean>`"createdAt" not in (
        select "createdAt" from media where "techniqueId" = ${techniqueId})`;
  await lockTechniqueMedia(db, sourceTechniqueId, 'shared');
  // The row lock keeps the owner from deleting a file while it is being copied.
  return db
    .selectFrom('media')
    .selectAll()
    .select(copyId.as('copyId'))
    .where('techniqueId', '=', sourceTechniqueId)
    .where(isRequested)
    .where('isFileMissing', 'is not', true)
    .where(
      sql<boolean>`not exists (
        select from tombstones t where t."userId" = ${diary.userId} and t.id = ${copyId})`,
    )
    .forKeyShare()
    .execute();
}

/**
 * Gives the recipient rows and files of their own, for the media and posters that their technique
 * lacks, and queues them for that technique's own copies. `context.db` is the transaction of
 * `copy.diary`.
 */
export async function copyTechniqueMedia(
  context: Pick<Services, 'db' | 'settings' | 'mediaStore'>,
  copy: MediaCopy,
): Promise<void> {
  const { db, mediaStore } = context;
  const { techniqueId, diary } = copy;
  const sources = await lockSources(db, copy);
  if (sources.length === 0) return;

  const target = { userId: diary.userId, techniqueId };
  const storedRows = await db
    .selectFrom('media')
    .select(['id', 'thumbnailPath'])
    .where('techniqueId', '=', techniqueId)
    .execute();
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const added = sources.filter(({ copyId }) => !storedById.has(copyId));
  if (added.length > 0) await validateCapacity(context, target, sumSizeBytes(added), added.length);

  const copiedPaths: string[] = [];
  async function copyFile(path: string, sourcePath: string): Promise<string> {
    copiedPaths.push(path);
    await mediaStore.copyFile(path, sourcePath);
    return path;
  }

  async function copyMedia(id: string, { storagePath, ...source }: Media): Promise<void> {
    const key = { ...target, id };
    const stored = storedById.get(id);
    if (stored?.thumbnailPath) return;
    const thumbnailPath =
      source.thumbnailPath && (await copyFile(buildThumbnailPath(key), source.thumbnailPath));
    if (stored) {
      if (!thumbnailPath) return;
      await queueMediaCopies(db, key);
      await diary.updateRow('media', id, { thumbnailPath });
      return;
    }
    await diary.insertRow('media', {
      ...source,
      ...key,
      storagePath: await copyFile(buildStoragePath(key, getExtension(storagePath)), storagePath),
      thumbnailPath,
      isCopy: true,
      updatedAt: diary.savedAt,
    });
    await queueMediaCopies(db, key);
  }

  try {
    for (const { copyId, ...source } of sources) await copyMedia(copyId, source);
  } catch (error) {
    await Promise.allSettled(copiedPaths.map((path) => mediaStore.deleteFile(path)));
    rethrowStorageError(error);
  }
}
