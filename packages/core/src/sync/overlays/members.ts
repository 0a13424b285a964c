import type { Grading } from '../../api/gradings';
import type { Member, MemberBelt } from '../../api/memberships';
import { rosterRoutes } from '../../api/roster';
import type { InputOf, Page } from '../../api/route';
import { getWorldDateRange, type Timestamp } from '../../rules/dates';
import { filterByDiscipline } from '../../rules/disciplines';
import { isWriteTo, type QueuedWrite } from '../queued-write';
import { listQueuedGradings } from './gradings';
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

/** The reply dates no belt, so an existing one is replaced only when `isLatest`. */
function setBelt(
  member: Member,
  { discipline, belt, degree }: MemberBelt,
  { isLatest = false } = {},
): Member {
  const newBelt = { discipline, belt, degree };
  const [previous] = filterByDiscipline(member.belts, discipline);
  if (!previous) return { ...member, belts: [...member.belts, newBelt] };
  if (!isLatest) return member;
  return { ...member, belts: member.belts.map((item) => (item === previous ? newBelt : item)) };
}

function applyGrading(member: Member, grading: Grading): Member {
  const isLatest = grading.date >= getWorldDateRange(new Date(grading.createdAt)).from;
  return setBelt(member, grading, { isLatest });
}

/** Lays a queued write over the members of `academyId`. An unrelated write returns `page` itself. */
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
  if (isWriteTo(rosterRoutes.saveStartingRank, write)) {
    const { input } = write;
    return updatePerson(page, input.id, (member) => setBelt(member, input));
  }
  return listQueuedGradings(write, academyId).reduce(
    (result, grading) =>
      updatePerson(result, grading.userId, (member) => applyGrading(member, grading)),
    page,
  );
}
