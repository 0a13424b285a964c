import { createNotFoundError } from '@diario/core/api/errors';
import { toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';
import type { Database } from '../../db/schema';

export interface AcademyCalendar {
  academyId: string;
  disciplines: string[];
  today: LocalDate;
  /** Such as "-03:00". SQL gets this, since PostgreSQL lacks some zone names that devices report. */
  utcOffset: string;
}

function getUtcOffset(instant: Date, timeZone: string): string {
  const text = instant.toLocaleDateString('en', { timeZone, timeZoneName: 'longOffset' });
  return text.split('GMT')[1] || '+00:00';
}

export async function getAcademyCalendar(
  { db, now }: { db: Database; now: Date },
  academyId: string,
): Promise<AcademyCalendar> {
  const { disciplines, timeZone } = await db
    .selectFrom('academies')
    .select(['disciplines', 'timeZone'])
    .where('id', '=', academyId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  const today = toLocalDateInZone(now, timeZone);
  return { academyId, disciplines, today, utcOffset: getUtcOffset(now, timeZone) };
}
