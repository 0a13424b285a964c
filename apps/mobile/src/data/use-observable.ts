import type { Observable } from '@diario/core/sync/observable';
import { useSyncExternalStore } from 'react';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
