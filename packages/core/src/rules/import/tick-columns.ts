import { UserFacingError } from '../../api/errors';
import { isSameName } from '../search';
import { MAX_VALUE_LENGTH, quoteCell } from './cell-text';
import { normalizeTitle } from './column-titles';
import { detectDurationFormat, findDurationMin, type DurationFormat } from './duration-cells';
import { MAX_TICK_COLUMN_COUNT } from './limits';
import { hasMajority } from './majority';
import { findKnownDiscipline, isBareAttire } from './name-cells';
import { getCell, sampleCells, type SheetRow, type Table } from './table';
import { countTicks, isCheckMark, isUnknownMark } from './tick-cells';
import { findTimeOfDay, isClassTime } from './time-cells';

// A tick column has a discipline as its title, and a mark in the rows where it was trained.

/** The words around the discipline in "Treino de Judô" and "Boxe (min)". */
const TITLE_AFFIXES =
  /^(treinos?|aulas?|treinei|fui|horas|minutos)( (de|ao|no))? |[ (]+(min(utos|utes)?|h|horas|hours)\)?$|[?:]$/gi;
/** Such a number may count classes, so it is no evidence of a column of hours. */
const SMALL_INTEGER = /^[0-4]([.,]0+)?$/;
/** A smaller number is more likely a count of rounds or classes than of minutes. */
const MIN_TICK_DURATION_MIN = 15;

export interface TickFormat {
  titles: readonly string[];
  durationFormat: DurationFormat;
  /** Beside check marks, an "x" may mean an absence. */
  hasCheckMarks: boolean;
}

export function getTitleDiscipline(title = ''): string {
  return title.slice(0, MAX_VALUE_LENGTH).replace(/\s+/g, ' ').replace(TITLE_AFFIXES, '');
}

export function hasTicks(table: Table, column: number): boolean {
  const counts = sampleCells(table, column).map(countTicks);
  const unreadableCount = counts.filter((count) => count === undefined).length;
  return counts.some(Boolean) && unreadableCount < counts.length / 4;
}

function findTickKind(cell: string, { durationFormat }: TickFormat) {
  if (isClassTime(findTimeOfDay(cell))) return 'startTime';
  if ((findDurationMin(cell, durationFormat) ?? 0) >= MIN_TICK_DURATION_MIN) return 'duration';
  return countTicks(cell) ? 'mark' : undefined;
}

/** True when nearly every row is filled, and mostly with no mark: notes, or counts of rounds. */
function describesEveryClass(table: Table, columns: readonly number[]): boolean {
  const format = detectTickFormat(table, columns);
  const cells = columns
    .flatMap((column) => sampleCells(table, column))
    .filter((cell) => countTicks(cell) !== 0);
  if (hasMajority(cells, (cell) => findTickKind(cell, format) ?? isUnknownMark(cell))) return false;
  const unmarkedRows = table.rows.filter((row) => listMarkedColumns(row, columns).length === 0);
  return unmarkedRows.length < table.rows.length / 4;
}

/** A total beside the table is past an untitled column, and has one value at most. */
function isSummaryColumn({ titles, rows }: Table, column: number): boolean {
  const isDetached = titles.slice(titles.findIndex(Boolean), column).includes('');
  return isDetached && rows.filter((row) => getCell(row, column)).length <= 1;
}

/** The columns whose title is a preset, an alias of one, or among `ownDisciplines`. */
export function findTickColumns(table: Table, ownDisciplines: readonly string[]): number[] {
  const columns = table.titles
    .map(getTitleDiscipline)
    .map((name, index) => ({ index, name, discipline: findKnownDiscipline(name) }))
    .filter(
      ({ name, discipline }) => discipline ?? ownDisciplines.some((own) => isSameName(own, name)),
    )
    .filter(({ index }) => !isSummaryColumn(table, index))
    .slice(0, MAX_TICK_COLUMN_COUNT);
  const jiuJitsuColumns = columns.filter(({ discipline }) => discipline === 'Jiu-Jitsu');

  // "Kimono" describes another column's class, unless some row marks it as its only Jiu-Jitsu.
  const isMarkedAlone = (column: number) =>
    table.rows.some((row) =>
      jiuJitsuColumns.every(
        ({ index }) => (countTicks(getCell(row, index)) !== 0) === (index === column),
      ),
    );
  const indexes = columns
    .filter(
      ({ index, name }) => !isBareAttire(name) || (columns.length > 1 && isMarkedAlone(index)),
    )
    .map(({ index }) => index);
  const disciplineCount = new Set(columns.map(({ name, discipline }) => discipline ?? name)).size;
  return disciplineCount === 1 && describesEveryClass(table, indexes) ? [] : indexes;
}

export function detectTickFormat(table: Table, tickColumns: readonly number[]): TickFormat {
  const { titles } = table;
  const cells = new Set<string>();
  for (const column of tickColumns) for (const row of table.rows) cells.add(getCell(row, column));
  const durationFormat = detectDurationFormat(
    tickColumns.map((column) => normalizeTitle(titles[column] ?? '')).join(' '),
    [...cells].filter((cell) => !SMALL_INTEGER.test(cell)),
  );
  return { titles, durationFormat, hasCheckMarks: [...cells].some(isCheckMark) };
}

/**
 * A column for each class that `row` marks. A cell with any other text counts as one class, which
 * `classifyTick` then reads or refuses.
 */
export function listMarkedColumns(row: SheetRow, tickColumns: readonly number[]): number[] {
  return tickColumns.flatMap((column) =>
    Array<number>(countTicks(getCell(row, column)) ?? 1).fill(column),
  );
}

/** What a marked cell holds. Throws a `UserFacingError` when that is unclear. */
export function classifyTick(row: SheetRow, column: number, format: TickFormat) {
  const cell = getCell(row, column);
  const subject = `A marcação ${quoteCell(cell)} em ${quoteCell(format.titles[column] ?? '')}`;
  if (format.hasCheckMarks && /^[x×]$/i.test(cell)) {
    throw new UserFacingError(
      `${subject} pode ser uma falta, pois a planilha também usa ✓. Se foi um treino, troque por ✓.`,
    );
  }
  const kind = findTickKind(cell, format);
  if (kind) return kind;
  throw new UserFacingError(
    `${subject} não está clara. Escreva x para um treino, 2x para dois, ou a duração, como 1h30.`,
  );
}
