import { ApiError, hasStatus, type ErrorBody } from '@diario/core/api/errors';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { sql } from 'kysely';
import { selectEntitledCopyIds } from '../../access/buddy-access';
import type { Database } from '../../db/schema';
import type { Services } from '../../services';
import { runDiaryTransaction } from '../sync/diary-transaction';
import { copyTechniqueMedia } from './copy-media';
import { validateCapacity } from './quota';
import type { MediaKey } from './storage-paths';

/** The source media, and the copy of its technique that receives it. */
interface Delivery extends MediaKey {
  copyId: string;
  recipientId: string;
}

function selectDeliveries(db: Database) {
  return db
    .selectFrom('pending_media_copies as pending')
    .innerJoin('media', 'media.id', 'pending.sourceMediaId')
    .innerJoin('techniques as copy', 'copy.id', 'pending.techniqueId')
    .select(['media.id', 'media.techniqueId', 'media.userId', 'media.sizeBytes'])
    .select(['copy.id as copyId', 'copy.ownerId as recipientId']);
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

/**
 * Delivers the pending files of `sourceTechniqueId`, or of all techniques, to copies at any depth.
 * A delivery that fails stays pending.
 */
export async function deliverPendingCopies(services: Services, sourceTechniqueId?: string) {
  const query = selectDeliveries(services.db);
  const filteredQuery = sourceTechniqueId
    ? query.where('media.techniqueId', '=', sourceTechniqueId)
    : query;

  const errors: unknown[] = [];
  for (const delivery of await filteredQuery.execute()) {
    try {
      await deliverCopy(services, delivery);
      await deliverPendingCopies(services, delivery.copyId);
    } catch (error) {
      // A 401 is a recipient who was just deleted, and a 422 one who has no capacity yet.
      if (!hasStatus(error, 401, 422)) errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to copy ${errors.length} media files`, { cause: errors[0] });
  }
}

/** The limit that keeps pending files out of the technique `copy`, or null when they all fit. */
export async function findDeliveryRefusal(
  services: Services,
  copy: Omit<MediaKey, 'id'>,
): Promise<ErrorBody | null> {
  const deliveries = await selectDeliveries(services.db)
    .where('copy.id', '=', copy.techniqueId)
    .execute();
  if (deliveries.length === 0) return null;
  try {
    await validateCapacity(services, copy, sumSizeBytes(deliveries), deliveries.length);
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.toBody();
    throw error;
  }
}
