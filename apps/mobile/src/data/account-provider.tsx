import type { ReactNode } from 'react';
import type { Account } from './account';
import { AccountContext } from './contexts';
import { QueryProvider } from './query-provider';
import { useSyncScheduler } from './use-sync';

function SyncScheduler() {
  useSyncScheduler();
  return null;
}

/** Gives `account` its own SWR cache, and keeps its diary in sync. */
export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  return (
    <AccountContext value={account}>
      <QueryProvider key={account.userId}>
        <SyncScheduler />
        {children}
      </QueryProvider>
    </AccountContext>
  );
}
