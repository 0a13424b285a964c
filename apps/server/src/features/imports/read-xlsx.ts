import { buffer } from 'node:stream/consumers';
import { createTooLargeError } from '@diario/core/api/errors';
import { HOUR_MS } from '@diario/core/rules/clock';
import { EXCEL_EPOCH_MS } from '@diario/core/rules/import/date-cells';
import { validateSpreadsheetSize } from '@diario/core/rules/import/limits';
import type { Sheet, SheetRow } from '@diario/core/rules/import/table';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { ZipArchive } from 'archiver';
import readExcelFile from 'read-excel-file/node';
import { mapInBatches } from './batches';
import { createDamagedFileError } from './problems';
import { appendRow } from './sheet-builder';
import type { ZipEntries } from './zip-reader';

const WORKBOOK_PATH = 'xl/workbook.xml';
const MAX_GRID_CELL_COUNT = 10_000_000;
/** `r="12"` on a row and `r="B12"` on a cell. */
const ADDRESS_ATTRIBUTE = /(?<!\sxmlns:)\br\s*=\s*["']([A-Z]*)([^"']*)/g;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const EXCEL_1904_EPOCH_MS = Date.UTC(1904, 0, 1);

export function isWorkbook(entries: ZipEntries): boolean {
  return entries.has(WORKBOOK_PATH);
}

/** 1 for "A", 26 for "Z", 27 for "AA". */
function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return columnNumber;
}

/** read-excel-file fills the grid up to the last cell, so one distant cell could exhaust memory. */
function countGridCells(xml: string): number {
  if (!xml.includes('sheetData')) return 0;
  let lastRow = 0;
  let lastCellRow = 0;
  let lastColumn = 0;
  for (const [, letters = '', digits] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    const row = Number(digits);
    if (Number.isNaN(row)) throw createDamagedFileError();
    const column = parseColumnNumber(letters);
    lastRow = Math.max(lastRow, row);
    lastColumn = Math.max(lastColumn, column);
    if (letters) lastCellRow = Math.max(lastCellRow, row);
  }
  return lastRow + lastCellRow * lastColumn;
}

/** read-excel-file unpacks without limits, so it gets a copy that holds only measured entries. */
async function repackWithinLimits(entries: ZipEntries): Promise<Buffer> {
  validateSpreadsheetSize(sumSizeBytes([...entries.values()]));
  const copy = new ZipArchive({ store: true });
  let gridCellCount = 0;
  for (const [name, entry] of entries) {
    if (!/\.(xml|rels)$/.test(name)) continue;
    const xml = (await entry.readBytes()).toString();
    gridCellCount += countGridCells(xml);
    if (gridCellCount > MAX_GRID_CELL_COUNT) {
      throw createTooLargeError(
        'A planilha usa linhas e colunas demais. Copie só os treinos para uma planilha nova.',
      );
    }
    // An error cell such as #REF! would be read as a blank, so it is retyped as text.
    copy.append(xml.replace(/(<c [^<>]*)\bt="e"/g, '$1t="str"'), { name });
  }
  const [repacked] = await Promise.all([buffer(copy), copy.finalize()]);
  return repacked;
}

/** A time or a duration arrives as a date near the workbook's epoch, and becomes "h:mm:ss". */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return '#####';
  const epochMs = Math.round(date.getTime() / 1000) * 1000;
  const [day = '', time = ''] = new Date(epochMs).toISOString().split(/[T.]/);
  if (day >= '1905') return time === '00:00:00' ? day : `${day} ${time}`;
  const elapsedMs =
    epochMs - (epochMs >= EXCEL_1904_EPOCH_MS ? EXCEL_1904_EPOCH_MS : EXCEL_EPOCH_MS);
  return `${Math.floor(elapsedMs / HOUR_MS)}${time.slice(2)}`;
}

/** Typed cells become unambiguous text, so that XLSX and CSV share every later step. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'boolean') return value ? 'Sim' : 'Não';
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export async function readXlsx(entries: ZipEntries): Promise<Sheet[]> {
  const worksheets = await readExcelFile(await repackWithinLimits(entries)).catch(() => {
    throw createDamagedFileError();
  });
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of worksheets) {
    const section = worksheets.length > 1 ? name : undefined;
    const rows: SheetRow[] = [];
    await mapInBatches(data, (values, index) =>
      appendRow(rows, { line: index + 1, section }, values.map(formatCell)),
    );
    sheets.push({ name, rows });
  }
  return sheets;
}
