import { Mutex } from 'async-mutex';
import type { ErrorBody } from '../api/errors';
import { parseInput } from '../api/parse-input';
import type { QueuedRoute } from '../api/route';
import type { PullPage } from '../api/sync';
import type { Clock } from '../rules/clock';
import { StorageError, type DeviceStore, type TabCoordinator } from './device-store';
import { buildDiaryPreview } from './diary-preview';
import {
  buildPreviewChange,
  buildRevisionChange,
  diffDiaryContents,
  loadDiaryHead,
  loadDiaryState,
  type DiaryContent,
} from './diary-storage';
import { buildDiaryView, buildPreviewView, type DiaryView } from './diary-view';
import { Observable } from './observable';
import type { PreparedWrite } from './prepared-write';
import {
  appendWrite,
  getNextSequence,
  removeAbandonedWrites,
  removeRefusedWrite,
  requeueWrite,
  settleWrites,
  updateWrite,
} from './queue';
import { getRemainingUndoMs, type QueuedWrite } from './queued-write';
import { listRecoveryWrites, requeueLostWrites } from './recovery';
import { applyPullPages, createEmptyReplica } from './replica';

const CHANGE_TOPIC = 'diary';
const LOCK_NAME = 'diary';

interface DiaryOptions {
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

  /** Reads only the stored preview, if there is one. `reload` or the first change loads the rest. */
  static async open(options: DiaryOptions): Promise<Diary> {
    const head = await loadDiaryHead(options.store);
    if (head.preview) return new Diary(options, buildPreviewView(head, head.preview));

    const loadState = () => loadDiaryState(options.store);
    const state = await (options.tabs?.runExclusive(LOCK_NAME, loadState) ?? loadState());
    return new Diary(options, buildDiaryView(state, options.userId));
  }

  private constructor(
    private readonly options: DiaryOptions,
    view: DiaryView,
  ) {
    this.view = new Observable(view);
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
    // Read before the lock, so that a slow store cannot expire the undo. The lock is granted in
    // request order, so no sender that finds the window ended can read the queue first.
    const requestedAt = this.options.clock.now();
    let isUndone = false;
    await this.updateQueue((queue) => {
      const write = queue.find((queued) => queued.key === key);
      isUndone = !!write && getRemainingUndoMs(write, requestedAt) > 0;
      return isUndone ? queue.filter((queued) => queued !== write) : queue;
    });
    return isUndone;
  }

  /** Queues a refused write again, with `changes` to its input. */
  retryWrite(key: string, changes: object = {}): Promise<void> {
    return this.updateQueue((queue) => {
      const refused = queue.find((write) => write.key === key && write.refusal);
      return refused ? requeueWrite(queue, refused, changes) : queue;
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

  /** Reads what the view lacks: the rest of a preview, or what other tabs have stored. */
  reload(): Promise<void> {
    return this.runExclusive(() => undefined);
  }

  /** Runs `task` on the stored state, which no tab can change meanwhile. */
  private runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const { tabs } = this.options;
    const runTask = async () => {
      if (tabs || this.view.getValue().isPreview) await this.refreshView();
      return task();
    };
    return tabs ? tabs.runExclusive(LOCK_NAME, runTask) : this.mutex.runExclusive(runTask);
  }

  private async refreshView(): Promise<void> {
    const { store, userId } = this.options;
    const view = this.view.getValue();
    const loadedView = view.isPreview ? undefined : view;
    const state = await loadDiaryState(store, loadedView).catch(throwStorageError);
    if (state !== view) this.view.setValue(buildDiaryView(state, userId, loadedView));
  }

  private buildWrite(route: QueuedRoute, input: object): Omit<QueuedWrite, 'sequence'> {
    const savedAt = this.options.clock.now().toISOString();
    return { key: this.options.createId(), routeId: route.id, label: route.label, input, savedAt };
  }

  private enqueueWrites(writes: readonly Omit<QueuedWrite, 'sequence'>[]): Promise<void> {
    return this.updateQueue((storedQueue) =>
      writes.reduce(
        (queue, write) => appendWrite(queue, { ...write, sequence: getNextSequence(queue) }),
        storedQueue,
      ),
    );
  }

  private updateQueue(
    update: (queue: DiaryContent['queue']) => DiaryContent['queue'],
  ): Promise<void> {
    return this.updateState(({ replica, queue }) => ({ replica, queue: update(queue) }));
  }

  private updateState(update: (content: DiaryContent) => DiaryContent): Promise<void> {
    const { userId, clock, createId } = this.options;
    return this.runExclusive(async () => {
      const view = this.view.getValue();
      const content = update(view);
      const changes = diffDiaryContents(view, content);
      if (changes.length === 0) return;

      const isEmpty = content.replica.cursor === null && content.queue.length === 0;
      const revision = isEmpty ? null : createId();
      const nextView = buildDiaryView({ ...content, revision }, userId, view);
      changes.push(buildRevisionChange(revision));
      if (nextView.tables !== view.tables) {
        changes.push(buildPreviewChange(buildDiaryPreview(nextView, clock.now())));
      }
      await this.options.store.commit(new Map(changes)).catch(throwStorageError);
      this.view.setValue(nextView);
      this.options.tabs?.broadcast(CHANGE_TOPIC);
    });
  }
}
