import type { ColumnMapping } from '../../api/imports';
import { isBlankCell } from './cell-text';
import { countKnownTitles, normalizeTitle } from './column-titles';
import { describeColumn, isTagColumn, listCellValues, TAG_TITLE } from './column-values';
import { hasMajority } from './majority';
import { findKnownDiscipline } from './name-cells';
import { getCell, listColumnIndexes, sampleCells, type SheetRow, type Table } from './table';
import { countTicks, isAffirmativeCell, isRestCell, isSymbolCell } from './tick-cells';
import { hasTicks } from './tick-columns';

// A sheet with a row for every day must not turn the days off into check-ins.

const ATTENDANCE_TITLE =
  /^(value|valor|status|situacao|(treinei|treinou)( hoje)?|(fui|foi)( ao treino| a aula| treinar)?|presenca|presente|comparec(i|eu)|feito|realizado|concluido|done|completed|attended|trained)$/;
const ABSENCE_TITLE = /^(falta|faltei|faltou|ausente)$/;
/** Under these titles, people write either a tick or what they trained. */
const ACTIVITY_TITLE = /^(treinos?|aulas?|training|class|workout)$/;

/** Each candidate costs a pass over every row. */
const MAX_CANDIDATE_COLUMN_COUNT = 8;

/** A column that tells the days of training from the days off. */
export interface AttendanceRule {
  column: number;
  /** Undefined for a value that is unclear. */
  countClasses: (value: string) => number | undefined;
}

function classifyTitle({ titles, rows }: Table, column: number) {
  const title = normalizeTitle(titles[column] ?? '');
  if (ATTENDANCE_TITLE.test(title)) return 'attendance';
  if (ABSENCE_TITLE.test(title)) return 'absence';
  if (TAG_TITLE.test(title)) return 'tags';
  const isUntitledPair =
    titles.length === 0 && column < 2 && rows.every(({ cells }) => cells.length <= 2);
  const isActivity =
    isUntitledPair ||
    ACTIVITY_TITLE.test(title) ||
    countKnownTitles([title], ['disciplineColumn']) > 0;
  return isActivity ? 'activity' : undefined;
}

function describesTraining(table: Table, column: number): boolean {
  const kind = classifyTitle(table, column);
  return kind === 'attendance' || kind === 'activity';
}

function listCandidateColumns(table: Table): number[] {
  return listColumnIndexes(table)
    .filter((column) => classifyTitle(table, column))
    .slice(0, MAX_CANDIDATE_COLUMN_COUNT);
}

export function listTrainingColumns(table: Table): number[] {
  return listCandidateColumns(table).filter((column) => describesTraining(table, column));
}

function listDistinctCells({ rows }: Table, column: number): string[] {
  return [...new Set(rows.map((row) => getCell(row, column)))];
}

function isNegativeCell(cell: string): boolean {
  return !isBlankCell(cell) && countTicks(cell) === 0;
}

function hasMostlyTicks(table: Table, column: number): boolean {
  return (
    describesTraining(table, column) &&
    hasMajority(sampleCells(table, column), (cell) => countTicks(cell) !== undefined) &&
    listDistinctCells(table, column).some(countTicks)
  );
}

/** Under a title such as "Presença", one "Sim" or an unknown symbol is evidence enough. */
function hasAttendanceMarks(table: Table, column: number): boolean {
  if (classifyTitle(table, column) !== 'attendance') return false;
  return (describeColumn(table, column).values ?? []).some(
    ({ value }) => isAffirmativeCell(value) || (isSymbolCell(value) && countTicks(value) !== 0),
  );
}

export function hasAbsenceTicks(table: Table, column: number): boolean {
  return classifyTitle(table, column) === 'absence' && hasTicks(table, column);
}

function hasDisciplineTags(table: Table, column: number): boolean {
  if (!isTagColumn(table, column)) return false;
  const tags = new Set(table.rows.flatMap((row) => listCellValues(table, row, column)));
  return [...tags].some(findKnownDiscipline);
}

function hasNegativeCells(table: Table, column: number): boolean {
  return describesTraining(table, column) && listDistinctCells(table, column).some(isNegativeCell);
}

interface ColumnKind extends Pick<AttendanceRule, 'countClasses'> {
  isMatch: (table: Table, column: number) => boolean;
}

/** The most reliable kind comes first. */
const COLUMN_KINDS: ColumnKind[] = [
  { isMatch: hasMostlyTicks, countClasses: countTicks },
  { isMatch: hasAttendanceMarks, countClasses: countTicks },
  { isMatch: hasAbsenceTicks, countClasses: (value) => (countTicks(value) === 0 ? 1 : 0) },
  { isMatch: hasDisciplineTags, countClasses: (value) => (findKnownDiscipline(value) ? 1 : 0) },
  { isMatch: hasNegativeCells, countClasses: (value) => (isNegativeCell(value) ? 0 : 1) },
];

export function findAttendanceRule(
  table: Table,
  mapping: ColumnMapping,
): AttendanceRule | undefined {
  const columns = listCandidateColumns(table).filter(
    (column) => column === mapping.disciplineColumn || !Object.values(mapping).includes(column),
  );
  for (const { isMatch, countClasses } of COLUMN_KINDS) {
    const column = columns.find((index) => isMatch(table, index));
    if (column !== undefined) return { column, countClasses };
  }
}

/** The returned function is true for a row that says "Descanso" or the like in place of a class. */
export function createRestDayDetector(table: Table, { disciplineColumn }: ColumnMapping) {
  const columns = [...new Set([disciplineColumn, ...listTrainingColumns(table)])];
  return (row: SheetRow): boolean => columns.some((column) => isRestCell(getCell(row, column)));
}
