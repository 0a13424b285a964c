import { parseISO } from 'date-fns/parseISO';
import { addDays, toLocalDate } from './dates';

/** iOS keeps at most 64 scheduled notifications for an app. */
const PLANNED_DAY_COUNT = 60;

interface ReminderConditions {
  /** "HH:mm" in the device's time zone, or null when reminders are off. */
  reminderTime: string | null;
  hasTrainedToday: boolean;
  now: Date;
}

/** One instant per day, because a repeating notification cannot skip a day that has a check-in. */
export function planReminders({ reminderTime, hasTrainedToday, now }: ReminderConditions): Date[] {
  if (!reminderTime) return [];
  const firstDate = addDays(toLocalDate(now), hasTrainedToday ? 1 : 0);
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, index) =>
    parseISO(`${addDays(firstDate, index)}T${reminderTime}`),
  ).filter((instant) => instant > now);
}
