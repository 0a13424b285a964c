import {
  COLUMN_FIELDS,
  NO_COLUMN,
  type ColumnField,
  type ColumnMapping,
  type ImportOptions,
  type SheetSettings,
} from '../../api/imports';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../limits';
import {
  AMBIGUOUS_TIME_TITLE,
  NON_DAY_TITLE,
  normalizeTitle,
  PERIOD_FIELDS,
  TITLE_PATTERNS,
} from './column-titles';
import { isDateCell, isDayCell, isMonthOrYear, parseDateCell } from './date-cells';
import { findDurationMin } from './duration-cells';
import { findAttire, findKnownDiscipline, isAttireName, isBareAttire } from './name-cells';
import { listColumnIndexes, sampleCells, type Table } from './table';
import { countTicks } from './tick-cells';
import { findTickColumns } from './tick-columns';
import { findTimeOfDay, isClassTime } from './time-cells';

interface Column {
  index: number;
  /** Normalized. */
  title: string;
  sample: string[];
}

function hasMajority({ sample }: Column, isMatch: (cell: string) => unknown): boolean {
  return sample.filter(isMatch).length > sample.length / 2;
}

function hasDates(column: Column): boolean {
  return hasMajority(column, isDateCell);
}

function hasDays(column?: Column): boolean {
  return !!column && !NON_DAY_TITLE.test(column.title) && hasMajority(column, isDayCell);
}

function lacksYears(column?: Column): boolean {
  return (
    !!column && (hasDays(column) || hasMajority(column, (cell) => parseDateCell(cell).lacksYear))
  );
}

function hasRowNumbers({ sample }: Column): boolean {
  return sample.every((cell, index) => Number(cell) === index + 1);
}

function hasMonthNames(column: Column): boolean {
  return hasMajority(column, (cell) => /^\D/.test(cell) && isMonthOrYear(cell));
}

function hasClassTimes(column: Column): boolean {
  return hasMajority(
    column,
    (cell) => isClassTime(cell) || (findTimeOfDay(cell) && isDateCell(cell)),
  );
}

/** Under an unknown title, a bare number may be a weight or a count of rounds. */
function hasDurations(column: Column): boolean {
  return hasMajority(column, (cell) => {
    const minutes = findDurationMin(cell, { unit: 'minutes' }) ?? 0;
    const isInRange = minutes >= MIN_DURATION_MIN && minutes <= MAX_DURATION_MIN;
    return isInRange && (!column.title || /h|min/i.test(cell));
  });
}

/** A column "Nota" may hold ratings instead of notes. */
function mayHoldNotes(column: Column): boolean {
  return !hasMajority(column, (cell) => /^[\d.,]+$/.test(cell));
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
    titled[0] ?? unassigned.find((column) => hasMajority(column, findKnownDiscipline)),
  durationColumn: (titled, unassigned) =>
    titled.find((column) => !(AMBIGUOUS_TIME_TITLE.test(column.title) && hasClassTimes(column))) ??
    unassigned.find((column) => hasDurations(column) && !hasClassTimes(column)),
  startTimeColumn: (titled) => titled.find(hasClassTimes),
  endTimeColumn: (titled) => titled.find(hasClassTimes),
  attireColumn: (titled, unassigned) =>
    titled.find((column) => hasMajority(column, findAttire)) ??
    unassigned.find((column) => hasMajority(column, isAttireName)),
  noteColumn: (titled, unassigned) =>
    titled.find(mayHoldNotes) ??
    titled[0] ??
    unassigned.find((column) => !column.title && hasMajority(column, (cell) => /\D \D/.test(cell))),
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
