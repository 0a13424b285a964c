import { buildRequest, parseReply } from '../../api/http-client';
import { mediaRoutes } from '../../api/media';
import { getThumbnailName, type LocalMedia } from './local-media';
import type { MediaContext } from './media-context';
import { runTransfer, TransferError, type TransferOptions } from './transfer';
import { getSendablePart } from './upload-state';

function describeUpload(entry: LocalMedia, part: 'file' | 'poster') {
  const { id, techniqueId, createdAt, kind, sizeBytes } = entry;
  if (part === 'poster') {
    const { path } = buildRequest(mediaRoutes.uploadPoster, { id, techniqueId });
    return { path, fileName: getThumbnailName(id) };
  }
  const { path } = buildRequest(mediaRoutes.upload, { id, techniqueId, createdAt });
  return { path, fileName: entry.fileName, headers: { kind, sizeBytes: String(sizeBytes) } };
}

/** Sends the next part of `entry` that the server lacks, and resolves once a pull confirms it. */
export async function sendMedia(
  context: MediaContext,
  entry: LocalMedia,
  options: TransferOptions,
): Promise<void> {
  // If only the reply to the last attempt was lost, this pull saves sending the file again.
  await context.synchronizer.synchronize();
  const part = getSendablePart(context, entry);
  if (!part) return;

  const { fileName, ...target } = describeUpload(entry, part);
  const { status, body } = await runTransfer(context, { ...options, ...target }, (request) =>
    context.files.uploadFile(fileName, request),
  );
  parseReply(status, body);

  await context.synchronizer.synchronize();
  if (getSendablePart(context, entry) === part) throw new TransferError();
}
