import type { CheckIn } from '@diario/core/api/check-ins';
import { isMember } from '../../access/roles';
import type { Caller } from '../accounts/sign-ins';
import type { RelatedData } from './related-data';

type AcademyLink = Pick<CheckIn, 'academyId' | 'sessionId' | 'visibility'>;

/** A queued check-in can outlive its class or the membership, so a stale link is dropped. */
export function resolveAcademyLink(
  checkIn: CheckIn,
  { sessionAcademyId }: RelatedData,
  caller: Caller,
): AcademyLink {
  const academyId = checkIn.academyId ?? sessionAcademyId;
  if (!academyId || !isMember(caller, academyId)) {
    return { academyId: null, sessionId: null, visibility: 'private' };
  }
  const sessionId = sessionAcademyId === academyId ? checkIn.sessionId : null;
  return { academyId, sessionId, visibility: checkIn.visibility };
}
