import type { NetworkState } from '@diario/core/sync/network-state';
import { Observable } from '@diario/core/sync/observable';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { subscribeToFocus } from './focus';

function toNetworkState({ isConnected, details }: NetInfoState): NetworkState {
  if (isConnected === false) return 'offline';
  return details?.isConnectionExpensive ? 'metered' : 'unmetered';
}

export function observeNetwork(): Observable<NetworkState> {
  // NetInfo would poll a third-party host. Our own requests tell whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const network = new Observable<NetworkState>('unmetered');
  NetInfo.addEventListener((state) => network.setValue(toNetworkState(state)));
  // iOS delivers no network events to an app in the background.
  subscribeToFocus(() => void NetInfo.refresh());
  return network;
}
