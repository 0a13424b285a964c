import { ApiError } from '@diario/core/api/errors';
import { getRemainingUndoMs } from '@diario/core/sync/queued-write';
import { useCallback, useEffect, useRef } from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { useAccount, useAccountManager, useServices } from './contexts';
import { useDiary } from './use-diary';
import { useRefreshActiveQueries, useRefreshQueries } from './use-query';

const SYNC_KEY = 'sync';
const PULL_INTERVAL_MS = 30_000;
const MAX_RETRY_DELAY_SEC = 15;
// Timers can fire slightly early, which would find the undo window still open.
const TIMER_MARGIN_MS = 50;

/** Returns a function that sends the queue and pulls now. It never rejects. */
export function useRequestSync(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return useCallback(() => mutate(SYNC_KEY), [mutate]);
}

/** Syncs at start, on focus, on reconnection, after each save and on an interval. Mounted once. */
export function useSyncScheduler(): void {
  const account = useAccount();
  const accountManager = useAccountManager();
  const { clock } = useServices();
  const requestSync = useRequestSync();
  const refreshQueries = useRefreshQueries();
  const refreshActiveQueries = useRefreshActiveQueries();
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function runSync(): Promise<null> {
    const previousView = account.diary.view.getValue();
    const wasReachable = account.isServerReachable.getValue();
    await account.synchronizer.synchronize();
    const { replica, refusedWrites } = account.diary.view.getValue();
    // A refusal can come from a lost role or a deleted class that cached replies still show.
    const hasNewRefusal = refusedWrites.length > previousView.refusedWrites.length;
    if (!wasReachable || hasNewRefusal) void refreshQueries();
    else if (replica.cursor !== previousView.replica.cursor) void refreshActiveQueries();
    await accountManager.renewToken(account);
    return null;
  }

  useSWR(SYNC_KEY, runSync, {
    refreshInterval: PULL_INTERVAL_MS,
    dedupingInterval: 0,
    onErrorRetry(error: unknown, _key, _config, revalidate, { retryCount }) {
      const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : undefined;
      const delaySec = retryAfterSec ?? Math.min(2 ** retryCount / 2, MAX_RETRY_DELAY_SEC);
      clearTimeout(retryTimer.current);
      retryTimer.current = setTimeout(() => void revalidate({ retryCount }), delaySec * 1000);
    },
  });
  useEffect(() => () => clearTimeout(retryTimer.current), []);

  const pendingWrites = useDiary((view) => view.pendingWrites);
  useEffect(() => {
    if (!pendingWrites[0]) return;
    const delayMs = getRemainingUndoMs(pendingWrites[0], clock.now()) + TIMER_MARGIN_MS;
    const timer = setTimeout(() => void requestSync(), delayMs);
    return () => clearTimeout(timer);
  }, [pendingWrites, clock, requestSync]);
}
