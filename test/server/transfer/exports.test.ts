import { HOUR_MS } from '@diario/core/rules/clock';
import { expect, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { pullRows, requireSuccess } from '../../support/api-client';
import { addMark } from '../../support/attendance';
import { buildCheckInInput, TODAY } from '../../support/inputs';
import { createTechniqueOwner } from '../../support/media-api';
import { readFixture } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';
import { downloadExport, sendImport, unpackZip } from '../../support/transfer';
import { postCheckIn, postComment, postPraise, requestBuddy } from '../../support/wall';

const server = await setUpServer();

const exportFiles = async (user) => unpackZip(await downloadExport(server.url, user));
const exportManifest = async (user) => JSON.parse((await exportFiles(user))['diario.json']);

test("the manifest holds the account's records and no other address", async () => {
  const academy = await createAcademy(server);
  const student = await academy.addMember();
  await postCheckIn(student, academy);
  await postComment(student, await postPraise(academy, student, 'Boa guarda.'), 'Obrigada!');
  await addMark(academy, await academy.addSession(), student);

  const manifest = await exportManifest(student);

  expect(manifest).toMatchObject({
    format: 'diario-de-treino',
    formatVersion: 1,
    account: { email: student.email },
    memberships: [{ academyName: academy.name, role: 'student' }],
    posts: [{ kind: 'checkin' }],
    praiseReceived: [{ text: 'Boa guarda.' }],
    comments: [{ text: 'Obrigada!' }],
    marks: [{ localDate: TODAY }],
  });
  expect(JSON.stringify(manifest)).not.toContain(academy.owner.email);
  expect(manifest.account).not.toHaveProperty('passwordHash');
});

test('a declined buddy request is exported as pending', async () => {
  const academy = await createAcademy(server);
  const student = await academy.addMember('Lia Torres');
  const { id } = await requireSuccess(requestBuddy(academy.owner, student));
  await requireSuccess(student.patch(`/buddies/${id}`, { status: 'declined' }));

  const { buddies } = await exportManifest(academy.owner);

  expect(buddies).toMatchObject([{ displayName: 'Lia Torres', status: 'pending' }]);
});

test.each(['=SOMA(A1)', "'=1+1", '-', '0123', 'Duas\nlinhas & <b>🥋</b>'])(
  'the note %j stays text in the spreadsheet and imports again as it was',
  async (note) => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await requireSuccess(user.post('/checkins', buildCheckInInput({ note, attire: 'nogi' })));
    const spreadsheet = (await exportFiles(user))['treinos.xlsx'];

    await requireSuccess(sendImport(server.url, otherUser, spreadsheet));

    expect(String((await unpackZip(spreadsheet))['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
    expect((await pullRows(otherUser)).checkins).toMatchObject([
      { localDate: TODAY, discipline: 'Jiu-Jitsu', durationMin: 60, note, attire: 'nogi' },
    ]);
  },
);

test('a media file that is gone is named, and the archive is complete without it', async () => {
  const owner = await createTechniqueOwner(server);
  const { id, body } = await owner.upload('audio', readFixture('audio.mp3'));
  await server.services.mediaStore.deleteFile(body.path);

  expect(String((await exportFiles(owner))['arquivos-ausentes.txt'])).toContain(`midia/${id}.mp3`);
});

test('a signature opens the export until it expires', async () => {
  const user = await server.createUser();
  const { signature } = await requireSuccess(user.get('/export/signature'));
  const response = await fetch(`${server.url}/export?signature=${signature}`);
  expect(await unpackZip(Buffer.from(await response.arrayBuffer()))).toHaveProperty([
    'diario.json',
  ]);

  server.clock.advanceTime(HOUR_MS);

  expect((await server.anonymous.get(`/export?signature=${signature}`)).status).toBe(401);
});

test("a media file's signature does not open the export", async () => {
  const owner = await createTechniqueOwner(server);
  const { body } = await owner.upload('audio', readFixture('audio.mp3'));
  const { url } = await requireSuccess(owner.get(`/media/address?path=${body.path}`));

  expect((await server.anonymous.get(url.replace('/media', '/export'))).status).toBe(401);
});
