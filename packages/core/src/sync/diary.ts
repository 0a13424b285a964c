import { Mutex } from 'async-mutex';
import type { ErrorBody } from '../api/errors';
import { parseInput } from '../api/parse-input';
import type { QueuedRoute } from '../api/route';
import type { PullPage } from '../api/sync';
import type { Clock } from '../rules/clock';
import { StorageError, type DeviceStore, type TabCoordinator } from './device-store';
import {
  diffDiaryStates,
  loadDiaryState,
  reloadDiaryState,
  type DiaryState,
} from './diary-storage';
import { buildDiaryView, type DiaryView } from './diary-view';
import { Observable } from './observable';
import type { PreparedWrite } from './prepared-write';
import {
  appendWrite,
  removeAbandonedWrites,
  removeRefusedWrite,
  settleWrites,
  updateWrite,
} from './queue';
import { getRemainingUndoMs, type QueuedWrite } from './queued-write';
import { listRecoveryWrites, requeueLostWrites } from './recovery';
import { applyPullPages, createEmptyReplica } from './replica';

const CHANGE_TOPIC = 'diary';

export interface DiaryOptions {
  userId: string;
  store: DeviceStore;
  clock: Clock;
  createId: () => string;
  tabs?: TabCoordinator;
}

function throwStorageError(cause: unknown): never {
  throw new StorageError({ cause });
}

/** One account's diary on this device. Every change is stored before `view` shows it. */
export class Diary {
  readonly view: Observable<DiaryView>;
  private readonly mutex = new Mutex();
  private readonly unsubscribeFromTabs?: () => void;

  static async open(options: DiaryOptions): Promise<Diary> {
    return new Diary(options, await loadDiaryState(options.store));
  }

  private constructor(
    private readonly options: DiaryOptions,
    private state: DiaryState,
  ) {
    this.view = new Observable(buildDiaryView(state, options.userId));
    this.unsubscribeFromTabs = options.tabs?.subscribe(CHANGE_TOPIC, () => void this.reload());
  }

  close(): void {
    this.unsubscribeFromTabs?.();
  }

  /** Validates and queues a write, and resolves with its key once it is durable. */
  async saveWrite<Input extends object>(
    route: QueuedRoute<Input>,
    values: NoInfer<Input>,
    options: Pick<QueuedWrite, 'isUndoable' | 'subject'> = {},
  ): Promise<string> {
    const write = { ...this.buildWrite(route, parseInput(route.schema, values)), ...options };
    await this.enqueueWrites([write]);
    return write.key;
  }

  /** Queues all of `writes`, or none. */
  saveWrites(writes: readonly PreparedWrite[]): Promise<void> {
    return this.enqueueWrites(writes.map(({ route, input }) => this.buildWrite(route, input)));
  }

  /** Resolves with false when the undo window has ended, since the write may have been sent. */
  async undoWrite(key: string): Promise<boolean> {
    let isUndone = false;
    await this.updateQueue((queue) => {
      const write = queue.find((queued) => queued.key === key);
      isUndone = !!write && getRemainingUndoMs(write, this.options.clock.now()) > 0;
      return isUndone ? queue.filter((queued) => queued !== write) : queue;
    });
    return isUndone;
  }

  /** Queues a refused write again, with `changes` to its input. */
  retryWrite(key: string, changes: object = {}): Promise<void> {
    return this.updateQueue((queue) => {
      const refused = queue.find((write) => write.key === key && write.refusal);
      if (!refused) return queue;
      return updateWrite(queue, key, {
        input: { ...refused.input, ...changes },
        refusal: undefined,
      });
    });
  }

  /** Removes a refused write and its dependents. */
  discardWrite(key: string): Promise<void> {
    return this.updateQueue((queue) => removeRefusedWrite(queue, key));
  }

  removeWrite(key: string): Promise<void> {
    return this.updateQueue((queue) => queue.filter((write) => write.key !== key));
  }

