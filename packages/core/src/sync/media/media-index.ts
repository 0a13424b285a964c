import { Mutex } from 'async-mutex';
import { UserFacingError } from '../../api/errors';
import { StorageError, type DeviceStore, type TabCoordinator } from '../device-store';
import { Observable } from '../observable';
import type { FileStore } from './file-store';
import { getMediaId, getThumbnailName, type LocalMedia } from './local-media';

const CHANGE_TOPIC = 'media';
// The number is the format version.
const INDEX_PREFIX = 'media/1/';
const ENTRY_PREFIX = `${INDEX_PREFIX}entries/`;
const METERED_SETTING_KEY = `${INDEX_PREFIX}allowsMeteredUploads`;

export interface MediaIndexOptions {
  store: DeviceStore;
  files: FileStore;
  tabs?: TabCoordinator;
}

/** The durable record of the files on this device. A file is stored before its entry and deleted after it. */
export class MediaIndex {
  readonly entries = new Observable<ReadonlyMap<string, LocalMedia>>(new Map());
  readonly allowsMeteredUploads = new Observable(false);
  private readonly mutex = new Mutex();
  private readonly unsubscribeFromTabs?: () => void;
  private isLoaded = false;

  constructor(private readonly options: MediaIndexOptions) {
    this.unsubscribeFromTabs = options.tabs?.subscribe(CHANGE_TOPIC, () => void this.reload());
  }

  close(): void {
    this.unsubscribeFromTabs?.();
  }

  reload(): Promise<void> {
    return this.mutex.runExclusive(() => this.loadEntries());
  }

  /** The stored entry, which another tab may have changed since this one last heard from it. */
  async readEntry(id: string): Promise<LocalMedia | undefined> {
    const [json] = (await this.options.store.load(ENTRY_PREFIX + id)).values();
    return json ? (JSON.parse(json) as LocalMedia) : undefined;
  }

  /** `storeFiles` runs under the index's lock, so that `deleteUnindexedFiles` cannot race with it. */
  addEntry(entry: LocalMedia, storeFiles?: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      await storeFiles?.();
      await this.commitEntries([[entry.id, entry]]);
    });
  }

  /** Does nothing when the entry is gone. */
  updateEntry(id: string, changes: Partial<LocalMedia>): Promise<void> {
    return this.runExclusive(async () => {
      const entry = await this.readEntry(id);
      if (entry) await this.commitEntries([[id, { ...entry, ...changes }]]);
    });
  }

  /** Deletes the matching entries with their files. */
  deleteEntries(
    isMatch: (entry: LocalMedia) => boolean,
    { keepsThumbnails = false } = {},
  ): Promise<void> {
    return this.runExclusive(async () => {
      const entries = [...this.entries.getValue().values()].filter(isMatch);
      if (entries.length === 0) return;
      await this.commitEntries(entries.map(({ id }) => [id, null]));
      for (const { id, fileName } of entries) {
        await this.options.files.deleteFile(fileName);
        if (!keepsThumbnails) await this.options.files.deleteFile(getThumbnailName(id));
      }
    });
  }

  /** Deletes the files that have no entry, except those of the ids that `isKept` accepts. */
  deleteUnindexedFiles(isKept: (id: string) => boolean = () => false): Promise<void> {
    return this.runExclusive(async () => {
      for (const name of await this.options.files.listFileNames()) {
        const id = getMediaId(name);
        const isInUse = isKept(id) || (await this.readEntry(id));
        if (!isInUse) await this.options.files.deleteFile(name);
      }
    });
  }

  setAllowsMeteredUploads(isAllowed: boolean): Promise<void> {
    return this.runExclusive(async () => {
      await this.options.store.commit(new Map([[METERED_SETTING_KEY, isAllowed ? 'true' : null]]));
      this.allowsMeteredUploads.setValue(isAllowed);
      this.options.tabs?.broadcast(CHANGE_TOPIC);
    });
  }

  private async loadEntries(): Promise<void> {
    const values = await this.options.store.load(INDEX_PREFIX);
    const entries = [...values]
      .filter(([key]) => key.startsWith(ENTRY_PREFIX))
      .map(([, json]) => JSON.parse(json) as LocalMedia);
    this.isLoaded = true;
    this.allowsMeteredUploads.setValue(values.has(METERED_SETTING_KEY));
    this.entries.setValue(new Map(entries.map((entry) => [entry.id, entry])));
  }

  private async commitEntries(changes: [id: string, entry: LocalMedia | null][]): Promise<void> {
    await this.options.store.commit(
      new Map(changes.map(([id, entry]) => [ENTRY_PREFIX + id, entry && JSON.stringify(entry)])),
    );
    const entries = new Map(this.entries.getValue());
    for (const [id, entry] of changes) {
      if (entry) entries.set(id, entry);
      else entries.delete(id);
    }
    this.entries.setValue(entries);
    this.options.tabs?.broadcast(CHANGE_TOPIC);
  }

  private async runExclusive(task: () => Promise<void>): Promise<void> {
    const runTask = async () => {
      if (!this.isLoaded) await this.loadEntries();
      await task();
    };
    try {
      await this.mutex.runExclusive(
        () => this.options.tabs?.runExclusive('media-index', runTask) ?? runTask(),
      );
    } catch (cause) {
      throw cause instanceof UserFacingError ? cause : new StorageError({ cause });
    }
  }
}
