import type { SheetSettings } from '../../api/imports';
import { countDaysBetween, type LocalDate } from '../dates';
import { isBlankCell } from './cell-text';
import { isMonthOrYear, isWeekday, type DatedRow } from './date-cells';
import { hasAbsenceTicks, listTrainingColumns } from './days-off';
import { hasMajority } from './majority';
import { getCell, listColumnIndexes, sampleCells, type Table } from './table';
import { hasTicks } from './tick-columns';

/** Nobody trains on nearly every day of so long a period. */
const MIN_CALENDAR_DAY_COUNT = 28;
const MIN_CALENDAR_COVERAGE = 0.95;

const CLASS_FIELDS = [
  'disciplineColumn',
  'durationColumn',
  'startTimeColumn',
  'attireColumn',
  'noteColumn',
  'extraNoteColumn',
  'filterColumn',
] as const;

function coversEveryDay(dates: readonly LocalDate[]): boolean {
  const days = [...new Set(dates)].sort();
  const consecutiveCount = days.filter(
    (day, index) => countDaysBetween(days[index - 1] ?? day, day) <= 1,
  ).length;
  return (
    days.length >= MIN_CALENDAR_DAY_COUNT && consecutiveCount >= days.length * MIN_CALENDAR_COVERAGE
  );
}

/** A formula gives "0" or "0:00" for a day that was left blank. */
function isFilledCell(cell: string): boolean {
  return !isBlankCell(cell) && !/^[0:.,]+$/.test(cell);
}

/** True for a column that only some rows fill, with words that are not part of the calendar. */
function hasOccasionalText(table: Table, column: number): boolean {
  const isText = (cell: string) =>
    /\p{L}/u.test(cell) && !isMonthOrYear(cell) && !isWeekday(cell) && !/^semana/i.test(cell);
  return (
    hasMajority(sampleCells(table, column), isText) &&
    table.rows.some((row) => isBlankCell(getCell(row, column)))
  );
}

/** Where every day has a row, filled in advance, drops the rows that say nothing of a class. */
export function dropUnfilledDays(
  table: Table,
  rows: readonly DatedRow[],
  settings: SheetSettings,
  hoursColumn: number,
): readonly DatedRow[] {
  const dates = rows.flatMap(({ dateCell }) => dateCell[settings.dateOrder] ?? []);
  const indexes = listColumnIndexes(table);
  if (!coversEveryDay(dates) || indexes.some((column) => hasAbsenceTicks(table, column)))
    return rows;
  const columns = new Set([
    ...CLASS_FIELDS.map((field) => settings[field]),
    hoursColumn,
    ...settings.tickColumns,
    ...listTrainingColumns(table),
    ...indexes.filter((column) => hasTicks(table, column) || hasOccasionalText(table, column)),
  ]);
  columns.delete(settings.dateColumn);
  const filledRows = rows.filter(({ cells }) =>
    cells.some((cell, column) => columns.has(column) && isFilledCell(cell)),
  );
  return filledRows.length > 0 ? filledRows : rows;
}
