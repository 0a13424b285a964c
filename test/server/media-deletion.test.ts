import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '@diario/core/rules/clock';
import { cleanUpMedia, SCAN_INTERVAL_MS } from '@diario/server/features/media/cleanup';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { NOW } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { createPortraitPhoto, listFiles } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer({ environment: { LOG_LEVEL: 'silent' } });
const { MEDIA_DIR } = server.services.settings;
const photo = await createPortraitPhoto();
let owner;
let mediaUrl;
beforeEach(async () => {
  await rm(MEDIA_DIR, { recursive: true });
  owner = await createTechniqueOwner(server);
  mediaUrl = `/media/${owner.techniqueId}/${(await owner.upload('photo', photo)).id}`;
});

describe('deleting', () => {
  test('media leaves no file once the request has answered', async () => {
    await owner.delete(mediaUrl);
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('a technique leaves no file', async () => {
    await owner.delete(`/techniques/${owner.techniqueId}`);
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('an account leaves no file', async () => {
    await owner.delete('/account');
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('an account also deletes a file that no row refers to', async () => {
    await writeFile(join(MEDIA_DIR, `media/${owner.id}/orphan.staged`), 'stray');
    await owner.delete('/account');
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('media twice succeeds', async () => {
    await owner.delete(mediaUrl);
    expect((await owner.delete(mediaUrl)).status).toBe(200);
  });

  test("another user's media is a 404 that deletes nothing", async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.delete(mediaUrl)).status).toBe(404);
    expect(await owner.listMedia()).toHaveLength(1);
  });
});

describe('the periodic cleanup', () => {
  async function writeOrphanFile(path, ageMs) {
    const file = join(MEDIA_DIR, path);
    const modifiedAt = new Date(server.clock.now().getTime() - ageMs);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, 'stray');
    await utimes(file, modifiedAt, modifiedAt);
  }

  // Moves the clock to an interval in which the owner's files are scanned.
  beforeEach(() => {
    const firstByte = Number.parseInt(owner.id.slice(0, 2), 16);
    const nextCycle = Math.ceil((Date.now() + 2 * DAY_MS) / (256 * SCAN_INTERVAL_MS));
    server.clock.setTime((nextCycle * 256 + firstByte) * SCAN_INTERVAL_MS);
  });

  test('deletes a file whose deletion failed during the request', async () => {
    server.clock.setTime(NOW);
    vi.spyOn(server.services.mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('EROFS'));
    expect((await owner.delete(mediaUrl)).status).toBe(200);
    expect(listFiles(MEDIA_DIR)).toHaveLength(1);

    await cleanUpMedia(server.services);
    expect(listFiles(MEDIA_DIR)).toEqual([]);
  });

  test('deletes old files that nothing refers to, and no others', async () => {
    const referencedFiles = listFiles(MEDIA_DIR).sort();
    await writeOrphanFile(`media/${owner.id}/${owner.techniqueId}/orphan.mp4`, 2 * DAY_MS);
    await cleanUpMedia(server.services);
    expect(listFiles(MEDIA_DIR).sort()).toEqual(referencedFiles);
  });

  test('keeps an old file whose upload is retried during the scan', async () => {
    const { mediaStore } = server.services;
    const id = crypto.randomUUID();
    const path = `media/${owner.id}/${owner.techniqueId}/${id}.jpg`;
    await writeOrphanFile(path, 2 * DAY_MS);
    vi.spyOn(mediaStore, 'findFile').mockImplementationOnce(async () => {
      server.clock.setTime(NOW);
      await owner.upload('photo', photo, { id });
      return { sizeBytes: 5, modifiedAt: new Date(0) };
    });

    await cleanUpMedia(server.services);

    expect((await owner.download(path)).status).toBe(200);
  });

  test('gives the same result when several servers run it at once', async () => {
    const referencedFiles = listFiles(MEDIA_DIR).sort();
    await writeOrphanFile(`media/${owner.id}/orphan.staged`, 2 * DAY_MS);
    await writeOrphanFile('tmp/upload-abc/received', 2 * DAY_MS);
    await Promise.all([1, 2, 3].map(() => cleanUpMedia(server.services)));
    expect(listFiles(MEDIA_DIR).sort()).toEqual(referencedFiles);
  });

  test('keeps a recent file, whose transaction may still commit', async () => {
    const path = `media/${owner.id}/${owner.techniqueId}/recent.mp4`;
    await writeOrphanFile(path, 0);
    await cleanUpMedia(server.services);
    expect(listFiles(MEDIA_DIR)).toContain(path);
  });

  test('deletes the temporary file of an upload that a crash interrupted', async () => {
    await writeOrphanFile('tmp/upload-abc/received', 2 * DAY_MS);
    await cleanUpMedia(server.services);
    expect(listFiles(MEDIA_DIR)).not.toContain('tmp/upload-abc/received');
  });
});
