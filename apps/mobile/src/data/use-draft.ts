import type { DeviceStore } from '@diario/core/sync/device-store';
import { useEffect, useState } from 'react';
import { useAccount } from './contexts';

const DRAFT_PREFIX = 'drafts/';

/** A form's unsaved values, kept on the device so that they survive the app being killed. */
export interface Draft<Value> {
  /** What was stored when the form opened. */
  restoredValue?: Value;
  save: (value: Value) => void;
  clear: () => Promise<void>;
}

// Storage failures are ignored: the values are still on screen, and saving the form reports its own.
export async function openDraft<Value>(store: DeviceStore, name: string): Promise<Draft<Value>> {
  const key = DRAFT_PREFIX + name;
  const entries = await store.load(key).catch(() => undefined);
  const json = entries?.get(key);
  const commitJson = (nextJson: string | null) =>
    store.commit(new Map([[key, nextJson]])).catch(() => undefined);
  return {
    restoredValue: json ? (JSON.parse(json) as Value) : undefined,
    save: (value) => void commitJson(JSON.stringify(value)),
    clear: () => commitJson(null),
  };
}

/** Undefined until the draft has loaded. `name` must not change while the component is mounted. */
export function useDraft<Value>(name: string): Draft<Value> | undefined {
  const { store } = useAccount();
  const [draft, setDraft] = useState<Draft<Value>>();
  useEffect(() => {
    void openDraft<Value>(store, name).then(setDraft);
  }, [store, name]);
  return draft;
}
