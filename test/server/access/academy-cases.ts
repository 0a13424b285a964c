import { buildAcademyInput, buildSessionInput } from '../../support/academies';
import { buildMarkInput } from '../../support/attendance';
import { buildGradingInput, TODAY } from '../../support/inputs';
import {
  allowOnly,
  assignOutcome,
  AUTHOR_OR_STAFF,
  MEMBERS,
  MEMBERS_ONLY,
  OWNER_ONLY,
  SIGNED_IN,
  STAFF,
  STAFF_ONLY,
} from './support/outcomes';

const NEW_ID = crypto.randomUUID();
const RANK = { discipline: 'Jiu-Jitsu', belt: 'Azul', degree: 1 };

/** For a request that names the other academy with a row of this one. */
function refuseOtherOwner(status) {
  return allowOnly([], 403, { otherOwner: status });
}

export function listAcademyCases({ academy: { id, inviteCode }, actors, rosterEntry }) {
  const { author, pending, removed, instructor } = actors;
  return [
    ['POST /academies', SIGNED_IN, buildAcademyInput()],
    ['POST /academies', allowOnly(['owner'], 409), buildAcademyInput({ id })],
    ['GET /academies', SIGNED_IN, { q: 'exemplo' }],
    ['GET /invites/:inviteCode', SIGNED_IN, { inviteCode }],
    ['PATCH /academies/:id', OWNER_ONLY, { id, city: 'Santos' }],
    ['POST /academies/:id/invite-code', OWNER_ONLY, { id }],
    ['POST /academies/:id/transfer', OWNER_ONLY, { id, userId: author.id }],
    ['DELETE /academies/:id', OWNER_ONLY, { id }],
    ['POST /memberships', SIGNED_IN, { id: NEW_ID, academyId: id }],
    ['POST /memberships', SIGNED_IN, { id: NEW_ID, inviteCode }],
    ['GET /memberships', SIGNED_IN],
    ['GET /memberships', MEMBERS_ONLY, { academyId: id }],
    ['PATCH /memberships/:id', STAFF_ONLY, { id: pending.membershipId, status: 'active' }],
    ['PATCH /memberships/:id', OWNER_ONLY, { id: author.membershipId, role: 'instructor' }],
    ['PATCH /memberships/:id', OWNER_ONLY, { id: instructor.membershipId, role: 'owner' }],
    ['PATCH /memberships/:id', AUTHOR_OR_STAFF, { id: author.membershipId, status: 'removed' }],
    ['POST /memberships/approvals', STAFF_ONLY, { academyId: id, ids: [pending.membershipId] }],
    ['GET /avatars/:userId', MEMBERS_ONLY, { userId: author.id }],
    ['GET /avatars/:userId', allowOnly(['pending', ...STAFF]), { userId: pending.id }],
    ['GET /avatars/:userId', allowOnly(['removed']), { userId: removed.id }],
    ['GET /avatars/:userId', STAFF_ONLY, { userId: rosterEntry.id }],
  ];
}

export function listTimetableCases({ session: { id, academyId } }) {
  const batch = buildSessionInput(academyId, { weekdays: [1], ids: [NEW_ID] });
  return [
    ['GET /sessions', SIGNED_IN],
    ['GET /sessions', MEMBERS_ONLY, { academyId }],
    ['POST /sessions', STAFF_ONLY, buildSessionInput(academyId)],
    ['POST /sessions/batch', STAFF_ONLY, batch],
    ['PATCH /sessions/:id', STAFF_ONLY, { id, startTime: '07:00' }],
    ['DELETE /sessions/:id', STAFF_ONLY, { id }],
    ['PUT /sessions/:id/cancellations/:date', STAFF_ONLY, { id, date: TODAY }],
    ['DELETE /sessions/:id/cancellations/:date', STAFF_ONLY, { id, date: TODAY }],
  ];
}

