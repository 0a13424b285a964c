import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent } from './file-store';

// Android may kill the app while the camera app is open. The picker then drops the result, but the
// camera has still written to the picker's file in the cache directory.
export const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function getMarkerFile(techniqueId: string): File {
  return new File(Paths.cache, `pending-capture-${techniqueId}`);
}

function getModifiedMs(file: File): number {
  return file.lastModified ?? 0;
}

/** Keeps a marker file while `capture` runs. The marker outlives it only if the process is killed. */
export async function trackCapture<Result>(
  techniqueId: string,
  capture: () => Promise<Result>,
): Promise<Result> {
  const marker = getMarkerFile(techniqueId);
  marker.create({ overwrite: true });
  try {
    return await capture();
  } finally {
    deleteIfPresent(marker);
  }
}

/** Returns the first picker file written after a leftover marker, and deletes the marker. */
export function takeInterruptedCapture(techniqueId: string): File | undefined {
  const marker = getMarkerFile(techniqueId);
  if (!marker.exists) return undefined;
  const startedMs = getModifiedMs(marker);
  marker.delete();

  const [capture] = new Directory(Paths.cache)
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.name.startsWith(PICKER_FILE_PREFIX) && getModifiedMs(file) >= startedMs)
    .sort((first, second) => getModifiedMs(first) - getModifiedMs(second));
  // A cancelled capture leaves its file empty.
  return capture?.size ? capture : undefined;
}
