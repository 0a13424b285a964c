import { createHttpClient } from '@diario/core/api/http-client';
import { Diary } from '@diario/core/sync/diary';
import { Synchronizer } from '@diario/core/sync/synchronizer';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';

/** The real sync engine. Opening a second device on the same `store` simulates an app restart. */
export async function openTestDevice(server, user, options = {}) {
  const {
    store = createMemoryStore(),
    clock = server.clock,
    fetch = globalThis.fetch,
    client = createHttpClient({ serverUrl: server.url, getToken: () => user.token, fetch }),
  } = options;
  const diary = await Diary.open({
    userId: user.id,
    store,
    clock,
    createId: () => crypto.randomUUID(),
  });
  const synchronizer = new Synchronizer({ diary, client, clock });
  return {
    store,
    diary,
    synchronize: () => synchronizer.synchronize(),
    getView: diary.view.getValue,
    listRows: (table) => [...diary.view.getValue().tables[table].values()],
  };
}
