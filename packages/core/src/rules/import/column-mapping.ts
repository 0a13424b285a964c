import {
  COLUMN_FIELDS,
  NO_COLUMN,
  type ColumnField,
  type ColumnMapping,
  type ImportOptions,
  type SheetSettings,
} from '../../api/imports';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../limits';
import { findNumber } from './cell-text';
import {
  AMBIGUOUS_TIME_TITLE,
  NON_DAY_TITLE,
  normalizeTitle,
  PERIOD_FIELDS,
  TIME_OF_DAY_TITLE,
  TITLE_PATTERNS,
} from './column-titles';
import { isDateCell, isDayCell, isMonthOrYear, parseDateCell } from './date-cells';
import { findDurationMin } from './duration-cells';
import { hasMajority } from './majority';
import { findAttire, findKnownDiscipline, isAttireName, isBareAttire } from './name-cells';
import { getCell, listColumnIndexes, sampleCells, type Table } from './table';
import { countTicks } from './tick-cells';
import { findTickColumns } from './tick-columns';
import { findTimeOfDay, findTimeRange, isClassTime, parseTimeCell } from './time-cells';

interface Column {
  index: number;
  /** Normalized. */
  title: string;
  sample: string[];
}

function hasDates(column: Column): boolean {
  return hasMajority(column.sample, isDateCell);
}

function hasDays(column?: Column): boolean {
  return !!column && !NON_DAY_TITLE.test(column.title) && hasMajority(column.sample, isDayCell);
}

function lacksYears(column?: Column): boolean {
  return (
    !!column &&
    (hasDays(column) || hasMajority(column.sample, (cell) => parseDateCell(cell).lacksYear))
  );
}

function hasRowNumbers({ sample }: Column): boolean {
  return sample.every((cell, index) => Number(cell) === index + 1);
}

function hasMonthNames(column: Column): boolean {
  return hasMajority(column.sample, (cell) => /^\D/.test(cell) && isMonthOrYear(cell));
}

function hasClassTimes(column: Column): boolean {
  return hasMajority(
    column.sample,
    (cell) => isClassTime(findTimeOfDay(cell)) || (findTimeOfDay(cell) && isDateCell(cell)),
  );
}

function hasTimes(column: Column): boolean {
  if (hasClassTimes(column)) return true;
  return (
    TIME_OF_DAY_TITLE.test(column.title) &&
    hasMajority(column.sample, (cell) => isClassTime(parseTimeCell(cell).start))
  );
}

/** Under an unknown title, a bare number may be a weight or a count of rounds. */
function hasDurations(column: Column): boolean {
  return hasMajority(column.sample, (cell) => {
    const minutes = findDurationMin(cell, { unit: 'minutes' }) ?? 0;
    const isInRange = minutes >= MIN_DURATION_MIN && minutes <= MAX_DURATION_MIN;
    return (
      isInRange &&
      (!column.title || /h|min/i.test(cell) || (column.title === 'total' && cell.includes(':')))
    );
  });
}

/** A column "Nota" may hold ratings instead of notes. */
function mayHoldNotes(column: Column): boolean {
  return !hasMajority(column.sample, (cell) => /^[\d.,]+$/.test(cell));
}

function listTitled(columns: Column[], field: ColumnField): Column[] {
  return TITLE_PATTERNS[field].flatMap((pattern) =>
    columns.filter(({ title }) => pattern.test(title)),
  );
}

function findDayColumn(titled: Column[], unassigned: Column[]): Column | undefined {
  const hasPeriodColumn = PERIOD_FIELDS.some((field) => listTitled(unassigned, field).length > 0);
  const column = titled.find(({ title }) => !NON_DAY_TITLE.test(title));
  return column && hasPeriodColumn && lacksYears(column) && !hasRowNumbers(column)
    ? column
    : undefined;
}

/** `titled` has those of `unassigned` whose title names the field, best match first. */
type ColumnFinder = (
  titled: Column[],
  unassigned: Column[],
  dateColumn?: Column,
) => Column | undefined;

