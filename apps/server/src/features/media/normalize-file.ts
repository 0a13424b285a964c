import { stat } from 'node:fs/promises';
import type { Media } from '@diario/core/api/media';
import {
  createHeicError,
  createUnsupportedMediaError,
  PHOTO_EXTENSIONS,
} from '@diario/core/rules/media-limits';
import { Semaphore } from 'async-mutex';
import { fileTypeFromFile } from 'file-type';
import { normalizeClip } from './normalize-clip';
import { normalizePhoto } from './normalize-photo';

/** Shared by the whole process, since it is the process's memory that it bounds. */
const processingSlots = new Semaphore(2);

export interface NormalizedFile extends Pick<Media, 'kind' | 'durationSec' | 'sizeBytes'> {
  extension: string;
  outputFile: string;
  thumbnailFile?: string;
}

async function normalizeByType(inputFile: string, outputFile: string) {
  const fileType = await fileTypeFromFile(inputFile);
  if (!fileType?.mime.startsWith('image/')) return normalizeClip(inputFile, outputFile);
  if (fileType.ext === 'heic') throw createHeicError();
  if (!PHOTO_EXTENSIONS.includes(fileType.ext)) throw createUnsupportedMediaError();

  const thumbnailFile = `${inputFile}.thumbnail`;
  await normalizePhoto(inputFile, outputFile, thumbnailFile);
  return { kind: 'photo' as const, extension: fileType.ext, durationSec: null, thumbnailFile };
}

/** Checks `inputFile` by its bytes, and writes the version to be stored into the same directory. */
export async function normalizeFile(inputFile: string): Promise<NormalizedFile> {
  const outputFile = `${inputFile}.normalized`;
  const info = await processingSlots.runExclusive(() => normalizeByType(inputFile, outputFile));
  return { ...info, outputFile, sizeBytes: (await stat(outputFile)).size };
}
