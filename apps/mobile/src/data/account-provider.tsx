import { useEffect, type ReactNode } from 'react';
import type { Account } from './account';
import { AccountContext, useAccountManager } from './contexts';
import { QueryProvider } from './query-provider';
import { useSyncScheduler } from './use-sync';

function SyncScheduler() {
  useSyncScheduler();
  return null;
}

/** Gives `account` its own SWR cache, and loads and syncs its diary. */
export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const accountManager = useAccountManager();
  // In an effect, so that parsing the tables does not delay Home's first render.
  useEffect(() => {
    void accountManager.loadDiary(account);
  }, [accountManager, account]);

  return (
    <AccountContext value={account}>
      <QueryProvider key={account.userId}>
        <SyncScheduler />
        {children}
      </QueryProvider>
    </AccountContext>
  );
}
