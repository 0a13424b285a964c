import { ApiError, UserFacingError } from '../../api/errors';
import { MINUTE_MS } from '../../rules/clock';
import type { LocalMedia, UploadFailure } from './local-media';
import type { MediaContext } from './media-context';
import { TransferError } from './transfer';

const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * MINUTE_MS);
const RETRYABLE_STATUSES = [400, 401, 408, 429];

export type UploadState = 'uploaded' | 'uploading' | 'queued' | 'awaitingWifi' | 'failed' | 'draft';

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

export function buildFailure(entry: LocalMedia, error: unknown, now: Date): UploadFailure {
  return {
    count: (entry.failure?.count ?? 0) + 1,
    failedAt: now.toISOString(),
    message: (error instanceof UserFacingError ? error : new TransferError()).message,
    isRefusal: isRefusal(error),
  };
}

/** The time until the next attempt. Infinity when none is scheduled, which shows the retry badge. */
export function getRetryDelayMs({ failure }: LocalMedia, now: Date): number {
  if (!failure?.failedAt) return 0;
  const delayMs = RETRY_DELAYS_MS[failure.count - 1];
  if (failure.isRefusal || delayMs === undefined) return Infinity;
  const elapsedMs = now.getTime() - Date.parse(failure.failedAt);
  // A negative `elapsedMs` means that the clock was set back.
  return elapsedMs < 0 ? 0 : Math.max(0, delayMs - elapsedMs);
}

export function isAwaitingWifi({ network, index }: MediaContext, entry: LocalMedia): boolean {
  const isAllowed = entry.allowsMeteredUpload || index.allowsMeteredUploads.getValue();
  return entry.kind === 'video' && network.getValue() === 'metered' && !isAllowed;
}

/** What the server lacks of `entry` and may be sent now, ignoring the backoff. */
export function getSendablePart(
  context: MediaContext,
  entry: LocalMedia,
): 'file' | 'poster' | undefined {
  const { replica, tables } = context.diary.view.getValue();
  // The server must have the technique, and the queue must not be about to delete it.
  const hasTechnique =
    replica.tables.techniques.has(entry.techniqueId) && tables.techniques.has(entry.techniqueId);
  const isOffline = context.network.getValue() === 'offline';
  if (isOffline || !hasTechnique || replica.tombstones.has(entry.id)) return undefined;

  const row = replica.tables.media.get(entry.id);
  if (!row || row.isFileMissing) return isAwaitingWifi(context, entry) ? undefined : 'file';
  return row.kind === 'video' && !row.thumbnailPath && entry.hasThumbnail ? 'poster' : undefined;
}
