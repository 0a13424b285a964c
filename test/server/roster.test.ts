import { markRoutes } from '@diario/core/api/marks';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows } from '../support/api-client';
import {
  addConfirmedGrading,
  addMark,
  addRosterEntry,
  buildMarkInput,
  getAttendanceRow,
  getProgress,
} from '../support/attendance';
import { buildDisciplineInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { openTestDevice } from '../support/test-device';

const STARTING_RANK = { belt: 'Amarela', degree: 2, gradedOn: '2025-11-12', classCount: 12 };

const server = await setUpServer();
let academy, owner, session, entry;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = academy.owner;
  session = await academy.addSession();
  entry = await addRosterEntry(academy, 'Davi Rocha', STARTING_RANK);
});

function mergeEntry(member, staff = owner) {
  return staff.post(`/roster/${entry.id}/merge`, { academyId: academy.id, userId: member.id });
}

describe('entries', () => {
  test('carried-over classes add to the marks since the grading', async () => {
    await addMark(academy, session, entry);
    expect(await getProgress(academy, entry)).toMatchObject({
      rank: { belt: 'Amarela', degree: 2 },
      classCount: 13,
      markCount: 1,
      monthCount: 4,
    });
  });

  test('saving the starting rank again replaces its grading', async () => {
    const input = {
      ...STARTING_RANK,
      academyId: academy.id,
      discipline: 'Jiu-Jitsu',
      belt: 'Cinza',
    };
    await owner.put(`/roster/${entry.id}/starting-rank`, input);
    const { body } = await owner.get(`/gradings?academyId=${academy.id}&userId=${entry.id}`);
    expect(body.items).toMatchObject([{ belt: 'Cinza', date: '2025-11-12' }]);
  });

  test('a new grading ends the carried-over classes, and undoing it restores them', async () => {
    const grading = await addConfirmedGrading(academy, entry, { belt: 'Amarela', degree: 3 });
    expect((await getProgress(academy, entry)).classCount).toBe(0);
    await owner.delete(`/gradings/${grading.id}`);
    expect((await getProgress(academy, entry)).classCount).toBe(12);
  });

  test("`hasGrading` ignores the starting rank's own grading", async () => {
    expect((await getProgress(academy, entry)).hasGrading).toBe(false);
    await addConfirmedGrading(academy, entry, { belt: 'Amarela', degree: 3 });
    expect((await getProgress(academy, entry)).hasGrading).toBe(true);
  });

  test('an entry can be renamed', async () => {
    await owner.patch(`/roster/${entry.id}`, { academyId: academy.id, displayName: 'Davi R.' });
    expect((await getAttendanceRow(academy, entry)).displayName).toBe('Davi R.');
  });

  test('an account holder cannot be renamed', async () => {
    const member = await academy.addMember();
    const input = { academyId: academy.id, displayName: 'Outro' };
    expect((await owner.patch(`/roster/${member.id}`, input)).status).toBe(404);
  });

  test("an account's id cannot become an entry", async () => {
    const { id } = await server.createUser();
    const input = { id, academyId: academy.id, displayName: 'Outro' };
    expect((await owner.post('/roster', input)).status).toBe(409);
  });

  test('an archived entry leaves attendance, and returns with its history', async () => {
    await addMark(academy, session, entry);
    await owner.patch(`/memberships/${entry.id}`, { status: 'removed' });
    expect(await getAttendanceRow(academy, entry)).toBeUndefined();
    await owner.patch(`/memberships/${entry.id}`, { status: 'active' });
    expect((await getAttendanceRow(academy, entry)).count).toBe(1);
  });
});

describe('merging', () => {
  let member;
  beforeEach(async () => {
    member = await academy.addMember('Davi da Rocha');
    await member.post('/disciplines', buildDisciplineInput());
  });

  test('moves marks and carried-over classes, and counts a shared mark once', async () => {
    await addMark(academy, session, entry, '2026-03-05');
    await addMark(academy, session, entry);
    await addMark(academy, session, member);
    await mergeEntry(member);
    expect(await getProgress(academy, member)).toMatchObject({ classCount: 14, markCount: 2 });
    expect(await getAttendanceRow(academy, entry)).toBeUndefined();
  });

  test("the gradings and the belt reach the member's device", async () => {
    const device = await openTestDevice(server, member);
    await device.synchronize();
    await mergeEntry(member);
    await device.synchronize();
    expect(device.listRows('gradings')).toMatchObject([{ belt: 'Amarela', confirmed: true }]);
    expect(device.listRows('disciplines')).toMatchObject([{ currentBelt: 'Amarela' }]);
  });

  test("an undated belt replaces the member's lower baseline", async () => {
    entry = await addRosterEntry(academy, 'Davi', { belt: 'Verde', classCount: 5 });
    await mergeEntry(member);
    const progress = await getProgress(academy, member);
    expect(progress).toMatchObject({ rank: { belt: 'Verde' }, classCount: 5 });
  });

  test('a mark queued offline for the entry goes to the member', async () => {
    const device = await openTestDevice(server, owner);
    await device.diary.saveWrite(markRoutes.create, buildMarkInput(session, entry));
    await mergeEntry(member);
    await device.synchronize();
    expect((await getAttendanceRow(academy, member)).count).toBe(1);
  });

  test('marks sent during the merge are kept', async () => {
    const dates = ['2026-02-12', '2026-02-19', '2026-02-26', '2026-03-05'];
    await Promise.all([
      mergeEntry(member),
      ...dates.map((date) => addMark(academy, session, entry, date)),
    ]);
    expect((await getAttendanceRow(academy, member)).count).toBe(4);
  });

  test('a grading queued for the entry goes to the member', async () => {
    await mergeEntry(member);
    expect(await addConfirmedGrading(academy, entry)).toMatchObject({ userId: member.id });
  });

  test('approves a pending request', async () => {
    const applicant = await academy.addMember('Davi R.', 'pending');
    await mergeEntry(applicant);
    expect((await getProgress(academy, applicant)).classCount).toBe(12);
  });

  test('repeating the merge succeeds', async () => {
    await mergeEntry(member);
    expect((await mergeEntry(member)).status).toBe(200);
  });

  test('staff cannot merge an entry into themselves', async () => {
    expect((await mergeEntry(owner)).status).toBe(403);
  });

  test('a grading that the member recorded for the entry is no longer confirmed', async () => {
    await mergeEntry(owner, await academy.addMember('Rafael Lima', 'instructor'));
    expect((await pullRows(owner)).gradings).toMatchObject([{ confirmed: false }]);
  });
});
