import {
  NO_COLUMN,
  type ColumnMapping,
  type ImportOptions,
  type ImportProblem,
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
  resolveMixedOrders,
  restoreSwappedDates,
} from '@diario/core/rules/import/date-order';
import { detectDurationFormat } from '@diario/core/rules/import/duration-cells';
import { findTable, splitAtNewHeaders } from '@diario/core/rules/import/find-table';
import { validateRowCount } from '@diario/core/rules/import/limits';
import { createRowFilter } from '@diario/core/rules/import/row-filter';
import type { RowFormat } from '@diario/core/rules/import/row-reader';
import { listSideTableProblems, selectTable } from '@diario/core/rules/import/select-table';
import { createDateReader, rejectMisorderedDates } from '@diario/core/rules/import/split-dates';
import {
  getCell,
  listColumnIndexes,
  type Sheet,
  type Table,
} from '@diario/core/rules/import/table';
import { decodeTickCodes } from '@diario/core/rules/import/tick-codes';
import { detectTickFormat, hasTicks } from '@diario/core/rules/import/tick-columns';
import { findTimeRange } from '@diario/core/rules/import/time-cells';
import { dropUnfilledDays } from '@diario/core/rules/import/unfilled-days';
import { mapInBatches } from './batches';
import { detectUtc } from './check-in-times';
import { buildProblem } from './problems';

interface UserContext {
  ownDisciplines: readonly string[];
  timeZone: string;
  now: Date;
}

async function findTables(sheets: readonly Sheet[]) {
  const parts = await mapInBatches(sheets, splitAtNewHeaders, 1);
  const tables = await mapInBatches(parts.flat(), findTable, 1);
  return tables.filter((table) => table !== undefined);
}

async function readDates({ rows }: Table, mapping: ColumnMapping, options: ImportOptions) {
  const parsedCells = await mapInBatches(rows, createDateReader(mapping));
  const dateOrder = options.dateOrder ?? detectDateOrder(parsedCells);
  const dateCells = rejectMisorderedDates(
    resolveMixedOrders(restoreSwappedDates(parsedCells)),
    dateOrder,
  );
  const datedRows = rows.map((row, index) => ({
    ...row,
    dateCell: dateCells[index] ?? { text: '' },
  }));
  return { dateOrder, dateCells, datedRows };
}

/** One row for each class. Each of them counts towards the row limit. */
async function expandClasses(
  rows: readonly DatedRow[],
  format: ClassFormat,
  problems: ImportProblem[],
) {
  const classRows: ClassRow[] = [];
  let dayOffCount = 0;
  await mapInBatches(rows, (row) => {
    try {
      const classes = listClassRows(row, format);
      if (classes.length === 0) dayOffCount++;
      for (const classRow of classes) classRows.push(classRow);
    } catch (error) {
      problems.push(buildProblem(row, error));
    }
    validateRowCount(classRows.length);
  });
  return { rows: classRows, dayOffCount };
}

function hasSharedDuration(row: ClassRow, mapping: ColumnMapping): boolean {
  return (
    row.classCount > 1 &&
    Boolean(
      getCell(row, mapping.durationColumn) ||
      getCell(row, mapping.endTimeColumn) ||
      (row.dateCell.endTime ?? findTimeRange(getCell(row, mapping.startTimeColumn))),
    )
  );
}

/** Decides how `sheets` are read: by `options` where given, and otherwise by their contents. */
export async function analyzeSheets(
  sheets: readonly Sheet[],
  options: ImportOptions,
  { ownDisciplines, timeZone, now }: UserContext,
) {
  const {
    table: selectedTable,
    problems,
    ...sheetNames
  } = selectTable(await findTables(sheets), options.sheetName);
  const table = decodeTickCodes(selectedTable);
  const { titles } = table;
  const { tickColumns, ...mapping } = proposeColumns(table, options, ownDisciplines);
  const getTitle = (columnIndex: number) => normalizeTitle(titles[columnIndex] ?? '');
  problems.push(...listSideTableProblems(table, mapping.dateColumn));

  const { dateOrder, dateCells, datedRows } = await readDates(table, mapping, options);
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
  const filter = createRowFilter(table, mapping, tickColumns, options);
  const settings = {
    ...mapping,
    ...filter.settings,
    dateOrder,
    durationUnit: durationFormat.unit,
    tickColumns,
    isDurationTotal: options.isDurationTotal ?? /\btotal\b/.test(getTitle(mapping.durationColumn)),
    isUtc:
      options.isUtc ??
      (/\b(utc|gmt)\b/.test(getTitle(mapping.dateColumn)) || detectUtc(dateCells, timeZone, now)),
  };

  const hasDateTimes = dateCells.some((cell) => cell.time?.minuteOfDay);
  const hasCsvHeader = sheets.every(({ isCsv }) => isCsv) && titles.length > 0;
  const format: RowFormat = {
    settings,
    durationFormat,
    hoursColumn: findHoursColumn(table, mapping.durationColumn),
    tickFormat,
    hasDateTimes,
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
  const filledRows = dropUnfilledDays(table, datedRows, settings, format.hoursColumn);
  const { rows, dayOffCount } = await expandClasses(
    filledRows,
    { titles, settings, filter, ignoredTickColumns, ownDisciplines },
    problems,
  );
  const layout: SheetLayout = {
    ...sheetNames,
    columns: await mapInBatches(
      listColumnIndexes(table),
      (index) => describeColumn(table, index),
      1,
    ),
    settings,
    ambiguousDate: findAmbiguousDate(dateCells),
    hasTimes: hasDateTimes || mapping.startTimeColumn !== NO_COLUMN,
    hasSharedDurations: rows.some((row) => hasSharedDuration(row, mapping)),
    ignoredTickColumns,
    excludedRowCount: datedRows.length - filledRows.length + dayOffCount,
  };
  return { rows, format, layout, problems };
}
