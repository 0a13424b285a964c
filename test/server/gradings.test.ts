import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows } from '../support/api-client';
import { addConfirmedGrading, addRosterEntry } from '../support/attendance';
import { buildDisciplineInput, buildGradingInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let academy, owner, student;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = academy.owner;
  student = await academy.addMember('Ana Costa');
  await student.post('/disciplines', buildDisciplineInput());
});

function postGrading(author, subject, overrides = {}) {
  const input = buildGradingInput({ userId: subject.id, academyId: academy.id, ...overrides });
  return author.post('/gradings', input);
}

function postBatch(subjects, overrides = {}) {
  const items = subjects.map(({ id }) => buildGradingInput({ userId: id }));
  const batch = { academyId: academy.id, discipline: 'Jiu-Jitsu', date: TODAY, items };
  return owner.post('/gradings/batch', { ...batch, ...overrides });
}

async function getCurrentBelt(user, discipline = 'Jiu-Jitsu') {
  const { disciplines } = await pullRows(user);
  return disciplines.find((row) => row.discipline === discipline).currentBelt;
}

async function listPosts() {
  return (await owner.get(`/posts?academyId=${academy.id}`)).body.items;
}

describe('recording', () => {
  test("a grading by staff is confirmed and sets the student's belt", async () => {
    const { status, body } = await postGrading(owner, student);
    expect(status).toBe(201);
    expect(body).toMatchObject({ confirmed: true, recordedBy: owner.id, userId: student.id });
    expect(await getCurrentBelt(student)).toBe('Azul');
  });

  test('a discipline that the student lacks is created', async () => {
    await postGrading(owner, student, { discipline: 'Muay Thai', belt: 'Vermelha' });
    expect(await getCurrentBelt(student, 'Muay Thai')).toBe('Vermelha');
  });

  test('nobody confirms their own grading', async () => {
    const { body } = await postGrading(owner, owner, { confirmed: true });
    expect(body).toMatchObject({ confirmed: false, academyId: null });
  });

  test('a student cannot grade another member', async () => {
    expect((await postGrading(student, owner)).status).toBe(403);
  });

  test.each(['pending', 'removed'])('a %s member cannot be graded', async (state) => {
    const member = await academy.addMember('Bruno Nunes', state);
    expect((await postGrading(owner, member)).status).toBe(403);
  });

  test("staff cannot date a grading after the academy's today", async () => {
    const { body } = await postGrading(owner, student, { date: '2026-03-13' });
    expect(body.code).toBe('in_future');
  });

  test('a student cannot move their own grading to the future', async () => {
    const { body: grading } = await student.post('/gradings', buildGradingInput());
    const { body } = await student.patch(`/gradings/${grading.id}`, { date: '2026-03-15' });
    expect(body.code).toBe('in_future');
  });

  test('an earlier grading leaves the current belt', async () => {
    await postGrading(owner, student, { belt: 'Roxa' });
    await postGrading(owner, student, { belt: 'Azul', date: '2024-01-10' });
    expect(await getCurrentBelt(student)).toBe('Roxa');
  });

  test('on the same date the confirmed grading sets the belt', async () => {
    await postGrading(owner, student);
    server.clock.advanceTime(1000);
    await student.post('/gradings', buildGradingInput({ belt: 'Roxa' }));
    expect(await getCurrentBelt(student)).toBe('Azul');
  });
});

describe('changing a confirmed grading', () => {
  let path;
  beforeEach(async () => {
    path = `/gradings/${(await addConfirmedGrading(academy, student)).id}`;
  });

  test('any of the staff can correct it', async () => {
    const instructor = await academy.addMember('Rafael Lima', 'instructor');
    await instructor.patch(path, { belt: 'Roxa' });
    expect(await getCurrentBelt(student)).toBe('Roxa');
  });

  test('undoing it restores the previous belt', async () => {
    await owner.delete(path);
    expect(await getCurrentBelt(student)).toBe('Branca');
  });

  test('undoing it twice succeeds', async () => {
    await owner.delete(path);
    expect((await owner.delete(path)).status).toBe(200);
  });

  test('the student can delete it but not edit it', async () => {
    expect((await student.patch(path, { belt: 'Preta' })).status).toBe(403);
    expect((await student.delete(path)).status).toBe(200);
  });

  test("staff of the student's other academy cannot change it", async () => {
    const otherAcademy = await createAcademy(server);
    await otherAcademy.addUser(student);
    expect((await otherAcademy.owner.delete(path)).status).toBe(404);
  });

  test('it outlives the membership', async () => {
    await owner.patch(`/memberships/${student.membershipId}`, { status: 'removed' });
    expect((await pullRows(student)).gradings).toMatchObject([{ confirmed: true }]);
  });
});

describe("a student's own grading", () => {
  let grading;
  beforeEach(async () => {
    grading = (await student.post('/gradings', buildGradingInput({ date: '2025-05-05' }))).body;
  });

  test('is not listed to staff', async () => {
    const { body } = await owner.get(`/gradings?academyId=${academy.id}&userId=${student.id}`);
    expect(body.items).toEqual([]);
  });

  test('cannot be changed by staff', async () => {
    expect((await owner.patch(`/gradings/${grading.id}`, { degree: 1 })).status).toBe(404);
  });

  test('is not returned to staff who reuse its id', async () => {
    expect((await postGrading(owner, student, { id: grading.id })).status).toBe(409);
  });
});

describe('the wall', () => {
  test('a grading makes no post by default', async () => {
    await postGrading(owner, student);
    expect(await listPosts()).toEqual([]);
  });

  test('a member can post their own grading', async () => {
    await postGrading(student, student, { postToWall: true });
    expect(await listPosts()).toMatchObject([{ kind: 'grading' }]);
  });

  test("a former member's queued grading is saved without its post", async () => {
    const formerMember = await academy.addMember('Bruno Nunes', 'removed');
    expect((await postGrading(formerMember, formerMember, { postToWall: true })).status).toBe(201);
    expect(await listPosts()).toEqual([]);
  });

  test('the single post of a batch lists only students with an account', async () => {
    const classmate = await academy.addMember('Bruno Nunes');
    await postBatch([student, classmate, await addRosterEntry(academy)], { postToWall: true });
    const posts = await listPosts();
    expect(posts).toHaveLength(1);
    expect(
      JSON.stringify(posts)
        .match(/Ana|Bruno|Davi/g)
        .sort(),
    ).toEqual(['Ana', 'Bruno']);
  });
});

describe('a batch', () => {
  test('records nothing when it includes the caller', async () => {
    expect((await postBatch([student, owner])).status).toBe(403);
    expect((await pullRows(student)).gradings).toEqual([]);
  });

  test('refuses a repeated student', async () => {
    expect((await postBatch([student, student])).body.code).toBe('repeated_student');
  });
});