const COLUMN_FINDERS: Record<ColumnField, ColumnFinder> = {
  dateColumn: (titled, unassigned) =>
    titled.find(hasDates) ??
    findDayColumn(titled, unassigned) ??
    unassigned.find(hasDates) ??
    titled[0] ??
    unassigned.find(({ sample }) => sample.some(isDateCell)),
  monthColumn: (titled, unassigned, dateColumn) =>
    hasDays(dateColumn) ? (titled[0] ?? unassigned.find(hasMonthNames)) : undefined,
  yearColumn: (titled, _unassigned, dateColumn) => (lacksYears(dateColumn) ? titled[0] : undefined),
  disciplineColumn: (titled, unassigned) =>
    titled[0] ?? unassigned.find((column) => hasMajority(column.sample, findKnownDiscipline)),
  durationColumn: (titled, unassigned) =>
    titled.find((column) => !(AMBIGUOUS_TIME_TITLE.test(column.title) && hasTimes(column))) ??
    unassigned.find((column) => hasDurations(column) && !hasClassTimes(column)),
  startTimeColumn: (titled, unassigned) =>
    titled.find(hasTimes) ?? unassigned.find((column) => hasMajority(column.sample, findTimeRange)),
  endTimeColumn: (titled) => titled.find(hasTimes),
  attireColumn: (titled, unassigned) =>
    titled.find((column) => hasMajority(column.sample, findAttire)) ??
    unassigned.find((column) => hasMajority(column.sample, isAttireName)),
  noteColumn: (titled, unassigned) =>
    titled.find(mayHoldNotes) ??
    titled[0] ??
    unassigned.find(
      (column) => !column.title && hasMajority(column.sample, (cell) => /\D \D/.test(cell)),
    ),
  extraNoteColumn: (titled) => titled.find(mayHoldNotes),
};

function mapColumns(
  table: Table,
  corrections: Partial<ColumnMapping>,
  tickColumns: readonly number[] = [],
): ColumnMapping {
  // A column that the user took out of the note must not return as its second part.
  const chosen = { ...corrections };
  if (chosen.noteColumn !== undefined) chosen.extraNoteColumn ??= NO_COLUMN;
  if (tickColumns.length > 0) chosen.disciplineColumn = NO_COLUMN;
  // Cells past the header usually come from an unquoted delimiter, and form no column.
  const indexes = listColumnIndexes(table).slice(0, table.titles.length || undefined);
  const columns = indexes.map((index) => ({
    index,
    title: normalizeTitle(table.titles[index] ?? ''),
    sample: sampleCells(table, index),
  }));
  const usedIndexes = new Set([...COLUMN_FIELDS.map((field) => chosen[field]), ...tickColumns]);

  const mapping = {} as ColumnMapping;
  for (const field of COLUMN_FIELDS) {
    const unassigned = columns.filter(({ index }) => !usedIndexes.has(index));
    mapping[field] =
      chosen[field] ??
      COLUMN_FINDERS[field](listTitled(unassigned, field), unassigned, columns[mapping.dateColumn])
        ?.index ??
      NO_COLUMN;
    usedIndexes.add(mapping[field]);
  }
  return mapping;
}

/** Where a column names each row's discipline, a title such as "Wrestling" marks only a topic. */
function proposeTickColumns(
  table: Table,
  corrections: Partial<ColumnMapping>,
  ownDisciplines: readonly string[],
): number[] {
  const tickColumns = findTickColumns(table, ownDisciplines);
  if (tickColumns.length === 0 || (corrections.disciplineColumn ?? NO_COLUMN) !== NO_COLUMN)
    return [];
  const { dateColumn, disciplineColumn } = mapColumns(table, corrections);
  const names = sampleCells(table, disciplineColumn).filter(
    (cell) => countTicks(cell) === undefined && !isBareAttire(cell),
  );
  const namesDisciplines =
    names.some(findKnownDiscipline) || names.length > sampleCells(table, dateColumn).length / 2;
  const correctedIndexes = COLUMN_FIELDS.map((field) => corrections[field]);
  return namesDisciplines ? [] : tickColumns.filter((index) => !correctedIndexes.includes(index));
}

/** Completes `corrections` by the columns' titles and contents. No column is proposed twice. */
export function proposeColumns(
  table: Table,
  corrections: ImportOptions,
  ownDisciplines: readonly string[],
): ColumnMapping & Pick<SheetSettings, 'tickColumns'> {
  const requested =
    corrections.tickColumns ?? proposeTickColumns(table, corrections, ownDisciplines);
  const tickColumns = [...table.titles.keys()].filter((index) => requested.includes(index));
  return { ...mapColumns(table, corrections, tickColumns), tickColumns };
}

/** In "Horas | Minutos" with 1 and 30, the column of hours holds the rest of the duration. */
export function findHoursColumn({ titles, rows }: Table, durationColumn: number): number {
  const hoursColumn = durationColumn - 1;
  const titlePair = normalizeTitle(titles.slice(hoursColumn, durationColumn + 1).join(' '));
  const isSplit =
    /^(horas|hours|hrs?|hs?) (minutos|minutes|mins?)$/.test(titlePair) &&
    rows.every(
      (row) =>
        Number.isInteger(findNumber(getCell(row, hoursColumn)) ?? 0) &&
        (findNumber(getCell(row, durationColumn)) ?? 0) < 60,
    );
  return isSplit ? hoursColumn : NO_COLUMN;
}
