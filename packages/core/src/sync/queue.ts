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

function listEditsOfCreatedRow(queue: Queue, write: QueuedWrite): Queue {
  const rowId = getCreatedId(write);
  return rowId ? queue.filter((queued) => isWriteToRow(queued, 'PATCH', rowId)) : [];
}

/** If `write` is a create, its input takes the edits of that row in `queue`. */
export function mergeEdits(queue: Queue, write: QueuedWrite): QueuedWrite {
  const edits = listEditsOfCreatedRow(queue, write);
  return {
    ...write,
    input: edits.reduce((input, edit) => ({ ...input, ...edit.input }), write.input),
  };
}

export function getNextSequence(queue: Queue): number {
  return (queue.at(-1)?.sequence ?? 0) + 1;
}

/**
 * Makes `refused` pending again. No earlier save may overwrite `changes`, so a create absorbs the
 * edits of its row, and any other write moves to the end. A create must precede its dependents.
 */
export function requeueWrite(queue: Queue, refused: QueuedWrite, changes: object): Queue {
  const input = { ...mergeEdits(queue, refused).input, ...changes };
  const pending = { ...refused, input, refusal: undefined };
  if (!getCreatedId(refused)) {
    const otherWrites = queue.filter((write) => write !== refused);
    return [...otherWrites, { ...pending, sequence: getNextSequence(queue) }];
  }
  const edits = new Set(listEditsOfCreatedRow(queue, refused));
  const queueWithoutEdits = queue.filter((write) => !edits.has(write));
  return updateWrite(queueWithoutEdits, refused.key, pending);
}

/** An edit of a row whose create was refused is merged into that create, which is sent again. */
export function appendWrite(queue: Queue, write: QueuedWrite): Queue {
  const rowId = getTargetId(write);
  const refusedCreate =
    rowId && queue.find((queued) => queued.refusal && getCreatedId(queued) === rowId);
  if (!refusedCreate || !isWriteToRow(write, 'PATCH', rowId)) return [...queue, write];
  return requeueWrite(queue, refusedCreate, write.input);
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
