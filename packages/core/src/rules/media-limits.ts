import {
  createRuleError,
  createTooLargeError,
  createUnsupportedTypeError,
  type ApiError,
} from '../api/errors';
import type { MediaKind } from '../api/media';
import { formatClockDuration, MEGABYTE } from './media-text';

export const MAX_MEDIA_PER_TECHNIQUE = 10;
export const MAX_MEDIA_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_AUDIO_DURATION_SEC = 300;
export const MAX_PHOTO_SIDE_PX = 2048;
export const THUMBNAIL_SIDE_PX = 480;
export const PHOTO_EXTENSIONS = ['jpg', 'png', 'webp'];

export function createUnsupportedMediaError(
  message = 'Esse tipo de arquivo não é aceito. Use foto (JPEG, PNG, WebP), vídeo (MP4, MOV, WebM) ou áudio (M4A, MP3, Ogg).',
): ApiError {
  return createUnsupportedTypeError(message);
}

export function createUnsupportedCodecError(): ApiError {
  return createUnsupportedMediaError(
    'Esse arquivo usa uma codificação que não é aceita. Converta para MP4 (H.264) e tente de novo.',
  );
}

export function createHeicError(): ApiError {
  return createUnsupportedMediaError(
    'Não foi possível abrir essa foto em HEIC. Anexe pelo aplicativo do celular ou converta para JPEG.',
  );
}

export function createIncompleteFileError(): ApiError {
  return createRuleError(
    'incomplete_file',
    'O arquivo está incompleto ou danificado. Escolha o original de novo.',
  );
}

export function throwIncompleteFileError(): never {
  throw createIncompleteFileError();
}

export function validateNotEmpty(sizeBytes: number): void {
  if (sizeBytes === 0) throw createRuleError('empty_file', 'O arquivo está vazio. Escolha outro.');
}

export function validateMediaSize(sizeBytes: number): void {
  validateNotEmpty(sizeBytes);
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw createTooLargeError('O arquivo passa do limite de 100 MB. Escolha um menor.');
  }
}

/** Returns `exactDurationSec` rounded to the nearest second, which is what the limit applies to. */
export function validateMediaDuration(kind: MediaKind, exactDurationSec: number): number {
  const durationSec = Math.round(exactDurationSec);
  const length = formatClockDuration(durationSec);
  if (kind === 'video' && durationSec > MAX_VIDEO_DURATION_SEC) {
    const message = `O vídeo dura ${length}, e o limite é de 60 segundos. Corte o vídeo e tente de novo.`;
    throw createRuleError('too_long', message);
  }
  if (kind === 'audio' && durationSec > MAX_AUDIO_DURATION_SEC) {
    const message = `O áudio dura ${length}, e o limite é de 5 minutos. Escolha um mais curto.`;
    throw createRuleError('too_long', message);
  }
  return durationSec;
}

/** `mediaCount` includes the file being added. */
export function validateMediaCount(mediaCount: number): void {
  if (mediaCount > MAX_MEDIA_PER_TECHNIQUE) {
    const message = 'Cada técnica guarda até 10 mídias. Remova uma para anexar outra.';
    throw createRuleError('media_limit', message);
  }
}

/** The size at which an image fits in a square of `maxSidePx`. It is never enlarged. */
export function fitImageSize(size: { width: number; height: number }, maxSidePx: number) {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(size.width), height: scaleSide(size.height) };
}

export function sumSizeBytes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}
