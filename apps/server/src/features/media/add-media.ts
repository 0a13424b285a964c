import { createConflictError } from '@diario/core/api/errors';
import type { Media, MediaKind } from '@diario/core/api/media';
import { clampToNow, type Timestamp } from '@diario/core/rules/dates';
import { createUnsupportedMediaError, validateMediaSize } from '@diario/core/rules/media-limits';
import { MEDIA_KIND_LABELS } from '@diario/core/rules/media-text';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import { runDiaryTransaction, type DiaryTransaction } from '../sync/diary-transaction';
import { queueMediaCopies } from './copy-queue';
import { normalizeFile } from './normalize-file';
import { validateCapacity, validateQuota } from './quota';
import { receiveFile, type IncomingFile } from './receive-file';
import { stageFile, type StagedFile } from './stage-file';
import { buildStoragePath, buildThumbnailPath, type MediaKey } from './storage-paths';

interface MediaUpload extends MediaKey, IncomingFile {
  /** The kind that the sender declared, which the bytes must match. */
  kind?: MediaKind;
  createdAt?: Timestamp;
  idempotencyKey?: string;
  /** Whether a new file is queued for the technique's copies. An import leaves it unset. */
  deliversToCopies?: boolean;
}

/** Receives, checks and stages the file, and only then locks the diary to run `storeFile`. */
function processUpload<Result>(
  services: Services,
  upload: MediaUpload,
  storeFile: (context: Services & DiaryTransaction, file: StagedFile) => Promise<Result>,
): Promise<Result> {
  return receiveFile(services.settings, upload, async (receivedFile) => {
    const { userId, idempotencyKey, kind } = upload;
    const file = await normalizeFile(receivedFile);
    if (kind && kind !== file.kind) {
      throw createUnsupportedMediaError(
        `O arquivo é do tipo ${MEDIA_KIND_LABELS[file.kind]}, mas foi enviado como ${MEDIA_KIND_LABELS[kind]}.`,
      );
    }
    return stageFile(services.mediaStore, userId, file, (stagedFile) => {
      const options = { userId, idempotencyKey, now: services.clock.now() };
      return runDiaryTransaction(services.db, options, (transaction) =>
        storeFile({ ...services, ...transaction }, stagedFile),
      );
    });
  });
}

/** Throws a 409 when `key.id` belongs to another technique. */
async function findStoredMedia(db: Database, key: MediaKey): Promise<Media | undefined> {
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', key.id)
    .executeTakeFirst();
  if (media && media.techniqueId !== key.techniqueId) throw createConflictError();
  return media;
}

async function commitFiles({ mediaStore }: Services, media: Media, file: StagedFile) {
  await mediaStore.commitFile(media.storagePath, file.stagedPath);
  if (file.stagedThumbnailPath)
    await mediaStore.commitFile(buildThumbnailPath(media), file.stagedThumbnailPath);
}

async function insertMedia(
  context: Services & DiaryTransaction,
  upload: MediaUpload,
  file: StagedFile,
): Promise<Media> {
  const { diary } = context;
  await diary.getRow('techniques', upload.techniqueId);
  await validateCapacity(context, upload, file.sizeBytes);
  const thumbnailPath = buildThumbnailPath(upload);
  const media = await diary.insertRow('media', {
    id: upload.id,
    userId: upload.userId,
    techniqueId: upload.techniqueId,
    kind: file.kind,
    storagePath: buildStoragePath(upload, file.extension),
    thumbnailPath: file.stagedThumbnailPath ? thumbnailPath : null,
    durationSec: file.durationSec,
    sizeBytes: file.sizeBytes,
    createdAt: clampToNow(upload.createdAt, diary.savedAt),
    updatedAt: diary.savedAt,
  });
  if (upload.deliversToCopies) await queueMediaCopies(context.db, media);
  // Files are stored after every rule and before the commit, so no row ever lacks its file.
  await commitFiles(context, media, file);
  return media;
}

async function replaceMissingFile(
  context: Services & DiaryTransaction,
  media: Media,
  file: StagedFile,
): Promise<Media> {
  const { diary, mediaStore } = context;
  const isSameType =
    file.kind === media.kind && buildStoragePath(media, file.extension) === media.storagePath;
  if (!isSameType) throw createConflictError();
  await validateQuota(context, media.userId, file.sizeBytes - media.sizeBytes);
  await queueMediaCopies(context.db, media);
  await commitFiles(context, media, file);
  const thumbnailPath = buildThumbnailPath(media);
  return diary.updateRow('media', media.id, {
    isFileMissing: false,
    sizeBytes: file.sizeBytes,
    // A null path makes the device send a video's poster again.
    thumbnailPath: (await mediaStore.findFile(thumbnailPath)) ? thumbnailPath : null,
  });
}

/**
 * Checks a file and adds it to a technique. A repeated `upload.id` returns the stored row, and
 * changes it only when its file is missing.
 * It opens its own transaction, so `services.db` must be the pool.
 */
export async function addMedia(services: Services, upload: MediaUpload): Promise<Media> {
  const storedMedia = await findStoredMedia(services.db, upload);
  if (storedMedia && !storedMedia.isFileMissing) return storedMedia;
  // These checks spare the transfer of a file that would be refused. They run again under the lock.
  if (upload.sizeBytes !== undefined) validateMediaSize(upload.sizeBytes);
  if (!storedMedia) await validateCapacity(services, upload, 0);

  return processUpload(services, upload, async (context, file) => {
    const media = await findStoredMedia(context.db, upload);
    if (!media) return insertMedia(context, upload, file);
    return media.isFileMissing ? replaceMissingFile(context, media, file) : media;
  });
}

/** Stores a frame that the device took from a video, since the server cannot decode video. */
export function addPoster(services: Services, upload: MediaUpload): Promise<void> {
  return processUpload(services, { ...upload, kind: 'photo' }, async (context, file) => {
    const media = await context.diary.getRow('media', upload.id);
    if (media.kind !== 'video' || media.thumbnailPath || !file.stagedThumbnailPath) return;
    const thumbnailPath = buildThumbnailPath(media);
    if (upload.deliversToCopies) await queueMediaCopies(context.db, media);
    await context.diary.updateRow('media', media.id, { thumbnailPath });
    await context.mediaStore.commitFile(thumbnailPath, file.stagedThumbnailPath);
  });
}
