import { copyRoutes } from '@diario/core/api/buddies';
import { ApiError, createConflictError, createRuleError } from '@diario/core/api/errors';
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

/** Without `requestedIds`, all of the source's media. */
async function listSentMediaIds({ db, source }: CopyContext, requestedIds?: string[]) {
  const rows = await db
    .selectFrom('media')
    .select(['id', 'isCopy'])
    .where('techniqueId', '=', source.id)
    .execute();
  // The sender's device may have queued the send before it pulled a copied file.
  const impliedIds = rows.filter((row) => !requestedIds || row.isCopy).map(({ id }) => id);
  return [...new Set([...(requestedIds ?? []), ...impliedIds])];
}

/** The quota's own message would tell the sender to delete media. */
function rethrowForSender(error: unknown): never {
  if (!(error instanceof ApiError && error.code === 'quota_exceeded')) throw error;
  throw createRuleError(
    error.code,
    'A conta do parceiro está sem espaço para as mídias desta técnica. Envie de novo quando houver.',
  );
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
        : { sentMediaIds: stored?.sentMediaIds ?? (await listSentMediaIds(copyContext, mediaIds)) };
      const existing = stored ?? (isFromWall && (await findLatestCopy(copyContext)));
      const copy = existing
        ? await diary.updateRow('techniques', existing.id, origin)
        : await insertCopy(copyContext, { id, ...origin });
      const mediaCopy = copyTechniqueMedia(context, {
        sourceTechniqueId: source.id,
        sourceMediaIds: origin.sentMediaIds,
        techniqueId: copy.id,
        diary,
      });
      await (isFromWall ? mediaCopy : mediaCopy.catch(rethrowForSender));
      return { ...input, id: copy.id };
    },
    { listOtherUserIds: ({ toUserId }) => [toUserId] },
  );
}
