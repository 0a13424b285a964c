import { Mutex, Semaphore } from 'async-mutex';
import { UserFacingError } from '../../api/errors';
import { buildRequest } from '../../api/http-client';
import { mediaRoutes, type Media } from '../../api/media';
import { getThumbnailName } from './local-media';
import type { MediaContext } from './media-context';
import type { MediaItem } from './media-items';
import { runTransfer, TransferError, type TransferOptions } from './transfer';

const MAX_PARALLEL_THUMBNAILS = 4;
const MISSING_FILE_MESSAGE =
  'Este arquivo não está no servidor. Abra o aplicativo no aparelho que o anexou para reenviar.';

export interface DownloadResult {
  /** Files whose transfer failed. */
  failedCount: number;
  /** Files that the server has lost. */
  missingCount: number;
}

/** Finds an address for a file. The user's own files are downloaded once, and others' are streamed. */
export class MediaDownloads {
  private readonly thumbnailSlots = new Semaphore(MAX_PARALLEL_THUMBNAILS);
  private readonly mutexesByFileName = new Map<string, Mutex>();

  constructor(private readonly context: MediaContext) {}

  async getFileUri({ local, row }: MediaItem, options: TransferOptions = {}): Promise<string> {
    const localUri = local && (await this.context.files.findUri(local.fileName));
    if (localUri) return localUri;
    if (!row) throw new TransferError();
    if (row.isFileMissing) throw new UserFacingError(MISSING_FILE_MESSAGE);
    return this.isOwnRow(row) ? this.downloadMedia(row, options) : this.signPath(row.storagePath);
  }

  /** Undefined when the item has no thumbnail. */
  async findThumbnailUri(
    { id, row }: MediaItem,
    signal?: AbortSignal,
  ): Promise<string | undefined> {
    const fileName = getThumbnailName(id);
    const localUri = await this.context.files.findUri(fileName);
    const path = row?.thumbnailPath;
    if (localUri || !path) return localUri;
    if (!this.isOwnRow(row)) return this.signPath(path);
    return this.thumbnailSlots.runExclusive(() => this.downloadFile(fileName, path, { signal }));
  }

  /** The user's rows whose file is only on the server. */
  listRemoteMedia(): Media[] {
    const entries = this.context.index.entries.getValue();
    const rows = [...this.context.diary.view.getValue().tables.media.values()];
    return rows.filter(({ id }) => !entries.has(id));
  }

  /** A file that fails does not stop the others. */
  async downloadAllMedia({ signal, onProgress }: TransferOptions = {}): Promise<DownloadResult> {
    const remoteRows = this.listRemoteMedia();
    const rows = remoteRows.filter(({ isFileMissing }) => !isFileMissing);
    let failedCount = 0;
    for (const [index, row] of rows.entries()) {
      if (signal?.aborted) break;
      const reportProgress = (fraction: number) => onProgress?.((index + fraction) / rows.length);
      try {
        await this.findThumbnailUri({ ...row, row }, signal);
        await this.downloadMedia(row, { signal, onProgress: reportProgress });
      } catch (error) {
        if (!(error instanceof TransferError)) throw error;
        failedCount += 1;
      }
    }
    return { failedCount, missingCount: remoteRows.length - rows.length };
  }

  private isOwnRow({ id }: Media): boolean {
    return this.context.diary.view.getValue().replica.tables.media.has(id);
  }

  private async signPath(path: string): Promise<string> {
    const { url } = await this.context.client.call(mediaRoutes.createAddress, { path });
    return this.context.serverUrl + url;
  }

  private async downloadMedia(row: Media, options: TransferOptions): Promise<string> {
    const { id, techniqueId, kind, sizeBytes, durationSec, createdAt, storagePath } = row;
    const fileName = storagePath.slice(storagePath.lastIndexOf('/') + 1);
    const uri = await this.downloadFile(fileName, storagePath, options);
    const fields = { id, techniqueId, kind, sizeBytes, durationSec, createdAt };
    await this.context.index.addEntry({ ...fields, fileName, hasThumbnail: false });
    return uri;
  }

  /** A second request for `fileName` waits for the first, and then finds the file. */
  private async downloadFile(fileName: string, path: string, options: TransferOptions) {
    const mutex = this.mutexesByFileName.get(fileName) ?? new Mutex();
    this.mutexesByFileName.set(fileName, mutex);
    try {
      return await mutex.runExclusive(() => this.fetchMissingFile(fileName, path, options));
    } finally {
      if (!mutex.isLocked()) this.mutexesByFileName.delete(fileName);
    }
  }

  private async fetchMissingFile(fileName: string, path: string, options: TransferOptions) {
    const { files, token } = this.context;
    if (!(await files.findUri(fileName))) {
      const target = { ...options, path: buildRequest(mediaRoutes.download, { path }).path };
      await runTransfer(this.context, target, (request) => files.downloadFile(fileName, request));
      // A download that ends after sign-out must not refill the cleared store.
      if (token.getValue() === null) await files.deleteFile(fileName);
    }
    const uri = await files.findUri(fileName);
    if (!uri) throw new TransferError();
    return uri;
  }
}
