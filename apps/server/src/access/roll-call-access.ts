import { createForbiddenError } from '@diario/core/api/errors';
import { findMembership } from '../features/memberships/queries';
import { resolveStudentId } from '../features/roster/merged-ids';
import { definePolicy } from './define-policy';
import { requireStaff } from './roles';
import { getSession } from './timetable-access';

interface MarkRequest {
  sessionId: string;
  userId: string;
}

/** Grants the class's discipline and the student, who is the member after a roster merge. */
export const allowMarkCreation = definePolicy(
  async ({ academyId, sessionId, userId }: MarkRequest & { academyId: string }, { db, caller }) => {
    requireStaff(caller, academyId);
    const { discipline } = await getSession(db, { id: sessionId, academyId });
    const studentId = await resolveStudentId(db, userId);
    const membership = await findMembership(db, { academyId, userId: studentId });
    // An archived roster entry keeps its history, so a mark queued before archiving is accepted.
    if (membership?.status !== 'active' && !membership?.isRoster) {
      throw createForbiddenError('Essa pessoa não faz parte da academia.');
    }
    return { userId: studentId, discipline };
  },
);

export const allowMarkDeletion = definePolicy(
  async ({ sessionId, userId }: MarkRequest, { db, caller }) => {
    const { academyId } = await getSession(db, { id: sessionId });
    requireStaff(caller, academyId);
    return { userId: await resolveStudentId(db, userId) };
  },
);
