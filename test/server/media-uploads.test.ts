import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { MEGABYTE } from '@diario/core/rules/media-text';
import { createUploadLimiter, MAX_UPLOADS_PER_USER } from '@diario/server/http/upload-limiter';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTechniqueOwner, uploadMedia } from '../support/media-api';
import {
  createPaddedVideo,
  createPortraitPhoto,
  listFiles,
  readFixture,
} from '../support/media-files';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer({ environment: { MEDIA_QUOTA_MB: '1', LOG_LEVEL: 'silent' } });
const { DATABASE_URL, JWT_SECRET, LOG_LEVEL, MEDIA_DIR } = server.services.settings;
const shortTimeoutServer = await setUpServer({
  environment: { DATABASE_URL, JWT_SECRET, LOG_LEVEL, MEDIA_DIR, UPLOAD_STALL_TIMEOUT_SEC: '2' },
});
const temporaryDirectory = join(MEDIA_DIR, 'tmp');
const photo = await createPortraitPhoto();
const video = readFixture('video-30s.mp4');
let owner;
beforeEach(async () => {
  await rm(MEDIA_DIR, { recursive: true });
  await mkdir(MEDIA_DIR);
  owner = await createTechniqueOwner(server);
});

/** Sends the first half of `video`, and resolves once the server is writing it to disk. */
async function startPartialUpload(id, serverUrl = server.url) {
  const headers = {
    authorization: `Bearer ${owner.token}`,
    kind: 'video',
    sizeBytes: video.length,
  };
  const upload = request(`${serverUrl}/media/${owner.techniqueId}/${id}`, {
    method: 'PUT',
    headers,
  });
  const outcome = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  const halfLength = Math.floor(video.length / 2);
  upload.write(video.subarray(0, halfLength));
  await expect.poll(() => listFiles(MEDIA_DIR)).toHaveLength(1);
  return {
    outcome,
    dropConnection: () => upload.destroy(),
    sendRest: () => upload.end(video.subarray(halfLength)),
  };
}

describe('retries', () => {
  test('parallel uploads of one id store one file', async () => {
    const id = crypto.randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => owner.upload('video', video, { id })));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(listFiles(MEDIA_DIR)).toEqual([replies[0].body.path]);
  });

  test("another user's media id is a 409", async () => {
    const { id } = await (await createTechniqueOwner(server)).upload('photo', photo);
    expect((await owner.upload('photo', photo, { id })).status).toBe(409);
  });

  test('a connection that drops half way leaves no partial file, and the retry succeeds', async () => {
    const id = crypto.randomUUID();
    (await startPartialUpload(id)).dropConnection();

    await expect.poll(() => listFiles(MEDIA_DIR)).toEqual([]);
    expect(await owner.listMedia()).toEqual([]);
    expect((await owner.upload('video', video, { id })).status).toBe(200);
  });

  test('a stalled upload is disconnected and leaves no file', async () => {
    const { outcome } = await startPartialUpload(crypto.randomUUID(), shortTimeoutServer.url);

    expect(await outcome).toBe('ECONNRESET');
    await expect.poll(() => listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('media deleted while its upload is in flight stays deleted', async () => {
    const id = crypto.randomUUID();
    const upload = await startPartialUpload(id);
    await owner.delete(`/media/${owner.techniqueId}/${id}`);
    upload.sendRest();

    expect(await upload.outcome).toBe(410);
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });
});

describe('limits', () => {
  test('of 13 parallel uploads to one technique, ten are stored', async () => {
    const replies = await Promise.all(
      Array.from({ length: 13 }, () => owner.upload('video', video)),
    );

    expect(replies.filter(({ body }) => body.code === 'media_limit')).toHaveLength(3);
    expect(listFiles(MEDIA_DIR)).toHaveLength(10);
  });

  test("an upload beyond an account's parallel limit is a 429 until the others end", async () => {
    const runUpload = createUploadLimiter();
    const startUpload = () => runUpload(owner.id, async () => 'stored');
    const uploads = Array.from({ length: MAX_UPLOADS_PER_USER }, startUpload);

    await expect(startUpload()).rejects.toMatchObject({ status: 429 });
    await Promise.all(uploads);
    expect(await startUpload()).toBe('stored');
  });

  test('a file that would exceed the quota is refused with the quota in the message', async () => {
    const { id } = await owner.upload('video', video);
    await server.db
      .updateTable('media')
      .set({ sizeBytes: MEGABYTE - 1 })
      .where('id', '=', id)
      .execute();

    expect(await owner.upload('video', video)).toMatchObject({
      status: 422,
      body: { code: 'quota_exceeded', message: expect.stringContaining('até 1 MB') },
    });
  });

  test("a 403 for another user's technique reaches a client that is still sending", async () => {
    const otherUser = await server.createUser();
    const largeVideo = createPaddedVideo(30 * MEGABYTE);
    const reply = await uploadMedia(server.url, otherUser, owner.techniqueId, 'video', largeVideo);
    expect(reply.status).toBe(403);
  });

  test('an upload to a deleted technique is a 410', async () => {
    await owner.delete(`/techniques/${owner.techniqueId}`);
    expect((await owner.upload('photo', photo)).status).toBe(410);
  });
});

describe('storage failures', () => {
  test('a directory that cannot be written to is a 503 until it is repaired', async () => {
    // Unlike a permission bit, a file in the directory's place also stops the root user.
    await writeFile(temporaryDirectory, '');
    expect(await owner.upload('photo', photo)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('não conseguiu guardar') },
    });

    await rm(temporaryDirectory);
    expect((await owner.upload('photo', photo)).status).toBe(200);
  });

  test('a full disk at the last step is a 503 that leaves no row', async () => {
    const error = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'fsync' });
    vi.spyOn(server.services.mediaStore, 'commitFile').mockRejectedValueOnce(error);

    expect((await owner.upload('photo', photo)).status).toBe(503);
    expect(await owner.listMedia()).toEqual([]);
  });
});

test('an upload repeated with its idempotency key answers 200 after its technique is deleted', async () => {
  const options = { id: crypto.randomUUID(), headers: { 'idempotency-key': crypto.randomUUID() } };
  await owner.upload('video', video, options);
  await owner.delete(`/techniques/${owner.techniqueId}`);

  expect((await owner.upload('video', video, options)).status).toBe(200);
});
