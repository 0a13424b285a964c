import { setImmediate } from 'node:timers/promises';
import type { Database } from './schema';

/**
 * Returns a function whose concurrent calls share one `read` of all their keys. A batch takes keys
 * until the event loop iteration ends and the pool gives it a connection. No call joins a read that
 * has started, so its result is never older than the call.
 */
export function batchReads<Key, Result>(
  pool: Database,
  read: (db: Database, keys: Key[]) => Promise<Result>,
): (key: Key) => Promise<Result> {
  let openBatch: { keys: Key[]; result: Promise<Result> } | undefined;

  async function readBatch(keys: Key[]): Promise<Result> {
    await setImmediate();
    try {
      return await pool.connection().execute((db) => {
        openBatch = undefined;
        return read(db, keys);
      });
    } finally {
      // The batch is still open when the pool failed to connect.
      if (openBatch?.keys === keys) openBatch = undefined;
    }
  }

  return (key) => {
    const keys = openBatch?.keys ?? [];
    keys.push(key);
    openBatch ??= { keys, result: readBatch(keys) };
    return openBatch.result;
  };
}
