import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { createTooLargeError } from '@diario/core/api/errors';
import yauzl from 'yauzl';
import { createDamagedFileError } from './problems';

const MAX_ENTRY_COUNT = 200_000;

export const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface ZipEntry {
  /** Unpacked. `readBytes` fails as soon as the data exceeds it, so a limit on it is binding. */
  sizeBytes: number;
  readBytes: () => Promise<Buffer>;
  readChunks: () => AsyncIterable<Buffer>;
}

/** By path. */
export type ZipEntries = ReadonlyMap<string, ZipEntry>;

function throwDamagedFileError(): never {
  throw createDamagedFileError();
}

/** yauzl checks an entry's size, and leaves its checksum to the caller. */
async function* readVerifiedChunks(openStream: () => Promise<Readable>, expectedChecksum: number) {
  let checksum = 0;
  try {
    for await (const chunk of (await openStream()) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch {
    throwDamagedFileError();
  }
  if (checksum !== expectedChecksum) throwDamagedFileError();
}

async function listEntries(zip: yauzl.ZipFile): Promise<ZipEntries> {
  const entries = new Map<string, ZipEntry>();
  for await (const entry of zip.eachEntry()) {
    const readChunks = () =>
      readVerifiedChunks(() => zip.openReadStreamPromise(entry), entry.crc32);
    entries.set(entry.fileName, {
      sizeBytes: entry.uncompressedSize,
      readBytes: () => buffer(readChunks()),
      readChunks,
    });
  }
  return entries;
}

/** The entries can be read until `handleEntries` settles. Nothing is extracted by its own path. */
export async function readZip<Result>(
  file: string,
  handleEntries: (entries: ZipEntries) => Promise<Result>,
): Promise<Result> {
  const zip = await yauzl.openPromise(file, { autoClose: false }).catch(throwDamagedFileError);
  try {
    if (zip.entryCount > MAX_ENTRY_COUNT) throw createTooLargeError('O .zip tem arquivos demais.');
    return await handleEntries(await listEntries(zip).catch(throwDamagedFileError));
  } finally {
    zip.close();
  }
}
