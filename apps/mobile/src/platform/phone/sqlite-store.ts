import type { DeviceStore, StoreChanges } from '@diario/core/sync/device-store';
import { Mutex } from 'async-mutex';
import type { SQLiteDatabase } from 'expo-sqlite';

// `synchronous = full` syncs the log at each commit, so that a commit survives a power loss.
const SETUP_SQL = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma fullfsync = on;
  create table if not exists entries (key text primary key not null, value text not null);
`;
const MAX_CODE_POINT = '\u{10FFFF}';

function getKeyRange(prefix: string): string[] {
  return [prefix, prefix + MAX_CODE_POINT];
}

export async function createSqliteStore(database: SQLiteDatabase): Promise<DeviceStore> {
  await database.execAsync(SETUP_SQL);
  // Any statement on the connection joins its open transaction, so operations must not overlap.
  const mutex = new Mutex();

  async function selectEntries(prefix: string) {
    const rows = await database.getAllAsync<{ key: string; value: string }>(
      'select key, value from entries where key between ? and ?',
      getKeyRange(prefix),
    );
    return new Map(rows.map(({ key, value }) => [key, value]));
  }

  async function applyChanges(changes: StoreChanges) {
    for (const [key, value] of changes) {
      if (value === null) await database.runAsync('delete from entries where key = ?', [key]);
      else await database.runAsync('replace into entries (key, value) values (?, ?)', [key, value]);
    }
  }

  async function deleteEntries(prefix: string) {
    await database.runAsync('delete from entries where key between ? and ?', getKeyRange(prefix));
  }

  return {
    load: (prefix) => mutex.runExclusive(() => selectEntries(prefix)),
    commit: (changes) =>
      mutex.runExclusive(() => database.withTransactionAsync(() => applyChanges(changes))),
    clear: (prefix) => mutex.runExclusive(() => deleteEntries(prefix)),
  };
}

/**
 * Opens each database once. On Android, handles to one file share a native connection, which is
 * closed as soon as any of them is garbage-collected.
 */
export function createStoreOpener(openDatabase: (fileName: string) => Promise<SQLiteDatabase>) {
  const storesByName = new Map<string, DeviceStore>();
  const mutex = new Mutex();
  return (name: string) =>
    mutex.runExclusive(async () => {
      const store =
        storesByName.get(name) ??
        (await createSqliteStore(await openDatabase(`diario-${name}.db`)));
      storesByName.set(name, store);
      return store;
    });
}
