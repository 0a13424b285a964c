import { once } from 'node:events';
import { addAbortSignal, type Readable } from 'node:stream';
import type { Media } from '@diario/core/api/media';
import { ZipArchive } from 'archiver';
import type { MediaStore } from '../media/media-store';
import { ARCHIVE_PATHS } from './archive-format';
import { buildCheckInSpreadsheet } from './check-in-spreadsheet';
import { renderLibraryPage } from './library-page';
import { getArchivePaths, serializeManifest, type Snapshot } from './snapshot';

interface ArchiveEntry {
  name: string;
  content: string | Buffer | Readable;
}

function listStoredFiles(media: Media): { name: string; path: string }[] {
  const { file, posterFile } = getArchivePaths(media);
  const files = [{ name: file, path: media.storagePath }];
  if (posterFile && media.thumbnailPath)
    files.push({ name: posterFile, path: media.thumbnailPath });
  return files;
}

async function* generateEntries(
  mediaStore: MediaStore,
  snapshot: Snapshot,
  now: Date,
): AsyncIterable<ArchiveEntry> {
  const { diary } = snapshot;
  yield { name: ARCHIVE_PATHS.manifest, content: serializeManifest(snapshot, now) };
  yield { name: ARCHIVE_PATHS.spreadsheet, content: await buildCheckInSpreadsheet(diary) };
  yield { name: ARCHIVE_PATHS.libraryPage, content: renderLibraryPage(diary, now) };

  // The user may delete a file from another device while a long download runs.
  const missingNames: string[] = [];
  for (const { name, path } of diary.media.flatMap(listStoredFiles)) {
    if (await mediaStore.findFile(path)) yield { name, content: await mediaStore.openFile(path) };
    else missingNames.push(name);
  }
  if (missingNames.length === 0) return;
  const lines = ['Estes arquivos já não estavam no servidor:', ...missingNames];
  yield { name: ARCHIVE_PATHS.missingFiles, content: lines.join('\r\n') };
}

/** Waits for each entry to be written, so one file is open at a time, at the client's pace. */
async function appendEntries(archive: ZipArchive, entries: AsyncIterable<ArchiveEntry>) {
  const controller = new AbortController();
  const { signal } = controller;
  archive.once('close', () => controller.abort());

  for await (const { name, content } of entries) {
    const isText = typeof content === 'string';
    if (!isText && !Buffer.isBuffer(content)) {
      // archiver neither closes a source stream nor reports its errors.
      addAbortSignal(signal, content).once('error', (error) => archive.destroy(error));
    }
    archive.append(content, { name, store: !isText });
    await once(archive, 'entry', { signal });
  }
  await archive.finalize();
}

/** archiver switches to ZIP64 past 4 GB or 65,535 entries. A failure destroys the stream. */
export function createArchiveStream(
  mediaStore: MediaStore,
  snapshot: Snapshot,
  now: Date,
): Readable {
  const archive = new ZipArchive();
  appendEntries(archive, generateEntries(mediaStore, snapshot, now)).catch((error: Error) =>
    archive.destroy(error),
  );
  return archive;
}
