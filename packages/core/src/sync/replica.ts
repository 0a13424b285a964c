import { TABLE_NAMES, type PullPage, type TableName } from '../api/sync';
import { createTables, TableEditor, type DiaryTables } from './tables';

export interface Tombstone {
  id: string;
  table: TableName;
}

/** The device's copy of the server's diary as of `cursor`, with no queued write applied. */
export interface Replica {
  cursor: string | null;
  tables: DiaryTables;
  /** Kept so that deletions can be sent again after the server is restored from a backup. */
  tombstones: ReadonlyMap<string, Tombstone>;
}

export function createEmptyReplica(): Replica {
  return { cursor: null, tables: createTables(), tombstones: new Map() };
}

export function hasMediaFile({ tables }: Replica, mediaId: string): boolean {
  const media = tables.media.get(mediaId);
  return media !== undefined && !media.isFileMissing;
}

/** `pages` is one complete pull. Only its first page may be a reset. */
export function applyPullPages(replica: Replica, pages: readonly PullPage[]): Replica {
  const base = pages[0]?.reset ? createEmptyReplica() : replica;
  const editor = new TableEditor(base.tables);
  const newTombstones: [string, Tombstone][] = [];
  for (const page of pages) {
    for (const table of TABLE_NAMES) {
      for (const row of page.rows[table]) editor.putRow(table, row);
      for (const id of page.deleted[table]) {
        editor.deleteRow(table, id);
        newTombstones.push([id, { id, table }]);
      }
    }
  }
  return {
    cursor: pages.at(-1)?.cursor ?? base.cursor,
    tables: editor.tables,
    tombstones:
      newTombstones.length > 0 ? new Map([...base.tombstones, ...newTombstones]) : base.tombstones,
  };
}
