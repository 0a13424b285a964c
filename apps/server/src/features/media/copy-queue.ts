import { sql } from 'kysely';
import { selectEntitledCopyIds } from '../../access/buddy-access';
import type { Database } from '../../db/schema';
import type { MediaKey } from './storage-paths';

// A technique can be copied before it has its files. Each file then queues a delivery to those
// copies in the transaction that adds it, so a crash loses none.

/**
 * Copying takes the shared lock and adding a file the exclusive one, until the transaction ends. So
 * either the copy sees the new file, or the file is queued for the new copy.
 */
export async function lockTechniqueMedia(
  db: Database,
  techniqueId: string,
  mode: 'shared' | 'exclusive',
): Promise<void> {
  const lock = mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await sql`select ${lock}(hashtextextended(${techniqueId}, 0))`.execute(db);
}

/** Call it before updating the row of `media`, which a copy in progress may have locked. */
export async function queueMediaCopies(db: Database, media: MediaKey): Promise<void> {
  await lockTechniqueMedia(db, media.techniqueId, 'exclusive');
  await sql`
    insert into pending_media_copies ("sourceMediaId", "techniqueId")
    select ${media.id}, id from (${selectEntitledCopyIds(media)}) copy
    on conflict do nothing`.execute(db);
}
