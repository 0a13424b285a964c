import { createRuleError } from '../api/errors';
import { DAY_MS, HOUR_MS } from './clock';
import { countDaysBetween, getWorldDateRange, type LocalDate, type Timestamp } from './dates';
import { MAX_BACKDATE_DAYS, MAX_CHECK_INS_PER_DAY } from './limits';

// From the start of the oldest allowed date to the end of today, across a daylight saving change.
const MAX_AGE_MS = (MAX_BACKDATE_DAYS + 1) * DAY_MS + HOUR_MS;

const MESSAGES = {
  daily_limit: `Esse dia já tem ${MAX_CHECK_INS_PER_DAY} check-ins, que é o limite. Escolha outra data.`,
  in_future: 'O treino não pode estar no futuro. Confira a data e o relógio do aparelho.',
  too_old: `Só dá para registrar treinos de até ${MAX_BACKDATE_DAYS} dias atrás.`,
  date_mismatch: 'A data não combina com o horário do treino. Confira o relógio do aparelho.',
};

function createDateError(code: keyof typeof MESSAGES) {
  return createRuleError(code, MESSAGES[code], 'localDate');
}

/** `otherCount` is the number of check-ins on that date, excluding the one being saved. */
export function assertBelowDailyLimit(otherCount: number): void {
  if (otherCount >= MAX_CHECK_INS_PER_DAY) throw createDateError('daily_limit');
}

/** The device's date check, in local dates. */
export function assertWithinBackdateWindow(localDate: LocalDate, today: LocalDate): void {
  if (localDate > today) throw createDateError('in_future');
  if (countDaysBetween(localDate, today) > MAX_BACKDATE_DAYS) throw createDateError('too_old');
}

interface CheckInTimes {
  occurredAt: Timestamp;
  localDate: LocalDate;
  recordedAt?: Timestamp;
}

/**
 * The server's date check. Age counts from `recordedAt`, so time spent in the queue is ignored.
 * Returns `occurredAt`, moved back by as much as the device's clock is ahead of `now`.
 */
export function resolveOccurredAt(
  times: CheckInTimes,
  now: Date,
  { maxAgeMs = MAX_AGE_MS } = {},
): Timestamp {
  const recordedMs = times.recordedAt ? Date.parse(times.recordedAt) : now.getTime();
  const ageMs = recordedMs - Date.parse(times.occurredAt);
  if (ageMs < 0 || times.localDate > getWorldDateRange(now).to) throw createDateError('in_future');
  if (ageMs > maxAgeMs) throw createDateError('too_old');

  const occurredAt = new Date(Math.min(recordedMs, now.getTime()) - ageMs);
  const { from, to } = getWorldDateRange(occurredAt);
  if (times.localDate < from || times.localDate > to) throw createDateError('date_mismatch');
  return occurredAt.toISOString();
}
