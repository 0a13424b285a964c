import { beforeEach, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { addMark, buildMarkInput } from '../support/attendance';
import { TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let academy, owner, session, student;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = academy.owner;
  session = await academy.addSession();
  student = await academy.addMember('Ana Costa');
});

async function listMarks() {
  return (await owner.get(`/marks?academyId=${academy.id}&localDate=${TODAY}`)).body.items;
}

test('two instructors who mark the same student at once leave one mark', async () => {
  const instructor = await academy.addMember('Rafael Lima', 'instructor');
  const responses = await Promise.all(
    [owner, instructor].map((staff) => staff.post('/marks', buildMarkInput(session, student))),
  );
  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect(await listMarks()).toHaveLength(1);
});

test('deleting a mark twice succeeds', async () => {
  await addMark(academy, session, student);
  const path = `/marks?sessionId=${session.id}&localDate=${TODAY}&userId=${student.id}`;
  await owner.delete(path);
  expect((await owner.delete(path)).status).toBe(200);
  expect(await listMarks()).toEqual([]);
});

test('a mark cannot be dated in the future', async () => {
  const { body } = await owner.post('/marks', buildMarkInput(session, student, '2026-03-19'));
  expect(body.code).toBe('in_future');
});

test('a pending member cannot be marked', async () => {
  const applicant = await academy.addMember('Bruno Nunes', 'pending');
  expect((await owner.post('/marks', buildMarkInput(session, applicant))).status).toBe(403);
});

test("a mark cannot name another academy's class", async () => {
  const otherSession = await (await createAcademy(server)).addSession();
  const input = { ...buildMarkInput(otherSession, student), academyId: academy.id };
  expect((await owner.post('/marks', input)).status).toBe(404);
});

test("an id that is another mark's is a conflict", async () => {
  const { id } = await addMark(academy, session, student, '2026-03-05');
  expect((await owner.post('/marks', { ...buildMarkInput(session, student), id })).status).toBe(
    409,
  );
});

test('a queued mark is accepted after its class is deleted', async () => {
  await owner.delete(`/sessions/${session.id}`);
  expect((await owner.post('/marks', buildMarkInput(session, student))).status).toBe(201);
});

test('a student lists only their own marks, with the class', async () => {
  await addMark(academy, session, student);
  await addMark(academy, session, await academy.addMember('Bruno Nunes'));
  const { body } = await student.get('/marks/own');
  expect(body.items).toMatchObject([
    { userId: student.id, localDate: TODAY, startTime: '19:30', durationMin: 90 },
  ]);
});
