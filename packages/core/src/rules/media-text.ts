import type { Media, MediaKind } from '../api/media';
import { formatNumber } from './format';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = {
  photo: 'Foto',
  video: 'Vídeo',
  audio: 'Áudio',
};

/** "0:07", "1:30" */
export function formatClockDuration(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "340 KB", "1,5 MB", "12 MB", "2,3 GB" */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${formatNumber(Math.ceil(sizeBytes / KILOBYTE))} KB`;
  const [unitBytes, unit] = sizeBytes < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  const size = sizeBytes / unitBytes;
  return `${formatNumber(Number(size.toFixed(size < 10 ? 1 : 0)))} ${unit}`;
}

/** "Vídeo 2", for the item at `index` 1 of its technique. */
export function formatMediaName({ kind }: Pick<Media, 'kind'>, index: number): string {
  return `${MEDIA_KIND_LABELS[kind]} ${index + 1}`;
}

/** "0:30 · 12 MB", or only the size for a photo. */
export function formatMediaDetails(media: Pick<Media, 'durationSec' | 'sizeBytes'>): string {
  const size = formatFileSize(media.sizeBytes);
  return media.durationSec === null ? size : `${formatClockDuration(media.durationSec)} · ${size}`;
}
