import type { CheckIn } from '../../api/check-ins';
import { UserFacingError } from '../../api/errors';
import { isWithinLength } from '../../api/fields';
import type { ImportedCheckIn, SheetSettings } from '../../api/imports';
import { MINUTES_PER_DAY } from '../clock';
import { formatNumber } from '../format';
import { DEFAULT_DURATION_MIN, MAX_LENGTH } from '../limits';
import { isBlankCell, quoteCell } from './cell-text';
import { resolveDate, type DateCell } from './date-cells';
import { findDurationMin, validateDuration, type DurationFormat } from './duration-cells';
import { findAttire, findKnownDiscipline } from './name-cells';
import { getCell, type SheetRow } from './table';
import { isAffirmativeCell } from './tick-cells';
import { classifyTick, getTitleDiscipline, type Tick, type TickFormat } from './tick-columns';
import { findTimeOfDay, findTimeRange, type TimeOfDay } from './time-cells';

export interface RowFormat {
  settings: SheetSettings;
  durationFormat: DurationFormat;
  tickFormat: TickFormat;
  /** False when every date is at midnight, which is how programs write a date with no time. */
  hasDateTimes: boolean;
  defaultDiscipline?: string;
  /** Set for a CSV whose rows should be no wider than this. */
  maxCellCount?: number;
}

/** The source of one check-in: a row or, in a sheet of tick columns, one mark of a row. */
export interface ClassRow extends SheetRow {
  dateCell: DateCell;
  tick?: Tick;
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
  if (!isBlankCell(name) && !isAffirmativeCell(name))
    return validateText('A modalidade', name, MAX_LENGTH.name);
  if (defaultDiscipline) return defaultDiscipline;
  throw new UserFacingError('Falta a modalidade. Escolha uma para as linhas que não a informam.');
}

function readDuration(
  row: ClassRow,
  format: RowFormat,
  startCell: string,
  startTime?: TimeOfDay,
): number {
  const { durationColumn, endTimeColumn, isDurationTotal } = format.settings;
  const shareCount = (isDurationTotal && row.tick?.classCount) || 1;
  const cell = getCell(row, durationColumn);
  if (!isBlankCell(cell)) {
    const totalMin = findDurationMin(cell, format.durationFormat);
    return validateDuration(totalMin && totalMin / shareCount, cell);
  }

  const endCell = getCell(row, endTimeColumn);
  const endTime = findTimeOfDay(endCell) ?? findTimeRange(startCell)?.end;
  if (!startTime || !endTime) return DEFAULT_DURATION_MIN;
  const elapsedMin =
    (endTime.minuteOfDay - startTime.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return validateDuration(elapsedMin / shareCount, endCell ? `até ${endCell}` : startCell);
}

function readNote(row: SheetRow, { noteColumn, extraNoteColumn }: SheetSettings): string | null {
  const cells = row.cells.filter(
    (cell, index) => cell && (index === noteColumn || index === extraNoteColumn),
  );
  return validateText('A anotação', cells.join('\n'), MAX_LENGTH.checkInNote) || null;
}

/** A row's attire does not apply to its marks in other disciplines. */
function readAttire(row: ClassRow, disciplineCell: string, { attireColumn }: SheetSettings) {
  const rowAttire = findAttire(getCell(row, attireColumn));
  if (!row.tick) return rowAttire ?? findAttire(disciplineCell);
  const isJiuJitsu = findKnownDiscipline(disciplineCell) === 'Jiu-Jitsu';
  return isJiuJitsu ? (findAttire(disciplineCell) ?? rowAttire) : undefined;
}

/** Throws a `UserFacingError` for the first cell that cannot be read. */
export function readRowValues(row: ClassRow, format: RowFormat): RowValues {
  const { settings, tickFormat } = format;
  const { dateCell, tick } = row;
  const localDate = resolveDate(dateCell, settings.dateOrder);
  validateCellCount(row, format.maxCellCount);

  const tickKind = tick && classifyTick(row, tick.column, tickFormat);
  const tickCell = tick ? getCell(row, tick.column) : '';
  const disciplineCell = tick
    ? getTitleDiscipline(tickFormat.titles[tick.column])
    : getCell(row, settings.disciplineColumn);
  const startCell = tickKind === 'startTime' ? tickCell : getCell(row, settings.startTimeColumn);
  const startTime = findTimeOfDay(startCell) ?? (format.hasDateTimes ? dateCell.time : undefined);
  return {
    localDate,
    startTime,
    discipline: readDiscipline(disciplineCell, format),
    durationMin:
      tickKind === 'duration'
        ? validateDuration(findDurationMin(tickCell, tickFormat.durationFormat), tickCell)
        : readDuration(row, format, startCell, startTime),
    note: readNote(row, settings),
    attire: readAttire(row, disciplineCell, settings) ?? null,
  };
}
