import { extname } from 'node:path';
import type { Media } from '@diario/core/api/media';

export type MediaKey = Pick<Media, 'userId' | 'techniqueId' | 'id'>;

const CONTENT_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
};

export function buildStoragePath({ userId, techniqueId, id }: MediaKey, extension: string): string {
  return `media/${userId}/${techniqueId}/${id}.${extension}`;
}

export function buildThumbnailPath({ userId, techniqueId, id }: MediaKey): string {
  return `thumbnails/${userId}/${techniqueId}/${id}.jpg`;
}

export function buildStagingPath(userId: string): string {
  return `media/${userId}/${crypto.randomUUID()}.staged`;
}

export function listUserDirectories(userId: string): string[] {
  return [`media/${userId}`, `thumbnails/${userId}`];
}

export function getExtension(path: string): string {
  return extname(path).slice(1);
}

export function getContentType(path: string): string {
  return CONTENT_TYPES[getExtension(path)] ?? 'application/octet-stream';
}
