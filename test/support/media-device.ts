import { setImmediate } from 'node:timers/promises';
import { createHttpClient } from '@diario/core/api/http-client';
import { DeviceMedia } from '@diario/core/sync/media/device-media';
import { Observable } from '@diario/core/sync/observable';
import { expect, onTestFinished, vi } from 'vitest';
import { createMemoryFileStore } from '../../dev/stand-ins/memory-file-store';
import { createPortraitPhoto, readFixture } from './media-files';
import { openTestDevice } from './test-device';

const photo = await createPortraitPhoto();
const FILES = {
  photo: { bytes: photo, extension: 'jpg', durationSec: null },
  video: { bytes: readFixture('video-30s.mp4'), extension: 'mp4', durationSec: 30 },
};

function createBlobUri(bytes) {
  return URL.createObjectURL(new Blob([bytes]));
}

/** A synced device of `owner` with the real media engine. It is closed when the test ends. */
export async function openMediaDevice(server, owner, options = {}) {
  const {
    files = createMemoryFileStore(),
    networkState = 'unmetered',
    store,
    tabs,
    keepsPreview,
  } = options;
  const client = createHttpClient({ serverUrl: server.url, getToken: () => owner.token, fetch });
  const device = await openTestDevice(server, owner, { store, client, keepsPreview });
  if (!keepsPreview) await device.synchronize();
  const network = new Observable(networkState);
  const uploadFile = vi.fn(files.uploadFile);
  const media = new DeviceMedia({
    ...device,
    synchronizer: device,
    files: { ...files, uploadFile },
    client,
    network,
    tabs,
    serverUrl: server.url,
    token: new Observable(owner.token),
    isServerReachable: new Observable(true),
    clock: server.clock,
    createId: () => crypto.randomUUID(),
  });
  onTestFinished(() => media.close());
  await media.ready;

  const getEntry = (id) => media.index.entries.getValue().get(id);
  const getState = (id) => media.uploads.getState(getEntry(id));
  return {
    ...device,
    media,
    files,
    network,
    uploadFile,
    getEntry,
    getState,
    attachFile(kind, { techniqueId = owner.techniqueId, bytes = FILES[kind].bytes } = {}) {
      const { extension, durationSec } = FILES[kind];
      const uris = { uri: createBlobUri(bytes), thumbnailUri: createBlobUri(photo) };
      return media.attachMedia(techniqueId, {
        ...uris,
        kind,
        extension,
        durationSec,
        sizeBytes: bytes.length,
      });
    },
    waitForState: (id, state) => expect.poll(() => getState(id)).toBe(state),
    waitForFailureCount: (id, count) => expect.poll(() => getEntry(id).failure?.count).toBe(count),
    /** Resolves once no upload is running or about to start. */
    async waitUntilIdle() {
      await setImmediate();
      await expect.poll(() => media.uploads.progress.getValue().size).toBe(0);
    },
    /** Opens the same storage again, as the app does after it is killed. */
    restartApp(nextServer = server) {
      media.close();
      return openMediaDevice(nextServer, owner, { store: device.store, files });
    },
  };
}
