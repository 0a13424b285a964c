import type { SheetSettings } from '../../api/imports';
import { hasNonzeroDigit } from './cell-text';
import type { DatedRow } from './date-cells';
import { getCell } from './table';
import { countTicks } from './tick-cells';
import { listMarkedColumns } from './tick-columns';

/** The source of one check-in. A row of the sheet may give several. */
export interface ClassRow extends DatedRow {
  /** The column that marks this class, in a sheet of tick columns. */
  tickColumn?: number;
  /** Of the whole row. Default 1. */
  classCount?: number;
}

export interface ClassFormat {
  settings: SheetSettings;
  /** The column that marks the days off, where "2x" is two classes. */
  attendanceColumn: number;
  ignoredTickColumns: readonly number[];
}

function listMarkedClasses(
  row: DatedRow,
  { settings, ignoredTickColumns }: ClassFormat,
): ClassRow[] {
  const columns = listMarkedColumns(row, settings.tickColumns);
  if (columns.length > 0)
    return columns.map((tickColumn) => ({ ...row, tickColumn, classCount: columns.length }));
  // A duration that belongs to no other activity is a class, which takes the default discipline.
  const hasUnmarkedClass =
    hasNonzeroDigit(getCell(row, settings.durationColumn)) &&
    listMarkedColumns(row, ignoredTickColumns).length === 0;
  return hasUnmarkedClass ? [row] : [];
}

/** Empty for a day off in a sheet of tick columns. */
export function listClassRows(row: DatedRow, format: ClassFormat): ClassRow[] {
  if (format.settings.tickColumns.length > 0) return listMarkedClasses(row, format);
  const classCount = countTicks(getCell(row, format.attendanceColumn)) ?? 1;
  return classCount > 1 ? Array<ClassRow>(classCount).fill({ ...row, classCount }) : [row];
}
