import { useMemo, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import type { Account } from './account';
import { AccountContext, useServices } from './contexts';
import { useSyncScheduler } from './use-sync';

function SyncScheduler() {
  useSyncScheduler();
  return null;
}

/** Gives `account` its own SWR cache, fed by the platform's focus and network events. */
export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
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

  return (
    <AccountContext value={account}>
      <SWRConfig key={account.userId} value={swrConfig}>
        <SyncScheduler />
        {children}
      </SWRConfig>
    </AccountContext>
  );
}
