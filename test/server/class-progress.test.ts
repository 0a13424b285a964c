import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import {
  addConfirmedGrading,
  addLinkedCheckIn,
  addMark,
  getProgress,
  getStudent,
} from '../support/attendance';
import { buildDisciplineInput, buildGradingInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let academy, session, student;

beforeEach(async () => {
  academy = await createAcademy(server, { disciplines: ['Jiu-Jitsu', 'Muay Thai', 'Aikidô'] });
  session = await academy.addSession();
  student = await academy.addMember('Ana Costa');
  await student.post('/disciplines', buildDisciplineInput());
});

function saveRequirement(counts) {
  const key = { academyId: academy.id, discipline: 'Jiu-Jitsu', belt: 'Branca' };
  return academy.owner.put('/belt-requirements', { ...key, ...counts });
}

async function listRequirements() {
  return (await academy.owner.get(`/class-progress?academyId=${academy.id}`)).body.requirements;
}

describe('counts', () => {
  test('classes and whole months count from the day after the last grading', async () => {
    await addConfirmedGrading(academy, student, { date: '2025-11-13' });
    await addMark(academy, session, student, '2025-11-13');
    await addMark(academy, session, student, '2025-11-20');
    await addLinkedCheckIn(academy, student, TODAY);
    const progress = await getProgress(academy, student);
    expect(progress).toMatchObject({ classCount: 2, markCount: 1, monthCount: 3 });
  });

  test('another discipline does not count', async () => {
    await addLinkedCheckIn(academy, student, TODAY, { discipline: 'Muay Thai' });
    expect((await getProgress(academy, student)).classCount).toBe(0);
  });

  test('spellings of a free-text discipline count together', async () => {
    await student.post('/disciplines', buildDisciplineInput({ discipline: 'aikido' }));
    await addLinkedCheckIn(academy, student, TODAY, { discipline: 'aikido' });
    const progress = await getProgress(academy, student, 'Aikidô');
    expect(progress).toMatchObject({ rank: { belt: 'Branca' }, classCount: 1 });
  });

  test("a class counts once when the student uses the academy's spelling", async () => {
    await student.post('/disciplines', buildDisciplineInput({ discipline: 'Aikidô' }));
    await addLinkedCheckIn(academy, student, TODAY, { discipline: 'Aikidô' });
    expect((await getProgress(academy, student, 'Aikidô')).classCount).toBe(1);
  });

  test('a mark pairs with a check-in that has another spelling', async () => {
    await student.post('/disciplines', buildDisciplineInput({ discipline: 'aikido' }));
    await addMark(academy, await academy.addSession({ discipline: 'Aikidô' }), student);
    await addLinkedCheckIn(academy, student, TODAY, { discipline: 'aikido' });
    const progress = await getProgress(academy, student, 'Aikidô');
    expect(progress).toMatchObject({ classCount: 1, markCount: 1 });
  });

  test("changing a class's discipline does not move its past marks", async () => {
    await addMark(academy, session, student);
    await academy.owner.patch(`/sessions/${session.id}`, { discipline: 'Muay Thai' });
    expect((await getProgress(academy, student)).classCount).toBe(1);
  });

  test('a student is a regular after one mark or two check-ins in a class', async () => {
    const morningSession = await academy.addSession({ startTime: '07:00' });
    await addMark(academy, session, student);
    await addLinkedCheckIn(academy, student, TODAY, { sessionId: morningSession.id });
    expect((await getStudent(academy, student)).regularSessionIds).toEqual([session.id]);
    await addLinkedCheckIn(academy, student, '2026-03-05', { sessionId: morningSession.id });
    expect((await getStudent(academy, student)).regularSessionIds).toHaveLength(2);
  });
});

describe('privacy', () => {
  test("staff get neither a student's own grading history nor outside disciplines", async () => {
    await student.post('/gradings', buildGradingInput({ date: '2024-04-04' }));
    await student.post('/gradings', buildGradingInput({ belt: 'Roxa', date: '2025-05-05' }));
    await student.post('/disciplines', buildDisciplineInput({ discipline: 'Judô' }));
    const reply = JSON.stringify(await getStudent(academy, student));
    expect(reply).toContain('Roxa');
    expect(reply).not.toMatch(/Azul|2024-04-04|2025-05-05|Judô/);
  });

  test('a student gets the same count as staff, and nothing else', async () => {
    await saveRequirement({ classCount: 40, monthCount: 6 });
    await addMark(academy, session, student);
    await addMark(academy, session, await academy.addMember('Bruno Nunes'));
    const { body } = await student.get('/class-progress/own');
    const expected = {
      discipline: 'Jiu-Jitsu',
      rank: { belt: 'Branca', degree: 0 },
      hasGrading: false,
      classCount: 1,
      markCount: 1,
      monthCount: 0,
    };
    expect(await getProgress(academy, student)).toEqual(expected);
    expect(body).toEqual({
      items: [{ ...expected, academyId: academy.id, academyName: academy.name }],
      next: null,
    });
  });

  test("a student cannot read the class's progress", async () => {
    expect((await student.get(`/class-progress?academyId=${academy.id}`)).status).toBe(403);
  });
});

describe('requirements', () => {
  test('saving a belt again replaces its requirement', async () => {
    await saveRequirement({ classCount: 40, monthCount: 6 });
    await saveRequirement({ belt: 'branca', classCount: 30 });
    expect(await listRequirements()).toEqual([
      { discipline: 'Jiu-Jitsu', belt: 'Branca', classCount: 30, monthCount: null },
    ]);
  });

  test('saving no count removes the requirement', async () => {
    await saveRequirement({ classCount: 40 });
    await saveRequirement({ classCount: null });
    expect(await listRequirements()).toEqual([]);
  });
});
