import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import * as deviceActions from './device-actions';
import { INVARIANTS } from './invariants';
import { createSimulation, readServerState } from './create-simulation';
import * as writeActions from './write-actions';

const ACTION_COUNT = 60;
const KILL_PERCENT = 8;
const FINAL_ROUND_COUNT = 3;
const ACTIONS = { ...deviceActions, ...writeActions };

function repeatByWeight(weights) {
  return Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
}

const COMMON_WEIGHTS = { startSync: 5, driftClock: 1, shortenToken: 1, signOut: 1 };
const STUDENT_ACTION_NAMES = repeatByWeight({
  ...COMMON_WEIGHTS,
  createRow: 7,
  editRow: 8,
  deleteRow: 4,
  editProfile: 1,
  undoDeletion: 3,
  correctRefusedWrite: 2,
  discardRefusedWrite: 1,
});
const INSTRUCTOR_ACTION_NAMES = repeatByWeight({
  ...COMMON_WEIGHTS,
  changeMark: 3,
  confirmGrading: 2,
  changeConfirmedGrading: 2,
  deletePost: 4,
});

/** Kills one app instance, or starts a user's action in it. */
function startRandomAction(simulation) {
  const { random, scheduler, devices, student } = simulation;
  const targets = devices.flatMap((device) =>
    device.instances.map((instance, index) => ({ device, instance, index })),
  );
  const { device, instance, index } = random.pickItem(targets);
  if (random.nextInteger(1, 100) <= KILL_PERCENT) {
    scheduler.logEvent(`${device.name}[${index}] killed`);
    simulation.countEvent('kills');
    device.restartInstance(index);
    return;
  }
  if (!instance.diary || (device.busyInstance && !device.busyInstance.isKilled)) return;

  const names = device.user === student ? STUDENT_ACTION_NAMES : INSTRUCTOR_ACTION_NAMES;
  const name = device.token ? random.pickItem(names) : 'signIn';
  scheduler.logEvent(`${device.name}[${index}] ${name}`);
  scheduler.startTask(async () => {
    device.busyInstance = instance;
    await ACTIONS[name]({ ...simulation, device, instance });
    device.busyInstance = undefined;
  });
}

async function runRandomActions(simulation) {
  const { random, scheduler, server } = simulation;
  simulation.faultPercent = random.pickItem([5, 20, 40]);
  const maxStepsPerAction = random.pickItem([8, 30, 60]);
  for (let count = 0; count < ACTION_COUNT; count += 1) {
    server.clock.advanceTime(random.nextInteger(1, UNDO_WINDOW_MS / 3));
    startRandomAction(simulation);
    await scheduler.waitUntilSuspended();
    let stepCount = random.nextInteger(0, maxStepsPerAction);
    while (stepCount > 0 && (await scheduler.runStep())) stepCount -= 1;
  }
  simulation.faultPercent = 0;
}

async function synchronizeDevices(simulation) {
  await simulation.scheduler.runUntilIdle();
  simulation.server.clock.advanceTime(UNDO_WINDOW_MS);
  for (const device of simulation.devices) {
    await deviceActions.signIn({ ...simulation, device, instance: device.instances[0] });
    await simulation.scheduler.runUntilIdle();
  }
}

export class HistoryError extends Error {
  constructor(
    seed,
    readonly trace,
    cause,
  ) {
    const command = `npm run simulate -- --histories 1 --seed ${seed}`;
    super(`Seed ${seed} failed. ${cause.message}\nReplay it with: ${command}`, { cause });
  }
}

/** Rejects with a `HistoryError` when an invariant does not hold. */
export async function runHistory(server, seed) {
  const simulation = await createSimulation(server, seed);
  const { scheduler, auditLog, eventCounts } = simulation;
  try {
    await synchronizeDevices(simulation);
    await runRandomActions(simulation);
    for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) await synchronizeDevices(simulation);

    const serverState = await readServerState(simulation);
    for (const assertInvariant of INVARIANTS) await assertInvariant(simulation, serverState);
    if (scheduler.errors.length > 0) throw scheduler.errors[0];
  } catch (cause) {
    // Lets the open transactions end, so that the server can close.
    for (const instance of simulation.devices.flatMap((device) => device.instances))
      instance.kill();
    await scheduler.runUntilIdle().catch(() => undefined);
    throw new HistoryError(seed, scheduler.trace, cause);
  }
  simulation.countEvent('refusals', auditLog.refusedWritesByKey.size);
  return { trace: scheduler.trace, eventCounts };
}
