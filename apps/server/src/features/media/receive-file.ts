import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { ApiError, createRuleError } from '@diario/core/api/errors';
import { createIncompleteFileError, validateMediaSize } from '@diario/core/rules/media-limits';
import { createUnreadableError } from '../../http/errors';
import type { Settings } from '../../settings';
import { rethrowStorageError } from './storage-error';

export interface IncomingFile {
  body: Readable;
  /** The size that the sender declared, which the body must match. */
  sizeBytes?: number;
  /** Replaces the size limit of media. It runs after each chunk, and throws to refuse the file. */
  validateSize?: (receivedBytes: number, firstChunk?: Buffer) => void;
}

/** Inside `MEDIA_DIR`, so that the disk store can move a file into place with a rename. */
export function getTemporaryDirectory(settings: Settings): string {
  return join(settings.MEDIA_DIR, 'tmp');
}

async function* readChunks(file: IncomingFile, stallTimeoutMs: number) {
  const { body, sizeBytes, validateSize = validateMediaSize } = file;
  const stallTimer = setTimeout(() => body.destroy(new Error('Upload stalled')), stallTimeoutMs);
  let receivedBytes = 0;
  let firstChunk: Buffer | undefined;
  try {
    // Destroying a request closes its socket, so a refusal would never reach the client.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      stallTimer.refresh();
      receivedBytes += chunk.length;
      firstChunk ??= chunk;
      validateSize(receivedBytes, firstChunk);
      if (receivedBytes > (sizeBytes ?? Infinity)) {
        throw createRuleError('size_mismatch', 'O arquivo é maior do que o tamanho informado.');
      }
      yield chunk;
    }
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError('O envio foi interrompido.');
  } finally {
    clearTimeout(stallTimer);
  }
  validateSize(receivedBytes, firstChunk);
  if (receivedBytes < (sizeBytes ?? 0)) throw createIncompleteFileError();
}

/** Streams `file` into a directory of its own, which is deleted when `handleFile` settles. */
export async function receiveFile<Result>(
  settings: Settings,
  file: IncomingFile,
  handleFile: (receivedFile: string) => Promise<Result>,
): Promise<Result> {
  let directory: string | undefined;
  try {
    await mkdir(getTemporaryDirectory(settings), { recursive: true });
    directory = await mkdtemp(join(getTemporaryDirectory(settings), 'upload-'));
    const receivedFile = join(directory, 'received');
    await writeFile(receivedFile, readChunks(file, settings.UPLOAD_STALL_TIMEOUT_SEC * 1000));
    return await handleFile(receivedFile);
  } catch (error) {
    return rethrowStorageError(error);
  } finally {
    // Browsers read the reply only after sending the whole body, so the rest of it is discarded.
    file.body.resume();
    if (directory) await rm(directory, { recursive: true, force: true });
  }
}
