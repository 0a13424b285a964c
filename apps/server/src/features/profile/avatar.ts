import { createRuleError } from '@diario/core/api/errors';
import sharp from 'sharp';

const AVATAR_SIZE_PX = 192;
const MAX_INPUT_PIXELS = 4096 * 4096;

/** Re-encodes the photo as a small upright JPEG, which also removes its metadata. */
async function normalizeAvatar(dataUrl: string): Promise<string> {
  try {
    const bytes = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    const jpeg = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
      .jpeg()
      .toBuffer();
    return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  } catch {
    throw createRuleError(
      'invalid_photo',
      'Não foi possível ler a foto. Escolha outra.',
      'avatarUrl',
    );
  }
}

export async function normalizeAvatarField<Input extends { avatarUrl?: string | null }>(
  input: Input,
): Promise<Input> {
  return input.avatarUrl ? { ...input, avatarUrl: await normalizeAvatar(input.avatarUrl) } : input;
}
