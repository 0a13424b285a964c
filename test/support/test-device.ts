import { createHttpClient } from '@diario/core/api/http-client';
import { Diary } from '@diario/core/sync/diary';
import { Synchronizer } from '@diario/core/sync/synchronizer';
import { Mutex } from 'async-mutex';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';

/** Its locks work and its broadcasts never arrive, so each tab is as stale as it can be. */
export function createSilentTabCoordinator() {
  const mutexes = {};
  return {
    runExclusive: (name, task) => (mutexes[name] ??= new Mutex()).runExclusive(task),
    broadcast: () => undefined,
    subscribe: () => () => undefined,
  };
}

/** The real sync engine. Opening a second device on the same `store` simulates an app restart. */
export async function openTestDevice(server, user, options = {}) {
  const {
    store = createMemoryStore(),
    tabs,
    keepsPreview = false,
    clock = server.clock,
    fetch = globalThis.fetch,
    client = createHttpClient({ serverUrl: server.url, getToken: () => user.token, fetch }),
  } = options;
  const diary = await Diary.open({
    userId: user.id,
    store,
    clock,
    tabs,
    createId: () => crypto.randomUUID(),
  });
  if (!keepsPreview) await diary.reload();
  const synchronizer = new Synchronizer({ diary, client, clock, tabs });
  return {
    store,
    diary,
    synchronize: () => synchronizer.synchronize(),
    getView: diary.view.getValue,
    listRows: (table) => [...diary.view.getValue().tables[table].values()],
  };
}
