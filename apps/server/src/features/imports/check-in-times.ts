import { tzOffset } from '@date-fns/tz';
import { UserFacingError } from '@diario/core/api/errors';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { clampToNow, toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';
import { formatDate } from '@diario/core/rules/format';
import type { TimeOfDay } from '@diario/core/rules/import/time-cells';

const NOON_MINUTE = 12 * 60;

/** The returned function dates a row. Only a time in UTC can move it to another local date. */
export function createTimeResolver(timeZone: string, isUtc: boolean, now: Date) {
  const today = toLocalDateInZone(now, timeZone);

  function findZoneOffsetMin(wallClockMs: number): number {
    const estimatedMs = wallClockMs - tzOffset(timeZone, new Date(wallClockMs)) * MINUTE_MS;
    return tzOffset(timeZone, new Date(estimatedMs));
  }

  return (writtenDate: LocalDate, time?: TimeOfDay) => {
    const wallClockMs = Date.parse(writtenDate) + (time?.minuteOfDay ?? NOON_MINUTE) * MINUTE_MS;
    const statedOffsetMin = time?.offsetMin ?? (time && isUtc ? 0 : undefined);
    const offsetMin = statedOffsetMin ?? findZoneOffsetMin(wallClockMs);
    const instant = new Date(wallClockMs - offsetMin * MINUTE_MS);
    const localDate = statedOffsetMin === 0 ? toLocalDateInZone(instant, timeZone) : writtenDate;
    if (localDate > today) {
      throw new UserFacingError(
        `A data ${formatDate(localDate)} está no futuro. Confira o dia, o mês e o ano.`,
      );
    }
    return { localDate, occurredAt: clampToNow(instant.toISOString(), now.toISOString()) };
  };
}
