import type { ErrorBody } from '../api/errors';
import { parseRouteId, type QueuedRoute, type RouteId } from '../api/route';
import type { Timestamp } from '../rules/dates';

/** How long an undoable write stays on the device before it is sent. */
export const UNDO_WINDOW_MS = 6_000;

export interface QueuedWrite<Input extends object = object> {
  /** The idempotency key. */
  key: string;
  sequence: number;
  routeId: RouteId;
  label: string;
  /** Names the people whom `input` holds only by id, for the list of refused writes. */
  subject?: string;
  input: Input;
  savedAt: Timestamp;
  isUndoable?: boolean;
  refusal?: ErrorBody;
  /** Set when a pull confirms a write to academy data, which cached replies may still lack. */
  appliedAt?: Timestamp;
}

export function isWriteTo<Input extends object>(
  route: QueuedRoute<Input>,
  write: QueuedWrite,
): write is QueuedWrite<Input> {
  return write.routeId === route.id;
}

/** The id of the row that `write` creates, updates or deletes. */
export function getTargetId({ input }: Pick<QueuedWrite, 'input'>): string | undefined {
  return 'id' in input && typeof input.id === 'string' ? input.id : undefined;
}

export function getCreatedId(write: QueuedWrite): string | undefined {
  return parseRouteId(write.routeId).method === 'POST' ? getTargetId(write) : undefined;
}

/** Zero once `write` may be sent, and also when the clock was set back after it was saved. */
export function getRemainingUndoMs(write: QueuedWrite, now: Date): number {
  const ageMs = now.getTime() - Date.parse(write.savedAt);
  return write.isUndoable && ageMs >= 0 ? Math.max(0, UNDO_WINDOW_MS - ageMs) : 0;
}

export interface RefusedWrite {
  write: QueuedWrite;
  refusal: ErrorBody;
  /** Later writes that reference a row that `write` would have created. */
  dependents: QueuedWrite[];
}

/** Separates the writes that can be sent from the refused ones and their dependents. */
export function partitionQueue(queue: readonly QueuedWrite[]) {
  const pendingWrites: QueuedWrite[] = [];
  const refusedWrites: RefusedWrite[] = [];
  const refusedByMissingId = new Map<unknown, RefusedWrite>();

  for (const write of queue) {
    if (write.appliedAt) continue;
    if (!write.refusal && refusedWrites.length === 0) {
      pendingWrites.push(write);
      continue;
    }
    let refused = Object.values(write.input)
      .map((value) => refusedByMissingId.get(value))
      .find(Boolean);
    if (refused) {
      refused.dependents.push(write);
    } else if (write.refusal) {
      refused = { write, refusal: write.refusal, dependents: [] };
      refusedWrites.push(refused);
    } else {
      pendingWrites.push(write);
    }
    const createdId = getCreatedId(write);
    if (refused && createdId) refusedByMissingId.set(createdId, refused);
  }
  return { pendingWrites, refusedWrites };
}
