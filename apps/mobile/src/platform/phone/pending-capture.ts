import { File, Paths } from 'expo-file-system';
import { deleteIfPresent } from './file-store';
import { listPickerFiles } from './picker-files';

/** The techniques whose marker belongs to a task that is still running in this process. */
const activeTechniqueIds = new Set<string>();

function getMarkerFile(techniqueId: string): File {
  return new File(Paths.cache, `pending-capture-${techniqueId}`);
}

function getModifiedMs(file: File): number {
  return file.lastModified ?? 0;
}

/**
 * Keeps a marker file while `task` runs. The marker outlives it only if the process is killed. It
 * holds `captureUri`, which is unknown until the camera returns.
 */
export async function trackCapture<Result>(
  { techniqueId, captureUri = '' }: { techniqueId: string; captureUri?: string },
  task: () => Promise<Result>,
): Promise<Result> {
  const marker = getMarkerFile(techniqueId);
  marker.write(captureUri);
  activeTechniqueIds.add(techniqueId);
  try {
    return await task();
  } finally {
    activeTechniqueIds.delete(techniqueId);
    deleteIfPresent(marker);
  }
}

/**
 * Android may kill the app while the camera app is open. The picker then drops the result, but the
 * camera has still written to the picker's file.
 */
function findFirstPickerFile(sinceMs: number): File | undefined {
  return listPickerFiles()
    .filter((file) => getModifiedMs(file) >= sinceMs)
    .sort((first, second) => getModifiedMs(first) - getModifiedMs(second))[0];
}

/** Returns the capture whose marker a killed process left, and deletes the marker. */
export function takeInterruptedCapture(techniqueId: string): File | undefined {
  const marker = getMarkerFile(techniqueId);
  if (!marker.exists || activeTechniqueIds.has(techniqueId)) return undefined;
  const captureUri = marker.textSync();
  const capture = captureUri ? new File(captureUri) : findFirstPickerFile(getModifiedMs(marker));
  marker.delete();
  // A cancelled capture leaves its file empty.
  return capture?.exists && capture.size > 0 ? capture : undefined;
}
