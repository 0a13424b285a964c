import type { Media } from '../../api/media';

/** A checked file in temporary storage, ready to be attached to a technique. */
export interface PreparedMedia extends Pick<Media, 'kind' | 'sizeBytes' | 'durationSec'> {
  uri: string;
  extension: string;
  /** A JPEG. Absent for audio, and for a video that this device cannot decode. */
  thumbnailUri?: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

/**
 * One account's media files on the device. Files are known only by name, because the absolute
 * path of the app's directory changes with every iOS update.
 */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` into storage that the system does not evict. */
  importFile(name: string, sourceUri: string): Promise<void>;
  /** An address for this run of the app only. Undefined when there is no such file. */
  findUri(name: string): Promise<string | undefined>;
  listFileNames(): Promise<string[]>;
  measureUsedBytes(): Promise<number>;
  /** Succeeds when there is no such file. */
  deleteFile(name: string): Promise<void>;
  /** Streams the file in a PUT request, and resolves with the reply whatever its status. */
  uploadFile(name: string, request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Stores the whole body of a 200 reply, or rejects and stores nothing. */
  downloadFile(name: string, request: TransferRequest): Promise<void>;
}
