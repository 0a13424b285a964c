import { access, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError, createTooLargeError } from '@diario/core/api/errors';
import { validateSpreadsheetSize } from '@diario/core/rules/import/limits';
import { validateNotEmpty } from '@diario/core/rules/media-limits';
import { formatFileSize, MEGABYTE } from '@diario/core/rules/media-text';
import { Mutex } from 'async-mutex';
import type { CallerContext } from '../../http/router';
import { getTemporaryDirectory, receiveFile } from '../media/receive-file';
import { MAX_MANIFEST_BYTES } from './manifest';
import { ZIP_SIGNATURE } from './zip-reader';

/** The offset of the first entry's name in a ZIP file. */
const FIRST_NAME_OFFSET = 30;
const WORKBOOK_ENTRY_NAME = /^(\[Content_Types\]|_rels\/|docProps\/|xl\/)/;

const replacementMutex = new Mutex();

function mayBeArchive(head: Buffer): boolean {
  const signature = head.subarray(0, ZIP_SIGNATURE.length);
  const firstName = head.toString('latin1', FIRST_NAME_OFFSET, 2 * FIRST_NAME_OFFSET);
  return ZIP_SIGNATURE.indexOf(signature) === 0 && !WORKBOOK_ENTRY_NAME.test(firstName);
}

/** Streams the request's body to disk. `Content-Length` lets the first chunk refuse a large file. */
export function receiveUpload<Result>(
  { request, settings }: CallerContext,
  handleFile: (file: string) => Promise<Result>,
): Promise<Result> {
  const quotaBytes = settings.MEDIA_QUOTA_MB * MEGABYTE;

  function validateSize(receivedBytes: number, firstChunk?: Buffer): void {
    const sizeBytes = Math.max(receivedBytes, Number(request.headers['content-length'] ?? 0));
    validateNotEmpty(sizeBytes);
    if (!firstChunk || !mayBeArchive(firstChunk)) validateSpreadsheetSize(sizeBytes);
    // The archive of a full account holds its records on top of the quota.
    if (sizeBytes > quotaBytes + MAX_MANIFEST_BYTES) {
      throw createTooLargeError(
        `O arquivo passa de ${formatFileSize(quotaBytes)}, que é o espaço de cada conta.`,
      );
    }
  }

  return receiveFile(settings, { body: request.raw, validateSize }, handleFile);
}

/** The media cleanup deletes this directory a day after its last upload. */
function getUploadDirectory({ settings, caller }: CallerContext): string {
  return join(getTemporaryDirectory(settings), `import-${caller.userId}`);
}

export function deleteUploads(context: CallerContext): Promise<void> {
  return rm(getUploadDirectory(context), { recursive: true, force: true });
}

/** Keeps `file` as the caller's only upload, so that it is sent once for a preview and an import. */
export function keepUpload(context: CallerContext, file: string): Promise<string> {
  return replacementMutex.runExclusive(async () => {
    const uploadId = crypto.randomUUID();
    await deleteUploads(context);
    await mkdir(getUploadDirectory(context), { recursive: true });
    await rename(file, join(getUploadDirectory(context), uploadId));
    return uploadId;
  });
}

/** Throws a 410 for an upload that has expired, was replaced or is not the caller's. */
export async function getUploadFile(context: CallerContext, uploadId: string): Promise<string> {
  const file = join(getUploadDirectory(context), uploadId);
  await access(file).catch(() => {
    const message = 'O arquivo enviado não está mais disponível. Escolha-o de novo.';
    throw new ApiError(410, { code: 'upload_expired', message });
  });
  return file;
}
