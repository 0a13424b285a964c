import {
  NO_COLUMN,
  type ColumnMapping,
  type ImportProblem,
  type SheetColumn,
  type SheetSettings,
} from '../../api/imports';
import { countDaysBetween, type LocalDate } from '../dates';
import { hasNonzeroDigit, isBlankCell, normalizeCell, quoteCell } from './cell-text';
import { countKnownTitles, normalizeTitle } from './column-titles';
import { getCell, type SheetRow, type Table } from './table';
import { countTicks, isAffirmativeCell, isRestCell, isUnknownMark } from './tick-cells';

export type RowFilter = Pick<SheetSettings, 'filterColumn' | 'filterValues'>;

export const NO_FILTER: RowFilter = { filterColumn: NO_COLUMN, filterValues: [] };

const ATTENDANCE_TITLE =
  /^(value|valor|status|(treinei|treinou)( hoje)?|(fui|foi)( ao treino| a aula| treinar)?|presenca|presente|comparec(i|eu)|feito|realizado|concluido|done|completed|attended|trained)$/;
const ABSENCE_TITLE = /^(falta|faltei|faltou|ausente)$/;
/** Under these titles, people write either a tick or a description of the class. */
const ACTIVITY_TITLE = /^(treinos?|aulas?|situacao|training|class|workout)$/;

/** Nobody trains on every day of so long a period. */
const MIN_CALENDAR_DAY_COUNT = 28;

function hasActivityTitle({ title }: SheetColumn): boolean {
  return (
    ACTIVITY_TITLE.test(normalizeTitle(title)) ||
    countKnownTitles([title], ['disciplineColumn']) > 0
  );
}

function listValues(column?: SheetColumn): string[] {
  return (column?.values ?? []).map(({ value }) => value);
}

function isUnticked(value: string): boolean {
  return countTicks(value) === 0;
}

function hasYesAndNo(values: readonly string[]): boolean {
  const words = values.map(normalizeCell);
  return words.includes('sim') && words.includes('nao');
}

/** A "1" needs a "0" or a blank beside it, since a column of 1, 2, 3 numbers the classes. */
function hasAttendanceMarks(values: readonly string[]): boolean {
  return (
    values.some((value) => isAffirmativeCell(value) || isUnknownMark(value)) ||
    (values.some(countTicks) && values.some(isUnticked))
  );
}

/** The values that mark a day of training. Undefined unless `column` tells those days apart. */
function findTrainedValues(column: SheetColumn): string[] | undefined {
  const title = normalizeTitle(column.title);
  const values = listValues(column);
  const hasOnlyTicks =
    values.some(countTicks) && values.every((value) => countTicks(value) !== undefined);
  if (ABSENCE_TITLE.test(title) && hasOnlyTicks) return values.filter(isUnticked);

  const isAttendance = ATTENDANCE_TITLE.test(title);
  if (!isAttendance && !hasActivityTitle(column)) return;
  if (hasOnlyTicks || hasYesAndNo(values) || (isAttendance && hasAttendanceMarks(values)))
    return values.filter(countTicks);
  return values.some(isRestCell) ? values.filter((value) => !isRestCell(value)) : undefined;
}

/** Filters by the first column that marks the days off. */
export function findAttendanceFilter(columns: readonly SheetColumn[]): RowFilter | undefined {
  for (const [filterColumn, column] of columns.entries()) {
    const filterValues = findTrainedValues(column);
    if (filterValues) return { filterColumn, filterValues };
  }
}

function coversEveryDay(dates: readonly (LocalDate | undefined)[]): boolean {
  const days = [...new Set(dates)].filter((date) => date !== undefined).sort();
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay || days.length < MIN_CALENDAR_DAY_COUNT) return false;
  return days.length === countDaysBetween(firstDay, lastDay) + 1;
}

/** Where every day has a row, and those with no discipline have no duration, keeps the others. */
export function findCalendarFilter(
  { rows }: Table,
  columns: readonly SheetColumn[],
  { disciplineColumn, durationColumn }: ColumnMapping,
  dates: readonly (LocalDate | undefined)[],
): RowFilter | undefined {
  const values = listValues(columns[disciplineColumn]);
  const filterValues = values.filter((value) => !isUnticked(value));
  if (!values.some(isBlankCell) || filterValues.length === 0 || !coversEveryDay(dates)) return;
  const hasUnnamedClass = rows.some(
    (row) =>
      isBlankCell(getCell(row, disciplineColumn)) && hasNonzeroDigit(getCell(row, durationColumn)),
  );
  return hasUnnamedClass ? undefined : { filterColumn: disciplineColumn, filterValues };
}

/** The column that describes each class, if it has too many values to be the filter. */
export function findFreeTextColumn(columns: readonly SheetColumn[]): number {
  return columns.findIndex((column) => !column.values && hasActivityTitle(column));
}

export function matchesFilter(row: SheetRow, { filterColumn, filterValues }: RowFilter): boolean {
  return filterColumn === NO_COLUMN || filterValues.includes(getCell(row, filterColumn));
}

/** A problem for each row that `proposedFilter` leaves out and that is not clearly a day off. */
export function listUnclearMarkProblems(table: Table, proposedFilter: RowFilter): ImportProblem[] {
  const title = table.titles[proposedFilter.filterColumn] ?? '';
  const excludedRows = table.rows.filter((row) => !matchesFilter(row, proposedFilter));
  return excludedRows.flatMap((row) => {
    const value = getCell(row, proposedFilter.filterColumn);
    if (countTicks(value) !== undefined) return [];
    const message = `A marcação ${quoteCell(value)} em ${quoteCell(title)} não está clara. Escreva x para um treino e 2x para dois, ou marque esse valor em Filtro.`;
    return { line: row.line, section: row.section, message };
  });
}
