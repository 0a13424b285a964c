import { UserFacingError } from '../../api/errors';
import type { DateOrder } from '../../api/imports';
import { DAY_MS } from '../clock';
import { isLocalDate, type LocalDate } from '../dates';
import { findNumber, isBlankCell, normalizeCell, quoteCell, stripNumberFormat } from './cell-text';
import type { SheetRow } from './table';
import { splitTrailingTime, type TimeOfDay } from './time-cells';

const EARLIEST_DATE = '1940-01-01';
export const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 70;

const MONTH_PATTERNS = [
  /^jan(eiro|uary)?$/,
  /^(fev(ereiro)?|feb(ruary)?)$/,
  /^mar(co|ch)?$/,
  /^a[bp]r(il)?$/,
  /^(maio?|may)$/,
  /^jun(ho|e)?$/,
  /^jul(ho|y)?$/,
  /^(ago(sto)?|aug(ust)?)$/,
  /^(set(embro)?|sep(t|tember)?)$/,
  /^(out(ubro)?|oct(ober)?)$/,
  /^nov(embro|ember)?$/,
  /^(dez(embro)?|dec(ember)?)$/,
];
const PORTUGUESE_WEEKDAY =
  /^(seg(unda)?|ter(ca)?|qua(rta)?|qui(nta)?|sex(ta)?|sab(ado)?|dom(ingo)?)$/;
const ENGLISH_WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/;
const CONNECTIVE = /^(feira|de|of|as|at|)$/;
const IGNORED_TOKENS = [CONNECTIVE, PORTUGUESE_WEEKDAY, ENGLISH_WEEKDAY];

/** A cell's date under each order. An order in which it is no valid date is absent. */
export interface DateCell extends Partial<Record<DateOrder, LocalDate>> {
  text: string;
  time?: TimeOfDay;
  lacksYear?: boolean;
  /** Why the cell has no date, where only the rows around it show that. */
  errorMessage?: string;
}

export interface DatedRow extends SheetRow {
  dateCell: DateCell;
}

/** Rewrites 20260105, an Excel serial number and a Unix time in ISO 8601. */
function expandNumericDate(text: string): string {
  if (/^\d{8}$/.test(text)) return text.replace(/(....)(..)(..)/, '$1-$2-$3');
  if (/^1\d{9}(\d{3})?$/.test(text)) return new Date(Number(text.padEnd(13, '0'))).toISOString();
  const serial = stripNumberFormat(text);
  if (!/^[3-5]\d{4}(\.\d+)?$/.test(serial)) return text;
  const elapsedSec = Math.round((Number(serial) * DAY_MS) / 1000);
  return new Date(EXCEL_EPOCH_MS + elapsedSec * 1000).toISOString().replace('Z', '');
}

function splitTokens(text: string): string[] {
  return text
    .replace(/(\d)(st|nd|rd|th|o|°)(?![a-z])/g, '$1')
    .replace(/(\d)([a-z]+)/g, '$1 $2 ')
    .split(/[ ,./()-]+/)
    .filter((token) => !IGNORED_TOKENS.some((pattern) => pattern.test(token)));
}

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1;
  const date = [
    year.length === 2 ? century + year : year,
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isLocalDate(date) && date >= EARLIEST_DATE ? date : undefined;
}

function buildDatesByOrder([first = '', second = '', third = '']: string[]) {
  if (first.length === 4 && Number(first)) {
    const date = buildDate(first, second, third);
    return { dayFirst: date, monthFirst: date };
  }
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const hasMonthName = /[a-z]/.test(first + second);
  if (!hasMonthName) return { dayFirst, monthFirst };
  return { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst };
}

export function parseDateCell(text: string): DateCell {
  const { prefix, time } = splitTrailingTime(normalizeCell(expandNumericDate(text)));
  const tokens = splitTokens(prefix);
  const lacksYear =
    tokens.length === 2 && Object.values(buildDatesByOrder([...tokens, '2000'])).some(Boolean);
  const isDayList = /^\d+(, ?\d+)+$/.test(prefix);
  return {
    text,
    time,
    lacksYear,
    ...(tokens.length === 3 && !isDayList && buildDatesByOrder(tokens)),
  };
}

/** False for a bare number, which is a date only in a column that is known to hold dates. */
export function isDateCell(cell: string): boolean {
  if (!cell || findNumber(cell) !== undefined) return false;
  const { dayFirst, monthFirst } = parseDateCell(cell);
  return Boolean(dayFirst ?? monthFirst);
}

/** True for "5" and "seg 05". */
export function isDayCell(cell: string): boolean {
  const tokens = splitTokens(normalizeCell(stripNumberFormat(cell)));
  return /^(0?[1-9]|[12]\d|3[01])$/.test(tokens.join(' '));
}

export function isWeekday(cell: string): boolean {
  const name = normalizeCell(cell).replace(/[ -]feira$|\.$/, '');
  return PORTUGUESE_WEEKDAY.test(name) || ENGLISH_WEEKDAY.test(name);
}

/** True for "Janeiro", "Março de 2026" and "2026". */
export function isMonthOrYear(cell: string): boolean {
  // Every row's date gets here, and its day rules it out without parsing.
  if (/\b\d\d?\b/.test(cell)) return false;
  const tokens = splitTokens(normalizeCell(cell));
  const patterns = [...MONTH_PATTERNS, /^(19|20)\d\d$/];
  return tokens.length > 0 && tokens.every((token) => patterns.some((name) => name.test(token)));
}

function describeInvalidDate(cell: DateCell, order: DateOrder): string {
  const [pattern, example] =
    order === 'dayFirst' ? ['dia/mês/ano', '25/01/2026'] : ['mês/dia/ano', '01/25/2026'];
  const quoted = quoteCell(cell.text);
  if (isBlankCell(cell.text)) return `Falta a data. Escreva como ${example}.`;
  if (cell.lacksYear) return `A data ${quoted} não tem ano. Escreva como ${example}.`;
  if (cell.dayFirst ?? cell.monthFirst) {
    return `A data ${quoted} não segue a ordem ${pattern} da coluna. Escreva como ${example}.`;
  }
  return `A data ${quoted} não é válida. Confira o dia e escreva como ${example}.`;
}

/** Throws a `UserFacingError` that names the value and the fix. */
export function resolveDate(cell: DateCell, order: DateOrder): LocalDate {
  const date = cell[order];
  if (!date) throw new UserFacingError(cell.errorMessage ?? describeInvalidDate(cell, order));
  return date;
}
