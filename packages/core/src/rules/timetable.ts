import type { Session } from '../api/timetable';
import { MINUTES_PER_DAY } from './clock';
import { countDaysBetween, getWeekday, toLocalDateInZone, type LocalDate } from './dates';
import { formatRelativeDate } from './format';

/** One occurrence of a session. `id` is the session's. */
export interface ScheduledClass extends Session {
  localDate: LocalDate;
  isCancelled: boolean;
}

export function isScheduledOn(session: Pick<Session, 'date' | 'weekday'>, date: LocalDate) {
  return session.date ? session.date === date : session.weekday === getWeekday(date);
}

/** The classes on `localDate` by start time, cancelled ones included. */
export function listClassesOn<Entry extends Session>(
  sessions: readonly Entry[],
  localDate: LocalDate,
): (Entry & ScheduledClass)[] {
  return sessions
    .filter((session) => isScheduledOn(session, localDate))
    .map((session) => ({
      ...session,
      localDate,
      isCancelled: session.cancelledDates.includes(localDate),
    }))
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

function toMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

/** Wall-clock minutes in the academy's `timeZone`. Negative before the class starts. */
export function getMinutesSinceStart(
  { localDate, startTime }: Pick<ScheduledClass, 'localDate' | 'startTime'>,
  now: Date,
  timeZone: string,
): number {
  const dayCount = countDaysBetween(localDate, toLocalDateInZone(now, timeZone));
  const timeOfDay = now.toLocaleTimeString('pt-BR', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
  });
  return dayCount * MINUTES_PER_DAY + toMinuteOfDay(timeOfDay) - toMinuteOfDay(startTime);
}

export function isInProgress(scheduledClass: ScheduledClass, now: Date, timeZone: string): boolean {
  const elapsedMin = getMinutesSinceStart(scheduledClass, now, timeZone);
  return !scheduledClass.isCancelled && elapsedMin >= 0 && elapsedMin < scheduledClass.durationMin;
}

/** "Hoje, 19:30 · Fundamentos", with the discipline for a class that has no level. */
export function formatClassSubtitle(
  { localDate, startTime, level, discipline }: Session & { localDate: LocalDate },
  today: LocalDate,
): string {
  return `${formatRelativeDate(localDate, today)}, ${startTime} · ${level ?? discipline}`;
}
