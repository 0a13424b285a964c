import type { NetworkState } from '@diario/core/sync/network-state';
import { Observable } from '@diario/core/sync/observable';

/** The Network Information API, which only Chromium implements. */
type NavigatorWithConnection = Navigator & { connection?: EventTarget & { type?: string } };

export function observeNetwork(): Observable<NetworkState> {
  const { connection }: NavigatorWithConnection = navigator;
  function readState(): NetworkState {
    if (!navigator.onLine) return 'offline';
    return connection?.type === 'cellular' ? 'metered' : 'unmetered';
  }

  const network = new Observable(readState());
  const updateState = () => network.setValue(readState());
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  connection?.addEventListener('change', updateState);
  return network;
}
