import { Mutex } from 'async-mutex';
import type { DataClient } from '../api/data-client';
import { ApiError, hasStatus, OfflineError } from '../api/errors';
import { parseRouteId } from '../api/route';
import { CANCELLED_KEY_CODE, syncRoutes, type PullPage } from '../api/sync';
import type { Clock } from '../rules/clock';
import type { TabCoordinator } from './device-store';
import type { Diary } from './diary';
import { Observable } from './observable';
import { getRemainingUndoMs, type QueuedWrite } from './queued-write';

/** After this many 500s a write is set aside, so that it cannot block the queue. */
const MAX_SERVER_ERROR_COUNT = 5;

interface SynchronizerOptions {
  diary: Diary;
  client: DataClient;
  clock: Clock;
  tabs?: TabCoordinator;
}

/** Sends the queue and pulls the server's changes. The caller decides when, and when to retry. */
export class Synchronizer {
  /** Rows received so far by a pull of several pages; otherwise zero. */
  readonly pulledRowCount = new Observable(0);
  private readonly mutex = new Mutex();
  private readonly acknowledgedKeys = new Set<string>();
  private readonly serverErrorCounts = new Map<string, number>();
  private nextCycle?: Promise<void>;

  constructor(private readonly options: SynchronizerOptions) {}

  /** Calls made while a cycle runs share the next cycle. Rejects when a retry is needed. */
  synchronize(): Promise<void> {
    this.nextCycle ??= this.mutex.runExclusive(() => {
      this.nextCycle = undefined;
      return this.runWithTabLock(() => this.runCycle());
    });
    return this.nextCycle;
  }

  /** Runs `task` while no cycle runs in this tab or another. */
  runExclusive(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.runWithTabLock(task));
  }

  private runWithTabLock(task: () => Promise<void>): Promise<void> {
    const { tabs, diary } = this.options;
    if (!tabs) return task();
    return tabs.runExclusive('sync', async () => {
      await diary.reload();
      await task();
    });
  }

  private async runCycle(): Promise<void> {
    // A later write must not overtake one that an earlier cycle left unconfirmed.
    if (this.acknowledgedKeys.size > 0) await this.pullChanges();
    try {
      await this.sendQueue();
    } catch (error) {
      // A write that must be retried does not keep the other devices' changes away.
      if (error instanceof ApiError && error.status !== 401) await this.pullChanges();
      throw error;
    }
    await this.pullChanges();
  }

  private async sendQueue(): Promise<void> {
    const { diary, clock } = this.options;
    for (;;) {
      // Read before the queue, so that an undo made inside its window is never overtaken.
      const now = clock.now();
      const pendingWrites = await diary.readPendingWrites();
      const unsentWrites = pendingWrites.filter(({ key }) => !this.acknowledgedKeys.has(key));
      if (unsentWrites.length === 0) return;
      for (const write of unsentWrites) {
        if (getRemainingUndoMs(write, now) > 0) return;
        const isAccepted = await this.sendWrite(write);
        // A refusal also sets its dependents aside, so the queue must be read again.
        if (!isAccepted) break;
      }
    }
  }

  private async sendWrite(write: QueuedWrite): Promise<boolean> {
    const { client, diary } = this.options;
    const { key, routeId, input } = write;
    try {
      await client.call({ id: routeId }, input, { idempotencyKey: key });
      this.acknowledgedKeys.add(key);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || this.shouldRetry(key, error)) throw error;
      if (error.code === CANCELLED_KEY_CODE) await diary.replaceKey(key);
      else await this.handleRefusal(write, error);
      return false;
    }
  }

  private async handleRefusal({ key, routeId }: QueuedWrite, error: ApiError): Promise<void> {
    const { client, diary } = this.options;
    // An earlier attempt may still be in transit, and must not apply once the user sees a refusal.
    await client.call(syncRoutes.cancelWrite, { key });
    const { isReset } = await this.pullChanges();
    // A restored server may accept the write once it has the rows that it lost.
    if (isReset) return;
    this.serverErrorCounts.delete(key);
    const isAlreadyDeleted =
      parseRouteId(routeId).method === 'DELETE' && hasStatus(error, 404, 410);
    await (isAlreadyDeleted ? diary.removeWrite(key) : diary.markRefused(key, error.toBody()));
  }

  private shouldRetry(key: string, { status }: ApiError): boolean {
    if (status !== 500) return status > 500 || [401, 408, 429].includes(status);
    const errorCount = (this.serverErrorCounts.get(key) ?? 0) + 1;
    this.serverErrorCounts.set(key, errorCount);
    return errorCount < MAX_SERVER_ERROR_COUNT;
  }

  private async pullChanges(): Promise<{ isReset: boolean }> {
    const { client, diary } = this.options;
    let { cursor } = diary.view.getValue().replica;
    let pages: PullPage[] = [];
    try {
      for (;;) {
        const page = await client.call(syncRoutes.pull, { cursor });
        // A captive portal may answer 200 with JSON of its own.
        if (typeof page?.cursor !== 'string') throw new OfflineError();
        pages = page.reset ? [page] : [...pages, page];
        if (!page.more) break;
        cursor = page.cursor;
        this.pulledRowCount.setValue(
          this.pulledRowCount.getValue() + Object.values(page.rows).flat().length,
        );
      }
      await diary.commitPull(pages);
    } finally {
      this.pulledRowCount.setValue(0);
    }
    // An acknowledged write that the pull did not list is still queued, and is sent again.
    this.acknowledgedKeys.clear();
    return { isReset: pages.some((page) => page.reset) };
  }
}