export function listStaffCases({ actors, session, confirmedGrading, rosterEntry }) {
  const { academyId, id: sessionId } = session;
  const userId = actors.author.id;
  const range = { academyId, from: '2026-02-11', to: TODAY };
  const entry = { academyId, id: rosterEntry.id };
  const batch = { ...RANK, academyId, date: TODAY, items: [{ ...RANK, id: NEW_ID, userId }] };
  const allowGraders = (names) => allowOnly(names, 404, assignOutcome(MEMBERS, 403));
  return [
    ['GET /attendance', STAFF_ONLY, range],
    ['GET /attendance/summary', STAFF_ONLY, range],
    ['GET /attendance/entries', STAFF_ONLY, { ...range, userId }],
    ['GET /attendance/spreadsheet', STAFF_ONLY, range],
    ['GET /marks', STAFF_ONLY, { academyId, localDate: TODAY }],
    ['GET /marks/own', SIGNED_IN],
    ['POST /marks', STAFF_ONLY, buildMarkInput(session, actors.student)],
    ['DELETE /marks', STAFF_ONLY, { sessionId, localDate: TODAY, userId }],
    ['GET /class-progress', STAFF_ONLY, { academyId }],
    ['GET /class-progress/own', SIGNED_IN],
    ['PUT /belt-requirements', STAFF_ONLY, { ...RANK, academyId, classCount: 80 }],
    ['GET /gradings', STAFF_ONLY, { academyId, userId }],
    ['POST /gradings', STAFF_ONLY, buildGradingInput({ academyId, userId: rosterEntry.id })],
    [
      'POST /gradings',
      allowOnly(['student', ...STAFF]),
      buildGradingInput({ academyId, userId: actors.student.id }),
    ],
    ['POST /gradings/batch', STAFF_ONLY, batch],
    ['PATCH /gradings/:id', allowGraders(STAFF), { id: confirmedGrading.id, degree: 2 }],
    ['DELETE /gradings/:id', allowGraders(['author', ...STAFF]), { id: confirmedGrading.id }],
    ['GET /roster', STAFF_ONLY, { academyId }],
    ['POST /roster', STAFF_ONLY, { academyId, id: NEW_ID, displayName: 'Lia' }],
    ['PATCH /roster/:id', STAFF_ONLY, { ...entry, displayName: 'Lia' }],
    [
      'PATCH /roster/:id',
      allowOnly([], 403, assignOutcome(STAFF, 404)),
      { academyId, id: userId, displayName: 'Lia' },
    ],
    ['PUT /roster/:id/starting-rank', STAFF_ONLY, { ...entry, ...RANK }],
    ['POST /roster/:id/merge', STAFF_ONLY, { ...entry, userId }],
  ];
}

export function listCrossAcademyCases({
  actors,
  otherAcademy,
  session,
  rosterEntry,
  announcement,
}) {
  const academyId = otherAcademy.id;
  const userId = actors.author.id;
  const entry = { academyId, id: rosterEntry.id, displayName: 'Lia' };
  const post = { id: NEW_ID, academyId, kind: 'announcement', text: 'Oss' };
  const batch = { ...RANK, academyId, date: TODAY, items: [{ ...RANK, id: NEW_ID, userId }] };
  return [
    ['POST /sessions', refuseOtherOwner(409), buildSessionInput(academyId, { id: session.id })],
    [
      'POST /marks',
      refuseOtherOwner(404),
      { ...buildMarkInput(session, actors.author), academyId },
    ],
    ['POST /gradings/batch', refuseOtherOwner(403), batch],
    ['POST /roster', refuseOtherOwner(409), entry],
    ['POST /roster', refuseOtherOwner(409), { ...entry, id: userId }],
    ['PATCH /roster/:id', refuseOtherOwner(404), entry],
    ['POST /posts', refuseOtherOwner(409), { ...post, id: announcement.id }],
    ['POST /posts', refuseOtherOwner(422), { ...post, kind: 'praise', targetUserId: userId }],
  ];
}
