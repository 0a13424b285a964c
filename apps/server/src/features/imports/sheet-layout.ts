import {
  NO_COLUMN,
  type ColumnMapping,
  type ImportOptions,
  type SheetLayout,
} from '@diario/core/api/imports';
import {
  listClassRows,
  type ClassFormat,
  type ClassRow,
} from '@diario/core/rules/import/class-rows';
import { findHoursColumn, proposeColumns } from '@diario/core/rules/import/column-mapping';
import { normalizeTitle } from '@diario/core/rules/import/column-titles';
import { describeColumn } from '@diario/core/rules/import/column-values';
import type { DatedRow } from '@diario/core/rules/import/date-cells';
import {
  detectDateOrder,
  findAmbiguousDate,
  rejectSwappedDates,
} from '@diario/core/rules/import/date-order';
import { detectDurationFormat } from '@diario/core/rules/import/duration-cells';
import { findTable, splitAtNewHeaders } from '@diario/core/rules/import/find-table';
import { validateRowCount } from '@diario/core/rules/import/limits';
import { findSheetDiscipline } from '@diario/core/rules/import/name-cells';
import {
  findAttendanceFilter,
  findCalendarFilter,
  findFreeTextColumn,
  listUnclearMarkProblems,
  matchesFilter,
  NO_FILTER,
} from '@diario/core/rules/import/row-filter';
import type { RowFormat } from '@diario/core/rules/import/row-reader';
import { listSideTableProblems, selectTable } from '@diario/core/rules/import/select-table';
import { createDateReader, rejectMisorderedDates } from '@diario/core/rules/import/split-dates';
import {
  getCell,
  listColumnIndexes,
  type Sheet,
  type Table,
} from '@diario/core/rules/import/table';
import { detectTickFormat, hasTicks } from '@diario/core/rules/import/tick-columns';
import { findTimeRange } from '@diario/core/rules/import/time-cells';
import { mapInBatches } from './batches';

async function findTables(sheets: readonly Sheet[]) {
  const parts = await mapInBatches(sheets, splitAtNewHeaders, 1);
  const tables = await mapInBatches(parts.flat(), findTable, 1);
  return tables.filter((table) => table !== undefined);
}

async function readDates(
  { rows }: Table,
  mapping: ColumnMapping,
  options: ImportOptions,
  isCsv: boolean,
) {
  const parsedCells = await mapInBatches(rows, createDateReader(mapping));
  const dateOrder = options.dateOrder ?? detectDateOrder(parsedCells);
  const orderedCells = rejectMisorderedDates(parsedCells, dateOrder);
  const dateCells = isCsv ? orderedCells : rejectSwappedDates(orderedCells);
  const datedRows = rows.map((row, index) => ({
    ...row,
    dateCell: dateCells[index] ?? { text: '' },
  }));
  return { dateOrder, dateCells, datedRows };
}

/** One row for each class. Each of them counts towards the row limit. */
async function expandClasses(rows: readonly DatedRow[], format: ClassFormat) {
  const classRows: ClassRow[] = [];
  let keptRowCount = 0;
  await mapInBatches(rows, (row) => {
    const classes = listClassRows(row, format);
    if (classes.length > 0) keptRowCount++;
    classRows.push(...classes);
    validateRowCount(classRows.length);
  });
  return { rows: classRows, keptRowCount };
}

function hasSharedDuration(row: ClassRow, mapping: ColumnMapping): boolean {
  return (
    (row.classCount ?? 1) > 1 &&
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
  const isCsv = sheets.every((sheet) => sheet.isCsv);
  const { table, problems, ...sheetNames } = selectTable(
    await findTables(sheets),
    options.sheetName,
  );
  const { titles } = table;
  const columns = await mapInBatches(
    listColumnIndexes(table),
    (index) => describeColumn(table, index),
    1,
  );
  const { tickColumns, ...mapping } = proposeColumns(table, options, ownDisciplines);
  const getTitle = (columnIndex: number) => normalizeTitle(titles[columnIndex] ?? '');

  const { dateOrder, dateCells, datedRows } = await readDates(table, mapping, options, isCsv);
  const dates = dateCells.map((cell) => cell[dateOrder]);
  const proposedFilter =
    findAttendanceFilter(columns) ??
    findCalendarFilter(table, columns, mapping, dates) ??
    NO_FILTER;
  const { filterColumn, filterValues = [] } = options;
  const filter = filterColumn === undefined ? proposedFilter : { filterColumn, filterValues };
  const filterProblems = filterColumn === undefined ? listUnclearMarkProblems(table, filter) : [];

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
    ...filter,
    dateOrder,
    durationUnit: durationFormat.unit,
    tickColumns,
    isDurationTotal: options.isDurationTotal ?? /\btotal\b/.test(getTitle(mapping.durationColumn)),
    isUtc: options.isUtc ?? /\b(utc|gmt)\b/.test(getTitle(mapping.dateColumn)),
  };

  const hasDateTimes = dateCells.some((cell) => cell.time?.minuteOfDay);
  const hasCsvHeader = isCsv && titles.length > 0;
  const format: RowFormat = {
    settings,
    durationFormat,
    hoursColumn: findHoursColumn(table, mapping.durationColumn),
    freeTextColumn: findFreeTextColumn(columns),
    tickFormat,
    hasDateTimes,
    disciplinesBySheetName: new Map(
      sheets.map(({ name }) => [name, findSheetDiscipline(name, ownDisciplines)]),
    ),
    defaultDiscipline: options.discipline,
    maxCellCount: hasCsvHeader
      ? Math.max(titles.length, ...Object.values(mapping).map((index) => index + 1))
      : undefined,
  };
  const usedColumns = [
    ...Object.values(mapping),
    ...tickColumns,
    settings.filterColumn,
    format.hoursColumn,
  ];
  const ignoredTickColumns = [...titles.keys()].filter(
    (index) =>
      mapping.disciplineColumn === NO_COLUMN &&
      !usedColumns.includes(index) &&
      hasTicks(table, index),
  );
  const { rows, keptRowCount } = await expandClasses(
    datedRows.filter((row) => matchesFilter(row, filter)),
    { settings, attendanceColumn: proposedFilter.filterColumn, ignoredTickColumns },
  );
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
  const sideTableProblems = listSideTableProblems(table, mapping.dateColumn);
  return { rows, format, layout, problems: [...problems, ...sideTableProblems, ...filterProblems] };
}
