import { createRuleError } from '@diario/core/api/errors';
import { PHOTO_EXTENSIONS } from '@diario/core/rules/media-limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const AVATAR_SIZE_PX = 192;
const MAX_INPUT_PIXELS = 4096 * 4096;

function throwInvalidPhotoError(): never {
  const message = 'Não foi possível ler a foto. Escolha outra.';
  throw createRuleError('invalid_photo', message, 'avatarUrl');
}

/** Re-encodes the photo as a small upright JPEG, which also removes its metadata. */
async function normalizeAvatar(dataUrl: string): Promise<string> {
  const bytes = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  // sharp ignores the declared type, and would also render formats such as SVG.
  const fileType = await fileTypeFromBuffer(bytes).catch(throwInvalidPhotoError);
  if (!PHOTO_EXTENSIONS.includes(fileType?.ext ?? '')) throwInvalidPhotoError();

  const jpeg = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
    .autoOrient()
    .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhotoError);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

export async function normalizeAvatarField<Input extends { avatarUrl?: string | null }>(
  input: Input,
): Promise<Input> {
  return input.avatarUrl ? { ...input, avatarUrl: await normalizeAvatar(input.avatarUrl) } : input;
}
