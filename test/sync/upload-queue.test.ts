import { techniqueRoutes } from '@diario/core/api/techniques';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { openMediaDevice } from '../support/media-device';
import { readFixture } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';
import { createSilentTabCoordinator } from '../support/test-device';

const server = await setUpServer();
let owner;
let device;
beforeEach(async () => {
  owner = await createTechniqueOwner(server);
  device = await openMediaDevice(server, owner);
});

async function attachWithOneFailure() {
  device.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  const id = await device.attachFile('photo');
  await device.waitForFailureCount(id, 1);
  return id;
}

function reconnectDevice() {
  device.network.setValue('offline');
  device.network.setValue('unmetered');
}

test('a video is uploaded with its poster', async () => {
  const id = await device.attachFile('video');
  await device.waitUntilIdle();
  expect(await owner.listMedia()).toMatchObject([{ id, thumbnailPath: expect.any(String) }]);
});

test('a file waits until the server has its technique', async () => {
  const technique = buildTechniqueInput();
  const id = await device.attachFile('photo', { techniqueId: technique.id });
  await device.diary.saveWrite(techniqueRoutes.create, technique);
  await device.waitUntilIdle();
  expect(device.uploadFile).not.toHaveBeenCalled();

  await device.synchronize();
  await device.waitForState(id, 'uploaded');
});

test('a refused upload does not block the uploads queued after it', async () => {
  const refusedId = await device.attachFile('video', { bytes: readFixture('video-90s.mp4') });
  await device.attachFile('photo');
  await device.attachFile('photo');
  await device.waitUntilIdle();

  expect(await owner.listMedia()).toHaveLength(2);
  expect(device.getEntry(refusedId).failure.message).toContain('60 segundos');
});

test('a stalled upload does not hold up the next', async () => {
  device.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
  const stalledId = await device.attachFile('photo');
  await device.waitForState(await device.attachFile('photo'), 'uploaded');
  expect(device.getState(stalledId)).toBe('uploading');
});

test('two tabs send a file once', async () => {
  const tabs = createSilentTabCoordinator();
  const options = { store: device.store, files: device.files, tabs, networkState: 'offline' };
  const firstTab = await openMediaDevice(server, owner, options);
  const id = await firstTab.attachFile('photo');
  const bothTabs = [firstTab, await openMediaDevice(server, owner, options)];

  for (const tab of bothTabs) tab.network.setValue('unmetered');
  for (const tab of bothTabs) await tab.waitForState(id, 'uploaded');
  expect(bothTabs.flatMap((tab) => tab.uploadFile.mock.calls)).toHaveLength(1);
});

describe('retries', () => {
  test('a failed upload is retried by a timer when its minute is over', async () => {
    const id = await attachWithOneFailure();
    server.clock.advanceTime(MINUTE_MS - 20);
    device = await device.restartApp();
    server.clock.advanceTime(20);
    await device.waitForState(id, 'uploaded');
  });

  test('the backoff survives a restart', async () => {
    await attachWithOneFailure();
    device = await device.restartApp();
    await device.waitUntilIdle();
    expect(device.uploadFile).not.toHaveBeenCalled();
  });

  test('reconnecting retries at once', async () => {
    const id = await attachWithOneFailure();
    reconnectDevice();
    await device.waitForState(id, 'uploaded');
  });

  test('a file whose reply was lost is not sent again', async () => {
    device.uploadFile.mockImplementationOnce(async (name, request) => {
      await device.files.uploadFile(name, request);
      throw new Error('Reply lost');
    });
    const id = await device.attachFile('photo');
    await device.waitForFailureCount(id, 1);
    reconnectDevice();

    await device.waitForState(id, 'uploaded');
    expect(device.uploadFile).toHaveBeenCalledOnce();
  });

  test('a 403 is retried only when the user asks', async () => {
    const body = JSON.stringify({ code: 'forbidden', message: 'Sem permissão.' });
    device.uploadFile.mockResolvedValueOnce({ status: 403, body });
    const id = await device.attachFile('photo');
    await device.waitForState(id, 'failed');
    reconnectDevice();
    await device.waitUntilIdle();
    expect(device.getState(id)).toBe('failed');

    await device.media.uploads.retryUpload(id);
    await device.waitForState(id, 'uploaded');
  });

  test("a captive portal's 200 does not count as an upload", async () => {
    device.uploadFile.mockResolvedValueOnce({ status: 200, body: '{}' });
    const id = await device.attachFile('photo');
    await device.waitUntilIdle();
    expect(device.getState(id)).toBe('queued');
  });
});

describe('on mobile data', () => {
  let videoId;
  beforeEach(async () => {
    device.network.setValue('metered');
    videoId = await device.attachFile('video');
  });

  test('a photo is sent while a video waits', async () => {
    await device.waitForState(await device.attachFile('photo'), 'uploaded');
    expect(device.getState(videoId)).toBe('awaitingWifi');
  });

  test('the video is sent when Wi-Fi returns', async () => {
    device.network.setValue('unmetered');
    await device.waitForState(videoId, 'uploaded');
  });

  test('the video is sent when the user asks', async () => {
    await device.media.uploads.allowMeteredUpload(videoId);
    await device.waitForState(videoId, 'uploaded');
  });

  test('the video is sent when the setting allows it', async () => {
    await device.media.index.setAllowsMeteredUploads(true);
    await device.waitForState(videoId, 'uploaded');
  });

  test('losing Wi-Fi aborts a running video upload', async () => {
    device.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
    device.network.setValue('unmetered');
    await expect.poll(() => device.uploadFile).toHaveBeenCalled();

    device.network.setValue('metered');
    const [, request] = device.uploadFile.mock.lastCall;
    expect(request.signal.aborted).toBe(true);
  });
});
