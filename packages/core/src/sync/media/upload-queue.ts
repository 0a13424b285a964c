import { Observable } from '../observable';
import { hasMediaFile } from '../replica';
import type { LocalMedia } from './local-media';
import type { MediaContext } from './media-context';
import type { MediaItem } from './media-items';
import { sendMedia } from './send-media';
import {
  buildFailure,
  getRetryDelayMs,
  getSendablePart,
  isAwaitingWifi,
  type UploadState,
} from './upload-state';

/** More than one, so that a stalled file does not hold up the others. */
const MAX_PARALLEL_UPLOADS = 3;
const STORAGE_RETRY_DELAY_MS = 60_000;

/** Uploads the files that the server lacks, whenever the diary, the index or the network allows. */
export class UploadQueue {
  /** The percentage sent of each running upload, by media id. */
  readonly progress = new Observable<ReadonlyMap<string, number>>(new Map());
  private readonly controllers = new Map<string, AbortController>();
  private readonly subscriptions: (() => void)[];
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly context: MediaContext) {
    const { network, isServerReachable } = context;
    this.subscriptions = [
      this.subscribeToInputs(() => this.scheduleUploads()),
      network.subscribe(() => {
        if (network.getValue() !== 'offline') void this.skipBackoff(['queued', 'failed']);
      }),
      // An attempt can itself change reachability, so reviving failed uploads here could loop.
      isServerReachable.subscribe(() => {
        if (isServerReachable.getValue()) void this.skipBackoff(['queued']);
      }),
    ];
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const controller of this.controllers.values()) controller.abort();
  }

  /** Notifies whenever the result of `getState` may have changed. */
  subscribe = (listener: () => void): (() => void) =>
    this.subscribeToInputs(listener, [this.progress]);

  getState(entry: LocalMedia): UploadState {
    const { replica, tables } = this.context.diary.view.getValue();
    if (hasMediaFile(replica, entry.id)) return 'uploaded';
    if (!tables.techniques.has(entry.techniqueId)) return 'draft';
    if (this.progress.getValue().has(entry.id)) return 'uploading';
    if (getRetryDelayMs(entry, this.context.clock.now()) === Infinity) return 'failed';
    return isAwaitingWifi(this.context, entry) ? 'awaitingWifi' : 'queued';
  }

  filterByState(items: readonly MediaItem[], state: UploadState): MediaItem[] {
    return items.filter(({ local }) => local && this.getState(local) === state);
  }

  retryUpload(id: string): Promise<void> {
    return this.context.index.updateEntry(id, { failure: undefined });
  }

  allowMeteredUpload(id: string): Promise<void> {
    return this.context.index.updateEntry(id, { failure: undefined, allowsMeteredUpload: true });
  }

  private subscribeToInputs(
    listener: () => void,
    otherSources: Pick<Observable<unknown>, 'subscribe'>[] = [],
  ): () => void {
    const { diary, index, network } = this.context;
    const sources = [diary.view, index.entries, index.allowsMeteredUploads, network];
    const subscriptions = [...sources, ...otherSources].map((source) => source.subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async skipBackoff(states: UploadState[]): Promise<void> {
    const { index } = this.context;
    const updates = [...index.entries.getValue().values()].flatMap((entry) => {
      const { id, failure } = entry;
      if (!failure || failure.isRefusal || !states.includes(this.getState(entry))) return [];
      return [index.updateEntry(id, { failure: { ...failure, failedAt: null } })];
    });
    // An entry that cannot be updated just keeps its backoff.
    await Promise.allSettled(updates);
  }

  /** Aborts the uploads that may no longer run, starts those that are due, and times the next. */
  private scheduleUploads(): void {
    if (this.isClosed) return;
    const entries = this.context.index.entries.getValue();
    for (const [id, controller] of this.controllers) {
      const entry = entries.get(id);
      if (!entry || !getSendablePart(this.context, entry)) controller.abort();
    }

    let nextDelayMs = Infinity;
    for (const entry of entries.values()) {
      if (this.controllers.has(entry.id) || !getSendablePart(this.context, entry)) continue;
      const delayMs = getRetryDelayMs(entry, this.context.clock.now());
      if (delayMs > 0) nextDelayMs = Math.min(nextDelayMs, delayMs);
      else if (this.controllers.size < MAX_PARALLEL_UPLOADS) this.startUpload(entry.id);
    }
    clearTimeout(this.retryTimer);
    if (nextDelayMs < Infinity) {
      this.retryTimer = setTimeout(() => this.scheduleUploads(), nextDelayMs);
    }
  }

  private startUpload(id: string): void {
    const controller = new AbortController();
    this.controllers.set(id, controller);
    const releaseSlot = () => {
      this.controllers.delete(id);
      this.scheduleUploads();
    };

    const runAttempt = () => this.attemptUpload(id, controller.signal);
    const attempt = this.context.tabs?.runExclusive(`upload/${id}`, runAttempt) ?? runAttempt();
    // A rejection means that the backoff could not be stored, so the slot itself has to wait.
    attempt.then(releaseSlot, () => setTimeout(releaseSlot, STORAGE_RETRY_DELAY_MS));
  }

  private async attemptUpload(id: string, signal: AbortSignal): Promise<void> {
    const { index, clock } = this.context;
    // Another tab may have tried or deleted the file while this one waited for the lock.
    const entry = await index.readEntry(id);
    if (!entry || getRetryDelayMs(entry, clock.now()) > 0) return index.reload();
    if (signal.aborted) return;

    this.setProgress(id, 0);
    try {
      const onProgress = (fraction: number) => this.setProgress(id, Math.floor(fraction * 100));
      await sendMedia(this.context, entry, { signal, onProgress });
      if (entry.failure) await index.updateEntry(id, { failure: undefined });
    } catch (error) {
      if (signal.aborted) return;
      await index.updateEntry(id, { failure: buildFailure(entry, error, clock.now()) });
    } finally {
      this.setProgress(id, undefined);
    }
  }

  private setProgress(id: string, percentage: number | undefined): void {
    const progress = new Map(this.progress.getValue());
    if (progress.get(id) === percentage) return;
    if (percentage === undefined) progress.delete(id);
    else progress.set(id, percentage);
    this.progress.setValue(progress);
  }
}
