import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { beforeEach, expect, test } from 'vitest';

export async function saveContent(store, path, content) {
  const sourceDirectory = await mkdtemp(join(tmpdir(), 'diario-source-'));
  const sourceFile = join(sourceDirectory, 'file');
  await writeFile(sourceFile, content);
  await store.saveFile(path, sourceFile).finally(() => rm(sourceDirectory, { recursive: true }));
}

export async function listSortedPaths(store, directory) {
  return (await Readable.from(store.listPaths(directory)).toArray()).sort();
}

/** The behaviour that every `MediaStore` must have. */
export function defineMediaStoreTests(store) {
  const readText = async (path, range?) => text(await store.openFile(path, range));
  let directory, storedPath, unusedPath;

  beforeEach(async () => {
    directory = `media/${crypto.randomUUID()}`;
    storedPath = `${directory}/first/stored.mp4`;
    unusedPath = `${directory}/second/unused.mp4`;
    await saveContent(store, storedPath, '0123456789');
  });

  test('a file of 20 MB is read back unchanged', async () => {
    const bytes = randomBytes(20_000_000);
    await saveContent(store, unusedPath, bytes);
    expect(bytes.equals(await buffer(await store.openFile(unusedPath)))).toBe(true);
  });

  test('a range includes both offsets', async () => {
    expect(await readText(storedPath, { start: 2, end: 4 })).toBe('234');
  });

  test('findFile gives the size and the time of the save', async () => {
    const { sizeBytes, modifiedAt } = await store.findFile(storedPath);
    expect(sizeBytes).toBe(10);
    expect(Math.abs(Date.now() - modifiedAt.getTime())).toBeLessThan(MINUTE_MS);
  });

  test('findFile gives undefined for a missing file', async () => {
    expect(await store.findFile(unusedPath)).toBeUndefined();
  });

  test('openFile rejects for a missing file', async () => {
    await expect(store.openFile(unusedPath)).rejects.toThrow();
  });

  test.each(['copyFile', 'commitFile'])('the result of %s outlives its source', async (method) => {
    await store[method](unusedPath, storedPath);
    await store.deleteFile(storedPath);
    expect(await readText(unusedPath)).toBe('0123456789');
  });

  test.each(['copyFile', 'commitFile'])('%s rejects for a missing source', async (method) => {
    await expect(store[method](unusedPath, `${directory}/missing.mp4`)).rejects.toThrow();
  });

  test('commitFile replaces a file that an interrupted upload left', async () => {
    await saveContent(store, unusedPath, 'retry');
    await store.commitFile(storedPath, unusedPath);
    expect(await readText(storedPath)).toBe('retry');
  });

  test('deleting twice succeeds and leaves no file', async () => {
    await store.deleteFile(storedPath);
    await store.deleteFile(storedPath);
    expect(await store.findFile(storedPath)).toBeUndefined();
  });

  test('deleteDirectory deletes the files of that directory only', async () => {
    const siblingPath = `${directory}-sibling/other.mp4`;
    await saveContent(store, siblingPath, 'outside');
    await store.deleteDirectory(directory);
    expect(await listSortedPaths(store, directory)).toEqual([]);
    expect(await readText(siblingPath)).toBe('outside');
  });

  test('listPaths gives the files at any depth of that directory only', async () => {
    await saveContent(store, `${directory}/top.mp4`, 'inside');
    await saveContent(store, `${directory}-sibling/other.mp4`, 'outside');
    expect(await listSortedPaths(store, directory)).toEqual([storedPath, `${directory}/top.mp4`]);
  });

  test('listPaths gives nothing for a missing directory', async () => {
    expect(await listSortedPaths(store, `${directory}/missing`)).toEqual([]);
  });
}
