import { setImmediate } from 'node:timers/promises';
import {
  NO_COLUMN,
  type ColumnMapping,
  type ImportOptions,
  type SheetLayout,
  type SheetSettings,
} from '@diario/core/api/imports';
import { normalizeTitle } from '@diario/core/rules/import/column-titles';
import { proposeColumns } from '@diario/core/rules/import/column-mapping';
import { detectDateOrder, findAmbiguousDate } from '@diario/core/rules/import/date-cells';
import { detectDurationFormat } from '@diario/core/rules/import/duration-cells';
import { validateRowCount } from '@diario/core/rules/import/limits';
import { describeColumn, matchesFilter, proposeFilter } from '@diario/core/rules/import/row-filter';
import type { ClassRow, RowFormat } from '@diario/core/rules/import/row-reader';
import { createDateReader } from '@diario/core/rules/import/split-dates';
import {
  findTable,
  getCell,
  listColumnIndexes,
  selectTable,
  type Sheet,
} from '@diario/core/rules/import/table';
import { detectTickFormat, hasTicks, listTicks } from '@diario/core/rules/import/tick-columns';
import { findTimeRange } from '@diario/core/rules/import/time-cells';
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

/** One row for each mark. Each of them counts towards the row limit. */
async function expandTicks(
  rows: readonly ClassRow[],
  { tickColumns, durationColumn }: SheetSettings,
  ignoredTickColumns: readonly number[],
) {
  // A duration that belongs to no other activity is a class, which takes the default discipline.
  const hasUnmarkedClass = (row: ClassRow) =>
    /[1-9]/.test(getCell(row, durationColumn)) && listTicks(row, ignoredTickColumns).length === 0;

  let classCount = 0;
  const groups = await mapInBatches(rows, (row): ClassRow[] => {
    const ticks = listTicks(row, tickColumns);
    if (ticks.length === 0 && hasUnmarkedClass(row)) return [row];
    classCount += ticks.length;
    validateRowCount(classCount);
    return ticks.map((tick) => ({ ...row, tick }));
  });
  return { rows: groups.flat(), keptRowCount: groups.filter((group) => group.length > 0).length };
}

function hasSharedDuration(row: ClassRow, mapping: ColumnMapping): boolean {
  return (
    (row.tick?.classCount ?? 1) > 1 &&
    Boolean(
      getCell(row, mapping.durationColumn) ||
      getCell(row, mapping.endTimeColumn) ||
      findTimeRange(getCell(row, mapping.startTimeColumn)),
    )
  );
}

/** Decides how `sheets` are read: by `options` where given, and otherwise by their contents. */
export async function analyzeSheets(
  sheets: readonly Sheet[],
  options: ImportOptions,
  ownDisciplines: readonly string[],
) {
  const { table, problems, ...sheetNames } = selectTable(
    await findTables(sheets),
    options.sheetName,
  );
  const columns = listColumnIndexes(table).map((index) => describeColumn(table, index));
  const { tickColumns, ...mapping } = proposeColumns(table, options, ownDisciplines);
  const getTitle = (columnIndex: number) => normalizeTitle(table.titles[columnIndex] ?? '');

  const readDate = createDateReader(mapping);
  const datedRows = await mapInBatches(table.rows, (row) => ({
    ...row,
    dateCell: readDate(row),
  }));
  const dateCells = datedRows.map((row) => row.dateCell);
  const tickFormat = detectTickFormat(table, tickColumns);
  // Without a duration column, `durationUnit` applies to the numbers in the tick columns.
  const durationFormat =
    mapping.durationColumn === NO_COLUMN
      ? tickFormat.durationFormat
      : detectDurationFormat(
          getTitle(mapping.durationColumn),
          table.rows.map((row) => getCell(row, mapping.durationColumn)),
        );
  durationFormat.unit = options.durationUnit ?? durationFormat.unit;
  const settings = {
    ...mapping,
    ...proposeFilter(columns, options),
    dateOrder: options.dateOrder ?? detectDateOrder(dateCells),
    durationUnit: durationFormat.unit,
    tickColumns,
    isDurationTotal: options.isDurationTotal ?? /\btotal\b/.test(getTitle(mapping.durationColumn)),
    isUtc: options.isUtc ?? /\b(utc|gmt)\b/.test(getTitle(mapping.dateColumn)),
  };

  const hasDateTimes = dateCells.some((cell) => cell.time?.minuteOfDay);
  const hasCsvHeader = sheets.every(({ isCsv }) => isCsv) && table.titles.length > 0;
  const format: RowFormat = {
    settings,
    durationFormat,
    tickFormat,
    hasDateTimes,
    defaultDiscipline: options.discipline,
    maxCellCount: hasCsvHeader
      ? Math.max(table.titles.length, ...Object.values(mapping).map((index) => index + 1))
      : undefined,
  };
  const usedColumns = [...Object.values(mapping), ...tickColumns, settings.filterColumn];
  const ignoredTickColumns = [...table.titles.keys()].filter(
    (index) =>
      mapping.disciplineColumn === NO_COLUMN &&
      !usedColumns.includes(index) &&
      hasTicks(table, index),
  );
  const filteredRows = datedRows.filter((row) => matchesFilter(row, settings));
  const { rows, keptRowCount } =
    tickColumns.length > 0
      ? await expandTicks(filteredRows, settings, ignoredTickColumns)
      : { rows: filteredRows, keptRowCount: filteredRows.length };
  const layout: SheetLayout = {
    ...sheetNames,
    columns,
    settings,
    ambiguousDate: findAmbiguousDate(dateCells),
    hasTimes: hasDateTimes || mapping.startTimeColumn !== NO_COLUMN,
    hasSharedDurations: rows.some((row) => hasSharedDuration(row, mapping)),
    ignoredTickColumns,
    excludedRowCount: datedRows.length - keptRowCount,
  };
  return { rows, format, layout, problems };
}
