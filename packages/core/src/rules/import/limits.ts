import { createTooLargeError } from '../../api/errors';
import { formatNumber } from '../format';
import { formatFileSize, MEGABYTE } from '../media-text';

/** Applies to the file, and again to the unpacked contents of an XLSX. */
const MAX_SPREADSHEET_BYTES = 20 * MEGABYTE;
const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_TICK_COLUMN_COUNT = 20;
export const MAX_FILTER_VALUE_COUNT = 50;

export function validateSpreadsheetSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_SPREADSHEET_BYTES) return;
  throw createTooLargeError(
    `O conteúdo da planilha passa de ${formatFileSize(MAX_SPREADSHEET_BYTES)}. Divida-a em arquivos menores.`,
  );
}

export function validateRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw createTooLargeError(
    `A planilha passa de ${formatNumber(MAX_ROW_COUNT)} linhas. Divida-a em arquivos menores.`,
  );
}

export function validateColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw createTooLargeError(
    `A planilha passa de ${MAX_COLUMN_COUNT} colunas. Apague as que não descrevem os treinos.`,
  );
}
