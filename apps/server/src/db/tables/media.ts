/** An uploaded file that is due to `techniqueId`, a copy of its technique. */
export interface PendingMediaCopy {
  sourceMediaId: string;
  techniqueId: string;
}

export interface MediaTables {
  pending_media_copies: PendingMediaCopy;
  /** Files whose `media` row is gone. A trigger fills it. */
  pending_file_deletions: { path: string };
}
