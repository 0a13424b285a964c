import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@diario/core/rules/clock';
import { sql } from 'kysely';
import type { Services } from '../../services';
import { getTemporaryDirectory } from './receive-file';
import { getPathUserId, STORAGE_DIRECTORIES } from './storage-paths';

/** A younger file may belong to an upload or a transaction that is still running. */
const MIN_ORPHAN_AGE_MS = DAY_MS;

/** Deletes the files whose `media` rows are gone. A file that fails stays pending. */
export async function deletePendingFiles({ db, mediaStore }: Services): Promise<void> {
  const rows = await db.selectFrom('pending_file_deletions').select('path').execute();
  const errors: unknown[] = [];
  for (const { path } of rows) {
    try {
      await mediaStore.deleteFile(path);
      await db.deleteFrom('pending_file_deletions').where('path', '=', path).execute();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to delete ${errors.length} media files`, { cause: errors[0] });
  }
}

function isOldEnough({ clock }: Services, modifiedAt: Date): boolean {
  return clock.now().getTime() - modifiedAt.getTime() > MIN_ORPHAN_AGE_MS;
}

/** Files of unknown users don't count, so that starting on the wrong database deletes nothing. */
async function isUnreferenced({ db }: Services, path: string): Promise<boolean> {
  const { rows } = await sql`
    select from users where id = ${getPathUserId(path) ?? null} and not exists (
      select from media where "storagePath" = ${path} or "thumbnailPath" = ${path})`.execute(db);
  return rows.length > 0;
}

async function deleteOrphanFiles(services: Services, directory: string): Promise<void> {
  const { mediaStore } = services;
  for await (const path of mediaStore.listPaths(directory)) {
    const file = (await isUnreferenced(services, path)) && (await mediaStore.findFile(path));
    if (file && isOldEnough(services, file.modifiedAt)) await mediaStore.deleteFile(path);
  }
}

async function deleteAbandonedUploads(services: Services): Promise<void> {
  const temporaryDirectory = getTemporaryDirectory(services.settings);
  await mkdir(temporaryDirectory, { recursive: true });
  for (const name of await readdir(temporaryDirectory)) {
    const directory = join(temporaryDirectory, name);
    // An upload that ends meanwhile deletes its own directory.
    const stats = await stat(directory).catch(() => undefined);
    if (stats && isOldEnough(services, stats.mtime)) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/** Removes what a crash or a storage failure left behind. */
export async function cleanUpMedia(services: Services): Promise<void> {
  await deletePendingFiles(services);
  await deleteAbandonedUploads(services);
  for (const directory of STORAGE_DIRECTORIES) await deleteOrphanFiles(services, directory);
}
