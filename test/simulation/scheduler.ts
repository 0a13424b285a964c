import { setImmediate } from 'node:timers/promises';

const MAX_IDLE_STEP_COUNT = 20_000;

/**
 * Every store call, message and SQL statement waits here for its turn. One runs at a time, chosen
 * by the seed, so a history is concurrent and still replays exactly.
 */
export class Scheduler {
  stepCount = 0;
  trace = [];
  errors = [];
  private waiters = [];
  private activeRequestCount = 0;
  private notifyIdle = () => undefined;

  constructor(private readonly random) {}

  logEvent(message) {
    this.trace.push(`${this.stepCount} ${message}`);
  }

  /** Starts `task` without waiting for it. A rejection fails the history. */
  startTask(task) {
    task().catch((error) => this.errors.push(error));
  }

  waitForTurn({ delaySteps = 0, isReady = () => true } = {}) {
    const dueStep = this.stepCount + delaySteps;
    return new Promise((resume) => this.waiters.push({ dueStep, isReady, resume }));
  }

  /** The server does real I/O, so a step lasts until `handleRequest` ends or suspends. */
  async runRequest(handleRequest) {
    this.addActiveRequests(1);
    return handleRequest().finally(() => this.addActiveRequests(-1));
  }

  async suspendRequest(options?) {
    const turn = this.waitForTurn(options);
    this.addActiveRequests(-1);
    await turn;
    this.addActiveRequests(1);
  }

  /** Resolves with false when no waiter is due. */
  async runStep({ ignoresDelays = false } = {}) {
    const dueWaiters = this.waiters.filter(
      ({ dueStep, isReady }) => (ignoresDelays || dueStep <= this.stepCount) && isReady(),
    );
    if (dueWaiters.length === 0) return false;
    const waiter = this.random.pickItem(dueWaiters);
    this.waiters = this.waiters.filter((other) => other !== waiter);
    this.stepCount += 1;
    waiter.resume();
    await this.waitUntilSuspended();
    return true;
  }

  async runUntilIdle() {
    await this.waitUntilSuspended();
    for (let count = 0; await this.runStep({ ignoresDelays: true }); count += 1) {
      if (count > MAX_IDLE_STEP_COUNT) throw new Error(`Livelock: not idle after ${count} steps`);
    }
    if (this.waiters.length > 0) throw new Error('Deadlock: no waiter is ready');
  }

  /** Resolves once every task has ended or is waiting for its turn. */
  async waitUntilSuspended() {
    await setImmediate();
    while (this.activeRequestCount > 0) {
      await new Promise((resolve) => (this.notifyIdle = resolve));
      await setImmediate();
    }
  }

  private addActiveRequests(count) {
    this.activeRequestCount += count;
    if (this.activeRequestCount === 0) this.notifyIdle();
  }
}
