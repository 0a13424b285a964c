import { useAccount, useServices } from './contexts';
import { useObservable } from './use-observable';

export function useIsOffline(): boolean {
  const networkState = useObservable(useServices().network);
  const isServerReachable = useObservable(useAccount().isServerReachable);
  return networkState === 'offline' || !isServerReachable;
}
