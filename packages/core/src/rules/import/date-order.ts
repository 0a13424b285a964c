import type { DateOrder } from '../../api/imports';
import type { DateCell } from './date-cells';

/** Fewer dates may all fall on the first 12 days of their months by chance. */
const MIN_SWAPPED_DATE_COUNT = 10;
const SWAPPED_DATE_MESSAGE =
  'A planilha pode ter trocado o dia e o mês dessa data. Salve-a como .csv e envie de novo.';

/** The only order in which `cell` is a valid date. */
function findProvenOrder({ dayFirst, monthFirst }: DateCell): DateOrder | undefined {
  if (dayFirst && !monthFirst) return 'dayFirst';
  return monthFirst && !dayFirst ? 'monthFirst' : undefined;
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

/** A workbook's date cells arrive in ISO 8601. */
function isStoredDate({ text }: DateCell): boolean {
  return /^\d{4}-\d\d-\d\d/.test(text);
}

/**
 * A workbook set to another locale stores "05/01/2026" as the first of May, and leaves "13/01/2026"
 * as text. Refuses the stored dates when there is such text and none of them has a day past 12.
 */
export function rejectSwappedDates(cells: readonly DateCell[]): readonly DateCell[] {
  if (!cells.some(findProvenOrder)) return cells;
  const storedDays = cells.filter(isStoredDate).map(({ text }) => Number(text.slice(8, 10)));
  if (storedDays.length < MIN_SWAPPED_DATE_COUNT || storedDays.some((day) => day > 12))
    return cells;
  return cells.map((cell) =>
    isStoredDate(cell) ? { text: cell.text, errorMessage: SWAPPED_DATE_MESSAGE } : cell,
  );
}
