import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { copyRoutes } from '@diario/core/api/buddies';
import { markMissingFiles } from '@diario/server/features/media/missing-files';
import { deliverPendingCopies } from '@diario/server/features/media/pending-copies';
import { beforeEach, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { openMediaDevice } from '../support/media-device';
import { readFixture } from '../support/media-files';
import { connectBuddies } from '../support/wall';
import { openSyncedDevice, recoverDevice, setUpRestorableServer } from './restorable-server';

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

async function sendTechnique(senderDevice, fields) {
  const id = crypto.randomUUID();
  await senderDevice.diary.saveWrite(copyRoutes.create, { id, ...fields });
  await senderDevice.synchronize();
  return id;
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
  await sendTechnique(device, { techniqueId: owner.techniqueId, toUserId: buddy.id });
  const [{ id }] = (await pullRows(buddy)).media;

  await server.restoreBackup(backup);
  await recoverDevice(device);
  expect((await pullRows(buddy)).media).toMatchObject([{ id }]);
});

test.each([
  ['before', (first, second) => [first, second]],
  ['after', (first, second) => [second, first]],
])(
  'a copy of a copy gets its late video when the first sender recovers %s the second',
  async (_name, orderDevices) => {
    const academy = await createAcademy(server, { owner });
    const buddy = await academy.addMember();
    const thirdUser = await academy.addMember();
    await connectBuddies(owner, buddy);
    await connectBuddies(buddy, thirdUser);
    const buddyDevice = await openSyncedDevice(server, buddy);
    const backup = await server.createBackup();
    const id = crypto.randomUUID();
    const { techniqueId } = owner;
    const copyId = await sendTechnique(device, { techniqueId, toUserId: buddy.id, mediaIds: [id] });
    await sendTechnique(buddyDevice, { techniqueId: copyId, toUserId: thirdUser.id, mediaIds: [] });

    await server.restoreBackup(backup);
    await requireSuccess(owner.upload('video', readFixture('video-30s.mp4'), { id }));
    for (const senderDevice of orderDevices(device, buddyDevice)) await recoverDevice(senderDevice);
    await deliverPendingCopies(server.services);

    expect((await pullRows(thirdUser)).media).toHaveLength(1);
  },
);

test('a second check clears the flag of a file that was put back', async () => {
  const file = join(server.services.settings.MEDIA_DIR, (await uploadVideo()).storagePath);
  await rename(file, `${file}.moved`);
  await markMissingFiles(server.services);
  await rename(`${file}.moved`, file);
  await markMissingFiles(server.services);
  expect(await owner.listMedia()).toMatchObject([{ isFileMissing: false }]);
});
