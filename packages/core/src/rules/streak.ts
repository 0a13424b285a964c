import { addDays, listWeekDates, type LocalDate } from './dates';

export function collectTrainedDates(checkIns: Iterable<{ localDate: LocalDate }>): Set<LocalDate> {
  return new Set(Array.from(checkIns, (checkIn) => checkIn.localDate));
}

/** Consecutive trained dates that end today, or yesterday while today has no check-in. */
export function countStreakDays(trainedDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  const lastDate = trainedDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (trainedDates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Trained dates from Monday to Sunday of the week that contains `date`. */
export function countTrainedDaysInWeek(
  trainedDates: ReadonlySet<LocalDate>,
  date: LocalDate,
): number {
  return listWeekDates(date).filter((weekDate) => trainedDates.has(weekDate)).length;
}
