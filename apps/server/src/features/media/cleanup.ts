import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@diario/core/rules/clock';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import type { MediaStore } from './media-store';
import { getTemporaryDirectory } from './receive-file';
import { listUserDirectories } from './storage-paths';

/** A younger file may belong to an upload or a transaction that is still running. */
const MIN_ORPHAN_AGE_MS = DAY_MS;
export const SCAN_INTERVAL_MS = 10 * MINUTE_MS;

/** Covers the files that no row refers to, since a deleted user is never scanned for orphans. */
export async function queueUserDirectoryDeletion(db: Database, userId: string): Promise<void> {
  await db
    .insertInto('pending_file_deletions')
    .values(listUserDirectories(userId).map((directory) => ({ path: `${directory}/` })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A `path` that ends with a slash names a directory. */
function deletePath(mediaStore: MediaStore, path: string): Promise<void> {
  return path.endsWith('/')
    ? mediaStore.deleteDirectory(path.slice(0, -1))
    : mediaStore.deleteFile(path);
}

/** Deletes the files whose `media` rows are gone. A file that fails stays pending. */
export async function deletePendingFiles({ db, mediaStore }: Services): Promise<void> {
  const rows = await db.selectFrom('pending_file_deletions').select('path').execute();
  const errors: unknown[] = [];
  for (const { path } of rows) {
    try {
      await deletePath(mediaStore, path);
      await db.deleteFrom('pending_file_deletions').where('path', '=', path).execute();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to delete ${errors.length} media files`, { cause: errors[0] });
  }
}

function exceedsMinOrphanAge({ clock }: Services, modifiedAt: Date): boolean {
  return clock.now().getTime() - modifiedAt.getTime() > MIN_ORPHAN_AGE_MS;
}

/** A retried upload reuses its path, and commits its file and its row under the diary's lock. */
function deleteUnreferencedFile({ db, mediaStore }: Services, userId: string, path: string) {
  return db.transaction().execute(async (transaction) => {
    await sql`select from diaries where "userId" = ${userId} for update`.execute(transaction);
    const { rows } = await sql`
      select from media where ${path} in ("storagePath", "thumbnailPath")`.execute(transaction);
    if (rows.length === 0) await mediaStore.deleteFile(path);
  });
}

/** Deletes the user's files that were stored by a transaction that never committed. */
async function deleteOrphanFiles(services: Services, userId: string): Promise<void> {
  const { db, mediaStore } = services;
  const rows = await db
    .selectFrom('media')
    .select(['storagePath', 'thumbnailPath'])
    .where('userId', '=', userId)
    .execute();
  const referencedPaths = new Set(rows.flatMap((row) => [row.storagePath, row.thumbnailPath]));

  for (const directory of listUserDirectories(userId)) {
    for await (const path of mediaStore.listPaths(directory)) {
      const file = !referencedPaths.has(path) && (await mediaStore.findFile(path));
      if (file && exceedsMinOrphanAge(services, file.modifiedAt)) {
        await deleteUnreferencedFile(services, userId, path);
      }
    }
  }
}

/** Listing every file is costly, so each interval scans one shard: the ids with one first byte. */
async function listUserIdsToScan({ db, clock }: Services): Promise<string[]> {
  const firstByte = Math.floor(clock.now().getTime() / SCAN_INTERVAL_MS) % 256;
  const { rows } = await sql<{ id: string }>`
    select id from users where get_byte(uuid_send(id), 0) = ${firstByte}`.execute(db);
  return rows.map(({ id }) => id);
}

async function deleteAbandonedUploads(services: Services): Promise<void> {
  const temporaryDirectory = getTemporaryDirectory(services.settings);
  await mkdir(temporaryDirectory, { recursive: true });
  for (const name of await readdir(temporaryDirectory)) {
    const directory = join(temporaryDirectory, name);
    // An upload that ends meanwhile deletes its own directory.
    const stats = await stat(directory).catch(() => undefined);
    if (stats && exceedsMinOrphanAge(services, stats.mtime)) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/** Removes what a crash or a storage failure left behind. */
export async function cleanUpMedia(services: Services): Promise<void> {
  await deleteAbandonedUploads(services);
  for (const userId of await listUserIdsToScan(services)) await deleteOrphanFiles(services, userId);
  // Last, because it throws for as long as one file cannot be deleted.
  await deletePendingFiles(services);
}
