import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { copyRoutes } from '@diario/core/api/buddies';
import { markMissingFiles } from '@diario/server/features/media/missing-files';
import { beforeEach, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { openMediaDevice } from '../support/media-device';
import { connectBuddies } from '../support/wall';
import { recoverDevice, setUpRestorableServer } from './restorable-server';

const server = await setUpRestorableServer();
let owner;
let device;

beforeEach(async () => {
  owner = await createTechniqueOwner(server);
  device = await openMediaDevice(server, owner);
});

async function waitForUpload(id) {
  await device.waitForState(id, 'uploaded');
  await expect.poll(async () => (await owner.listMedia())[0].thumbnailPath).toBeTruthy();
  await device.waitUntilIdle();
  return (await owner.listMedia())[0];
}

async function uploadVideo(options?) {
  return waitForUpload(await device.attachFile('video', options));
}

async function expectFilesOnServer({ storagePath, thumbnailPath, sizeBytes }) {
  const file = await owner.download(storagePath);
  expect((await file.arrayBuffer()).byteLength).toBe(sizeBytes);
  const poster = await owner.download(thumbnailPath);
  expect((await poster.blob()).type).toBe('image/jpeg');
}

async function restoreWithoutFiles({ storagePath, thumbnailPath }) {
  const backup = await server.createBackup();
  for (const path of [storagePath, thumbnailPath]) await rm(join(backup.mediaDirectory, path));
  await server.restoreBackup(backup);
}

test('a video in the backup returns without any device', async () => {
  const media = await uploadVideo();
  await server.restoreBackup(await server.createBackup());
  await expectFilesOnServer(media);
});

test('a video and its technique from after the backup return from the device', async () => {
  const backup = await server.createBackup();
  const technique = await requireSuccess(owner.post('/techniques', buildTechniqueInput()));
  await device.synchronize();
  const { id } = await uploadVideo({ techniqueId: technique.id });
  await server.restoreBackup(backup);
  await recoverDevice(device);
  await expectFilesOnServer(await waitForUpload(id));
});

test('a video whose row is in the backup without its file returns from the device', async () => {
  const media = await uploadVideo();
  await restoreWithoutFiles(media);
  await recoverDevice(device);
  await expectFilesOnServer(await waitForUpload(media.id));
});

test('freeing space keeps a file that the server is missing', async () => {
  const media = await uploadVideo();
  device.network.setValue('metered');
  await restoreWithoutFiles(media);
  await device.media.freeUploadedFiles();
  expect(device.getState(media.id)).toBe('awaitingWifi');
});

test('a video that was deleted after the backup is deleted again', async () => {
  const media = await uploadVideo();
  const backup = await server.createBackup();
  await device.media.removeMedia(media);
  await device.synchronize();
  await server.restoreBackup(backup);
  await recoverDevice(device);
  expect(await server.services.mediaStore.findFile(media.storagePath)).toBeUndefined();
});

test("a lost copy returns from the sender's device with the same media id", async () => {
  const buddy = await (await createAcademy(server, { owner })).addMember();
  await connectBuddies(owner, buddy);
  await uploadVideo();
  const backup = await server.createBackup();
  const input = { id: crypto.randomUUID(), techniqueId: owner.techniqueId, toUserId: buddy.id };
  await device.diary.saveWrite(copyRoutes.create, input);
  await device.synchronize();
  const [{ id }] = (await pullRows(buddy)).media;

  await server.restoreBackup(backup);
  await recoverDevice(device);
  expect((await pullRows(buddy)).media).toMatchObject([{ id }]);
});

test('a second check clears the flag of a file that was put back', async () => {
  const file = join(server.services.settings.MEDIA_DIR, (await uploadVideo()).storagePath);
  await rename(file, `${file}.moved`);
  await markMissingFiles(server.services);
  await rename(`${file}.moved`, file);
  await markMissingFiles(server.services);
  expect(await owner.listMedia()).toMatchObject([{ isFileMissing: false }]);
});
