import { UserFacingError } from '../../api/errors';
import type { DurationUnit } from '../../api/imports';
import { MINUTES_PER_DAY } from '../clock';
import { formatDuration } from '../format';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../limits';
import { findNumber, normalizeCell, quoteCell } from './cell-text';
import { hasMajority } from './majority';

export interface DurationFormat {
  /** The unit of bare numbers. */
  unit: DurationUnit;
  /** The column has a value such as "45:00", which can only be minutes and seconds. */
  hasMinuteClocks?: boolean;
  /** Every fraction in the column is ,15, ,30 or ,45, so in hours it counts minutes. */
  hasDecimalClocks?: boolean;
  /** Most numbers in the column are like 0,0625, which is how a spreadsheet stores 1:30. */
  hasDayFractions?: boolean;
}

const MAX_TYPICAL_HOURS = 3;
const MIN_TYPICAL_SECONDS = 1_200;
const MAX_TYPICAL_DAYS = MAX_TYPICAL_HOURS / 24;

const TITLE_UNITS: [DurationUnit, RegExp][] = [
  ['minutes', /\b(min|mins|minutos|minutes)\b/],
  ['seconds', /\b(s|seg|secs?|segundos|seconds)\b/],
  ['hours', /\b(h|hs|hrs?|horas?|hours?)\b/],
];

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
const HOUR_UNIT = '(?:h|hs|hrs?|horas?|hours?)';
const NUMBER_OF_HOURS = new RegExp(`^${NUMBER}${HOUR_UNIT}?$`);
const GROUPED_NUMBER = /^\d{1,2}\.\d{3}(\.\d+)?$/;
/** A spreadsheet stores 1,30 as 1.3, unless a unit follows it. */
const DECIMAL_CLOCK = /^\d+(\.(0+|15|30|45|3$))?[a-z]*$/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(h|hs|hrs?)?$/;
const NUMBERS_WITH_UNITS = new RegExp(
  `^(?:pt)?(?:${NUMBER}${HOUR_UNIT}(?:e|and)?)?` +
    `(?:${NUMBER}(?:m|mins?|minutos?|minutes?|['’]|$))?` +
    `(?:${NUMBER}(?:s|seg|secs?|segundos?|seconds?))?$`,
);

function normalizeDuration(cell: string): string {
  const text = normalizeCell(cell)
    .replace(/ ?([a-z]+)\.? ?/g, '$1')
    .replaceAll(',', '.');
  return GROUPED_NUMBER.test(text) ? text : String(findNumber(text) ?? text);
}

/** Bare numbers are minutes, unless the title names a unit or the values fit only another one. */
function detectUnit(normalizedTitle: string, numbers: readonly number[]): DurationUnit {
  const titleUnit = TITLE_UNITS.find(([, pattern]) => pattern.test(normalizedTitle));
  if (titleUnit) return titleUnit[0];
  if (hasMajority(numbers, (value) => value >= MIN_TYPICAL_SECONDS)) return 'seconds';
  const isHours =
    hasMajority(numbers, (value) => value <= MAX_TYPICAL_HOURS) &&
    numbers.every((value) => value * 60 <= MAX_DURATION_MIN);
  return isHours ? 'hours' : 'minutes';
}

export function detectDurationFormat(
  normalizedTitle: string,
  cells: readonly string[],
): DurationFormat {
  const textsByCell = new Map([...new Set(cells)].map((cell) => [cell, normalizeDuration(cell)]));
  const texts = [...textsByCell.values()];
  const numbers = cells
    .map((cell) => textsByCell.get(cell) ?? '')
    .filter((text) => BARE_NUMBER.test(text) && !GROUPED_NUMBER.test(text))
    .map(Number)
    .filter((value) => value > 0);
  return {
    unit: detectUnit(normalizedTitle, numbers),
    hasMinuteClocks: texts.some((text) => /^(2[4-9]|[3-9]\d):\d\d$/.test(text)),
    hasDecimalClocks: texts.every(
      (text) => DECIMAL_CLOCK.test(text) || !NUMBER_OF_HOURS.test(text),
    ),
    hasDayFractions: hasMajority(numbers, (value) => value <= MAX_TYPICAL_DAYS),
  };
}

function convertHours(hours: number, { hasDecimalClocks }: DurationFormat): number {
  return hasDecimalClocks ? Math.trunc(hours) * 60 + (hours % 1) * 100 : hours * 60;
}

function convertNumber(value: number, format: DurationFormat): number {
  if (format.hasDayFractions && value < 1) return value * MINUTES_PER_DAY;
  if (format.unit === 'hours') return convertHours(value, format);
  return format.unit === 'seconds' ? value / 60 : value;
}

function convertClock(match: RegExpExecArray, { hasMinuteClocks }: DurationFormat): number {
  const [, first, second, third, hourSuffix] = match;
  const isMinuteClock =
    hasMinuteClocks && !third && !hourSuffix && Number(first) >= MIN_DURATION_MIN;
  if (isMinuteClock) return Number(first) + Number(second) / 60;
  return Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
}

/** Undefined for text that is no duration, or is an ambiguous one such as "5.400" minutes. */
export function findDurationMin(cell: string, format: DurationFormat): number | undefined {
  const text = normalizeDuration(cell);
  if (GROUPED_NUMBER.test(text) && format.unit !== 'hours') {
    const minutesIfSeconds = Number(text.replace('.', '')) / 60;
    if (format.unit === 'seconds') return minutesIfSeconds;
    if (minutesIfSeconds <= MAX_DURATION_MIN) return undefined;
  }
  if (BARE_NUMBER.test(text)) return convertNumber(Number(text), format);
  const clock = CLOCK.exec(text);
  if (clock) return convertClock(clock, format);
  const parts = text ? NUMBERS_WITH_UNITS.exec(text) : null;
  if (!parts) return undefined;
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return convertHours(Number(hours), format) + Number(minutes) + Number(seconds) / 60;
}

/** Returns whole minutes, or throws a `UserFacingError` that quotes `sourceText`. */
export function validateDuration(exactMin: number | undefined, sourceText: string): number {
  const subject = `A duração ${quoteCell(sourceText)}`;
  const formatHint = 'Escreva com a unidade, como 1h30 ou 90 min.';
  if (exactMin === undefined) throw new UserFacingError(`${subject} não está clara. ${formatHint}`);
  const durationMin = Math.round(exactMin);
  if (durationMin >= MIN_DURATION_MIN && durationMin <= MAX_DURATION_MIN) return durationMin;
  const range = `${formatDuration(MIN_DURATION_MIN)} a ${formatDuration(MAX_DURATION_MIN)}`;
  throw new UserFacingError(`${subject} está fora do limite de ${range}. ${formatHint}`);
}
