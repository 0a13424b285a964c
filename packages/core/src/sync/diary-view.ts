import type { DiaryPreview } from './diary-preview';
import type { DiaryHead, DiaryState } from './diary-storage';
import { summarizeDiary, type DiarySummary } from './diary-summary';
import { applyWrites } from './effects';
import {
  getCreatedId,
  getTargetId,
  partitionQueue,
  type QueuedWrite,
  type RefusedWrite,
} from './queued-write';
import { createTables, type DiaryTables } from './tables';

export type SyncState = 'queued' | 'synced' | 'failed';

/** What screens read. */
export interface DiaryView extends DiaryState {
  /** True until the diary is loaded. `tables` then hold only the rows of its `DiaryPreview`. */
  isPreview: boolean;
  /** The server's rows with the queue applied. */
  tables: DiaryTables;
  summary: DiarySummary;
  pendingWrites: readonly QueuedWrite[];
  refusedWrites: readonly RefusedWrite[];
  /** By row id. A row that is absent is synced. */
  syncStates: ReadonlyMap<string | undefined, SyncState>;
}

function classifyWrites(queue: readonly QueuedWrite[]) {
  const { pendingWrites, refusedWrites } = partitionQueue(queue);
  const syncStates = new Map<string | undefined, SyncState>();
  for (const write of pendingWrites) syncStates.set(getTargetId(write), 'queued');
  for (const { write, dependents } of refusedWrites) {
    for (const failed of [write, ...dependents]) syncStates.set(getTargetId(failed), 'failed');
  }
  return { pendingWrites, refusedWrites, syncStates };
}

/** A refused create stays in its list to be corrected; a refused edit yields to the server's row. */
function isVisible(write: QueuedWrite): boolean {
  return !write.appliedAt && (!write.refusal || !!getCreatedId(write));
}

/** When `state` only appends writes to `previous`, the earlier writes are not applied again. */
function applyQueue({ replica, queue }: DiaryState, userId: string, previous?: DiaryView) {
  const isAppendOnly =
    previous?.replica === replica && previous.queue.every((write, index) => write === queue[index]);
  return isAppendOnly
    ? applyWrites(previous.tables, queue.slice(previous.queue.length).filter(isVisible), userId)
    : applyWrites(replica.tables, queue.filter(isVisible), userId);
}

export function buildDiaryView(state: DiaryState, userId: string, previous?: DiaryView): DiaryView {
  const tables = applyQueue(state, userId, previous);
  const isSummaryCurrent =
    previous?.tables.checkins === tables.checkins &&
    previous.tables.techniques === tables.techniques;
  const summary = isSummaryCurrent ? previous.summary : summarizeDiary(tables);
  return { ...state, ...classifyWrites(state.queue), isPreview: false, tables, summary };
}

export function buildPreviewView(
  { revision, cursor, queue }: DiaryHead,
  { rows, summary }: DiaryPreview,
): DiaryView {
  return {
    ...classifyWrites(queue),
    isPreview: true,
    revision,
    queue,
    // No write creates media rows, so only they are known to be on the server.
    replica: { cursor, tables: createTables({ media: rows.media }), tombstones: new Map() },
    tables: createTables(rows),
    summary: { ...summary, trainedDates: new Set(summary.trainedDates) },
  };
}
