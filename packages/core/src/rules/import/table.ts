import { NO_COLUMN, type ImportProblem } from '../../api/imports';
import { isBlankCell } from './cell-text';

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

export function getCell({ cells }: SheetRow, columnIndex: number): string {
  return columnIndex === NO_COLUMN ? '' : (cells[columnIndex] ?? '');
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
