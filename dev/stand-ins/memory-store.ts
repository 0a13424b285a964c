import type { DeviceStore } from '@diario/core/sync/device-store';

export function createMemoryStore(entries = new Map<string, string>()): DeviceStore {
  const listEntries = (prefix: string) => [...entries].filter(([key]) => key.startsWith(prefix));
  return {
    async load(prefix) {
      return new Map(listEntries(prefix));
    },
    async commit(changes) {
      for (const [key, value] of changes) {
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
    },
    async clear(prefix) {
      for (const [key] of listEntries(prefix)) entries.delete(key);
    },
  };
}
