import { pickNewerFields } from '@diario/core/api/diary-row';
import type { RowByTable, TableName } from '@diario/core/api/sync';
import type { LockedDiary } from '../sync/locked-diary';

export interface RowChange<Row> {
  before?: Row;
  after: Row;
}

/**
 * Inserts a device's `copy` of a row, or takes from it the fields that were edited later. The
 * result is the same in whichever order devices send their copies, and a deleted row stays deleted.
 * `applyRules` receives the merged row, and throws or returns corrections to it.
 */
export async function mergeRow<Table extends TableName, Row extends RowByTable[Table]>(
  diary: LockedDiary,
  table: Table,
  copy: Row,
  applyRules?: (merged: Row) => Promise<Partial<NoInfer<Row>>>,
): Promise<RowChange<RowByTable[Table]> | undefined> {
  const stored = (await diary.findRow(table, copy.id)) as Row | undefined;
  if (!stored) {
    if (await diary.hasTombstone(table, copy.id)) return undefined;
    return { after: await diary.insertRow(table, { ...copy, ...(await applyRules?.(copy)) }) };
  }

  const changes = pickNewerFields(stored, copy);
  if (!changes) return undefined;
  const corrections = await applyRules?.({ ...stored, ...changes });
  const after = await diary.updateRow(table, copy.id, { ...changes, ...corrections });
  return { before: stored, after };
}
