import { COLUMN_FIELDS, NO_COLUMN, type ColumnField, type ColumnMapping } from '../../api/imports';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../limits';
import { AMBIGUOUS_TIME_TITLE, normalizeTitle, TITLE_PATTERNS } from './column-titles';
import { isDateCell } from './date-cells';
import { findDurationMin } from './duration-cells';
import { findAttire, findKnownDiscipline, isAttireName } from './name-cells';
import { listColumnIndexes, sampleCells, type Table } from './table';
import { findTimeOfDay } from './time-cells';

/** "1:30" is a duration sooner than a class at half past one in the morning. */
const EARLIEST_CLASS_MINUTE = 5 * 60;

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

function hasClassTimes(column: Column): boolean {
  return hasMajority(column, (cell) => {
    const time = findTimeOfDay(cell);
    return time && (time.minuteOfDay >= EARLIEST_CLASS_MINUTE || isDateCell(cell));
  });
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

/** `titled` has those of `unassigned` whose title names the field, best match first. */
type ColumnFinder = (titled: Column[], unassigned: Column[]) => Column | undefined;

const COLUMN_FINDERS: Record<ColumnField, ColumnFinder> = {
  dateColumn: (titled, unassigned) =>
    titled.find(hasDates) ??
    unassigned.find(hasDates) ??
    titled[0] ??
    unassigned.find(({ sample }) => sample.some(isDateCell)),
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

/** Completes `corrections` by the columns' titles and contents. No column is proposed twice. */
export function proposeColumns(table: Table, corrections: Partial<ColumnMapping>): ColumnMapping {
  // A column that the user took out of the note must not return as its second part.
  const chosen = { ...corrections };
  if (chosen.noteColumn !== undefined) chosen.extraNoteColumn ??= NO_COLUMN;
  // Cells past the header usually come from an unquoted delimiter, and form no column.
  const indexes = listColumnIndexes(table).slice(0, table.titles.length || undefined);
  const columns = indexes.map((index) => ({
    index,
    title: normalizeTitle(table.titles[index] ?? ''),
    sample: sampleCells(table, index),
  }));
  const usedIndexes = new Set(COLUMN_FIELDS.map((field) => chosen[field]));

  const entries = COLUMN_FIELDS.map((field) => {
    const unassigned = columns.filter(({ index }) => !usedIndexes.has(index));
    const titled = TITLE_PATTERNS[field].flatMap((pattern) =>
      unassigned.filter(({ title }) => pattern.test(title)),
    );
    const index = chosen[field] ?? COLUMN_FINDERS[field](titled, unassigned)?.index ?? NO_COLUMN;
    usedIndexes.add(index);
    return [field, index];
  });
  return Object.fromEntries(entries) as ColumnMapping;
}
