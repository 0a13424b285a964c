import type { Timestamp } from '../rules/dates';

/** The server's time, in milliseconds, of the last edit of each field that was ever edited. */
export type EditTimes = Record<string, number>;

export interface DiaryRow {
  id: string;
  updatedAt: Timestamp;
  editTimes?: EditTimes | null;
}

/** What the device and the server supply to turn a write's input into a row. */
export interface RowContext {
  userId: string;
  savedAt: Timestamp;
}

/** The fields that were edited later in `copy` than in `stored`, or undefined if there are none. */
export function pickNewerFields<Row extends DiaryRow>(
  stored: Row,
  copy: Row,
): Partial<Row> | undefined {
  const newerTimes = Object.entries(copy.editTimes ?? {}).filter(
    ([field, timeMs]) => Object.hasOwn(copy, field) && timeMs > (stored.editTimes?.[field] ?? 0),
  );
  if (newerTimes.length === 0) return undefined;
  const fields = Object.fromEntries(newerTimes.map(([field]) => [field, copy[field as keyof Row]]));
  const editTimes = { ...stored.editTimes, ...Object.fromEntries(newerTimes) };
  return { ...fields, editTimes } as Partial<Row>;
}
