import type { CheckIn } from '../api/check-ins';
import type { OwnMark } from '../api/marks';
import { countDaysBetween, type LocalDate } from './dates';
import { MAX_BACKDATE_DAYS, MAX_CHECK_INS_PER_DAY } from './limits';
import { getMinutesSinceStart, type ScheduledClass } from './timetable';

/** The class in progress, else the one whose start or end is closest to `now`. */
export function findNearestClass<Class extends ScheduledClass>(
  classes: readonly Class[],
  now: Date,
  timeZone: string,
): Class | undefined {
  function getDistanceMin(scheduledClass: Class): number {
    const sinceStartMin = getMinutesSinceStart(scheduledClass, now, timeZone);
    return Math.max(0, -sinceStartMin, sinceStartMin - scheduledClass.durationMin + 1);
  }
  return [...classes].sort((first, second) => getDistanceMin(first) - getDistanceMin(second))[0];
}

/** The marks for which the diary has no check-in, and can still take one. */
export function listUnloggedMarks(
  marks: readonly OwnMark[],
  checkIns: readonly CheckIn[],
  today: LocalDate,
): OwnMark[] {
  return marks.filter((mark) => {
    const ageInDays = countDaysBetween(mark.localDate, today);
    if (ageInDays < 0 || ageInDays > MAX_BACKDATE_DAYS) return false;
    const sameDate = checkIns.filter(({ localDate }) => localDate === mark.localDate);
    const isLogged = sameDate.some(({ sessionId }) => !sessionId || sessionId === mark.sessionId);
    return !isLogged && sameDate.length < MAX_CHECK_INS_PER_DAY;
  });
}
