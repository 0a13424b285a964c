import { writeFile } from 'node:fs/promises';
import { createTooLargeError } from '@diario/core/api/errors';
import {
  MAX_PHOTO_SIDE_PX,
  throwIncompleteFileError,
  THUMBNAIL_SIDE_PX,
} from '@diario/core/rules/media-limits';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 120_000_000;

// Each file is read once, so the cache would only hold memory and handles of deleted files.
sharp.cache(false);

/** sharp writes no metadata unless asked to, which removes the location. */
function resizeUpright(input: string | Buffer, maxSidePx: number) {
  // The default, "warning", also refuses photos with harmless irregularities.
  return sharp(input, { failOn: 'error' })
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true });
}

export async function normalizePhoto(inputFile: string, outputFile: string, thumbnailFile: string) {
  const { width, height } = await sharp(inputFile, { limitInputPixels: false })
    .metadata()
    .catch(throwIncompleteFileError);
  if (width * height > MAX_INPUT_PIXELS) {
    throw createTooLargeError('A foto passa do limite de 120 megapixels. Escolha uma menor.');
  }

  // Encoding to memory keeps a full disk from being reported as a damaged photo.
  const photo = await resizeUpright(inputFile, MAX_PHOTO_SIDE_PX)
    .toBuffer()
    .catch(throwIncompleteFileError);
  const thumbnail = await resizeUpright(photo, THUMBNAIL_SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
  await writeFile(outputFile, photo);
  await writeFile(thumbnailFile, thumbnail);
}
