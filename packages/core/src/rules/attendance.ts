import type { Absence, ClassAttendance } from '../api/attendance';
import { addDays, type DateRange, type LocalDate } from './dates';
import { formatCount, formatDate, formatWeekday } from './format';

/** A student is absent after this many days with no attendance. */
export const ABSENCE_DAY_COUNT = 15;

export type RangePreset = 'last7' | 'last30' | 'last90' | 'thisMonth' | 'lastMonth';

function getMonthToDate(date: LocalDate): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: date };
}

/** `today` and the days before it, `dayCount` in all. */
export function getRecentRange(today: LocalDate, dayCount: number): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'last7':
      return getRecentRange(today, 7);
    case 'last30':
      return getRecentRange(today, 30);
    case 'last90':
      return getRecentRange(today, 90);
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addDays(getMonthToDate(today).from, -1));
  }
}

/** "ausente há 18 dias", or undefined for a student who is not absent. */
export function formatAbsence({ absent, absentDayCount }: Absence): string | undefined {
  if (!absent) return undefined;
  return absentDayCount === null
    ? `ausente há ${ABSENCE_DAY_COUNT} dias ou mais`
    : `ausente há ${formatCount(absentDayCount, 'dia')}`;
}

/** "Quinta" for a weekly class, "14/03/2026" for a one-off class. */
export function formatClassDay({ date, weekday }: ClassAttendance): string {
  return date ? formatDate(date) : formatWeekday(weekday);
}

export function formatAttendanceCount(count: number): string {
  return formatCount(count, 'presença');
}

export function formatRange({ from, to }: DateRange): string {
  return `${formatDate(from)} a ${formatDate(to)}`;
}
