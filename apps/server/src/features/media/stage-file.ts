import type { MediaStore } from './media-store';
import type { NormalizedFile } from './normalize-file';
import { buildStagingPath } from './storage-paths';

/** A normalized file that is in the store, but not yet at its final path. */
export interface StagedFile extends Omit<NormalizedFile, 'outputFile' | 'thumbnailFile'> {
  stagedPath: string;
  stagedThumbnailPath?: string;
}

/**
 * Transfers `file` to paths of its own in the store, which are deleted when `handleFile` settles.
 * The transfer thus needs no lock, and cannot overwrite a parallel upload of the same id.
 */
export async function stageFile<Result>(
  mediaStore: MediaStore,
  userId: string,
  file: NormalizedFile,
  handleFile: (stagedFile: StagedFile) => Promise<Result>,
): Promise<Result> {
  const { outputFile, thumbnailFile, ...fileInfo } = file;
  const stagedPaths: string[] = [];

  async function saveStagedFile(sourceFile: string): Promise<string> {
    const path = buildStagingPath(userId);
    await mediaStore.saveFile(path, sourceFile);
    stagedPaths.push(path);
    return path;
  }

  try {
    return await handleFile({
      ...fileInfo,
      stagedPath: await saveStagedFile(outputFile),
      stagedThumbnailPath: thumbnailFile && (await saveStagedFile(thumbnailFile)),
    });
  } finally {
    // The periodic cleanup deletes a file whose deletion fails here.
    await Promise.allSettled(stagedPaths.map((path) => mediaStore.deleteFile(path)));
  }
}
