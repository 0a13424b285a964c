import { parseRouteId } from '../api/route';
import { DAY_MS } from '../rules/clock';
import { affectsAcademyData } from './effects';
import { getCreatedId, getTargetId, partitionQueue, type QueuedWrite } from './queued-write';

type Queue = readonly QueuedWrite[];

/** How long an applied academy write is kept, to be laid over cached replies that predate it. */
const APPLIED_RETENTION_MS = 7 * DAY_MS;

export function updateWrite(queue: Queue, key: string, changes: Partial<QueuedWrite>): Queue {
  return queue.map((write) => (write.key === key ? { ...write, ...changes } : write));
}

/** Removes a refused write and its dependents. */
export function removeRefusedWrite(queue: Queue, key: string): Queue {
  const refused = partitionQueue(queue).refusedWrites.find(({ write }) => write.key === key);
  const removedWrites = new Set(refused ? [refused.write, ...refused.dependents] : []);
  return queue.filter((write) => !removedWrites.has(write));
}

/** An edit of a row whose create was refused corrects that create; a deletion discards it. */
export function appendWrite(queue: Queue, write: QueuedWrite): Queue {
  const targetId = getTargetId(write);
  const refusedCreate =
    targetId && queue.find((queued) => queued.refusal && getCreatedId(queued) === targetId);
  const { method } = parseRouteId(write.routeId);
  if (refusedCreate && method === 'DELETE') return removeRefusedWrite(queue, refusedCreate.key);
  if (refusedCreate && method === 'PATCH') {
    const input = { ...refusedCreate.input, ...write.input };
    return updateWrite(queue, refusedCreate.key, { input, refusal: undefined });
  }
  return [...queue, write];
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
