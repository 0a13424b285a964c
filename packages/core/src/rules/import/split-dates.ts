import { NO_COLUMN, type ColumnMapping, type DateOrder } from '../../api/imports';
import { countDaysBetween, type LocalDate } from '../dates';
import { isBlankCell, stripNumberFormat } from './cell-text';
import { isDateCell, isDayCell, isMonthOrYear, parseDateCell, type DateCell } from './date-cells';
import { getCell, type SheetRow } from './table';

/** A longer gap between two rows, as from December to January, suggests another year. */
const MAX_SAME_YEAR_GAP_DAYS = 240;

/** A late entry, or a newer month placed on top, steps back by up to two months. */
const MAX_SAME_YEAR_REVERSAL_DAYS = 62;

const MISSING_MONTH_MESSAGE = 'Falta o mês. Escreva-o nessa linha.';
const MISORDERED_MONTH_MESSAGE =
  'Falta o mês, e repetir o de cima deixaria as datas fora de ordem. Escreva o mês nessa linha.';
const MISORDERED_YEAR_MESSAGE =
  'Falta o ano, e a data não parece ser do ano escrito acima. Escreva o ano nessa linha.';

interface Period {
  month?: string;
  year?: string;
}

interface SplitDateCell extends DateCell {
  /** Neither the row nor a heading just above it states the month. */
  inheritsMonth?: boolean;
  inheritsYear?: boolean;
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
  // A spreadsheet stores "jan/26" as the first day of that month.
  const dayAndMonth = joinDateParts([day, month?.replace(/^(\d{4})-(\d\d)-01$/, '$2/$1')]);
  // A month such as "jan/26" has its own year.
  const cell = parseDateCell(
    isDateCell(dayAndMonth) ? dayAndMonth : joinDateParts([day, month, year]),
  );
  // With a column for the month, the order of day and month is not in question.
  return month ? { ...cell, monthFirst: cell.dayFirst } : cell;
}

function readStatedPeriod(row: SheetRow, { monthColumn, yearColumn }: ColumnMapping): Period {
  const periods = [
    { month: getCell(row, monthColumn), year: getCell(row, yearColumn) },
    ...(row.headings ?? []).map(parseHeading).reverse(),
  ];
  return {
    month: monthColumn === NO_COLUMN ? undefined : periods.find(({ month }) => month)?.month,
    year: periods.find(({ year }) => year)?.year,
  };
}

/**
 * The returned function must get the rows in order. People write a month or a year once, or merge
 * its cells, so a blank one repeats the last one above it in the same sheet.
 */
export function createDateReader(mapping: ColumnMapping) {
  const { dateColumn, monthColumn, yearColumn } = mapping;
  let period: Period & Pick<SheetRow, 'section'> = {};

  return (row: SheetRow): SplitDateCell => {
    const day = getCell(row, dateColumn);
    if (monthColumn === NO_COLUMN && yearColumn === NO_COLUMN) return parseDateCell(day);

    const { month, year } = readStatedPeriod(row, mapping);
    const isNewYear = year && period.year && year !== period.year;
    const inherited = row.section === period.section && !isNewYear ? period : {};
    period = {
      section: row.section,
      month: month ?? inherited.month,
      year: year ?? inherited.year,
    };
    if (isDateCell(day)) return parseDateCell(day);
    if (!period.month && isDayCell(day)) return { text: day, errorMessage: MISSING_MONTH_MESSAGE };
    return {
      ...(isBlankCell(day) ? parseDateCell(day) : parseDateParts(day, period)),
      inheritsMonth: !month && !!period.month,
      inheritsYear: !year && !!period.year,
    };
  };
}

/** For each of `dates`, the days since the last date above it. */
function listDaySteps(dates: readonly (LocalDate | undefined)[]): number[] {
  let previousDate: LocalDate | undefined;
  return dates.map((date) => {
    const stepDays = date && previousDate ? countDaysBetween(previousDate, date) : 0;
    previousDate = date ?? previousDate;
    return stepDays;
  });
}

/**
 * Where an inherited month or year makes the dates run against the sheet's direction, the new one
 * was left out. Refuses the cells from there to the next row that states it.
 */
export function rejectMisorderedDates(
  cells: readonly SplitDateCell[],
  order: DateOrder,
): readonly DateCell[] {
  if (!cells.some((cell) => cell.inheritsMonth || cell.inheritsYear)) return cells;
  const steps = listDaySteps(cells.map((cell) => cell[order]));
  const risingCount = steps.filter((stepDays) => stepDays > 0).length;
  const fallingCount = steps.filter((stepDays) => stepDays < 0).length;
  const direction = fallingCount > Math.max(risingCount, 1) ? -1 : 1;

  let lacksMonth = false;
  let lacksYear = false;
  return cells.map((cell, index) => {
    const stepDays = direction * (steps[index] ?? 0);
    const isYearGap = stepDays < -MAX_SAME_YEAR_REVERSAL_DAYS || stepDays > MAX_SAME_YEAR_GAP_DAYS;
    lacksMonth = !!cell.inheritsMonth && (lacksMonth || stepDays < 0);
    lacksYear = !!cell.inheritsYear && (lacksYear || isYearGap);
    if (!cell[order] || (!lacksMonth && !lacksYear)) return cell;
    return {
      text: cell.text,
      errorMessage: lacksMonth ? MISORDERED_MONTH_MESSAGE : MISORDERED_YEAR_MESSAGE,
    };
  });
}
