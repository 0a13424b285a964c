import { useEffect } from 'react';

/** Calls `prepareItem` on every item, `batchSize` a task, so that taps and keys never wait long. */
export function useBatchedPreparation<Item>(
  items: readonly Item[],
  prepareItem: (item: Item) => unknown,
  batchSize: number,
): void {
  useEffect(() => {
    let timer = setTimeout(() => prepareBatch(0));
    function prepareBatch(startIndex: number) {
      const endIndex = startIndex + batchSize;
      for (const item of items.slice(startIndex, endIndex)) prepareItem(item);
      if (endIndex < items.length) timer = setTimeout(() => prepareBatch(endIndex));
    }
    return () => clearTimeout(timer);
  }, [items, prepareItem, batchSize]);
}
