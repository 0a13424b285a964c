import { parseRouteId, type Method } from '../api/route';
import { DAY_MS } from '../rules/clock';
import { affectsAcademyData } from './effects';
import {
  getCreatedId,
  getRemainingUndoMs,
  getTargetId,
  partitionQueue,
  type QueuedWrite,
} from './queued-write';

type Queue = readonly QueuedWrite[];

/** How long an applied academy write is kept, to be laid over cached replies that predate it. */
const APPLIED_RETENTION_MS = 7 * DAY_MS;

/** An applied write never changes. */
export function updateWrite(queue: Queue, key: string, changes: Partial<QueuedWrite>): Queue {
  return queue.map((write) =>
    write.key === key && !write.appliedAt ? { ...write, ...changes } : write,
  );
}

/** Removes a refused write and its dependents. */
export function removeRefusedWrite(queue: Queue, key: string): Queue {
  const refused = partitionQueue(queue).refusedWrites.find(({ write }) => write.key === key);
  const removedWrites = new Set(refused ? [refused.write, ...refused.dependents] : []);
  return queue.filter((write) => !removedWrites.has(write));
}

function isWriteToRow(write: QueuedWrite, method: Method, rowId: string | undefined): boolean {
  return parseRouteId(write.routeId).method === method && getTargetId(write) === rowId;
}

/** An edit of a row whose create was refused is merged into that create, which is sent again. */
export function appendWrite(queue: Queue, write: QueuedWrite): Queue {
  const rowId = getTargetId(write);
  const isEdit = (queued: QueuedWrite) => isWriteToRow(queued, 'PATCH', rowId);
  const refusedCreate =
    rowId && queue.find((queued) => queued.refusal && getCreatedId(queued) === rowId);
  if (!refusedCreate || !isEdit(write)) return [...queue, write];

  const edits = [...queue.filter(isEdit), write];
  const input = edits.reduce((merged, edit) => ({ ...merged, ...edit.input }), refusedCreate.input);
  const queueWithoutEdits = queue.filter((queued) => !isEdit(queued));
  return updateWrite(queueWithoutEdits, refusedCreate.key, { input, refusal: undefined });
}

/** Removes each refused create whose row the user has since deleted, past its undo window. */
export function removeAbandonedWrites(queue: Queue, now: Date): Queue {
  return partitionQueue(queue)
    .refusedWrites.filter(({ write, dependents }) =>
      dependents.some(
        (dependent) =>
          isWriteToRow(dependent, 'DELETE', getCreatedId(write)) &&
          getRemainingUndoMs(dependent, now) === 0,
      ),
    )
    .reduce((remaining, { write }) => removeRefusedWrite(remaining, write.key), queue);
}

/** Takes the writes that a pull listed as applied out of the pending queue. */
export function settleWrites(queue: Queue, appliedKeys: ReadonlySet<string>, now: Date): Queue {
  return queue.flatMap((write) => {
    if (write.appliedAt) {
      return now.getTime() - Date.parse(write.appliedAt) < APPLIED_RETENTION_MS ? [write] : [];
    }
    if (!appliedKeys.has(write.key)) return [write];
    return affectsAcademyData(write)
      ? [{ ...write, refusal: undefined, appliedAt: now.toISOString() }]
      : [];
  });
}
