import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import {
  addLinkedCheckIn,
  addMark,
  addRosterEntry,
  buildAttendanceQuery,
  getAttendanceRow,
} from '../support/attendance';
import { NOW, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let academy, session, student;

beforeEach(async () => {
  academy = await createAcademy(server);
  session = await academy.addSession();
  student = await academy.addMember('Ana Costa');
});

async function getCount() {
  return (await getAttendanceRow(academy, student)).count;
}

describe('counts', () => {
  test('both ends of the range count, and the day before does not', async () => {
    for (const date of ['2026-02-10', '2026-02-11', TODAY]) {
      await addLinkedCheckIn(academy, student, date);
    }
    expect(await getCount()).toBe(2);
  });

  test('a check-in with no academy does not count', async () => {
    await addLinkedCheckIn(academy, student, TODAY, { academyId: null });
    expect(await getCount()).toBe(0);
  });

  test('a mark and a check-in for the same class count once', async () => {
    await addMark(academy, session, student);
    await addLinkedCheckIn(academy, student, TODAY, { sessionId: session.id });
    expect(await getCount()).toBe(1);
  });

  test('a mark pairs with only one of two check-ins that name no class', async () => {
    await addMark(academy, session, student);
    await addLinkedCheckIn(academy, student, TODAY);
    await addLinkedCheckIn(academy, student, TODAY);
    expect(await getCount()).toBe(2);
  });

  test('deleting a class keeps its attendance', async () => {
    await addMark(academy, session, student);
    await academy.owner.delete(`/sessions/${session.id}`);
    expect(await getCount()).toBe(1);
  });

  test('a range that ends before it starts is refused', async () => {
    const query = buildAttendanceQuery(academy, { from: TODAY, to: '2026-03-01' });
    const { status, body } = await academy.owner.get(`/attendance?${query}`);
    expect(status).toBe(422);
    expect(body.fields.to).toBe('A data final não pode ser anterior à inicial.');
  });

  test('the summary totals by weekday and by class', async () => {
    await addMark(academy, session, student);
    await addLinkedCheckIn(academy, student, TODAY);
    await addLinkedCheckIn(academy, student, '2026-03-05', { sessionId: session.id });
    await addLinkedCheckIn(academy, student, '2026-03-08');
    const { body } = await academy.owner.get(
      `/attendance/summary?${buildAttendanceQuery(academy)}`,
    );
    expect(body.weekdayCounts).toEqual([0, 0, 0, 2, 0, 0, 1]);
    expect(body.classes).toMatchObject([{ sessionId: session.id, count: 2, dateCount: 2 }]);
  });
});

describe('absence', () => {
  test.each([
    ['2026-02-26', { absent: false, absentDayCount: null }],
    ['2026-02-25', { absent: true, absentDayCount: 15 }],
  ])('a last mark on %s gives %o', async (date, expected) => {
    await addMark(academy, session, student, date);
    expect(await getAttendanceRow(academy, student)).toMatchObject(expected);
  });

  test('absence does not depend on the range', async () => {
    await addMark(academy, session, student, '2026-01-08');
    await addLinkedCheckIn(academy, student, TODAY);
    const row = await getAttendanceRow(academy, student, { from: '2026-01-01', to: '2026-01-31' });
    expect(row).toMatchObject({ count: 1, absent: false });
  });

  test.each([
    ['2026-02-26T02:30:00Z', true],
    ['2026-02-26T03:30:00Z', false],
  ])(
    "with no attendance, counts from an approval at %s in the academy's zone",
    async (approvedAt, absent) => {
      server.clock.setTime(approvedAt);
      const entry = await addRosterEntry(academy);
      server.clock.setTime(NOW);
      expect(await getAttendanceRow(academy, entry)).toMatchObject({ absent });
    },
  );

  test("today is the academy's date when UTC has moved on", async () => {
    await addMark(academy, session, student, '2026-02-26');
    server.clock.setTime('2026-03-13T02:30:00Z');
    expect(await getAttendanceRow(academy, student)).toMatchObject({ absent: false });
  });
});

describe('privacy', () => {
  test("a student's entries are their marks and academy-visible check-ins", async () => {
    await addMark(academy, session, student);
    await addLinkedCheckIn(academy, student, '2026-03-10', { visibility: 'academy' });
    await addLinkedCheckIn(academy, student, '2026-03-09');
    const query = buildAttendanceQuery(academy, { userId: student.id });
    const { body } = await academy.owner.get(`/attendance/entries?${query}`);
    expect(body.items).toMatchObject([
      { kind: 'mark', localDate: TODAY, startTime: '19:30' },
      { kind: 'checkin', localDate: '2026-03-10' },
    ]);
  });

  test.each(['/attendance', '/attendance/summary', '/attendance/entries', '/class-progress'])(
    '%s holds no date, id or note of a private check-in',
    async (path) => {
      const overrides = { note: 'Joelho doendo', sessionId: session.id };
      const checkIn = await addLinkedCheckIn(academy, student, '2026-02-19', overrides);
      const query = buildAttendanceQuery(academy, { userId: student.id });
      const { status, body } = await academy.owner.get(`${path}?${query}`);
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`2026-02-19|Joelho|${checkIn.id}`));
    },
  );

  test('the length of an absence is withheld when it would date a private check-in', async () => {
    await addLinkedCheckIn(academy, student, '2026-02-19');
    const row = await getAttendanceRow(academy, student);
    expect(row).toMatchObject({ count: 1, absent: true, absentDayCount: null });
  });
});

test('the spreadsheet keeps names as text and counts as numbers', async () => {
  for (const name of ['=SOMA(A1)', '007', 'João "Jão"; <Melo>'])
    await addRosterEntry(academy, name);
  await addMark(academy, session, student);
  const response = await fetch(
    `${server.url}/attendance/spreadsheet?${buildAttendanceQuery(academy)}`,
    { headers: { authorization: `Bearer ${academy.owner.token}` } },
  );
  const [students, classes] = await readExcelFile(Buffer.from(await response.arrayBuffer()));
  expect(students.data).toEqual([
    ['Aluno', 'Presenças de 11/02/2026 a 12/03/2026', 'Ausente há 15 dias ou mais'],
    ['=SOMA(A1)', 0, 'Não'],
    ['007', 0, 'Não'],
    ['Ana Costa', 1, 'Não'],
    ['João "Jão"; <Melo>', 0, 'Não'],
  ]);
  expect(classes.data[1]).toEqual(['Quinta', '19:30', 'Jiu-Jitsu', 'Fundamentos', 1, 1]);
});
