import { mkdtemp, open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskStore } from '@diario/server/features/media/disk-store';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { defineMediaStoreTests, saveContent } from '../support/media-store-suite';

const rootDirectory = await mkdtemp(join(tmpdir(), 'diario-store-'));
const store = createDiskStore(rootDirectory);
afterAll(() => rm(rootDirectory, { recursive: true }));

/** The returned set receives the inode of every file and directory that is flushed. */
async function recordFlushedInodes() {
  const inodes = new Set();
  const handle = await open(rootDirectory);
  const spy = vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockImplementation(async function () {
    inodes.add((await this.stat()).ino);
  });
  onTestFinished(() => spy.mockRestore());
  await handle.close();
  return inodes;
}

describe('as a MediaStore', () => defineMediaStoreTests(store));

test.each(['copyFile', 'commitFile'])('%s flushes the file and its directories', async (method) => {
  await saveContent(store, 'source.mp4', 'content');
  const flushedInodes = await recordFlushedInodes();

  await store[method](`${method}/user/file.mp4`, 'source.mp4');

  for (const path of [`${method}/user/file.mp4`, `${method}/user`, method, '.']) {
    expect(flushedInodes).toContain((await stat(join(rootDirectory, path))).ino);
  }
});
