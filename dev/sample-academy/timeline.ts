import type { Clock } from '@diario/core/rules/clock';
import { addDays, toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';

export const TIME_ZONE = 'America/Sao_Paulo';
const UTC_OFFSET = '-03:00';

export function toInstant(date: LocalDate, timeOfDay: string): Date {
  return new Date(`${date}T${timeOfDay}:00${UTC_OFFSET}`);
}

/** Runs tasks in chronological order, with `clock` set to each task's time. */
export class Timeline {
  readonly clock: Clock = { now: () => this.currentTime };
  private currentTime: Date;
  private readonly tasks: { time: Date; run: () => Promise<unknown> }[] = [];

  /** The clock starts `dayCount` days before `endTime`. */
  constructor(
    readonly endTime: Date,
    readonly dayCount: number,
  ) {
    this.currentTime = toInstant(this.getDate(dayCount), '06:00');
  }

  getDate(daysAgo: number): LocalDate {
    return addDays(toLocalDateInZone(this.endTime, TIME_ZONE), -daysAgo);
  }

  /** Ignores a task whose `time` is after `endTime`. */
  scheduleAtTime(time: Date, run: () => Promise<unknown>): void {
    if (time <= this.endTime) this.tasks.push({ time, run });
  }

  scheduleOnDay(daysAgo: number, run: () => Promise<unknown>): void {
    this.scheduleAtTime(toInstant(this.getDate(daysAgo), '21:45'), run);
  }

  async runTasks(): Promise<void> {
    this.tasks.sort((first, second) => first.time.getTime() - second.time.getTime());
    for (const { time, run } of this.tasks) {
      this.currentTime = time;
      await run();
    }
  }
}
