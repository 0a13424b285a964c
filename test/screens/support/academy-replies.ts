import { randomUUID } from 'node:crypto';
import { buildAcademyInput, buildSessionInput } from '../../support/academies';
import { NOW } from '../../support/inputs';
import { USER_ID } from './render-app';

export const ACADEMY = buildAcademyInput({ inviteCode: 'ACDEFGHJ' });

export function buildMember(displayName, overrides = {}) {
  return {
    id: randomUUID(),
    academyId: ACADEMY.id,
    userId: randomUUID(),
    role: 'student',
    status: 'active',
    joinedAt: NOW,
    isRoster: false,
    displayName,
    avatarHash: null,
    belts: [],
    ...overrides,
  };
}

export function buildSession(overrides = {}) {
  return { date: null, cancelledDates: [], ...buildSessionInput(ACADEMY.id, overrides) };
}

/** `replies` for `renderApp`, for a user who has `role` and `status` in each of `academies`. */
export function buildAcademyReplies({
  role = 'student',
  status = 'active',
  academies = [ACADEMY],
  sessions = [],
  members = [],
} = {}) {
  const memberships = academies.map((academy) =>
    buildMember('Ana Costa', { userId: USER_ID, academyId: academy.id, academy, role, status }),
  );
  return {
    'GET /memberships': ({ academyId }) => ({
      items: academyId ? [memberships[0], ...members] : memberships,
      next: null,
    }),
    'GET /sessions': () => ({ items: sessions, next: null }),
  };
}

export const SESSION = buildSession();

export const STUDENT_REPLIES = buildAcademyReplies({ sessions: [SESSION] });
