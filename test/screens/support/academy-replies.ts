import { buildAcademyInput, buildSessionInput } from '../../support/academies';

export const ACADEMY = buildAcademyInput();

export const SESSION = { ...buildSessionInput(ACADEMY.id), date: null, cancelledDates: [] };

const MEMBERSHIP = { id: crypto.randomUUID(), role: 'student', status: 'active', academy: ACADEMY };

/** The replies that a student of `ACADEMY` gets. */
export const STUDENT_REPLIES = {
  'GET /memberships': () => ({ items: [MEMBERSHIP], next: null }),
  'GET /sessions': () => ({ items: [SESSION], next: null }),
};
