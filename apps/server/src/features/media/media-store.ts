import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFileInfo {
  sizeBytes: number;
  modifiedAt: Date;
}

/** Where media files are kept. Paths come from storage-paths.ts, and a stored file never changes. */
export interface MediaStore {
  /** Durably stores the local file `sourceFile`, whole or not at all. It may move the file. */
  saveFile(path: string, sourceFile: string): Promise<void>;
  copyFile(path: string, sourcePath: string): Promise<void>;
  /** Durably puts the stored file `stagedPath` at `path`, whole or not at all. It may move it. */
  commitFile(path: string, stagedPath: string): Promise<void>;
  /** Resolves with undefined when there is no such file. */
  findFile(path: string): Promise<StoredFileInfo | undefined>;
  openFile(path: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when there is no such file. */
  deleteFile(path: string): Promise<void>;
  /** Deletes `directory` with everything under it, and succeeds when there is none. */
  deleteDirectory(directory: string): Promise<void>;
  /** The paths of all files under `directory`, at any depth. */
  listPaths(directory: string): AsyncIterable<string>;
}
