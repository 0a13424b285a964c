import { NO_COLUMN, type ColumnMapping } from '../../api/imports';
import { countDaysBetween, type LocalDate } from '../dates';
import { isBlankCell, stripNumberFormat } from './cell-text';
import { isDateCell, parseDateCell, type DateCell } from './date-cells';
import { getCell, type SheetRow } from './table';

/** A longer gap between two rows, as from December to January, suggests another year. */
const MAX_SAME_YEAR_GAP_DAYS = 240;

/** What the rows above have stated in one sheet. */
interface Period {
  section?: string;
  month?: string;
  year?: string;
  lastDate?: LocalDate;
}

function parseDateParts(day: string, { month, year }: Period): DateCell {
  const parts = [day, month, year].flatMap((part) => (part ? stripNumberFormat(part) : []));
  const cell = parseDateCell(parts.join('/'));
  // With a column for the month, the order of day and month is not in question.
  return month ? { ...cell, monthFirst: cell.dayFirst } : cell;
}

function isYearInDoubt({ dayFirst, monthFirst }: DateCell, { lastDate }: Period): boolean {
  if (!lastDate || !dayFirst || dayFirst !== monthFirst) return false;
  return Math.abs(countDaysBetween(lastDate, dayFirst)) > MAX_SAME_YEAR_GAP_DAYS;
}

/**
 * The returned function must get the rows in order. People write a month or a year once, or merge
 * its cells, so a blank one repeats the last one above it in the same sheet.
 */
export function createDateReader({ dateColumn, monthColumn, yearColumn }: ColumnMapping) {
  let period: Period = {};

  return (row: SheetRow): DateCell => {
    const day = getCell(row, dateColumn);
    if (monthColumn === NO_COLUMN && yearColumn === NO_COLUMN) return parseDateCell(day);

    if (row.section !== period.section) period = { section: row.section };
    for (const source of [...(row.headings ?? []), row]) {
      period.month = getCell(source, monthColumn) || period.month;
      const year = getCell(source, yearColumn);
      if (year) period = { ...period, year, lastDate: undefined };
    }
    if (isBlankCell(day) || isDateCell(day)) return parseDateCell(day);

    let cell = parseDateParts(day, period);
    if (period.year && isYearInDoubt(cell, period)) {
      period.year = undefined;
      cell = parseDateParts(day, period);
    }
    period.lastDate = cell.dayFirst ?? period.lastDate;
    return cell;
  };
}
