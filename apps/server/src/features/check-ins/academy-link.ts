import type { CheckIn } from '@diario/core/api/check-ins';
import { isActiveMember } from '../../access/roles';
import type { Database } from '../../db/schema';

type AcademyLink = Pick<CheckIn, 'academyId' | 'sessionId' | 'visibility'>;

/** A queued check-in can outlive its class or the membership, so a stale link is dropped. */
export async function resolveAcademyLink(db: Database, checkIn: CheckIn): Promise<AcademyLink> {
  const session = checkIn.sessionId
    ? await db
        .selectFrom('sessions')
        .select(['id', 'academyId'])
        .where('id', '=', checkIn.sessionId)
        .executeTakeFirst()
    : undefined;
  const academyId = checkIn.academyId ?? session?.academyId;
  if (!academyId || !(await isActiveMember(db, checkIn.userId, academyId))) {
    return { academyId: null, sessionId: null, visibility: 'private' };
  }
  const sessionId = session?.academyId === academyId ? session.id : null;
  return { academyId, sessionId, visibility: checkIn.visibility };
}
