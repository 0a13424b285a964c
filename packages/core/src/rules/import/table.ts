import { createRuleError } from '../../api/errors';
import type { ImportProblem } from '../../api/imports';
import { groupBy } from '../group-by';
import { isBlankCell, quoteCell } from './cell-text';
import { countKnownTitles, normalizeTitle, PERIOD_FIELDS } from './column-titles';
import { isDateCell, isMonthOrYear } from './date-cells';
import { validateRowCount } from './limits';
import { findKnownDiscipline } from './name-cells';

export const HEADER_SEARCH_ROW_COUNT = 50;
/** A title block may state a period and the date of the export. */
const MAX_DATED_TITLE_ROW_COUNT = 3;
const SAMPLE_SIZE = 200;

export interface SheetRow extends Pick<ImportProblem, 'line' | 'section'> {
  /** Trimmed, without trailing empty cells. */
  cells: string[];
  /** The month and year headings between this data row and the one before it. */
  headings?: SheetRow[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Sheet {
  name: string;
  isCsv?: boolean;
  rows: SheetRow[];
}

export interface Table {
  /** Empty when there is no header row. */
  titles: string[];
  rows: SheetRow[];
}

export interface SheetTable extends Table, Sheet {
  problems: ImportProblem[];
}

export function hasDateCell(cells: readonly string[]): boolean {
  return cells.some(isDateCell);
}

function hasDateTitle(cells: readonly string[]): boolean {
  return countKnownTitles(cells, ['dateColumn']) > 0;
}

/** The row with the most known titles, else the one just above the first date, else -1. */
function findHeaderIndex(rows: readonly SheetRow[], datedIndexes: readonly number[]): number {
  const firstDatedIndex = datedIndexes[0] ?? Infinity;
  const candidates = rows.slice(0, datedIndexes[MAX_DATED_TITLE_ROW_COUNT]);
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

/** Under a merged title such as "Modalidade", a second header row names each column's discipline. */
function isDisciplineHeader(row?: SheetRow, header?: SheetRow): boolean {
  const cells = row?.cells ?? [];
  const indexes = cells.flatMap((cell, index) => (findKnownDiscipline(cell) ? index : []));
  const isUnderMergedTitle = indexes.length > 1 && indexes.some((index) => !header?.cells[index]);
  return isUnderMergedTitle && !cells.some((cell) => /\d/.test(cell));
}

function mergeTitles([first, second]: readonly SheetRow[]): string[] {
  const length = Math.max(first?.cells.length ?? 0, second?.cells.length ?? 0);
  return Array.from({ length }, (_, index) => second?.cells[index] || first?.cells[index] || '');
}

/** Finds the header and the data rows. Undefined for a sheet with no dates or no data. */
export function findTable({ name, rows }: Sheet): SheetTable | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const datedIndexes = topRows.flatMap(({ cells }, index) => (hasDateCell(cells) ? index : []));
  const headerIndex = findHeaderIndex(topRows, datedIndexes);
  const dataIndex =
    headerIndex + (isDisciplineHeader(rows[headerIndex + 1], rows[headerIndex]) ? 2 : 1);
  const headerRows = rows.slice(Math.max(headerIndex, 0), dataIndex);
  const titles = mergeTitles(headerRows);
  if (datedIndexes.length === 0 && !hasDateTitle(titles)) return;

  const message = 'A linha fica acima do cabeçalho. Se for um treino, mova-a para baixo dele.';
  const problems = topRows
    .filter(({ cells }, index) => index < headerIndex && isDateCell(cells.find(Boolean) ?? ''))
    .map(({ line, section }) => ({ line, section, message }));
  const dataRows = listDataRows(rows.slice(dataIndex), headerRows);
  return dataRows.length > 0 ? { name, titles, rows: dataRows, problems } : undefined;
}

function describeSkippedTable({ name, rows }: SheetTable): ImportProblem {
  return {
    line: rows[0]?.line ?? 1,
    section: name,
    message: `A aba ${quoteCell(name)} tem outras colunas e ficou de fora. Importe-a em seguida, escolhendo essa aba.`,
  };
}

/** People keep one sheet per year, so the sheets with the same header form one table. */
function findLargestGroup(tables: readonly SheetTable[]): SheetTable[] {
  const countRows = (group: Table[]) => group.reduce((sum, { rows }) => sum + rows.length, 0);
  const groups = groupBy(tables, ({ titles }) => titles.map(normalizeTitle).join());
  return (
    [...groups.values()].sort((first, second) => countRows(second) - countRows(first))[0] ?? []
  );
}

/** Throws a 422 when there are no rows to read, and a 413 for too many. */
export function selectTable(tables: readonly SheetTable[], sheetName?: string) {
  const candidates = sheetName ? tables.filter(({ name }) => name === sheetName) : tables;
  const selected = findLargestGroup(candidates);
  if (!selected[0]) {
    throw createRuleError(
      'no_rows',
      'Não encontramos treinos nesse arquivo. Use uma linha por treino e uma coluna de datas, como 25/01/2026.',
    );
  }
  const table: Table = { titles: selected[0].titles, rows: selected.flatMap(({ rows }) => rows) };
  validateRowCount(table.rows.length);
  return {
    table,
    sheetNames: tables.map(({ name }) => name),
    selectedSheetNames: selected.map(({ name }) => name),
    problems: candidates.flatMap((candidate) =>
      selected.includes(candidate) ? candidate.problems : describeSkippedTable(candidate),
    ),
  };
}

/** Empty for `NO_COLUMN`. */
export function getCell({ cells }: SheetRow, columnIndex: number): string {
  return cells[columnIndex] ?? '';
}

export function listColumnIndexes({ titles, rows }: Table): number[] {
  const count = rows.reduce((max, { cells }) => Math.max(max, cells.length), titles.length);
  return Array.from({ length: count }, (_, index) => index);
}

/** The column's filled cells in rows spread evenly over the table. */
export function sampleCells({ rows }: Table, columnIndex: number): string[] {
  const sampleSize = Math.min(rows.length, SAMPLE_SIZE);
  return Array.from({ length: sampleSize }, (_, index) => {
    const row = rows[Math.floor((index * rows.length) / sampleSize)];
    return row ? getCell(row, columnIndex) : '';
  }).filter((cell) => !isBlankCell(cell));
}
