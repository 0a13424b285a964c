export interface MediaTables {
  /** Files whose `media` row is gone. A trigger fills it. */
  pending_file_deletions: { path: string };
}
