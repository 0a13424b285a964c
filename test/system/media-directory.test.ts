import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, rmdir, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createDeployment } from '../support/deployment';
import { createPortraitPhoto, listFiles, readFixture } from '../support/media-files';

const STORAGE_FAILURE_REPLY = {
  status: 503,
  body: { message: expect.stringContaining('não conseguiu guardar') },
};
const video = readFixture('video-60.4s.mp4');

function runAsRoot(...command) {
  const [file, ...args] = process.getuid() === 0 ? command : ['sudo', ...command];
  execFileSync(file, args);
}

/** A server process whose media directory is a file system of 1 MB. */
async function startProcessOnTmpfs() {
  const directory = await mkdtemp(join(tmpdir(), 'diario-tmpfs-'));
  runAsRoot('mount', '-t', 'tmpfs', '-o', 'size=1m', 'tmpfs', directory);
  onTestFinished(async () => {
    runAsRoot('umount', directory);
    await rmdir(directory);
  });
  const { startProcess, user } = await createDeployment();
  const { client } = await startProcess({ MEDIA_DIR: directory });

  async function setFreeBlockCount(freeBlockCount) {
    const fillerFile = join(directory, 'filler');
    await rm(fillerFile, { force: true });
    const { bavail, bsize } = await statfs(directory);
    await writeFile(fillerFile, Buffer.alloc((bavail - freeBlockCount) * bsize));
  }
  const remountDirectory = (mode) => runAsRoot('mount', '-o', `remount,${mode}`, directory);
  return { client, user, directory, setFreeBlockCount, remountDirectory };
}

test.each([
  ['photo', await createPortraitPhoto()],
  ['video', video],
  ['audio', readFixture('audio.mp3')],
])(
  'a disk that fills at any step of an upload (%s) gives a 503, never a partial file',
  async (kind, bytes) => {
    const { client, directory, setFreeBlockCount } = await startProcessOnTmpfs();
    const expected = await requireSuccess(client.uploadFile(kind, bytes));
    const id = crypto.randomUUID();

    // Each added block moves the failure to a later write.
    const replies = [];
    for (let freeBlockCount = 0; freeBlockCount <= 8; freeBlockCount++) {
      await setFreeBlockCount(freeBlockCount);
      replies.push(await client.uploadFile(kind, bytes, id));
    }

    expect(replies[0]).toMatchObject(STORAGE_FAILURE_REPLY);
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([503, 200]));
    const download = await client.downloadFile(replies.at(-1).body.path);
    expect(download.bytes.length).toBe(expected.sizeBytes);
    expect(listFiles(join(directory, 'tmp'))).toEqual([]);
  },
);

test('an upload gets a 503 while the directory is read-only, and succeeds afterwards', async () => {
  const { client, remountDirectory } = await startProcessOnTmpfs();
  const id = crypto.randomUUID();

  remountDirectory('ro');
  expect(await client.uploadFile('video', video, id)).toMatchObject(STORAGE_FAILURE_REPLY);

  remountDirectory('rw');
  expect((await client.uploadFile('video', video, id)).status).toBe(200);
});

test('downloads and diary writes work while the directory is read-only', async () => {
  const { client, remountDirectory } = await startProcessOnTmpfs();
  const { path } = await requireSuccess(client.uploadFile('video', video));

  remountDirectory('ro');

  expect((await client.downloadFile(path)).status).toBe(200);
  expect((await client.saveTechnique()).status).toBe(201);
});

test('media deleted while the directory is read-only loses its file afterwards', async () => {
  const { client, user, directory, remountDirectory } = await startProcessOnTmpfs();
  await requireSuccess(client.uploadFile('video', video));
  const otherTechnique = await requireSuccess(client.saveTechnique());
  remountDirectory('ro');
  await requireSuccess(client.delete(`/techniques/${user.techniqueId}`));
  expect(listFiles(directory)).toHaveLength(1);

  remountDirectory('rw');
  // Any deletion retries the pending files, as the periodic cleanup does.
  await requireSuccess(client.delete(`/techniques/${otherTechnique.id}`));

  expect(listFiles(directory)).toEqual([]);
});
