import { techniqueRoutes } from '@diario/core/api/techniques';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { getThumbnailName } from '@diario/core/sync/media/local-media';
import { deletePendingFiles } from '@diario/server/features/media/cleanup';
import { markMissingFiles } from '@diario/server/features/media/missing-files';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { openMediaDevice } from '../support/media-device';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let owner;
let device;
beforeEach(async () => {
  owner = await createTechniqueOwner(server);
  device = await openMediaDevice(server, owner);
});

async function attachUploadedPhoto() {
  const id = await device.attachFile('photo');
  await device.waitForState(id, 'uploaded');
  return id;
}

function attachUnsentPhoto() {
  device.network.setValue('offline');
  return device.attachFile('photo');
}

function waitForNoFiles({ files }) {
  return expect.poll(() => files.listFileNames()).toEqual([]);
}

test('a restart keeps the thumbnails of the rows that the preview lacks', async () => {
  // Only the oldest technique, which Home suggests, has its media in the preview.
  server.clock.advanceTime(MINUTE_MS);
  const newerTechnique = buildTechniqueInput({ name: 'Omoplata' });
  await device.diary.saveWrite(techniqueRoutes.create, newerTechnique);
  await device.synchronize();
  const id = await device.attachFile('photo', { techniqueId: newerTechnique.id });
  await device.waitForState(id, 'uploaded');
  await device.media.freeUploadedFiles();

  const { store, files } = device;
  await openMediaDevice(server, owner, { store, files, keepsPreview: true });

  expect(await files.listFileNames()).toEqual([getThumbnailName(id)]);
});

test('a file that the server lost says which device can send it again', async () => {
  const row = { id: crypto.randomUUID(), isFileMissing: true };

  await expect(device.media.downloads.getFileUri({ row })).rejects.toThrow('aparelho que o anexou');
});

test('an eleventh file is refused on the device', async () => {
  for (let count = 0; count < 10; count += 1) await attachUnsentPhoto();
  await expect(attachUnsentPhoto()).rejects.toThrow('até 10 mídias');
});

test('a file that a restored server has lost is uploaded again', async () => {
  const id = await attachUploadedPhoto();
  // The database of before the upload has no row, no tombstone and no record of the cursor.
  await server.db.deleteFrom('media').where('id', '=', id).execute();
  await deletePendingFiles(server.services);
  for (const table of ['diaries', 'diary_writes']) {
    await server.db
      .updateTable(table)
      .set({ stamp: 'backup' })
      .where('userId', '=', owner.id)
      .execute();
  }

  await device.synchronize();
  await expect.poll(owner.listMedia).toMatchObject([{ id }]);
});

describe('a draft', () => {
  const techniqueId = crypto.randomUUID();

  test('keeps its files across a restart', async () => {
    const id = await device.attachFile('photo', { techniqueId });
    device = await device.restartApp();
    const [item] = device.media.listItems(techniqueId);
    expect(await device.media.downloads.getFileUri(item)).toBe(`memory://${id}.jpg`);
  });

  test('loses its files when it is discarded', async () => {
    await device.attachFile('photo', { techniqueId });
    await device.media.discardDraft(techniqueId);
    await waitForNoFiles(device);
  });

  test('of a saved technique keeps its files when it is discarded', async () => {
    await attachUnsentPhoto();
    await device.media.discardDraft(owner.techniqueId);
    expect(device.media.listItems(owner.techniqueId)).toHaveLength(1);
  });
});

describe('deletion', () => {
  test('of media reaches the server and frees the device', async () => {
    const id = await attachUploadedPhoto();
    await device.media.removeMedia({ id, techniqueId: owner.techniqueId });
    await device.synchronize();

    expect(await owner.listMedia()).toEqual([]);
    await waitForNoFiles(device);
  });

  test('of a technique on another device removes its files here', async () => {
    await attachUploadedPhoto();
    await attachUnsentPhoto();
    await owner.delete(`/techniques/${owner.techniqueId}`);
    await device.synchronize();
    await waitForNoFiles(device);
  });

  test('of a technique that the server refused removes its files', async () => {
    const { techniqueId } = await createTechniqueOwner(server);
    const key = await device.diary.saveWrite(
      techniqueRoutes.create,
      buildTechniqueInput({ id: techniqueId }),
    );
    await device.attachFile('photo', { techniqueId });
    await device.synchronize();
    await device.diary.discardWrite(key);
    await waitForNoFiles(device);
  });
});

describe('a second device', () => {
  let secondDevice;
  let item;
  beforeEach(async () => {
    await attachUploadedPhoto();
    secondDevice = await openMediaDevice(server, owner);
    [item] = secondDevice.media.listItems(owner.techniqueId);
  });

  test('downloads only the thumbnail for a list', async () => {
    await secondDevice.media.downloads.findThumbnailUri(item);
    expect(await secondDevice.files.listFileNames()).toEqual([`${item.id}.thumbnail.jpg`]);
  });

  test('keeps a file that it has opened', async () => {
    await secondDevice.media.downloads.getFileUri(item);
    secondDevice = await secondDevice.restartApp();
    expect(await secondDevice.files.listFileNames()).toEqual([`${item.id}.jpg`]);
  });

  test('downloads everything on request', async () => {
    await secondDevice.media.downloads.downloadAllMedia();
    expect(secondDevice.media.downloads.listRemoteMedia()).toEqual([]);
  });

  test('does not count a file that the server lost as a failed download', async () => {
    await server.services.mediaStore.deleteFile(item.row.storagePath);
    await markMissingFiles(server.services);
    await secondDevice.synchronize();
    expect(await secondDevice.media.downloads.downloadAllMedia()).toEqual({
      failedCount: 0,
      missingCount: 1,
    });
  });

  test('drops the thumbnail of media that was deleted', async () => {
    await secondDevice.media.downloads.findThumbnailUri(item);
    await owner.delete(`/media/${owner.techniqueId}/${item.id}`);
    await secondDevice.synchronize();
    await waitForNoFiles(secondDevice);
  });
});

describe('with one file uploaded and one unsent', () => {
  let uploadedId;
  let unsentFileNames;
  beforeEach(async () => {
    uploadedId = await attachUploadedPhoto();
    const unsentId = await attachUnsentPhoto();
    unsentFileNames = [`${unsentId}.jpg`, `${unsentId}.thumbnail.jpg`];
  });

  test('freeing space keeps the unsent file and the thumbnails', async () => {
    await device.media.freeUploadedFiles();
    expect(await device.files.listFileNames()).toEqual([
      `${uploadedId}.thumbnail.jpg`,
      ...unsentFileNames,
    ]);
  });

  test('signing out keeps only the unsent file', async () => {
    await device.media.clearSyncedData();
    expect(await device.files.listFileNames()).toEqual(unsentFileNames);
  });

  test('the unsent file is uploaded at the next sign-in', async () => {
    device.media.close();
    await device.media.clearSyncedData();
    await device.diary.clearSyncedData();
    await (await device.restartApp()).waitUntilIdle();
    expect(await owner.listMedia()).toHaveLength(2);
  });
});
