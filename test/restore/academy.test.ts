import { commentRoutes } from '@diario/core/api/comments';
import { gradingRoutes } from '@diario/core/api/gradings';
import { markRoutes } from '@diario/core/api/marks';
import { beforeEach, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { addConfirmedGrading, buildMarkInput } from '../support/attendance';
import { buildGradingInput, buildTechniqueInput } from '../support/inputs';
import { buildCommentInput, listItems, postAnnouncement } from '../support/wall';
import {
  openSyncedDevice,
  recoverDevice,
  sendLostWrites,
  setUpRestorableServer,
} from './restorable-server';

const server = await setUpRestorableServer();
let academy;
let session;
let student;
let backup;

beforeEach(async () => {
  academy = await createAcademy(server);
  session = await academy.addSession();
  student = await academy.addMember();
  backup = await server.createBackup();
});

async function recoverStudentRows(device) {
  await server.restoreBackup(backup);
  await recoverDevice(device);
  return pullRows(student);
}

test("a confirmed grading returns confirmed from the student's device", async () => {
  const { id } = await addConfirmedGrading(academy, student);
  await requireSuccess(academy.owner.patch(`/gradings/${id}`, { degree: 2 }));
  expect(await recoverStudentRows(await openSyncedDevice(server, student))).toMatchObject({
    gradings: [{ id, confirmed: true, academyId: academy.id, recordedBy: academy.owner.id }],
    disciplines: [{ currentBelt: 'Azul', currentDegree: 2 }],
  });
});

test("a confirmed grading returns from the instructor's device", async () => {
  const device = await openSyncedDevice(server, academy.owner);
  const input = buildGradingInput({ academyId: academy.id, userId: student.id });
  await device.diary.saveWrite(gradingRoutes.create, input);
  await device.synchronize();
  expect((await recoverStudentRows(device)).gradings).toMatchObject([{ confirmed: true }]);
});

test("a roll call returns from the instructor's device", async () => {
  const device = await openSyncedDevice(server, academy.owner);
  await device.diary.saveWrite(markRoutes.create, buildMarkInput(session, student));
  await device.synchronize();
  await recoverStudentRows(device);
  expect((await student.get('/marks/own')).body.items).toHaveLength(1);
});

test('a received copy returns with its origin', async () => {
  const source = buildTechniqueInput({ visibility: 'academy', academyId: academy.id });
  await requireSuccess(academy.owner.post('/techniques', source));
  const copy = { id: crypto.randomUUID(), toUserId: student.id };
  await requireSuccess(student.post(`/techniques/${source.id}/copies`, copy));
  const { techniques } = await recoverStudentRows(await openSyncedDevice(server, student));
  expect(techniques).toMatchObject([
    { id: copy.id, copiedFromId: source.id, receivedFromName: 'Helena Prado' },
  ]);
});

test('a technique shared with a lost academy returns private', async () => {
  const lostAcademy = await createAcademy(server, { owner: student });
  const input = buildTechniqueInput({ visibility: 'academy', academyId: lostAcademy.id });
  await requireSuccess(student.post('/techniques', input));
  const { techniques } = await recoverStudentRows(await openSyncedDevice(server, student));
  expect(techniques).toMatchObject([{ id: input.id, visibility: 'private', academyId: null }]);
});

test.each([
  ['before', (author, moderator) => [author, moderator]],
  ['after', (author, moderator) => [moderator, author]],
])(
  'a deleted comment stays deleted when its author recovers %s the moderator',
  async (_, order) => {
    const comment = buildCommentInput(await postAnnouncement(academy));
    backup = await server.createBackup();
    const authorDevice = await openSyncedDevice(server, student);
    await authorDevice.diary.saveWrite(commentRoutes.create, comment);
    await authorDevice.synchronize();
    const moderatorDevice = await openSyncedDevice(server, academy.owner);
    await moderatorDevice.diary.saveWrite(commentRoutes.remove, { id: comment.id });
    await moderatorDevice.synchronize();

    await server.restoreBackup(backup);
    for (const device of order(authorDevice, moderatorDevice)) await sendLostWrites(device);

    expect(await listItems(student, `/comments?postId=${comment.postId}`)).toEqual([]);
  },
);
