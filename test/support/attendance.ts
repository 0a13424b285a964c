import { requireSuccess } from './api-client';
import { buildGradingInput, buildPastCheckInInput, TODAY } from './inputs';

export function buildMarkInput(session, student, localDate = TODAY) {
  return {
    id: crypto.randomUUID(),
    academyId: session.academyId,
    sessionId: session.id,
    localDate,
    userId: student.id,
  };
}

export function addMark(academy, session, student, localDate?) {
  return requireSuccess(academy.owner.post('/marks', buildMarkInput(session, student, localDate)));
}

/** A private check-in linked to `academy`. */
export function addLinkedCheckIn(academy, student, localDate, overrides = {}) {
  const input = buildPastCheckInInput(localDate, { academyId: academy.id, ...overrides });
  return requireSuccess(student.post('/checkins', input));
}

export function addConfirmedGrading(academy, student, overrides = {}) {
  const input = buildGradingInput({ academyId: academy.id, userId: student.id, ...overrides });
  return requireSuccess(academy.owner.post('/gradings', input));
}

/** `startingRank` defaults to a white belt in Jiu-Jitsu for the fields that it omits. */
export async function addRosterEntry(academy, displayName = 'Davi Rocha', startingRank?) {
  const key = { id: crypto.randomUUID(), academyId: academy.id };
  const entry = await requireSuccess(academy.owner.post('/roster', { ...key, displayName }));
  if (!startingRank) return entry;
  const input = { ...key, discipline: 'Jiu-Jitsu', belt: 'Branca', degree: 0, ...startingRank };
  return requireSuccess(academy.owner.put(`/roster/${key.id}/starting-rank`, input));
}

/** The query string of the 30 days that end on `TODAY`, by default. */
export function buildAttendanceQuery(academy, overrides = {}) {
  return new URLSearchParams({
    academyId: academy.id,
    from: '2026-02-11',
    to: TODAY,
    ...overrides,
  });
}

export async function listAttendance(academy, range?) {
  const path = `/attendance?${buildAttendanceQuery(academy, range)}`;
  return (await requireSuccess(academy.owner.get(path))).items;
}

export async function getAttendanceRow(academy, student, range?) {
  return (await listAttendance(academy, range)).find((row) => row.userId === student.id);
}

export async function getStudent(academy, student) {
  const path = `/class-progress?academyId=${academy.id}`;
  const { items } = await requireSuccess(academy.owner.get(path));
  return items.find((row) => row.userId === student.id);
}

export async function getProgress(academy, student, discipline = 'Jiu-Jitsu') {
  const { progress } = await getStudent(academy, student);
  return progress.find((entry) => entry.discipline === discipline);
}
