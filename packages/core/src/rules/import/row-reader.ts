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
import { countTicks, isAffirmativeCell, isRestCell } from './tick-cells';
import { classifyTick, type TickFormat } from './tick-columns';
import { findColumnTime, findTimeRange, type TimeOfDay } from './time-cells';

const DITTO_OR_TOTAL = /^(idem|["”〃]|''|(sub)?total( d[ao] \S+)?)$/i;

export interface RowFormat {
  settings: SheetSettings;
  durationFormat: DurationFormat;
  /** Holds the whole hours of a duration whose minutes are in `durationColumn`. */
  hoursColumn: number;
  tickFormat: TickFormat;
  /** False when every date is at midnight, which is how programs write a date with no time. */
  hasDateTimes: boolean;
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

/** Undefined for a row that gives no start or no end. */
function readElapsedMin(
  row: ClassRow,
  { endTimeColumn }: SheetSettings,
  startCell: string,
  startTime?: TimeOfDay,
): number | undefined {
  const endCell = getCell(row, endTimeColumn);
  const endTime = findColumnTime(endCell) ?? findTimeRange(startCell)?.end ?? row.dateCell.endTime;
  if (startTime && endTime)
    return (endTime.minuteOfDay - startTime.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  if (isBlankCell(startCell) || isBlankCell(endCell)) return;
  throw new UserFacingError(
    `O horário ${quoteCell(startTime ? endCell : startCell)} não está claro. Escreva como 19:30.`,
  );
}

function readDuration(
  row: ClassRow,
  format: RowFormat,
  startCell: string,
  startTime?: TimeOfDay,
): number {
  const { settings } = format;
  const shareCount = settings.isDurationTotal ? row.classCount : 1;
  const text = getDurationText(row, format);
  if (!isBlankCell(text)) {
    const totalMin = findDurationMin(text, format.durationFormat);
    return validateDuration(totalMin && totalMin / shareCount, text);
  }

  const elapsedMin = readElapsedMin(row, settings, startCell, startTime);
  if (elapsedMin === undefined) return DEFAULT_DURATION_MIN;
  const endCell = getCell(row, settings.endTimeColumn);
  return validateDuration(
    elapsedMin / shareCount,
    endCell ? `até ${endCell}` : startCell || row.dateCell.text,
  );
}

/** With no duration and no mark, a note such as "Feriado" may explain a day off. */
function validateAttendance(row: ClassRow, format: RowFormat, note: string | null): void {
  if (!note || !isRestCell(note)) return;
  const isMarked =
    row.tickColumn !== undefined || countTicks(getCell(row, format.settings.filterColumn));
  if (isMarked || !isBlankCell(getDurationText(row, format))) return;
  throw new UserFacingError(
    `A anotação ${quoteCell(note)} sugere um dia sem treino. Se houve treino, informe a duração ou mude a anotação.`,
  );
}

function readNote(row: SheetRow, { noteColumn, extraNoteColumn }: SheetSettings): string | null {
  const cells = row.cells.filter(
    (cell, index) => cell && (index === noteColumn || index === extraNoteColumn),
  );
  return validateText('A anotação', cells.join('\n'), MAX_LENGTH.checkInNote) || null;
}

/** A row's attire does not apply to its classes in other disciplines. */
function readAttire(row: ClassRow, { attireColumn }: SheetSettings) {
  const rowAttire = findAttire(getCell(row, attireColumn));
  const namedAttire = findAttire(row.disciplineText);
  if (row.tickColumn === undefined && row.classCount === 1) return rowAttire ?? namedAttire;
  const isJiuJitsu = !row.disciplineText || findKnownDiscipline(row.disciplineText) === 'Jiu-Jitsu';
  return isJiuJitsu ? (namedAttire ?? rowAttire) : undefined;
}

/** Throws a `UserFacingError` for the first cell that cannot be read. */
export function readRowValues(row: ClassRow, format: RowFormat): RowValues {
  const { settings, tickFormat } = format;
  const { dateCell, tickColumn } = row;
  const localDate = resolveDate(dateCell, settings.dateOrder);
  validateCellCount(row, format.maxCellCount);
  const note = readNote(row, settings);
  validateAttendance(row, format, note);

  const tickKind = tickColumn === undefined ? undefined : classifyTick(row, tickColumn, tickFormat);
  const tickCell = getCell(row, tickColumn ?? NO_COLUMN);
  const startCell = tickKind === 'startTime' ? tickCell : getCell(row, settings.startTimeColumn);
  const startTime = findColumnTime(startCell) ?? (format.hasDateTimes ? dateCell.time : undefined);
  return {
    localDate,
    startTime,
    discipline: readDiscipline(row.disciplineText, format),
    durationMin:
      tickKind === 'duration'
        ? validateDuration(findDurationMin(tickCell, tickFormat.durationFormat), tickCell)
        : readDuration(row, format, startCell, startTime),
    note,
    attire: readAttire(row, settings) ?? null,
  };
}
