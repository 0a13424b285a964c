import { constants, copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import type { MediaStore } from './media-store';

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskStore(rootDirectory: string): MediaStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function prepareTarget(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  /** A new name survives a power failure only once the directory that holds it is flushed. */
  async function flushParentDirectories(path: string): Promise<void> {
    const directory = posix.dirname(path);
    await flushToDisk(resolvePath(directory));
    if (directory !== '.') await flushParentDirectories(directory);
  }

  async function moveFile(path: string, sourceFile: string): Promise<void> {
    await flushToDisk(sourceFile);
    await rename(sourceFile, await prepareTarget(path));
    await flushParentDirectories(path);
  }

  async function* listPaths(directory: string): AsyncIterable<string> {
    const entries = await readdir(resolvePath(directory), { withFileTypes: true }).catch(
      ignoreMissingFile,
    );
    for (const entry of entries ?? []) {
      const path = posix.join(directory, entry.name);
      if (entry.isDirectory()) yield* listPaths(path);
      else yield path;
    }
  }

  return {
    saveFile: moveFile,
    commitFile: (path, stagedPath) => moveFile(path, resolvePath(stagedPath)),
    async copyFile(path, sourcePath) {
      const target = await prepareTarget(path);
      await copyFile(resolvePath(sourcePath), target, constants.COPYFILE_FICLONE);
      await flushToDisk(target);
      await flushParentDirectories(path);
    },
    async findFile(path) {
      const stats = await stat(resolvePath(path)).catch(ignoreMissingFile);
      return stats && { sizeBytes: stats.size, modifiedAt: stats.mtime };
    },
    async openFile(path, range) {
      const handle = await open(resolvePath(path));
      return handle.createReadStream(range);
    },
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    deleteDirectory: (directory) => rm(resolvePath(directory), { recursive: true, force: true }),
    listPaths,
  };
}
