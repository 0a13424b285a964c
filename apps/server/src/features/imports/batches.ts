import { setImmediate } from 'node:timers/promises';

const DEFAULT_BATCH_SIZE = 500;

/** Like `Array.map`, but yields to the event loop between batches, so other requests go on. */
export async function mapInBatches<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % batchSize === 0) await setImmediate();
  }
  return results;
}
