import type { CheckIn } from '../../api/check-ins';
import { UserFacingError } from '../../api/errors';
import { isWithinLength } from '../../api/fields';
import { NO_COLUMN, type ImportedCheckIn, type SheetSettings } from '../../api/imports';
import { MINUTES_PER_DAY } from '../clock';
import { formatNumber } from '../format';
import { DEFAULT_DURATION_MIN, MAX_LENGTH } from '../limits';
import { isBlankCell, quoteCell } from './cell-text';
import type { ClassRow } from './class-rows';
import { resolveDate } from './date-cells';
import { findDurationMin, validateDuration, type DurationFormat } from './duration-cells';
import { findAttire, findKnownDiscipline } from './name-cells';
import { getCell, type SheetRow } from './table';
import { isAffirmativeCell, isRestCell } from './tick-cells';
import { classifyTick, getTitleDiscipline, type TickFormat } from './tick-columns';
import { parseTimeCell, type TimeOfDay, type TimeRange } from './time-cells';

const DITTO_OR_TOTAL = /^(idem|["”〃]|''|(sub)?total( d[ao] \S+)?)$/i;

export interface RowFormat {
  settings: SheetSettings;
  durationFormat: DurationFormat;
  /** Holds the whole hours of a duration whose minutes are in `durationColumn`. */
  hoursColumn: number;
  /** May say "Descanso" in place of a class, where no filter can leave that row out. */
  freeTextColumn: number;
  tickFormat: TickFormat;
  /** False when every date is at midnight, which is how programs write a date with no time. */
  hasDateTimes: boolean;
  /** For rows that name no discipline. It comes before `defaultDiscipline`. */
  disciplinesBySheetName: ReadonlyMap<string, string | undefined>;
  defaultDiscipline?: string;
  /** Set for a CSV whose rows should be no wider than this. */
  maxCellCount?: number;
}

export interface RowValues extends ImportedCheckIn, Pick<CheckIn, 'attire'> {
  startTime?: TimeOfDay;
}

function validateText(subject: string, text: string, maxLength: number): string {
  if (text.includes('\ufffd')) {
    throw new UserFacingError(
      `${subject} ${quoteCell(text)} tem caracteres ilegíveis. Corrija-os ou salve a planilha como .xlsx.`,
    );
  }
  if (isWithinLength(text, maxLength)) return text;
  throw new UserFacingError(
    `${subject} ${quoteCell(text)} passa de ${formatNumber(maxLength)} caracteres. Encurte o texto.`,
  );
}

/** An unquoted delimiter splits a note or a decimal number, and shifts the cells after it. */
function validateCellCount({ cells }: SheetRow, maxCellCount = Infinity): void {
  if (cells.length <= maxCellCount) return;
  throw new UserFacingError(
    `O trecho ${quoteCell(cells.at(-1) ?? '')} ficou fora das colunas. Ponha entre aspas o texto que contém o separador, ou dê um título à coluna.`,
  );
}

function validateAttendance(row: SheetRow, { freeTextColumn }: RowFormat): void {
  const cell = getCell(row, freeTextColumn);
  if (!isRestCell(cell)) return;
  throw new UserFacingError(
    `${quoteCell(cell)} indica um dia sem treino. Se houve treino, mude esse texto.`,
  );
}

/** The discipline as the sheet spells it. Empty where the sheet names none. */
function getDisciplineText(row: ClassRow, format: RowFormat): string {
  if (row.tickColumn !== undefined)
    return getTitleDiscipline(format.tickFormat.titles[row.tickColumn]);
  const cell = getCell(row, format.settings.disciplineColumn);
  return cell || (format.disciplinesBySheetName.get(row.section ?? '') ?? '');
}

function readDiscipline(cell: string, { defaultDiscipline }: RowFormat): string {
  const name = cell.replace(/\s+/g, ' ');
  if (DITTO_OR_TOTAL.test(name)) {
    throw new UserFacingError(
      `${quoteCell(name)} não é uma modalidade. Se a linha é um treino, escreva o nome dela.`,
    );
  }
  if (!isBlankCell(name) && !isAffirmativeCell(name))
    return validateText('A modalidade', name, MAX_LENGTH.name);
  if (defaultDiscipline) return defaultDiscipline;
  throw new UserFacingError('Falta a modalidade. Escolha uma para as linhas que não a informam.');
}

function getDurationText(row: SheetRow, { settings, hoursColumn }: RowFormat): string {
  const cell = getCell(row, settings.durationColumn);
  const hours = getCell(row, hoursColumn);
  return isBlankCell(hours) ? cell : `${hours}h${cell}`;
}

function readDuration(
  row: ClassRow,
  format: RowFormat,
  startCell: string,
  { start, end: rangeEnd }: Partial<TimeRange>,
): number {
  const { endTimeColumn, isDurationTotal } = format.settings;
  const shareCount = isDurationTotal ? (row.classCount ?? 1) : 1;
  const text = getDurationText(row, format);
  if (!isBlankCell(text)) {
    const totalMin = findDurationMin(text, format.durationFormat);
    return validateDuration(totalMin && totalMin / shareCount, text);
  }

  const endCell = getCell(row, endTimeColumn);
  const end = parseTimeCell(endCell).start ?? rangeEnd;
  if (start && end) {
    const elapsedMin = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return validateDuration(elapsedMin / shareCount, endCell ? `até ${endCell}` : startCell);
  }
  if (isBlankCell(startCell) || isBlankCell(endCell)) return DEFAULT_DURATION_MIN;
  throw new UserFacingError(
    `O horário ${quoteCell(start ? endCell : startCell)} não está claro. Escreva como 19:30.`,
  );
}

function readNote(row: SheetRow, { noteColumn, extraNoteColumn }: SheetSettings): string | null {
  const cells = row.cells.filter(
    (cell, index) => cell && (index === noteColumn || index === extraNoteColumn),
  );
  return validateText('A anotação', cells.join('\n'), MAX_LENGTH.checkInNote) || null;
}

/** A row's attire does not apply to its marks in other disciplines. */
function readAttire(row: ClassRow, disciplineText: string, { attireColumn }: SheetSettings) {
  const rowAttire = findAttire(getCell(row, attireColumn));
  if (row.tickColumn === undefined) return rowAttire ?? findAttire(disciplineText);
  const isJiuJitsu = findKnownDiscipline(disciplineText) === 'Jiu-Jitsu';
  return isJiuJitsu ? (findAttire(disciplineText) ?? rowAttire) : undefined;
}

/** Throws a `UserFacingError` for the first cell that cannot be read. */
export function readRowValues(row: ClassRow, format: RowFormat): RowValues {
  const { settings, tickFormat } = format;
  const { dateCell, tickColumn } = row;
  const localDate = resolveDate(dateCell, settings.dateOrder);
  validateCellCount(row, format.maxCellCount);
  validateAttendance(row, format);

  const tickKind = tickColumn === undefined ? undefined : classifyTick(row, tickColumn, tickFormat);
  const tickCell = getCell(row, tickColumn ?? NO_COLUMN);
  const disciplineText = getDisciplineText(row, format);
  const startCell = tickKind === 'startTime' ? tickCell : getCell(row, settings.startTimeColumn);
  const times = parseTimeCell(startCell);
  if (format.hasDateTimes) times.start ??= dateCell.time;
  return {
    localDate,
    startTime: times.start,
    discipline: readDiscipline(disciplineText, format),
    durationMin:
      tickKind === 'duration'
        ? validateDuration(findDurationMin(tickCell, tickFormat.durationFormat), tickCell)
        : readDuration(row, format, startCell, times),
    note: readNote(row, settings),
    attire: readAttire(row, disciplineText, settings) ?? null,
  };
}
