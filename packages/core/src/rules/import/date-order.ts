import type { DateOrder } from '../../api/imports';
import { countDaysBetween, isLocalDate, type LocalDate } from '../dates';
import type { DateCell } from './date-cells';

/** The only order in which `cell` is a valid date. */
function findProvenOrder({ dayFirst, monthFirst }: DateCell): DateOrder | undefined {
  if (dayFirst && !monthFirst) return 'dayFirst';
  return monthFirst && !dayFirst ? 'monthFirst' : undefined;
}

function countDaysApart(first: LocalDate, second: LocalDate): number {
  return Math.abs(countDaysBetween(first, second));
}

/** The days between consecutive dates, in total. It is least when they are sorted. */
function sumDateGaps(cells: readonly DateCell[]): number {
  const dates = cells.flatMap((cell) => cell.dayFirst ?? cell.monthFirst ?? []);
  return dates.reduce(
    (sum, date, index) => sum + countDaysApart(dates[index - 1] ?? date, date),
    0,
  );
}

/**
 * A spreadsheet set to another locale stores "05/01/2026" as the first of May, and leaves
 * "13/01/2026" as text. Swaps the stored dates back where that puts the rows in order.
 */
export function restoreSwappedDates(cells: readonly DateCell[]): readonly DateCell[] {
  if (!cells.some(findProvenOrder)) return cells;
  const swappedCells = cells.map((cell) => {
    if (!cell.dayFirst || !cell.text.startsWith(cell.dayFirst)) return cell;
    const date = cell.dayFirst.replace(/-(..)-(..)/, '-$2-$1');
    return { ...cell, dayFirst: date, monthFirst: date };
  });
  const isValid = swappedCells.every(({ dayFirst }) => !dayFirst || isLocalDate(dayFirst));
  return isValid && sumDateGaps(swappedCells) < sumDateGaps(cells) / 2 ? swappedCells : cells;
}

/**
 * A column may change its order midway. An ambiguous cell keeps only the order that the last
 * unambiguous cell above it proves, if it is nearer to that cell's date in that order.
 */
export function resolveMixedOrders(cells: readonly DateCell[]): readonly DateCell[] {
  const provenOrders = cells.map(findProvenOrder);
  if (!provenOrders.includes('dayFirst') || !provenOrders.includes('monthFirst')) return cells;
  let provenCell: DateCell | undefined;
  return cells.map((cell, index) => {
    if (provenOrders[index]) provenCell = cell;
    const { dayFirst, monthFirst, ...rest } = cell;
    const provenDate = provenCell?.dayFirst ?? provenCell?.monthFirst;
    if (!provenDate || !dayFirst || !monthFirst || dayFirst === monthFirst) return cell;
    const isDayFirstNearer =
      countDaysApart(provenDate, dayFirst) < countDaysApart(provenDate, monthFirst);
    const order = isDayFirstNearer ? 'dayFirst' : 'monthFirst';
    return provenCell?.[order] ? { ...rest, [order]: cell[order] } : cell;
  });
}

/** The day comes first, unless more cells are valid only with the month first. */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder {
  const countValid = (order: DateOrder) => cells.filter((cell) => cell[order]).length;
  return countValid('monthFirst') > countValid('dayFirst') ? 'monthFirst' : 'dayFirst';
}

export function findAmbiguousDate(cells: readonly DateCell[]): string | undefined {
  if (cells.some(findProvenOrder)) return;
  return cells.find((cell) => cell.dayFirst !== cell.monthFirst)?.text;
}
