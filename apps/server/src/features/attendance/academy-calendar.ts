import { tzOffset } from '@date-fns/tz';
import { createNotFoundError } from '@diario/core/api/errors';
import { toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';
import type { Database } from '../../db/schema';

export interface AcademyCalendar {
  academyId: string;
  disciplines: string[];
  today: LocalDate;
  /** Such as "-180 min". SQL gets this, since PostgreSQL lacks some zone names that devices report. */
  utcOffset: string;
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
  return { academyId, disciplines, today, utcOffset: `${tzOffset(timeZone, now)} min` };
}
