import type { DiaryState } from './diary-storage';
import { applyWrites } from './effects';
import {
  getCreatedId,
  getTargetId,
  partitionQueue,
  type QueuedWrite,
  type RefusedWrite,
} from './queued-write';
import type { DiaryTables } from './tables';

export type SyncState = 'queued' | 'synced' | 'failed';

/** What screens read. */
export interface DiaryView extends DiaryState {
  /** The server's rows with the queue applied. */
  tables: DiaryTables;
  pendingWrites: readonly QueuedWrite[];
  refusedWrites: readonly RefusedWrite[];
  /** By row id. A row that is absent is synced. */
  syncStates: ReadonlyMap<string | undefined, SyncState>;
}

export function buildDiaryView(state: DiaryState, userId: string): DiaryView {
  const { pendingWrites, refusedWrites } = partitionQueue(state.queue);

  const syncStates = new Map<string | undefined, SyncState>();
  for (const write of pendingWrites) syncStates.set(getTargetId(write), 'queued');
  for (const { write, dependents } of refusedWrites) {
    for (const failed of [write, ...dependents]) syncStates.set(getTargetId(failed), 'failed');
  }

  // A refused create stays in its list to be corrected; a refused edit yields to the server's row.
  const visibleWrites = state.queue.filter(
    (write) => !write.appliedAt && (!write.refusal || getCreatedId(write)),
  );
  const tables = applyWrites(state.replica.tables, visibleWrites, userId);
  return { ...state, tables, pendingWrites, refusedWrites, syncStates };
}
