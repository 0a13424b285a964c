import type { CheckIn } from '@diario/core/api/check-ins';
import { assertBelowDailyLimit, resolveOccurredAt } from '@diario/core/rules/check-in-limits';
import { DAY_MS } from '@diario/core/rules/clock';
import {
  clampToNow,
  countDaysBetween,
  type LocalDate,
  type Timestamp,
} from '@diario/core/rules/dates';
import type { RelatedData } from './related-data';

/** Checks the date window and the daily limit, and returns the `occurredAt` to store. */
export function validateCheckInDate(
  checkIn: CheckIn & { recordedAt?: Timestamp },
  { sameDateCount }: RelatedData,
  now: Date,
): Timestamp {
  const occurredAt = resolveOccurredAt(checkIn, now);
  assertBelowDailyLimit(sameDateCount);
  return occurredAt;
}

/** The check-in's time of day on `localDate`, no later than `latest`. */
export function shiftOccurredAt(
  checkIn: CheckIn,
  localDate: LocalDate,
  latest: Timestamp,
): Timestamp {
  const shiftMs = countDaysBetween(checkIn.localDate, localDate) * DAY_MS;
  return clampToNow(new Date(Date.parse(checkIn.occurredAt) + shiftMs).toISOString(), latest);
}
