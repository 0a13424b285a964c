import { ApiError, hasStatus, OfflineError } from '@diario/core/api/errors';
import { Diary } from '@diario/core/sync/diary';
import { Synchronizer } from '@diario/core/sync/synchronizer';
import { Mutex } from 'async-mutex';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';
import { createFaultyClient } from './network';

/** One run of the app, or one browser tab. Once killed, it never resumes from an await. */
class AppInstance {
  diary;
  synchronizer;
  isKilled = false;
  private listener;
  private releaseLocks;
  private readonly killSignal = new Promise((resolve) => (this.releaseLocks = resolve));

  constructor(
    private readonly simulation,
    private readonly device,
  ) {}

  async open() {
    const { simulation, device } = this;
    const { clock, user } = device;
    const store = {
      load: (prefix) => this.accessStore(() => device.store.load(prefix)),
      commit: (changes) => this.accessStore(() => device.store.commit(changes)),
    };
    const network = createFaultyClient(simulation, device);
    const client = {
      call: (...parameters) => network.call(...parameters).finally(() => this.haltIfKilled()),
    };
    const tabs = device.instances.length > 1 ? this.createTabCoordinator() : undefined;
    simulation.auditLog.storeSnapshots.push({ device, entries: await device.store.load('') });
    const diary = await Diary.open({
      userId: user.id,
      store,
      clock,
      createId: simulation.createId,
      tabs,
    });
    const observeView = () => simulation.auditLog.observeView(device, diary.view.getValue());
    diary.view.subscribe(observeView);
    observeView();
    this.diary = diary;
    this.synchronizer = new Synchronizer({ diary, client, clock, tabs });
    // As in the app, the user can act on the preview while the rest loads.
    await diary.reload();
  }

  kill() {
    this.isKilled = true;
    this.releaseLocks();
  }

  async synchronize() {
    try {
      await this.synchronizer.synchronize();
    } catch (error) {
      if (!(error instanceof OfflineError || error instanceof ApiError)) throw error;
      if (!hasStatus(error, 401)) return;
      this.device.token = null;
      this.simulation.countEvent('refusedTokens');
    }
  }

  private haltIfKilled() {
    return this.isKilled ? new Promise(() => undefined) : undefined;
  }

  private async waitForTurn(options?) {
    await this.simulation.scheduler.waitForTurn(options);
    await this.haltIfKilled();
  }

  /** A kill can come before `access` takes effect, or after it and before the app learns of it. */
  private async accessStore(access) {
    await this.waitForTurn();
    const result = await access();
    await this.waitForTurn();
    return result;
  }

  private createTabCoordinator() {
    const { device, simulation } = this;
    return {
      runExclusive: (lockName, task) =>
        (device.locks[lockName] ??= new Mutex())
          .runExclusive(() => this.isKilled || Promise.race([task(), this.killSignal]))
          .finally(() => this.haltIfKilled()),
      broadcast: () => {
        for (const other of device.instances.filter((instance) => instance !== this)) {
          const delaySteps = simulation.random.nextInteger(0, 100);
          void other.waitForTurn({ delaySteps }).then(() => other.listener?.());
        }
      },
      subscribe: (_topic, listener) => {
        this.listener = listener;
      },
    };
  }
}

/** What outlives a kill. With an `instanceCount` above one, it is a browser with that many tabs. */
export class SimulatedDevice {
  store = createMemoryStore();
  locks = {};
  instances;
  token;
  clockOffsetMs = 0;
  clock = {
    now: () => new Date(this.simulation.server.clock.now().getTime() + this.clockOffsetMs),
  };
  /** The instance in which the user's last action is still running. */
  busyInstance;
  /** The deletion for which the screen offers "Desfazer". */
  undoableSave;

  constructor(
    private readonly simulation,
    readonly name,
    readonly user,
    instanceCount = 1,
  ) {
    this.token = user.token;
    this.instances = Array.from({ length: instanceCount });
    for (const index of this.instances.keys()) this.restartInstance(index);
  }

  restartInstance(index) {
    this.instances[index]?.kill();
    const instance = new AppInstance(this.simulation, this);
    this.instances[index] = instance;
    this.simulation.scheduler.startTask(() => instance.open());
  }
}
