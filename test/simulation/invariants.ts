import assert from 'node:assert/strict';
import { mapTables } from '@diario/core/api/sync';
import { Diary } from '@diario/core/sync/diary';
import { buildDiaryView } from '@diario/core/sync/diary-view';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';
import { formatTables } from './model';

function describeWrite({ device, routeId, input }) {
  return `${device?.name ?? ''} ${routeId} ${JSON.stringify(input)}`;
}

function assertDevicesEqualServer({ devices }, serverState) {
  // The signature of a confirmed grading is computed at each pull, and is not a column.
  const indexRows = (tables) =>
    mapTables(
      (table) => new Map([...tables[table].values()].map(({ signature, ...row }) => [row.id, row])),
    );
  for (const { name, user, instances } of devices) {
    for (const { diary } of instances) {
      const { replica, pendingWrites } = diary.view.getValue();
      assert.equal(pendingWrites.length, 0, `Queue not empty: ${name}`);
      const expected = indexRows(serverState.tablesByUserId[user.id]);
      assert.deepEqual(indexRows(replica.tables), expected, `Device differs from server: ${name}`);
    }
  }
}

function assertServerEqualsModel({ auditLog: { model }, student }, serverState) {
  const actual = formatTables(serverState.tablesByUserId[student.id]);
  assert.equal(actual, model.states.at(-1), 'Server differs from model: diary');
  assert.deepEqual(serverState.markedDates, model.markedDates, 'Server differs from model: marks');
}

function assertReplicasWereConsistent({ auditLog }) {
  for (const tables of auditLog.replicas) {
    const state = formatTables(tables);
    assert.ok(auditLog.model.states.includes(state), `Replica was never a server state:\n${state}`);
  }
}

function assertAppliedAtMostOnce({ auditLog }) {
  for (const { device, commits } of auditLog.listWrites()) {
    assert.ok(commits.length <= 1, `Applied twice: ${describeWrite({ device, ...commits[0] })}`);
  }
}

function assertAppliedInOrder({ auditLog, devices }) {
  for (const device of devices) {
    const indexes = auditLog.saves
      .filter((save) => save.device === device && save.write && !save.write.wasBlocked)
      .flatMap((save) => save.write.commits.map(({ index }) => index));
    const expected = indexes.toSorted((first, second) => first - second);
    assert.deepEqual(indexes, expected, `Applied out of order: ${device.name}`);
  }
}

/** Only the user, by sending a refused write again, may put a save over a later one. */
function assertLaterSavesPersist({ auditLog }) {
  const refusedWrites = [...auditLog.refusedWritesByKey.keys()].map((key) =>
    auditLog.getWrite(key),
  );
  const saves = auditLog.saves.filter(
    (save) => save.write?.commits.length > 0 && !isDeletion(save),
  );
  for (const [index, save] of saves.entries()) {
    const isOverwritten = saves
      .slice(0, index)
      .filter(({ device, input }) => device === save.device && input.id === save.input.id)
      .filter(({ write }) => !refusedWrites.includes(write))
      .some(({ write }) => write.commits[0].index > save.write.commits[0].index);
    assert.ok(!isOverwritten, `Overwritten by an earlier save: ${describeWrite(save)}`);
  }
}

function assertRefusalsAreValid({ auditLog }) {
  const createdIds = auditLog
    .listWrites()
    .filter(({ routeId, commits }) => routeId.startsWith('POST') && commits.length > 0)
    .map(({ rowId }) => rowId);
  for (const [key, write] of auditLog.refusedWritesByKey) {
    const { code } = write.refusal;
    // A stale tab can edit a row whose refused create another tab has discarded.
    const isExpected =
      ['daily_limit', 'deleted'].includes(code) ||
      (code === 'not_found' && !createdIds.includes(write.input.id));
    assert.ok(isExpected, `Refused without cause: ${code} ${describeWrite(write)}`);
    assert.ok(!auditLog.committedKeys.has(key), `Refused but applied: ${describeWrite(write)}`);
  }
}

function isDeletion({ routeId, input }) {
  return routeId.startsWith('DELETE') && input.id !== undefined;
}

