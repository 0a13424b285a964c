import { HOUR_MS, MINUTE_MS } from '@diario/core/rules/clock';
import { pickCheckInTimes } from './write-actions';

export async function startSync({ scheduler, instance }) {
  scheduler.startTask(() => instance.synchronize());
}

export async function undoDeletion({ device, instance }) {
  const save = device.undoableSave;
  if (!save) return;
  device.undoableSave = undefined;
  const wasWithdrawn = save.write.mayBeWithdrawn;
  // After a kill in the middle of the undo, either outcome is correct.
  save.write.mayBeWithdrawn = true;
  save.isUndone = await instance.diary.undoWrite(save.key);
  save.write.mayBeWithdrawn = wasWithdrawn;
}

function pickRefusedWrite({ random, instance }) {
  return random.pickItem(instance.diary.view.getValue().refusedWrites);
}

export async function discardRefusedWrite(context) {
  const { auditLog, device, instance } = context;
  const refused = pickRefusedWrite(context);
  if (!refused) return;
  const discarded = auditLog.getWrite(refused.write.key);
  // The other tab may have stored dependents that this one does not show yet.
  for (const write of auditLog.listWrites()) {
    const isSameRow = write.device === device && write.rowId === discarded.rowId;
    if (isSameRow && write.wasBlocked) write.mayBeWithdrawn = true;
  }
  await instance.diary.discardWrite(refused.write.key);
}

export async function correctRefusedWrite(context) {
  const { auditLog, device, instance } = context;
  // The correction sheet closes when another tab resolves its write.
  await instance.diary.reload();
  const refused = pickRefusedWrite(context);
  if (refused?.refusal.code !== 'daily_limit') return;
  const { key, routeId, input } = refused.write;
  const changes = { id: input.id, note: context.createText(), ...pickCheckInTimes(context) };
  await auditLog.recordSave(device, routeId, changes, async () => {
    await instance.diary.retryWrite(key, changes);
    return key;
  });
}

export async function driftClock({ device, random, countEvent }) {
  device.clockOffsetMs = random.nextInteger(-2 * HOUR_MS, 2 * HOUR_MS);
  // Changing the clock takes longer than the offer to undo lasts.
  device.undoableSave = undefined;
  countEvent('clockChanges');
}

/** Replaces the token with one that expires within a minute. */
export async function shortenToken({ device, server, random }) {
  const { tokens, clock } = server.services;
  device.token = tokens.signToken({
    id: tokens.verifyToken(device.user.token, clock.now()),
    userId: device.user.id,
    expiresAt: new Date(clock.now().getTime() + random.nextInteger(0, MINUTE_MS)).toISOString(),
  });
}

export async function signOut({ device, instance, countEvent }) {
  device.token = null;
  countEvent('signOuts');
  await instance.synchronizer.runExclusive(() => instance.diary.clearSyncedData());
}

export async function signIn(context) {
  context.device.token = context.device.user.token;
  await startSync(context);
}
