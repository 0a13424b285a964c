import type { Timestamp } from '../rules/dates';

export interface DiaryRow {
  id: string;
  updatedAt: Timestamp;
}

/** What the device and the server supply to turn a write's input into a row. */
export interface RowContext {
  userId: string;
  savedAt: Timestamp;
}
