import { copyRoutes } from '@diario/core/api/buddies';
import { createConflictError } from '@diario/core/api/errors';
import { buildTechnique, type Technique } from '@diario/core/api/techniques';
import { allowTechniqueCopy } from '../../access/buddy-access';
import type { Database } from '../../db/schema';
import type { Router } from '../../http/router';
import { copyTechniqueMedia } from '../media/copy-media';
import type { LockedDiary } from '../sync/locked-diary';

interface CopyContext {
  db: Database;
  /** The recipient's. */
  diary: LockedDiary;
  source: Technique;
}

async function insertCopy(
  { db, diary, source }: CopyContext,
  { id, ...origin }: Pick<Technique, 'id' | 'sentMediaIds' | 'savedFromWallAt'>,
): Promise<Technique> {
  const owner = await db
    .selectFrom('profiles')
    .select('displayName')
    .where('id', '=', source.ownerId)
    .executeTakeFirst();
  const { name, discipline, type, position, tags, description } = source;
  return diary.insertRow('techniques', {
    ...buildTechnique({ id, name, discipline, type, position, tags, description }, diary),
    ...origin,
    copiedFromId: source.id,
    receivedFromName: owner?.displayName ?? null,
    isUnread: true,
  });
}

function findLatestCopy({ db, diary, source }: CopyContext) {
  return db
    .selectFrom('techniques')
    .select('id')
    .where((where) => where.and({ copiedFromId: source.id, ownerId: diary.userId }))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

async function listSourceMediaIds({ db, source }: CopyContext): Promise<string[]> {
  const rows = await db
    .selectFrom('media')
    .select('id')
    .where('techniqueId', '=', source.id)
    .execute();
  return rows.map(({ id }) => id);
}

export function registerCopyRoutes(router: Router): void {
  router.addWriteRoute(
    copyRoutes.create,
    allowTechniqueCopy,
    async ({ mediaIds, ...input }, context) => {
      const { db, caller, getDiary, grant: source } = context;
      const { id, toUserId } = input;
      const diary = getDiary(toUserId);
      const copyContext = { db, diary, source };
      // After a restore, the recipient's device may have returned the row without its media.
      const stored = await diary.findRow('techniques', id);
      if (stored && stored.copiedFromId !== source.id) throw createConflictError();

      const isFromWall = toUserId === caller.userId;
      const origin = isFromWall
        ? { savedFromWallAt: diary.savedAt }
        : {
            sentMediaIds:
              stored?.sentMediaIds ?? mediaIds ?? (await listSourceMediaIds(copyContext)),
          };
      const existing = stored ?? (isFromWall && (await findLatestCopy(copyContext)));
      const copy = existing
        ? await diary.updateRow('techniques', existing.id, origin)
        : await insertCopy(copyContext, { id, ...origin });
      await copyTechniqueMedia(context, {
        sourceTechniqueId: source.id,
        sourceMediaIds: origin.sentMediaIds,
        techniqueId: copy.id,
        diary,
      });
      return { ...input, id: copy.id };
    },
    { listOtherUserIds: ({ toUserId }) => [toUserId] },
  );
}
