import { useMemo, useState, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { MountedQueriesContext, useServices } from './contexts';
import { MountedQueries } from './mounted-queries';

/** A new SWR cache, fed by the platform's focus and network events. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { network, subscribeToFocus } = useServices();
  const [mountedQueries] = useState(() => new MountedQueries());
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

  return (
    <SWRConfig value={swrConfig}>
      <MountedQueriesContext value={mountedQueries}>{children}</MountedQueriesContext>
    </SWRConfig>
  );
}
