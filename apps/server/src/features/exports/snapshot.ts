import type { Media } from '@diario/core/api/media';
import { mapTables, TABLE_NAMES, type PullPage } from '@diario/core/api/sync';
import type { Database } from '../../db/schema';
import { getExtension } from '../media/storage-paths';
import { getOwnerColumn, toGenericDatabase } from '../sync/diary-tables';
import { readAccountRecords } from './account-records';
import { ARCHIVE_FORMAT, ARCHIVE_FORMAT_VERSION, ARCHIVE_PATHS } from './archive-format';

/** Columns that mean nothing outside this server. */
const INTERNAL_COLUMNS = new Set([
  'version',
  'editTimes',
  'isFileMissing',
  'isCopy',
  'sentMediaIds',
  'savedFromWallAt',
  'userId',
  'ownerId',
  'recordedBy',
  'avatarHash',
  'storagePath',
  'thumbnailPath',
]);

export type DiaryRows = PullPage['rows'];

export interface Snapshot {
  diary: DiaryRows;
  records: object;
}

export async function readDiaryRows(db: Database, userId: string): Promise<DiaryRows> {
  const rows = mapTables((): object[] => []);
  for (const table of TABLE_NAMES) {
    rows[table] = await toGenericDatabase(db)
      .selectFrom(table)
      .selectAll()
      .where(getOwnerColumn(table), '=', userId)
      .orderBy('version')
      .execute();
  }
  return rows as DiaryRows;
}

/** The transaction ends before the download starts, so a slow client holds no connection. */
export function readSnapshot(pool: Database, userId: string): Promise<Snapshot> {
  return pool
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      diary: await readDiaryRows(db, userId),
      records: await readAccountRecords(db, userId),
    }));
}

/** A photo's thumbnail can be made again, but the server cannot take a poster from a video. */
export function getArchivePaths({ id, kind, storagePath, thumbnailPath }: Media) {
  const hasPoster = kind === 'video' && thumbnailPath !== null;
  return {
    file: `${ARCHIVE_PATHS.mediaDirectory}/${id}.${getExtension(storagePath)}`,
    posterFile: hasPoster ? `${ARCHIVE_PATHS.posterDirectory}/${id}.jpg` : null,
  };
}

export function serializeManifest({ diary, records }: Snapshot, exportedAt: Date): string {
  const manifest = {
    format: ARCHIVE_FORMAT,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    exportedAt,
    ...diary,
    media: diary.media.map((row) => ({ ...row, ...getArchivePaths(row) })),
    ...records,
  };
  const omitInternal = (key: string, value: unknown) =>
    INTERNAL_COLUMNS.has(key) ? undefined : value;
  return JSON.stringify(manifest, omitInternal, '\t');
}
