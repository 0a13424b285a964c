import type { Media } from '../../api/media';
import type { Timestamp } from '../../rules/dates';

export type MediaFields = Pick<
  Media,
  'id' | 'techniqueId' | 'kind' | 'sizeBytes' | 'durationSec' | 'createdAt'
>;

export interface UploadFailure {
  /** Failed attempts so far. */
  count: number;
  /** Null when the next attempt need not wait for the backoff. */
  failedAt: Timestamp | null;
  message: string;
  /** The server refused the file, so only the user can ask for another attempt. */
  isRefusal: boolean;
}

/**
 * A file that this device holds. It has no "uploaded" flag: it needs an upload whenever the
 * replica lacks its row, which also covers a server that was restored from a backup.
 */
export interface LocalMedia extends MediaFields {
  fileName: string;
  /** The device made the thumbnail itself. For a video, it is also the poster to upload. */
  hasThumbnail: boolean;
  /** The user chose to send this video over mobile data. */
  allowsMeteredUpload?: boolean;
  failure?: UploadFailure;
}

export function getFileName(id: string, extension: string): string {
  return `${id}.${extension}`;
}

export function getThumbnailName(id: string): string {
  return getFileName(id, 'thumbnail.jpg');
}

export function getMediaId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
