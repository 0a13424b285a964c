import { buffer } from 'node:stream/consumers';
import { createTooLargeError } from '@diario/core/api/errors';
import { HOUR_MS } from '@diario/core/rules/clock';
import { EXCEL_EPOCH_MS } from '@diario/core/rules/import/date-cells';
import { validateSpreadsheetSize } from '@diario/core/rules/import/limits';
import { createMergedCellFiller } from '@diario/core/rules/import/merged-cells';
import type { Sheet, SheetRow } from '@diario/core/rules/import/table';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { ZipArchive } from 'archiver';
import readExcelFile from 'read-excel-file/node';
import { mapInBatches } from './batches';
import { createDamagedFileError } from './problems';
import { appendRow } from './sheet-builder';
import {
  countGridCells,
  listMergedRanges,
  listSheetXml,
  normalizeXml,
  WORKBOOK_PATH,
} from './workbook-xml';
import type { ZipEntries } from './zip-reader';

const MAX_GRID_CELL_COUNT = 10_000_000;
const EXCEL_1904_EPOCH_MS = Date.UTC(1904, 0, 1);

export function isWorkbook(entries: ZipEntries): boolean {
  return entries.has(WORKBOOK_PATH);
}

async function readXmlWithinLimits(entries: ZipEntries): Promise<Map<string, string>> {
  validateSpreadsheetSize(sumSizeBytes([...entries.values()]));
  const xmlByPath = new Map<string, string>();
  let gridCellCount = 0;
  for (const [path, entry] of entries) {
    if (!/\.(xml|rels)$/.test(path)) continue;
    const xml = (await entry.readBytes()).toString();
    gridCellCount += countGridCells(xml);
    if (gridCellCount > MAX_GRID_CELL_COUNT) {
      throw createTooLargeError(
        'A planilha usa linhas e colunas demais. Copie só os treinos para uma planilha nova.',
      );
    }
    xmlByPath.set(path, normalizeXml(xml));
  }
  return xmlByPath;
}

/** read-excel-file unpacks without limits, so it gets a copy that holds only measured entries. */
async function repackWorkbook(xmlByPath: ReadonlyMap<string, string>): Promise<Buffer> {
  const copy = new ZipArchive({ store: true });
  for (const [name, xml] of xmlByPath) copy.append(xml, { name });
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
  const xmlByPath = await readXmlWithinLimits(entries);
  const worksheets = await readExcelFile(await repackWorkbook(xmlByPath)).catch(() => {
    throw createDamagedFileError();
  });
  const sheetXml = listSheetXml(xmlByPath);
  const sheets: Sheet[] = [];
  // A sheet that holds only a chart has no `data`.
  for (const [sheetIndex, { sheet: name, data = [] }] of worksheets.entries()) {
    const section = worksheets.length > 1 ? name : undefined;
    const fillMergedCells = createMergedCellFiller(listMergedRanges(sheetXml[sheetIndex]));
    const rows: SheetRow[] = [];
    await mapInBatches(data, (values, index) => {
      const line = index + 1;
      appendRow(rows, { line, section }, fillMergedCells(values.map(formatCell), line));
    });
    sheets.push({ name, rows });
  }
  return sheets;
}
