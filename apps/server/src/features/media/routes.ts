import { mediaRoutes, uploadHeadersSchema } from '@diario/core/api/media';
import { parseInput } from '@diario/core/api/parse-input';
import { allowOwnData } from '../../access/diary-access';
import {
  allowMediaViewers,
  allowTechniqueOwner,
  requireMediaViewer,
} from '../../access/media-access';
import { readBearerToken, readIdempotencyKey } from '../../http/request-input';
import type { CallerContext, Router } from '../../http/router';
import { authenticateToken } from '../accounts/sign-ins';
import { addMedia, addPoster } from './add-media';
import { registerFileDeletionHook } from './deletion-hook';
import { waitForFollowUp } from './follow-up';
import { deliverPendingCopies, findDeliveryRefusal } from './pending-copies';
import { sendFile } from './send-file';
import { authenticateSignature, createSignedAddress } from './signed-address';

function deliverToCopies(context: CallerContext, techniqueId: string): Promise<void> {
  const delivery = deliverPendingCopies(context, techniqueId);
  return waitForFollowUp(context.request, delivery, 'media copy failed');
}

export function registerMediaRoutes(router: Router): void {
  registerFileDeletionHook(router);

  router.addRoute(mediaRoutes.upload, allowTechniqueOwner, async (input, context) => {
    const { request, caller } = context;
    const { kind, sizebytes } = request.headers;
    const media = await addMedia(context, {
      ...input,
      ...parseInput(uploadHeadersSchema, { kind, sizeBytes: sizebytes }),
      userId: caller.userId,
      body: request.raw,
      idempotencyKey: readIdempotencyKey(request),
      deliversToCopies: true,
    });
    await deliverToCopies(context, input.techniqueId);
    return { path: media.storagePath, sizeBytes: media.sizeBytes };
  });

  router.addRoute(mediaRoutes.uploadPoster, allowTechniqueOwner, async (input, context) => {
    const { request, caller } = context;
    await addPoster(context, {
      ...input,
      userId: caller.userId,
      body: request.raw,
      deliversToCopies: true,
    });
    await deliverToCopies(context, input.techniqueId);
    return {};
  });

  router.addWriteRoute(mediaRoutes.remove, allowOwnData, async ({ id, techniqueId }, { diary }) => {
    // The upload may still be in flight, and must not bring the file back when it ends.
    const isNotUploaded =
      !(await diary.findRow('media', id)) && (await diary.findRow('techniques', techniqueId));
    await (isNotUploaded ? diary.insertTombstone('media', id) : diary.deleteRow('media', id));
    return {};
  });

  router.addRoute(mediaRoutes.getDeliveryRefusal, allowTechniqueOwner, async (input, context) => ({
    refusal: await findDeliveryRefusal(context, { ...input, userId: context.caller.userId }),
  }));

  router.addRoute(mediaRoutes.createAddress, allowMediaViewers, ({ path }, context) =>
    Promise.resolve({ url: createSignedAddress(context, context.caller.signInId, path) }),
  );

  router.addPublicRoute(mediaRoutes.download, async ({ path, signature }, context) => {
    const viewer = signature
      ? await authenticateSignature(context, path, signature)
      : await authenticateToken(context, readBearerToken(context.request));
    await requireMediaViewer(context.db, viewer.userId, path);
    return sendFile(context, path);
  });
}
