import { useMemo, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { useServices } from './contexts';

/** A new SWR cache, fed by the platform's focus and network events. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { network, subscribeToFocus } = useServices();
  const swrConfig = useMemo(() => {
    const isOnline = () => network.getValue() !== 'offline';
    return {
      provider: () => new Map(),
      isOnline,
      initFocus: subscribeToFocus,
      initReconnect: (revalidate: () => void) =>
        network.subscribe(() => {
          if (isOnline()) revalidate();
        }),
    };
  }, [network, subscribeToFocus]);

  return <SWRConfig value={swrConfig}>{children}</SWRConfig>;
}
