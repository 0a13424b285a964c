import { expect, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { pullRows, requireSuccess } from '../../support/api-client';
import { addConfirmedGrading } from '../../support/attendance';
import { buildCheckInInput, buildDisciplineInput, buildNoteInput } from '../../support/inputs';
import { createTechniqueOwner, downloadMedia } from '../../support/media-api';
import {
  createPaddedVideo,
  createPortraitPhoto,
  listFiles,
  readFixture,
} from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';
import { downloadExport, packZip, sendImport, unpackZip } from '../../support/transfer';
import { postCheckIn } from '../../support/wall';

const server = await setUpServer({ environment: { MEDIA_QUOTA_MB: '1' } });

/** A student with a confirmed grading, and a shared check-in and technique with a note and a video. */
async function createSourceUser() {
  const user = await createTechniqueOwner(server);
  const { techniqueId, token } = user;
  const academy = await createAcademy(server);
  await academy.addUser(user, 'student');
  await requireSuccess(user.post('/disciplines', buildDisciplineInput({ currentDegree: 4 })));
  await addConfirmedGrading(academy, user);
  await postCheckIn(user, academy, { techniqueIds: [techniqueId] });
  await requireSuccess(
    user.patch(`/techniques/${techniqueId}`, { visibility: 'academy', academyId: academy.id }),
  );
  await requireSuccess(user.post('/notes', buildNoteInput(techniqueId)));
  const video = await user.upload('video', readFixture('video-30s.mp4'));
  await fetch(`${server.url}/media/${techniqueId}/${video.id}/poster`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}` },
    body: await createPortraitPhoto(),
  });
  return user;
}

const sourceUser = await createSourceUser();
const archive = await downloadExport(server.url, sourceUser);

async function editArchive(applyEdit) {
  const files = await unpackZip(archive);
  const manifest = JSON.parse(files['diario.json']);
  applyEdit(manifest, files);
  return packZip({ ...files, 'diario.json': JSON.stringify(manifest) });
}

async function restoreToNewUser(file = archive) {
  const user = await server.createUser('Conta nova');
  await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
  return { user, ...(await sendImport(server.url, user, file)), rows: await pullRows(user) };
}

test('gradings come back unconfirmed, and everything private', async () => {
  const { rows } = await restoreToNewUser();

  expect(rows).toMatchObject({
    gradings: [{ belt: 'Azul', confirmed: false, academyId: null }],
    checkins: [{ visibility: 'private', academyId: null }],
    techniques: [{ visibility: 'private', academyId: null }],
  });
});

test("the profile and baseline replace a new account's onboarding answers", async () => {
  const { rows } = await restoreToNewUser();

  expect(rows).toMatchObject({
    profiles: [{ displayName: 'Ana Costa' }],
    disciplines: [{ baselineDegree: 4, currentBelt: 'Azul' }],
  });
});

test('an account in use keeps its profile', async () => {
  const user = await server.createUser('Conta em uso');
  await requireSuccess(user.post('/checkins', buildCheckInInput()));

  await requireSuccess(sendImport(server.url, user, archive));

  expect((await pullRows(user)).profiles).toMatchObject([{ displayName: 'Conta em uso' }]);
});

test('a video comes back with its poster', async () => {
  const { user, rows } = await restoreToNewUser();

  expect(rows.media).toMatchObject([
    { techniqueId: rows.techniques[0].id, durationSec: 30, thumbnailPath: expect.any(String) },
  ]);
  const download = await downloadMedia(server.url, user, rows.media[0].storagePath);
  expect((await download.arrayBuffer()).byteLength).toBe(rows.media[0].sizeBytes);
});

test('a second import adds nothing, even after the restored rows were edited', async () => {
  const { user, rows } = await restoreToNewUser();
  await requireSuccess(user.patch(`/techniques/${rows.techniques[0].id}`, { name: 'Americana' }));
  await requireSuccess(user.patch(`/checkins/${rows.checkins[0].id}`, { discipline: 'Boxe' }));
  const rowsBefore = await pullRows(user);

  await requireSuccess(sendImport(server.url, user, archive));

  expect(await pullRows(user)).toEqual(rowsBefore);
});

test('an import into the account that exported it adds nothing', async () => {
  const { body } = await sendImport(server.url, sourceUser, archive);

  expect(body).toMatchObject({ id: null, duplicates: 1, problems: [] });
});

test('an undo deletes the rows and files, and restores the onboarding answers', async () => {
  const { user, body } = await restoreToNewUser();

  await requireSuccess(user.delete(`/imports/${body.id}`));

  expect(await pullRows(user)).toMatchObject({
    profiles: [{ displayName: 'Conta nova' }],
    disciplines: [{ baselineDegree: 0, currentBelt: 'Branca' }],
    gradings: [],
    techniques: [],
    notes: [],
    media: [],
    checkins: [],
  });
  expect(listFiles(server.services.settings.MEDIA_DIR).join()).not.toContain(user.id);
});

test('an import after an undo restores the rows under new ids', async () => {
  const { user, body, rows } = await restoreToNewUser();
  await requireSuccess(user.delete(`/imports/${body.id}`));

  await requireSuccess(sendImport(server.url, user, archive));

  const { media } = await pullRows(user);
  expect(media).toHaveLength(1);
  expect(media[0].id).not.toBe(rows.media[0].id);
});

test('an archive that was unpacked and packed again is restored', async () => {
  const entries = Object.entries(await unpackZip(archive));
  const repacked = await packZip(
    Object.fromEntries(entries.map(([path, bytes]) => [`diário/${path}`, bytes])),
  );

  expect((await restoreToNewUser(repacked)).rows.media).toHaveLength(1);
});

test.each([
  [
    'a row that breaks its schema',
    (manifest) => (manifest.checkins[0].durationMin = 9_999),
    'Treinos',
    'durationMin',
  ],
  [
    'a row that is not an object',
    (manifest) => (manifest.gradings[0] = null),
    'Graduações',
    'inválido',
  ],
  [
    'a note of an unknown technique',
    (manifest) => (manifest.notes[0].techniqueId = crypto.randomUUID()),
    'Anotações',
    'técnica',
  ],
  [
    'a path outside the archive',
    (manifest) => (manifest.media[0].file = '../video.mp4'),
    'Mídias',
    'não está no .zip',
  ],
  [
    'a video that is too long',
    (manifest, files) => (files[manifest.media[0].file] = readFixture('video-90s.mp4')),
    'Mídias',
    'vídeo',
  ],
])(
  '%s is a problem, and the rest is restored',
  async (_name, applyEdit, section, expectedMessage) => {
    const { body, rows } = await restoreToNewUser(await editArchive(applyEdit));

    expect(body.problems).toEqual([
      { section, line: 1, message: expect.stringContaining(expectedMessage) },
    ]);
    expect(rows.techniques).toHaveLength(1);
  },
);

test.each([
  ['a newer format version', (manifest) => (manifest.formatVersion = 2), 'newer_format'],
  ['a missing list', (manifest) => delete manifest.notes, 'unreadable'],
  [
    'media over the quota',
    (manifest, files) => (files[manifest.media[0].file] = createPaddedVideo(2_000_000)),
    'quota_exceeded',
  ],
])('%s refuses the whole archive', async (_name, applyEdit, expectedCode) => {
  const { body, rows } = await restoreToNewUser(await editArchive(applyEdit));

  expect(body.code).toBe(expectedCode);
  expect(rows.techniques).toEqual([]);
});
