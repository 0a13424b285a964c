import { copyRoutes } from '@diario/core/api/buddies';
import { createConflictError } from '@diario/core/api/errors';
import { buildTechnique } from '@diario/core/api/techniques';
import { allowTechniqueCopy } from '../../access/buddy-access';
import type { Router } from '../../http/router';
import { copyTechniqueMedia } from '../media/copy-media';

export function registerCopyRoutes(router: Router): void {
  router.addWriteRoute(
    copyRoutes.create,
    allowTechniqueCopy,
    async (input, context) => {
      const { db, getDiary, grant: source } = context;
      const diary = getDiary(input.toUserId);
      const stored = await diary.findRow('techniques', input.id);
      if (stored?.copiedFromId === source.id) return input;
      if (stored) throw createConflictError();

      const owner = await db
        .selectFrom('profiles')
        .select('displayName')
        .where('id', '=', source.ownerId)
        .executeTakeFirst();
      const { name, discipline, type, position, tags, description } = source;
      const content = { id: input.id, name, discipline, type, position, tags, description };
      await diary.insertRow('techniques', {
        ...buildTechnique(content, diary),
        copiedFromId: source.id,
        receivedFromName: owner?.displayName ?? null,
        isUnread: true,
      });
      await copyTechniqueMedia(context, {
        sourceTechniqueId: source.id,
        techniqueId: input.id,
        diary,
      });
      return input;
    },
    { listOtherUserIds: ({ toUserId }) => [toUserId] },
  );
}
