import type { ImportProblem } from '../../api/imports';
import { isLocalDate } from '../dates';
import { isBlankCell } from './cell-text';
import { countKnownTitles, normalizeTitle, PERIOD_FIELDS } from './column-titles';
import { isDateCell, isMonthOrYear } from './date-cells';
import { findKnownDiscipline } from './name-cells';
import type { Sheet, SheetRow, SheetTable } from './table';

export const HEADER_SEARCH_ROW_COUNT = 50;
/** A title block may state a period and the date of the export. */
const MAX_DATED_TITLE_ROW_COUNT = 3;

const ABOVE_HEADER_MESSAGE =
  'A linha fica acima do cabeçalho. Se for um treino, mova-a para baixo dele.';
const DATE_HEADING_MESSAGE =
  'A linha parece ser o título de um mês. Se for um treino, preencha mais alguma coluna.';

export function hasDateCell(cells: readonly string[]): boolean {
  return cells.some(isDateCell);
}

function hasDateTitle(cells: readonly string[]): boolean {
  return countKnownTitles(cells, ['dateColumn']) > 0;
}

function listDatedIndexes(rows: readonly SheetRow[]): number[] {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .flatMap(({ cells }, index) => (hasDateCell(cells) ? index : []));
}

/** The row with the most known titles, else the one just above the first date, else -1. */
function findHeaderIndex(rows: readonly SheetRow[], datedIndexes: readonly number[]): number {
  const firstDatedIndex = datedIndexes[0] ?? Infinity;
  const candidates = rows.slice(
    0,
    datedIndexes[MAX_DATED_TITLE_ROW_COUNT] ?? HEADER_SEARCH_ROW_COUNT,
  );
  let best = { index: -1, score: 0 };
  for (const [index, { cells }] of candidates.entries()) {
    const isCaption = cells.length === 1 && (rows[firstDatedIndex]?.cells.length ?? 0) > 1;
    const isPlausible = hasDateTitle(cells) || (index < firstDatedIndex && !isCaption);
    if (!isPlausible || datedIndexes.includes(index)) continue;
    // Above whole dates, or beside no day, "Mês" and "Ano" belong to a title block or a summary.
    const hasSplitDates = datedIndexes.length === 0 && hasDateTitle(cells);
    const titleCount =
      countKnownTitles(cells) - (hasSplitDates ? 0 : countKnownTitles(cells, PERIOD_FIELDS));
    const score = 2 * titleCount + Number(index + 1 === firstDatedIndex);
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

function isTotalRow({ cells }: SheetRow): boolean {
  return /^((sub)?tota(l|is)|soma)\b/i.test(cells.find(Boolean) ?? '') && !hasDateCell(cells);
}

function isPeriodHeading({ cells }: SheetRow): boolean {
  return cells.filter(Boolean).every(isMonthOrYear);
}

function hasSingleValue(cells: readonly string[]): boolean {
  return cells.findIndex(Boolean) === cells.length - 1;
}

/** A spreadsheet stores a heading such as "jan/26" as the first day of that month. */
function findDateHeadings(rows: readonly SheetRow[]): Set<SheetRow> {
  const loneDateRows = rows.filter(
    ({ cells }) => hasSingleValue(cells) && isLocalDate(cells.join('')),
  );
  const areHeadings =
    loneDateRows.length > 1 &&
    loneDateRows.length <= rows.length / 2 &&
    loneDateRows.every(({ cells }) => cells.join('').endsWith('-01'));
  return new Set(areHeadings ? loneDateRows : []);
}

function buildProblems(rows: Iterable<SheetRow>, message: string): ImportProblem[] {
  return Array.from(rows, ({ line, section }) => ({ line, section, message }));
}

function isRepeatedHeader({ cells }: SheetRow, titles: readonly string[]): boolean {
  return cells.length === titles.length && cells.every((cell, index) => cell === titles[index]);
}

function listDataRows(rows: readonly SheetRow[], headerRows: readonly SheetRow[]): SheetRow[] {
  const dataRows: SheetRow[] = [];
  let headings: SheetRow[] = [];
  for (const row of rows) {
    const isHeader = headerRows.some(({ cells }) => isRepeatedHeader(row, cells));
    if (isHeader || row.cells.every(isBlankCell) || isTotalRow(row)) continue;
    if (isPeriodHeading(row)) {
      headings.push(row);
    } else {
      dataRows.push(headings.length > 0 ? { ...row, headings } : row);
      headings = [];
    }
  }
  return dataRows;
}

function hasDigits(cells: readonly string[]): boolean {
  return cells.some((cell) => /\d/.test(cell));
}

/** Under a merged title such as "Modalidade" or "Horário", a second row names each column. */
function isSecondHeaderRow(row?: SheetRow, header?: SheetRow): boolean {
  const cells = row?.cells ?? [];
  const indexes = cells.flatMap((cell, index) =>
    (findKnownDiscipline(cell) ?? countKnownTitles([cell])) ? index : [],
  );
  const isUnderMergedTitle = indexes.length > 1 && indexes.some((index) => !header?.cells[index]);
  return isUnderMergedTitle && !hasDigits(cells);
}

function mergeTitles([first, second]: readonly SheetRow[]): string[] {
  const length = Math.max(first?.cells.length ?? 0, second?.cells.length ?? 0);
  return Array.from({ length }, (_, index) => second?.cells[index] || first?.cells[index] || '');
}

/** Finds the header and the data rows. Undefined for a sheet with no dates or no data. */
export function findTable({ name, rows }: Sheet): SheetTable | undefined {
  const datedIndexes = listDatedIndexes(rows);
  const headerIndex = findHeaderIndex(rows, datedIndexes);
  const dataIndex =
    headerIndex + (isSecondHeaderRow(rows[headerIndex + 1], rows[headerIndex]) ? 2 : 1);
  const headerRows = rows.slice(Math.max(headerIndex, 0), dataIndex);
  const titles = mergeTitles(headerRows);
  if (datedIndexes.length === 0 && !hasDateTitle(titles)) return;

  const dataRows = listDataRows(rows.slice(dataIndex), headerRows);
  if (dataRows.length === 0) return;
  const datedTitleRows = rows.filter(
    ({ cells }, index) => index < headerIndex && isDateCell(cells.find(Boolean) ?? ''),
  );
  const dateHeadings = findDateHeadings(dataRows);
  const problems = [
    ...buildProblems(datedTitleRows, ABOVE_HEADER_MESSAGE),
    ...buildProblems(dateHeadings, DATE_HEADING_MESSAGE),
  ];
  return { name, titles, rows: dataRows.filter((row) => !dateHeadings.has(row)), problems };
}

/** Stricter than `findHeaderIndex`, since an undated row may have a note such as "Dia de luta". */
function isHeaderRow(cells: readonly string[]): boolean {
  return (
    !hasDigits(cells) && cells.some((cell) => /^(data|date|dia|day)( do treino)?$/i.test(cell))
  );
}

/** A repeated header may leave titles out, and may name its month. */
function hasOtherTitles(cells: readonly string[], titles: readonly string[]): boolean {
  return cells.some(
    (cell, index) =>
      cell && !isMonthOrYear(cell) && normalizeTitle(cell) !== normalizeTitle(titles[index] ?? ''),
  );
}

/** Splits `sheet` at each header that changes the columns of the rows above it. */
export function splitAtNewHeaders(sheet: Sheet): Sheet[] {
  const { rows } = sheet;
  const firstHeaderIndex = findHeaderIndex(rows, listDatedIndexes(rows));
  let titles = rows[firstHeaderIndex]?.cells ?? [];
  const startIndexes = [0];
  for (const [index, { cells }] of rows.entries()) {
    if (index <= firstHeaderIndex || !isHeaderRow(cells) || !hasOtherTitles(cells, titles))
      continue;
    titles = cells;
    startIndexes.push(index);
  }
  return startIndexes.map((start, index) => ({
    ...sheet,
    rows: rows.slice(start, startIndexes[index + 1]),
  }));
}
