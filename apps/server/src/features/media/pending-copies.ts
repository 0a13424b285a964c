import { hasStatus } from '@diario/core/api/errors';
import type { Timestamp } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import { selectEntitledCopyIds } from '../../access/buddy-access';
import type { Database } from '../../db/schema';
import type { PendingMediaCopy } from '../../db/tables/media';
import type { Services } from '../../services';
import { runDiaryTransaction } from '../sync/diary-transaction';
import { buildCopyId, copyTechniqueMedia, lockTechniqueMedia } from './copy-media';
import type { MediaKey } from './storage-paths';

// A technique can be copied before its files are uploaded. Each upload then owes its file to those
// copies. It records that in its own transaction, so a crash loses no delivery.

/** `attachedAt` is by the clock of the owner's device. */
export async function queueMediaCopies(db: Database, media: MediaKey, attachedAt: Timestamp) {
  await lockTechniqueMedia(db, media.techniqueId, 'exclusive');
  await sql`
    insert into pending_media_copies ("sourceMediaId", "techniqueId")
    select ${media.id}, id from (${selectEntitledCopyIds(media, attachedAt)}) copy`.execute(db);
}

/** For the copies that have `video`. Call it before updating that row, which a copy may have locked. */
export async function queuePosterCopies(db: Database, video: MediaKey) {
  await lockTechniqueMedia(db, video.techniqueId, 'exclusive');
  await sql`
    insert into pending_media_copies ("sourceMediaId", "techniqueId")
    select ${video.id}, copy.id from (${selectEntitledCopyIds(video)}) copy
    join media on media.id = ${buildCopyId(video.id, sql.ref('copy.id'))}
    on conflict do nothing`.execute(db);
}

interface Delivery extends PendingMediaCopy {
  sourceTechniqueId: string;
  userId: string;
}

function deliverCopy(services: Services, { userId, ...copy }: Delivery): Promise<void> {
  const { sourceMediaId, techniqueId } = copy;
  const options = { userId, now: services.clock.now() };
  return runDiaryTransaction(services.db, options, async ({ db, diary }) => {
    if (!(await diary.findRow('techniques', techniqueId))) return;
    await copyTechniqueMedia({ ...services, db }, { ...copy, diary });
    await db
      .deleteFrom('pending_media_copies')
      .where((where) => where.and({ sourceMediaId, techniqueId }))
      .execute();
  });
}

/** Delivers the pending copies of `sourceMediaId`, or of all media. One that fails stays pending. */
export async function deliverPendingCopies(services: Services, sourceMediaId?: string) {
  const query = services.db
    .selectFrom('pending_media_copies as pending')
    .innerJoin('media', 'media.id', 'pending.sourceMediaId')
    .innerJoin('techniques', 'techniques.id', 'pending.techniqueId')
    .selectAll('pending')
    .select(['media.techniqueId as sourceTechniqueId', 'techniques.ownerId as userId']);
  const filteredQuery = sourceMediaId ? query.where('sourceMediaId', '=', sourceMediaId) : query;

  const errors: unknown[] = [];
  for (const delivery of await filteredQuery.execute()) {
    await deliverCopy(services, delivery).catch((error: unknown) => {
      // A 401 is a recipient who was just deleted, and a 422 one who has no capacity yet.
      if (!hasStatus(error, 401, 422)) errors.push(error);
    });
  }
  if (errors.length > 0) {
    throw new Error(`Failed to copy ${errors.length} media files`, { cause: errors[0] });
  }
}
