import type { CheckIn } from '@diario/core/api/check-ins';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';

/** What a check-in's rules need from other rows. */
export interface RelatedData {
  /** The user's other check-ins on the same date. */
  sameDateCount: number;
  /** Null when the check-in names no class, or one that does not exist. */
  sessionAcademyId: string | null;
}

export async function readRelatedData(db: Database, checkIn: CheckIn): Promise<RelatedData> {
  const { id, userId, localDate, sessionId } = checkIn;
  const { rows } = await sql<RelatedData>`
    select count(*) as "sameDateCount",
      (select "academyId" from sessions where id = ${sessionId}) as "sessionAcademyId"
    from checkins
    where "userId" = ${userId} and "localDate" = ${localDate} and id <> ${id}`.execute(db);
  return rows[0] as RelatedData;
}