  /** Does nothing when a pull has listed `key`. */
  markRefused(key: string, refusal: ErrorBody): Promise<void> {
    return this.updateQueue((queue) => updateWrite(queue, key, { refusal }));
  }

  /** Gives a write a new idempotency key. Safe only when the server has cancelled `key`. */
  replaceKey(key: string): Promise<void> {
    return this.updateQueue((queue) => updateWrite(queue, key, { key: this.options.createId() }));
  }

  /** The pending writes, once every change in progress in any tab is stored. */
  readPendingWrites(): Promise<readonly QueuedWrite[]> {
    return this.runExclusive(() => this.view.getValue().pendingWrites);
  }

  /** Stores a complete pull and dequeues the writes that it lists, in one transaction. */
  commitPull(pages: readonly PullPage[]): Promise<void> {
    return this.updateState((state) => {
      const replica = applyPullPages(state.replica, pages);
      const appliedKeys = new Set(pages.flatMap((page) => page.applied));
      const now = this.options.clock.now();
      const queue = removeAbandonedWrites(settleWrites(state.queue, appliedKeys, now), now);
      if (!pages[0]?.reset) return { replica, queue };

      // Recovered rows go first, since queued writes may edit them.
      const lost = listRecoveryWrites(state.replica, replica);
      const firstSequence = (queue[0]?.sequence ?? 0) - lost.length;
      const recoveryWrites = lost.map(({ route, input }, index) => ({
        ...this.buildWrite(route, input),
        sequence: firstSequence + index,
      }));
      const laterWrites = requeueLostWrites(queue, appliedKeys, state.replica);
      return { replica, queue: [...recoveryWrites, ...laterWrites] };
    });
  }

  /** Removes everything that the server has. Unsent writes stay. */
  clearSyncedData(): Promise<void> {
    return this.updateState(({ queue }) => ({
      replica: createEmptyReplica(),
      queue: queue.filter((write) => !write.appliedAt),
    }));
  }

  /** Takes in what other tabs have stored. */
  reload(): Promise<void> {
    return this.runExclusive(() => undefined);
  }

  /** Runs `task` on the stored state, which no tab can change meanwhile. */
  private runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const { tabs, store } = this.options;
    if (!tabs) return this.mutex.runExclusive(task);
    return tabs.runExclusive('diary', async () => {
      this.publishState(await reloadDiaryState(store, this.state).catch(throwStorageError));
      return task();
    });
  }

  private buildWrite(route: QueuedRoute, input: object): Omit<QueuedWrite, 'sequence'> {
    const savedAt = this.options.clock.now().toISOString();
    return { key: this.options.createId(), routeId: route.id, label: route.label, input, savedAt };
  }

  private enqueueWrites(writes: readonly Omit<QueuedWrite, 'sequence'>[]): Promise<void> {
    return this.updateQueue((storedQueue) =>
      writes.reduce(
        (queue, write) =>
          appendWrite(queue, { ...write, sequence: (queue.at(-1)?.sequence ?? 0) + 1 }),
        storedQueue,
      ),
    );
  }

  private updateQueue(update: (queue: DiaryState['queue']) => DiaryState['queue']): Promise<void> {
    return this.updateState((state) => ({ ...state, queue: update(state.queue) }));
  }

  private updateState(update: (state: DiaryState) => DiaryState): Promise<void> {
    return this.runExclusive(async () => {
      const nextState = update(this.state);
      const changes = diffDiaryStates(this.state, nextState);
      if (changes.size === 0) return;
      await this.options.store.commit(changes).catch(throwStorageError);
      this.publishState(nextState);
      this.options.tabs?.broadcast(CHANGE_TOPIC);
    });
  }

  private publishState(state: DiaryState): void {
    if (state === this.state) return;
    this.state = state;
    this.view.setValue(buildDiaryView(state, this.options.userId));
  }
}
