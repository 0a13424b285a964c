import { beforeEach, describe, expect, test } from 'vitest';
import { buildSessionInput, createAcademy } from '../support/academies';
import { pullRows } from '../support/api-client';
import { buildCheckInInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let academy;
let owner;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = academy.owner;
});

async function listSessions() {
  return (await owner.get(`/sessions?academyId=${academy.id}`)).body.items;
}

function buildBatchInput(weekdays, ids = weekdays.map(() => crypto.randomUUID())) {
  return buildSessionInput(academy.id, { weekdays, ids });
}

describe('adding', () => {
  test('a batch makes one session per weekday, even when it is sent twice', async () => {
    const input = buildBatchInput([5, 1, 3]);
    await owner.post('/sessions/batch', input);
    await owner.post('/sessions/batch', input);
    expect((await listSessions()).map((session) => session.weekday)).toEqual([1, 3, 5]);
  });

  test("a batch with another academy's id saves nothing", async () => {
    const foreignSession = await (await createAcademy(server)).addSession();
    const input = buildBatchInput([1, 3], [crypto.randomUUID(), foreignSession.id]);
    expect((await owner.post('/sessions/batch', input)).status).toBe(409);
    expect(await listSessions()).toEqual([]);
  });

  test('a one-off class takes the weekday of its date', async () => {
    expect(await academy.addSession({ date: '2026-03-15' })).toMatchObject({ weekday: 7 });
  });

  test.each([
    ['weekday', undefined],
    ['weekday', 0],
    ['startTime', '24:00'],
    ['durationMin', 601],
    ['date', '2026-02-30'],
  ])('%s %j is refused by name', async (field, value) => {
    const { body } = await owner.post(
      '/sessions',
      buildSessionInput(academy.id, { [field]: value }),
    );
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

test('without academyId the list covers only active memberships', async () => {
  const session = await academy.addSession();
  const otherAcademy = await createAcademy(server);
  await otherAcademy.addSession();
  const student = await otherAcademy.addUser(await academy.addMember(), 'pending');
  expect((await student.get('/sessions')).body.items).toEqual([session]);
});

test('a student cannot change the timetable', async () => {
  const { id } = await academy.addSession();
  const student = await academy.addMember();
  const replies = await Promise.all([
    student.post('/sessions', buildSessionInput(academy.id)),
    student.patch(`/sessions/${id}`, { level: 'Avançado' }),
    student.put(`/sessions/${id}/cancellations/${TODAY}`, {}),
    student.delete(`/sessions/${id}`),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403, 403]);
});

test('an edit changes only the fields that it carries', async () => {
  const session = await academy.addSession();
  await owner.patch(`/sessions/${session.id}`, { startTime: '20:00' });
  expect(await listSessions()).toEqual([{ ...session, startTime: '20:00' }]);
});

describe('deleting', () => {
  test('the check-ins that name the session are kept', async () => {
    const { id } = await academy.addSession();
    await owner.post('/checkins', buildCheckInInput({ sessionId: id }));
    await owner.delete(`/sessions/${id}`);
    expect(await listSessions()).toEqual([]);
    expect((await pullRows(owner)).checkins).toMatchObject([{ sessionId: id }]);
  });

  test('a deleted session can be deleted again but not edited', async () => {
    const { id } = await academy.addSession();
    await owner.delete(`/sessions/${id}`);
    expect((await owner.delete(`/sessions/${id}`)).status).toBe(200);
    expect((await owner.patch(`/sessions/${id}`, { weekday: 1 })).status).toBe(410);
  });
});

describe('cancelling a date', () => {
  test('two instructors cancel different dates at once', async () => {
    const { id } = await academy.addSession();
    const instructor = await academy.addMember('Rafael Lima', 'instructor');
    await Promise.all([
      owner.put(`/sessions/${id}/cancellations/${TODAY}`, {}),
      instructor.put(`/sessions/${id}/cancellations/2026-03-19`, {}),
    ]);
    expect(await listSessions()).toMatchObject([{ cancelledDates: [TODAY, '2026-03-19'] }]);
  });

  test('a cancellation can be undone', async () => {
    const { id } = await academy.addSession();
    await owner.put(`/sessions/${id}/cancellations/${TODAY}`, {});
    const { body } = await owner.delete(`/sessions/${id}/cancellations/${TODAY}`);
    expect(body.cancelledDates).toEqual([]);
  });

  test.each([
    ['2026-03-13', 'not_scheduled'],
    ['2028-03-16', 'out_of_range'],
  ])('%s is refused as %s', async (date, expectedCode) => {
    const { id } = await academy.addSession();
    const { body } = await owner.put(`/sessions/${id}/cancellations/${date}`, {});
    expect(body.code).toBe(expectedCode);
  });

  test('moving the class to another weekday drops its cancellations', async () => {
    const { id } = await academy.addSession();
    await owner.put(`/sessions/${id}/cancellations/${TODAY}`, {});
    expect((await owner.patch(`/sessions/${id}`, { weekday: 5 })).body.cancelledDates).toEqual([]);
  });
});
