import { pickNewerFields, type DiaryRow } from '../api/diary-row';
import { recoveryRoutes } from '../api/recovery';
import type { QueuedRoute } from '../api/route';
import { RECOVERABLE_TABLE_NAMES } from '../api/sync';
import { getTargetId, type QueuedWrite } from './queued-write';
import type { Replica } from './replica';

interface RecoveryWrite {
  route: QueuedRoute;
  input: object;
}

/**
 * The deletions, edits and rows that `device` has seen and a restored `server` has lost. They are
 * in that order so that the first ones make room, under the daily limit, for the last.
 */
export function listRecoveryWrites(device: Replica, server: Replica): RecoveryWrite[] {
  // A tombstone is sent even when the server lacks its row, which a stale device may still hold.
  const deletions = [...device.tombstones.values()]
    .filter(({ id }) => !server.tombstones.has(id))
    .map((input) => ({ route: recoveryRoutes.tombstones, input }));

  const edits: RecoveryWrite[] = [];
  const creates: RecoveryWrite[] = [];
  for (const table of RECOVERABLE_TABLE_NAMES) {
    for (const row of device.tables[table].values()) {
      const write = { route: recoveryRoutes[table], input: row };
      const serverRow = server.tables[table].get(row.id);
      if (serverRow && pickNewerFields<DiaryRow>(serverRow, row)) edits.push(write);
      if (!serverRow && !server.tombstones.has(row.id)) creates.push(write);
    }
  }
  return [...deletions, ...edits, ...creates];
}

/** Makes pending again the applied academy writes whose key a restored server does not list. */
export function requeueLostWrites(
  queue: readonly QueuedWrite[],
  appliedKeys: ReadonlySet<string>,
  device: Replica,
): QueuedWrite[] {
  return queue.map((write) => {
    // The user's own gradings are recovered as rows, which keeps later edits from other devices.
    const id = getTargetId(write) ?? '';
    const isOwnGrading = device.tables.gradings.has(id) || device.tombstones.has(id);
    const isLost = write.appliedAt && !appliedKeys.has(write.key) && !isOwnGrading;
    return isLost ? { ...write, appliedAt: undefined } : write;
  });
}
