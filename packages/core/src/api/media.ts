import type { Timestamp } from '../rules/dates';
import type { DiaryRow } from './diary-row';

export type MediaKind = 'photo' | 'video' | 'audio';

export interface Media extends DiaryRow {
  userId: string;
  techniqueId: string;
  kind: MediaKind;
  storagePath: string;
  durationSec: number | null;
  sizeBytes: number;
  createdAt: Timestamp;
}