function assertDeletionsPersist({ auditLog }) {
  for (const save of auditLog.saves.filter((save) => save.isConfirmed && isDeletion(save))) {
    if (save.isUndone) {
      assert.equal(save.write.commits.length, 0, `Undone but applied: ${describeWrite(save)}`);
    } else if (!save.write.mayBeWithdrawn) {
      assert.ok(
        !auditLog.model.rows.has(save.input.id),
        `Deleted but present: ${describeWrite(save)}`,
      );
    }
  }
}

function assertNoSaveIsLost({ auditLog, devices }) {
  const refusedInputs = new Map(
    devices
      .flatMap(({ instances }) => instances[0].diary.view.getValue().refusedWrites)
      .flatMap(({ write, dependents }) => [write, ...dependents])
      .map(({ key, input }) => [auditLog.getWrite(key), input]),
  );
  const getFinalInput = (write) => write?.commits[0]?.input ?? refusedInputs.get(write);

  for (const [index, save] of auditLog.saves.entries()) {
    if (!save.isConfirmed || isDeletion(save)) continue;
    if (save.write?.mayBeWithdrawn && !getFinalInput(save.write)) continue;
    const isSameRow = (other) => other.device === save.device && other.input.id === save.input.id;
    // The edits of a row whose create was refused are merged into it, and are withdrawn with it.
    const refusedCreate = auditLog
      .listWrites()
      .filter(({ device, rowId }) => device === save.device && rowId === save.input.id)
      .find(({ routeId, wasBlocked }) => routeId.startsWith('POST') && wasBlocked);
    const finalInput = getFinalInput(save.write) ?? getFinalInput(refusedCreate);

    if (!finalInput) {
      const isAbandoned =
        refusedCreate &&
        auditLog.saves.some((other) => isSameRow(other) && isDeletion(other) && !other.isUndone);
      assert.ok(refusedCreate?.mayBeWithdrawn || isAbandoned, `Save lost: ${describeWrite(save)}`);
      continue;
    }
    const candidates = auditLog.saves.slice(index).filter(isSameRow);
    for (const field of Object.keys(save.input)) {
      const isCurrent = candidates.some(({ input }) => input[field] === finalInput[field]);
      assert.ok(isCurrent, `Field lost: ${field} of ${describeWrite(save)}`);
    }
  }
}

function assertNoCheckInIsInFuture({ student }, serverState) {
  for (const { id, occurredAt, updatedAt } of serverState.tablesByUserId[student.id].checkins) {
    assert.ok(occurredAt <= updatedAt, `Check-in in the future: ${id}`);
  }
}

function assertViewsWereCurrent({ auditLog }) {
  for (const { device, view } of auditLog.loadedViews) {
    assert.deepEqual(view, buildDiaryView(view, device.user.id), `Stale view: ${device.name}`);
  }
}

/** As stored: JSON drops undefined fields. Every simulated check-in is recent enough for Home. */
function pickHomeData({ summary, tables: { profiles, disciplines, checkins } }) {
  const trainedDates = [...summary.trainedDates].sort();
  const rowsById = Object.fromEntries([...profiles, ...disciplines, ...checkins]);
  return JSON.parse(JSON.stringify({ ...summary, trainedDates, rowsById }));
}

async function assertPreviewsWereCurrent({ auditLog }) {
  for (const { device, entries } of auditLog.storeSnapshots) {
    const diary = await Diary.open({ userId: device.user.id, store: createMemoryStore(entries) });
    const actual = pickHomeData(diary.view.getValue());
    await diary.reload();
    assert.deepEqual(actual, pickHomeData(diary.view.getValue()), `Stale preview: ${device.name}`);
  }
}

/** Each takes the simulation and the server's final state. */
export const INVARIANTS = [
  assertAppliedAtMostOnce,
  assertAppliedInOrder,
  assertLaterSavesPersist,
  assertRefusalsAreValid,
  assertNoSaveIsLost,
  assertDeletionsPersist,
  assertServerEqualsModel,
  assertDevicesEqualServer,
  assertReplicasWereConsistent,
  assertNoCheckInIsInFuture,
  assertViewsWereCurrent,
  assertPreviewsWereCurrent,
];
