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
import { findAttire } from './name-cells';
import { getCell, type SheetRow } from './table';
import { findTimeOfDay, findTimeRange, type TimeOfDay } from './time-cells';

export interface RowFormat {
  settings: SheetSettings;
  durationFormat: DurationFormat;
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

function readDiscipline(row: SheetRow, { settings, defaultDiscipline }: RowFormat): string {
  const cell = getCell(row, settings.disciplineColumn).replace(/\s+/g, ' ');
  if (!isBlankCell(cell)) return validateText('A modalidade', cell, MAX_LENGTH.name);
  if (defaultDiscipline) return defaultDiscipline;
  throw new UserFacingError('Falta a modalidade. Escolha uma para as linhas que não a informam.');
}

function readDuration(row: SheetRow, format: RowFormat, startTime?: TimeOfDay): number {
  const cell = getCell(row, format.settings.durationColumn);
  if (!isBlankCell(cell))
    return validateDuration(findDurationMin(cell, format.durationFormat), cell);

  const startCell = getCell(row, format.settings.startTimeColumn);
  const endCell = getCell(row, format.settings.endTimeColumn);
  const endTime = findTimeOfDay(endCell) ?? findTimeRange(startCell)?.end;
  if (!startTime || !endTime) return DEFAULT_DURATION_MIN;
  const elapsedMin =
    (endTime.minuteOfDay - startTime.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return validateDuration(elapsedMin, endCell ? `até ${endCell}` : startCell);
}

function readNote(row: SheetRow, { noteColumn, extraNoteColumn }: SheetSettings): string | null {
  const cells = row.cells.filter(
    (cell, index) => cell && (index === noteColumn || index === extraNoteColumn),
  );
  return validateText('A anotação', cells.join('\n'), MAX_LENGTH.checkInNote) || null;
}

function readAttire(row: SheetRow, { attireColumn, disciplineColumn }: SheetSettings) {
  return (
    findAttire(getCell(row, attireColumn)) ?? findAttire(getCell(row, disciplineColumn)) ?? null
  );
}

/** Throws a `UserFacingError` for the first cell that cannot be read. */
export function readRowValues(row: SheetRow, dateCell: DateCell, format: RowFormat): RowValues {
  const { settings } = format;
  const localDate = resolveDate(dateCell, settings.dateOrder);
  validateCellCount(row, format.maxCellCount);
  const startTime =
    findTimeOfDay(getCell(row, settings.startTimeColumn)) ??
    (format.hasDateTimes ? dateCell.time : undefined);
  return {
    localDate,
    startTime,
    discipline: readDiscipline(row, format),
    durationMin: readDuration(row, format, startTime),
    note: readNote(row, settings),
    attire: readAttire(row, settings),
  };
}
