import { NO_COLUMN, type ColumnMapping } from '../../api/imports';
import { countDaysBetween, type LocalDate } from '../dates';
import { isBlankCell, stripNumberFormat } from './cell-text';
import { isDateCell, isMonthOrYear, parseDateCell, type DateCell } from './date-cells';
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

function joinDateParts(parts: (string | undefined)[]): string {
  return parts.flatMap((part) => (part ? stripNumberFormat(part) : [])).join('/');
}

/** A heading such as "Março de 2026" may be in any column. */
function parseHeading({ cells }: SheetRow): Period {
  const text = cells.join(' ');
  return { month: text.split(/[^a-zç]+/i).find(isMonthOrYear), year: /\d{4}/.exec(text)?.[0] };
}

function parseDateParts(day: string, { month, year }: Period): DateCell {
  const dayAndMonth = joinDateParts([day, month]);
  // A month such as "jan/26" has its own year.
  const cell = parseDateCell(
    isDateCell(dayAndMonth) ? dayAndMonth : joinDateParts([day, month, year]),
  );
  // With a column for the month, the order of day and month is not in question.
  return month ? { ...cell, monthFirst: cell.dayFirst } : cell;
}

function isYearAmbiguous({ dayFirst, monthFirst }: DateCell, { lastDate }: Period): boolean {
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
    const rowPeriod = { month: getCell(row, monthColumn), year: getCell(row, yearColumn) };
    for (const { month, year } of [...(row.headings ?? []).map(parseHeading), rowPeriod]) {
      if (month && monthColumn !== NO_COLUMN) period.month = month;
      if (year) period = { ...period, year, lastDate: undefined };
    }
    if (isBlankCell(day) || isDateCell(day)) return parseDateCell(day);

    let cell = parseDateParts(day, period);
    if (period.year && isYearAmbiguous(cell, period)) {
      period.year = undefined;
      cell = parseDateParts(day, period);
    }
    period.lastDate = cell.dayFirst ?? period.lastDate;
    return cell;
  };
}
