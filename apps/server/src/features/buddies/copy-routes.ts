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
  { id, ...times }: Pick<Technique, 'id' | 'sentAt' | 'savedFromWallAt'>,
): Promise<Technique> {
  const owner = await db
    .selectFrom('profiles')
    .select('displayName')
    .where('id', '=', source.ownerId)
    .executeTakeFirst();
  const { name, discipline, type, position, tags, description } = source;
  return diary.insertRow('techniques', {
    ...buildTechnique({ id, name, discipline, type, position, tags, description }, diary),
    ...times,
    copiedFromId: source.id,
    receivedFromName: owner?.displayName ?? null,
    isUnread: true,
  });
}

/** Returns the recipient's latest copy of the source, or a new one with `id`. */
async function saveFromWall(context: CopyContext, id: string): Promise<Technique> {
  const { db, diary, source } = context;
  const savedFromWallAt = diary.savedAt;
  const stored = await db
    .selectFrom('techniques')
    .select('id')
    .where((where) => where.and({ copiedFromId: source.id, ownerId: diary.userId }))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return stored
    ? diary.updateRow('techniques', stored.id, { savedFromWallAt })
    : insertCopy(context, { id, savedFromWallAt });
}

export function registerCopyRoutes(router: Router): void {
  router.addWriteRoute(
    copyRoutes.create,
    allowTechniqueCopy,
    async ({ sentAt, ...input }, context) => {
      const { db, caller, getDiary, grant: source } = context;
      const { id, toUserId } = input;
      const diary = getDiary(toUserId);
      const stored = await diary.findRow('techniques', id);
      if (stored?.copiedFromId === source.id) return input;
      if (stored) throw createConflictError();

      const copy =
        toUserId === caller.userId
          ? await saveFromWall({ db, diary, source }, id)
          : await insertCopy({ db, diary, source }, { id, sentAt: sentAt ?? diary.savedAt });
      await copyTechniqueMedia(context, {
        sourceTechniqueId: source.id,
        techniqueId: copy.id,
        diary,
      });
      return { ...input, id: copy.id };
    },
    { listOtherUserIds: ({ toUserId }) => [toUserId] },
  );
}
