import { mediaRoutes } from '../../api/media';
import { techniqueRoutes } from '../../api/techniques';
import { validateMediaCount, validateMediaSize } from '../../rules/media-limits';
import type { DiaryView } from '../diary-view';
import { isWriteTo } from '../queued-write';
import { hasMediaFile } from '../replica';
import type { PreparedMedia } from './file-store';
import { getFileName, getThumbnailName, type LocalMedia } from './local-media';
import type { DeviceMediaOptions } from './media-context';
import { MediaDownloads } from './media-downloads';
import { MediaIndex } from './media-index';
import { groupMediaItems, type MediaByTechnique, type MediaItem } from './media-items';
import { UploadQueue } from './upload-queue';

const NO_ITEMS: readonly MediaItem[] = [];

/** For cleanups, which run again at the next start. */
function ignoreError(): void {}

/** One account's media on this device: its files, their uploads and their downloads. */
export class DeviceMedia {
  readonly index: MediaIndex;
  readonly uploads: UploadQueue;
  readonly downloads: MediaDownloads;
  /** Resolves once the index is loaded and cleaned up. The app starts without waiting for it. */
  readonly ready: Promise<void>;
  private readonly unsubscribeFromDiary: () => void;
  private itemCache?: { rows: object; entries: object; groups: MediaByTechnique };

  constructor(private readonly options: DeviceMediaOptions) {
    this.index = new MediaIndex(options);
    const context = { ...options, index: this.index };
    this.uploads = new UploadQueue(context);
    this.downloads = new MediaDownloads(context);

    let previousView = this.getView();
    this.unsubscribeFromDiary = options.diary.view.subscribe(() => {
      this.deleteObsoleteEntries(previousView).catch(ignoreError);
      previousView = this.getView();
    });
    this.ready = this.index
      .reload()
      .then(() => this.deleteObsoleteEntries())
      .catch(ignoreError);
  }

  close(): void {
    this.unsubscribeFromDiary();
    this.uploads.close();
    this.index.close();
  }

  /** Returns the same array until a row or a local file changes. */
  listItems(techniqueId: string): readonly MediaItem[] {
    const rows = this.getView().tables.media;
    const entries = this.index.entries.getValue();
    if (this.itemCache?.rows !== rows || this.itemCache.entries !== entries) {
      this.itemCache = { rows, entries, groups: groupMediaItems(rows.values(), entries.values()) };
    }
    return this.itemCache.groups.get(techniqueId) ?? NO_ITEMS;
  }

  /** Resolves with the media id once the file is durable. The technique need not be saved yet. */
  async attachMedia(techniqueId: string, prepared: PreparedMedia): Promise<string> {
    const { files, clock, createId } = this.options;
    const { uri, thumbnailUri, extension, ...fields } = prepared;
    validateMediaSize(prepared.sizeBytes);
    const id = createId();
    const entry: LocalMedia = {
      ...fields,
      id,
      techniqueId,
      createdAt: clock.now().toISOString(),
      fileName: getFileName(id, extension),
      hasThumbnail: thumbnailUri !== undefined,
    };
    await this.index.addEntry(entry, async () => {
      validateMediaCount(this.listItems(techniqueId).length + 1);
      await files.importFile(entry.fileName, uri);
      if (thumbnailUri) await files.importFile(getThumbnailName(id), thumbnailUri);
    });
    return id;
  }

  async removeMedia({ id, techniqueId }: Pick<MediaItem, 'id' | 'techniqueId'>): Promise<void> {
    // Even with no row in the replica, the server may have the file or be receiving it.
    if (this.getView().replica.tables.techniques.has(techniqueId)) {
      await this.options.diary.saveWrite(mediaRoutes.remove, { id, techniqueId });
    }
    await this.index.deleteEntries((entry) => entry.id === id);
  }

  /** Deletes the files of a technique that was never saved. Does nothing for a saved one. */
  async discardDraft(techniqueId: string): Promise<void> {
    if (this.getView().tables.techniques.has(techniqueId)) return;
    await this.index.deleteEntries((entry) => entry.techniqueId === techniqueId);
  }

  measureUsedBytes(): Promise<number> {
    return this.options.files.measureUsedBytes();
  }

  isOnServer = ({ id }: Pick<LocalMedia, 'id'>): boolean =>
    hasMediaFile(this.getView().replica, id);

  /** Deletes the files that the server has, as a fresh pull confirms. Thumbnails stay. */
  async freeUploadedFiles(): Promise<void> {
    await this.options.synchronizer.synchronize();
    await this.index.deleteEntries(this.isOnServer, { keepsThumbnails: true });
  }

  /** For sign-out, before the replica is cleared. Only unsent files stay. */
  async clearSyncedData(): Promise<void> {
    await this.index.deleteEntries(this.isOnServer);
    await this.index.deleteUnindexedFiles();
  }

  async deleteAllFiles(): Promise<void> {
    await this.index.deleteEntries(() => true);
    await this.index.deleteUnindexedFiles();
  }

  private getView(): DiaryView {
    return this.options.diary.view.getValue();
  }

  /** Deletes the files of whatever was deleted or discarded since `previousView`. */
  private async deleteObsoleteEntries(previousView?: DiaryView): Promise<void> {
    const { replica, tables, isPreview } = this.getView();
    // A preview lacks most rows, so their files would seem obsolete.
    if (isPreview) return;
    // A technique whose create was refused and then discarded leaves no tombstone.
    for (const { write } of previousView?.refusedWrites ?? []) {
      const isDiscarded =
        isWriteTo(techniqueRoutes.create, write) && !tables.techniques.has(write.input.id);
      if (isDiscarded) await this.discardDraft(write.input.id);
    }

    if (replica.tombstones === previousView?.replica.tombstones) return;
    await this.index.deleteEntries(
      ({ id, techniqueId }) => replica.tombstones.has(id) || replica.tombstones.has(techniqueId),
    );
    if (replica.tables.media === previousView?.replica.tables.media) return;
    await this.index.deleteUnindexedFiles((id) => this.isOnServer({ id }));
  }
}
