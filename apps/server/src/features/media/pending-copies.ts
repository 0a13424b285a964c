import { hasStatus } from '@diario/core/api/errors';
import { sql } from 'kysely';
import { selectEntitledCopyIds } from '../../access/buddy-access';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import { runDiaryTransaction } from '../sync/diary-transaction';
import { copyTechniqueMedia, lockTechniqueMedia } from './copy-media';
import type { MediaKey } from './storage-paths';

// A technique can be copied before its files are uploaded. Each upload then queues a delivery to
// those copies in its own transaction, so a crash loses none.

/** Call it before updating the row of `media`, which a copy in progress may have locked. */
export async function queueMediaCopies(db: Database, media: MediaKey): Promise<void> {
  await lockTechniqueMedia(db, media.techniqueId, 'exclusive');
  await sql`
    insert into pending_media_copies ("sourceMediaId", "techniqueId")
    select ${media.id}, id from (${selectEntitledCopyIds(media)}) copy
    on conflict do nothing`.execute(db);
}

/** The source media, and the copy of its technique that receives it. */
interface Delivery extends MediaKey {
  copyId: string;
  recipientId: string;
}

function deliverCopy(services: Services, { copyId, recipientId, ...media }: Delivery) {
  const options = { userId: recipientId, now: services.clock.now() };
  return runDiaryTransaction(services.db, options, async ({ db, diary }) => {
    // Access may have ended since the upload.
    const { rows } = await sql`
      select from (${selectEntitledCopyIds(media)}) copy where id = ${copyId}`.execute(db);
    if (rows.length > 0) {
      const source = { sourceTechniqueId: media.techniqueId, sourceMediaIds: [media.id] };
      await copyTechniqueMedia({ ...services, db }, { ...source, techniqueId: copyId, diary });
    }
    await db
      .deleteFrom('pending_media_copies')
      .where((where) => where.and({ sourceMediaId: media.id, techniqueId: copyId }))
      .execute();
  });
}

/** Delivers the pending copies of `sourceMediaId`, or of all media. One that fails stays pending. */
export async function deliverPendingCopies(services: Services, sourceMediaId?: string) {
  const query = services.db
    .selectFrom('pending_media_copies as pending')
    .innerJoin('media', 'media.id', 'pending.sourceMediaId')
    .innerJoin('techniques as copy', 'copy.id', 'pending.techniqueId')
    .select(['media.id', 'media.techniqueId', 'media.userId'])
    .select(['copy.id as copyId', 'copy.ownerId as recipientId']);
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
