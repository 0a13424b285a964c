import { setImmediate } from 'node:timers/promises';
import { NO_COLUMN, type ImportOptions, type SheetLayout } from '@diario/core/api/imports';
import { normalizeTitle } from '@diario/core/rules/import/column-titles';
import { proposeColumns } from '@diario/core/rules/import/column-mapping';
import {
  detectDateOrder,
  findAmbiguousDate,
  parseDateCell,
} from '@diario/core/rules/import/date-cells';
import { detectDurationFormat } from '@diario/core/rules/import/duration-cells';
import { describeColumn, matchesFilter, proposeFilter } from '@diario/core/rules/import/row-filter';
import type { RowFormat } from '@diario/core/rules/import/row-reader';
import {
  findTable,
  getCell,
  listColumnIndexes,
  selectTable,
  type Sheet,
} from '@diario/core/rules/import/table';
import { mapInBatches } from './batches';

async function findTables(sheets: readonly Sheet[]) {
  const tables = [];
  for (const sheet of sheets) {
    const table = findTable(sheet);
    if (table) tables.push(table);
    await setImmediate();
  }
  return tables;
}

/** Decides how `sheets` are read: by `options` where given, and otherwise by their contents. */
export async function analyzeSheets(sheets: readonly Sheet[], options: ImportOptions) {
  const { table, problems, ...sheetNames } = selectTable(
    await findTables(sheets),
    options.sheetName,
  );
  const columns = listColumnIndexes(table).map((index) => describeColumn(table, index));
  const mapping = proposeColumns(table, options);
  const getTitle = (columnIndex: number) => normalizeTitle(table.titles[columnIndex] ?? '');

  const datedRows = await mapInBatches(table.rows, (row) => ({
    ...row,
    dateCell: parseDateCell(getCell(row, mapping.dateColumn)),
  }));
  const dateCells = datedRows.map((row) => row.dateCell);
  const durationFormat = detectDurationFormat(
    getTitle(mapping.durationColumn),
    table.rows.map((row) => getCell(row, mapping.durationColumn)),
  );
  const settings = {
    ...mapping,
    ...proposeFilter(columns, options),
    dateOrder: options.dateOrder ?? detectDateOrder(dateCells),
    durationUnit: options.durationUnit ?? durationFormat.unit,
    isUtc: options.isUtc ?? /\b(utc|gmt)\b/.test(getTitle(mapping.dateColumn)),
  };

  const hasDateTimes = dateCells.some((cell) => cell.time?.minuteOfDay);
  const hasCsvHeader = sheets.every(({ isCsv }) => isCsv) && table.titles.length > 0;
  const format: RowFormat = {
    settings,
    durationFormat: { ...durationFormat, unit: settings.durationUnit },
    hasDateTimes,
    defaultDiscipline: options.discipline,
    maxCellCount: hasCsvHeader
      ? Math.max(table.titles.length, ...Object.values(mapping).map((index) => index + 1))
      : undefined,
  };
  const rows = datedRows.filter((row) => matchesFilter(row, settings));
  const layout: SheetLayout = {
    ...sheetNames,
    columns,
    settings,
    ambiguousDate: findAmbiguousDate(dateCells),
    hasTimes: hasDateTimes || mapping.startTimeColumn !== NO_COLUMN,
    excludedRowCount: datedRows.length - rows.length,
  };
  return { rows, format, layout, problems };
}
