import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { lightFormat } from 'date-fns/lightFormat';
import { createRuleError } from '../api/errors';
import { DAY_MS, HOUR_MS } from './clock';

/** A `YYYY-MM-DD` calendar date. It sorts as text and belongs to no time zone. */
export type LocalDate = string;

/** An instant in UTC, as `Date.toISOString` writes it. It sorts as text. */
export type Timestamp = string;

/** For requests that name no time zone. */
export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.
function toUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const epochMs = /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(epochMs) && toUtcDate(epochMs) === text;
}

/** The date of `instant` in this device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

const dateFormatsByZone = new Map<string, Intl.DateTimeFormat>();

export function toLocalDateInZone(instant: Date, timeZone: string): LocalDate {
  // Zone names ignore case, so their spellings would otherwise grow the cache without bound.
  const cacheKey = timeZone.toLowerCase();
  const dateFormat =
    dateFormatsByZone.get(cacheKey) ??
    new Intl.DateTimeFormat('pt-BR', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    });
  dateFormatsByZone.set(cacheKey, dateFormat);
  return dateFormat.format(instant).split('/').reverse().join('-');
}

/** The dates in force at `instant`, from UTC-12 to UTC+14. */
export function getWorldDateRange(instant: Date): DateRange {
  const epochMs = instant.getTime();
  return { from: toUtcDate(epochMs - 12 * HOUR_MS), to: toUtcDate(epochMs + 14 * HOUR_MS) };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Days since 1970. In a loop over many dates it is far cheaper than `addDays`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Whole months. Noon avoids the midnights that daylight saving skips. */
export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return differenceInMonths(parseISO(`${to}T12`), parseISO(`${from}T12`));
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

/** A device's timestamp, or `now` when it is absent or the device's clock is ahead. */
export function clampToNow(timestamp: Timestamp | undefined, now: Timestamp): Timestamp {
  return timestamp !== undefined && timestamp < now ? timestamp : now;
}

/** Every date of the month that contains `date`. */
export function listMonthDates(date: LocalDate): LocalDate[] {
  const month = date.slice(0, 7);
  const dates = Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index));
  return dates.filter((candidate) => candidate.startsWith(month));
}

export function assertNotInFuture(date: LocalDate, today: LocalDate, field: string): void {
  if (date > today) throw createRuleError('in_future', 'A data não pode estar no futuro.', field);
}
