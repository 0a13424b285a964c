import type { ScheduledClass } from '@diario/core/rules/timetable';

export const ROLL_CALL_PATH = '/painel/chamada';

/** The route parameters that name one class on one date. */
export function toClassParams({ id, localDate }: ScheduledClass) {
  return { sessionId: id, localDate };
}
