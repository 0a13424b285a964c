import type { DeviceStore } from '@diario/core/sync/device-store';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface StoreSchema extends DBSchema {
  entries: { key: string; value: string };
}

const MAX_CODE_UNIT = '\uFFFF';

function getKeyRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, prefix + MAX_CODE_UNIT);
}

export async function openIndexedDbStore(databaseName: string): Promise<DeviceStore> {
  let connection: IDBPDatabase<StoreSchema> | undefined;
  let persistenceRequest: Promise<boolean> | undefined;

  async function getConnection() {
    connection ??= await openDB<StoreSchema>(databaseName, 1, {
      upgrade: (database) => void database.createObjectStore('entries'),
      // Safari closes the connections of a page that stays in the background.
      terminated: () => (connection = undefined),
    });
    return connection;
  }

  async function beginWrite() {
    // Protects unsent writes from eviction. Firefox prompts for it, so it waits for the first write.
    persistenceRequest ??= navigator.storage.persist();
    return (await getConnection()).transaction('entries', 'readwrite', { durability: 'strict' });
  }

  await getConnection();

  return {
    async load(prefix) {
      const { store, done } = (await getConnection()).transaction('entries');
      const range = getKeyRange(prefix);
      const [keys, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
        done,
      ]);
      return new Map(keys.map((key, index) => [key, values[index] as string]));
    },
    async commit(changes) {
      const { store, done } = await beginWrite();
      const requests = [...changes].map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
    async clear(prefix) {
      const { store, done } = await beginWrite();
      await Promise.all([store.delete(getKeyRange(prefix)), done]);
    },
  };
}
