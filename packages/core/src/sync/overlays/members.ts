import type { Member } from '../../api/memberships';
import { rosterRoutes } from '../../api/roster';
import type { InputOf, Page } from '../../api/route';
import type { Timestamp } from '../../rules/dates';
import { isWriteTo, type QueuedWrite } from '../queued-write';
import { addPerson, updatePerson } from './people';

function buildRosterMember(
  input: InputOf<typeof rosterRoutes.create>,
  joinedAt: Timestamp,
): Member {
  return {
    ...input,
    userId: input.id,
    role: 'student',
    status: 'active',
    joinedAt,
    isRoster: true,
    avatarHash: null,
    belts: [],
  };
}

/**
 * Lays a queued write over the members of `academyId`. An unrelated write returns `page` itself.
 * Belts are left to `applyStudentWrite`, since this reply does not say how old they are.
 */
export function applyMemberWrite(
  page: Page<Member>,
  write: QueuedWrite,
  academyId: string,
): Page<Member> {
  if (isWriteTo(rosterRoutes.create, write) && write.input.academyId === academyId) {
    return addPerson(page, buildRosterMember(write.input, write.savedAt));
  }
  if (isWriteTo(rosterRoutes.rename, write)) {
    const { id, displayName } = write.input;
    return updatePerson(page, id, (member) => ({ ...member, displayName }));
  }
  return page;
}
