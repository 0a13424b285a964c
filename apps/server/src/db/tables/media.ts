/** A queued delivery of `sourceMediaId` to `techniqueId`, a copy of its technique. */
interface PendingMediaCopy {
  sourceMediaId: string;
  techniqueId: string;
}

export interface MediaTables {
  pending_media_copies: PendingMediaCopy;
  /** Files whose `media` row is gone. A trigger fills it. */
  pending_file_deletions: { path: string };
}
