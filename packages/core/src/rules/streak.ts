import { addDays, getWeekStart, listWeekDates, toEpochDay, type LocalDate } from './dates';
import { memoizeByIdentity } from './memoize';

export function collectTrainedDates(checkIns: Iterable<{ localDate: LocalDate }>): Set<LocalDate> {
  return new Set(Array.from(checkIns, (checkIn) => checkIn.localDate));
}

/** Memoized, so that the streaks of days and of weeks parse each date once. */
const getTrainedDays = memoizeByIdentity(
  (trainedDates: ReadonlySet<LocalDate>) => new Set([...trainedDates].map(toEpochDay)),
);

/** Consecutive trained dates that end today, or yesterday while today has no check-in. */
export function countStreakDays(trainedDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  const trainedDays = getTrainedDays(trainedDates);
  const lastDay = toEpochDay(today) - (trainedDates.has(today) ? 0 : 1);
  let dayCount = 0;
  while (trainedDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/** Trained dates from Monday to Sunday of the week that contains `date`. */
export function countTrainedDaysInWeek(
  trainedDates: ReadonlySet<LocalDate>,
  date: LocalDate,
): number {
  return listWeekDates(date).filter((weekDate) => trainedDates.has(weekDate)).length;
}

/** The longest run of consecutive trained dates. */
export function countBestStreakDays(trainedDates: ReadonlySet<LocalDate>): number {
  let bestDayCount = 0;
  let dayCount = 0;
  let previousDay = -Infinity;
  for (const day of [...trainedDates].sort().map(toEpochDay)) {
    dayCount = day === previousDay + 1 ? dayCount + 1 : 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
    previousDay = day;
  }
  return bestDayCount;
}

/** Consecutive weeks at `weeklyGoal` that end this week, or last week while this one is short. */
export function countWeeksAtGoal(
  trainedDates: ReadonlySet<LocalDate>,
  weeklyGoal: number,
  today: LocalDate,
): number {
  const sunday = toEpochDay(getWeekStart(today)) + 6;
  const dayCountsByWeeksAgo = new Map<number, number>();
  for (const day of getTrainedDays(trainedDates)) {
    const weeksAgo = Math.floor((sunday - day) / 7);
    dayCountsByWeeksAgo.set(weeksAgo, (dayCountsByWeeksAgo.get(weeksAgo) ?? 0) + 1);
  }
  const isAtGoal = (weeksAgo: number) => (dayCountsByWeeksAgo.get(weeksAgo) ?? 0) >= weeklyGoal;
  let pastWeekCount = 0;
  while (isAtGoal(pastWeekCount + 1)) pastWeekCount += 1;
  return pastWeekCount + Number(isAtGoal(0));
}

/** Trained days in each of the last `weekCount` weeks, ending with the current one. */
export function listWeeklyDayCounts(
  trainedDates: ReadonlySet<LocalDate>,
  today: LocalDate,
  weekCount: number,
): { weekStart: LocalDate; dayCount: number }[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(getWeekStart(today), 7 * (index + 1 - weekCount));
    return { weekStart, dayCount: countTrainedDaysInWeek(trainedDates, weekStart) };
  });
}
