import { ARCHIVE_MIME_TYPE, buildArchiveFileName, exportRoutes } from '@diario/core/api/exports';
import { DEFAULT_TIME_ZONE, toLocalDateInZone } from '@diario/core/rules/dates';
import { allowOwnData } from '../../access/diary-access';
import { readBearerToken } from '../../http/request-input';
import type { Router } from '../../http/router';
import { consumeAccountLimit } from '../accounts/limits';
import { authenticateToken } from '../accounts/sign-ins';
import { authenticateSignature, createSignature } from '../media/signed-address';
import { readSnapshot } from './snapshot';
import { createArchiveStream } from './write-archive';

/** No media file has this path, so a signature for media never opens the export. */
const SIGNED_PATH = '/export';

export function registerExportRoutes(router: Router): void {
  router.addRoute(exportRoutes.createSignature, allowOwnData, (_input, context) =>
    Promise.resolve({ signature: createSignature(context, context.caller.signInId, SIGNED_PATH) }),
  );

  router.addPublicRoute(exportRoutes.download, async ({ signature }, context) => {
    const { db, mediaStore, now, request, reply } = context;
    const { userId } = signature
      ? await authenticateSignature(context, SIGNED_PATH, signature)
      : await authenticateToken(context, readBearerToken(request));
    await consumeAccountLimit(context, 'export', userId);
    const snapshot = await readSnapshot(db, userId);
    const fileName = buildArchiveFileName(toLocalDateInZone(now, DEFAULT_TIME_ZONE));
    reply
      .type(ARCHIVE_MIME_TYPE)
      .header('content-disposition', `attachment; filename="${fileName}"`);
    return createArchiveStream(mediaStore, snapshot, now);
  });
}
