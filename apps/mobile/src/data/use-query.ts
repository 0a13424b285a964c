import { hasStatus } from '@diario/core/api/errors';
import { buildRequest } from '@diario/core/api/http-client';
import type { Route } from '@diario/core/api/route';
import type { Timestamp } from '@diario/core/rules/dates';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { useAccount, useMountedQueries, useServices } from './contexts';
import type { CachedReply } from './reply-cache';
import { useDiary } from './use-diary';

const QUERY_KEY_PREFIX = '/';
const PRELOAD_KEY_PREFIX = 'preload';
const PRELOAD_FOCUS_THROTTLE_MS = 15 * 60_000;

interface QueryOptions<Reply> {
  /** Lays one of `queuedWrites` over the reply. It must be idempotent and have a stable identity. */
  applyWrite?: (reply: Reply, write: QueuedWrite, queuedWrites: readonly QueuedWrite[]) => Reply;
  /** For searches: shows the last result while the next loads, and stores none on the device. */
  isTransient?: boolean;
  /** Polls while the app is visible and online. */
  refreshIntervalMs?: number;
  /** Keeps the current reply, and makes no request. */
  isPaused?: boolean;
  /** Skips the refetch after a sync. Set it if no queued write can leave `data` out of date. */
  ignoresSync?: boolean;
  /** Stands in until there is a reply, so that queued writes show. It needs a stable identity. */
  initialReply?: Reply;
}

export interface Query<Reply> {
  /** The latest reply, or the copy on the device. */
  data: Reply | undefined;
  /** When the request for `data` started. */
  requestedAt?: Timestamp;
  error: unknown;
  refresh: () => Promise<unknown>;
}

function isAccessLost(error: unknown): boolean {
  return hasStatus(error, 403, 404, 410);
}

/** The queued writes that a reply requested at `requestedAt` may lack. */
export function listNewerWrites(queue: readonly QueuedWrite[], requestedAt: Timestamp = '') {
  return queue.filter((write) =>
    write.appliedAt ? write.appliedAt > requestedAt : !write.refusal,
  );
}

/** Returns an SWR fetcher that keeps the device's copy of the reply current. */
function useReplyFetcher<Input extends object, Reply>(
  route: Route<Input, Reply>,
  isTransient = false,
) {
  const { clock } = useServices();
  const { client, replyCache } = useAccount();

  return async function fetchReply(input: Input): Promise<CachedReply<Reply>> {
    const queryKey = buildRequest(route, input).path;
    const requestedAt = clock.now().toISOString();
    const sendRequest = async () => ({ requestedAt, reply: await client.call(route, input) });
    try {
      return await (isTransient ? sendRequest() : replyCache.fetchReply(queryKey, sendRequest));
    } catch (error) {
      if (isAccessLost(error)) replyCache.deleteReply(queryKey);
      throw error;
    }
  };
}

/** Makes the refetch that `useRefreshActiveQueries` skipped, once the query is active again. */
function useDeferredRefresh(key: string | null, isEnabled: boolean, refresh: () => unknown): void {
  const mountedQueries = useMountedQueries();
  // Not `useIsFocused`, which would render every component with a query on each navigation.
  const navigation = useNavigation();
  useEffect(() => {
    if (!key) return;
    const isActive = () => isEnabled && navigation.isFocused();
    const refreshIfStale = () => {
      if (isActive() && mountedQueries.takeStaleKey(key)) refresh();
    };
    refreshIfStale();
    const removeQuery = mountedQueries.addQuery({ key, isActive });
    const removeListener = navigation.addListener('focus', refreshIfStale);
    return () => {
      removeQuery();
      removeListener();
    };
  }, [key, isEnabled, refresh, mountedQueries, navigation]);
}

/** Reads academy data. A null `input` skips the request. */
export function useQuery<Input extends object, Reply>(
  route: Route<Input, Reply>,
  input: NoInfer<Input> | null,
  {
    applyWrite,
    isTransient,
    refreshIntervalMs,
    isPaused = false,
    ignoresSync = false,
    initialReply,
  }: QueryOptions<NoInfer<Reply>> = {},
): Query<Reply> {
  const { replyCache } = useAccount();
  const fetchReply = useReplyFetcher(route, isTransient);
  const queue = useDiary((view) => (applyWrite ? view.queue : undefined));
  const queryKey = input && buildRequest(route, input).path;

  const fallbackData = useMemo(() => {
    const storedReply = queryKey ? replyCache.readReply<Reply>(queryKey) : undefined;
    return storedReply ?? (initialReply ? { requestedAt: '', reply: initialReply } : undefined);
  }, [replyCache, queryKey, initialReply]);
  const {
    data: cached,
    error,
    mutate,
  } = useSWR<CachedReply<Reply>, unknown>(queryKey, () => fetchReply(input as Input), {
    fallbackData,
    keepPreviousData: isTransient,
    refreshInterval: refreshIntervalMs,
    isPaused: () => isPaused,
    shouldRetryOnError: (cause) => !isAccessLost(cause),
  });

  const data = useMemo(() => {
    if (!cached || isAccessLost(error)) return undefined;
    if (!applyWrite || !queue) return cached.reply;
    const writes = listNewerWrites(queue, cached.requestedAt);
    return writes.reduce((reply, write) => applyWrite(reply, write, writes), cached.reply);
  }, [cached, error, applyWrite, queue]);
  const refresh = useCallback(() => mutate(), [mutate]);
  useDeferredRefresh(queryKey, !isPaused && !ignoresSync, refresh);
  return { data, requestedAt: cached?.requestedAt, error, refresh };
}

/**
 * Stores a large reply for later offline use. Unlike a query, it is not refetched after a sync: only
 * on mount, on reconnection, on focus (throttled) and by `useRefreshPreloads`.
 */
export function usePreload<Input extends object>(route: Route<Input>, input: NoInfer<Input>): void {
  const fetchReply = useReplyFetcher(route);
  const { mutate } = useSWRConfig();
  const queryKey = buildRequest(route, input).path;

  // SWR may hold an older reply under `queryKey`, which would hide the stored one.
  const preloadReply = async () => mutate(queryKey, await fetchReply(input));
  useSWR(PRELOAD_KEY_PREFIX + queryKey, preloadReply, {
    focusThrottleInterval: PRELOAD_FOCUS_THROTTLE_MS,
    shouldRetryOnError: (cause) => !isAccessLost(cause),
  });
}

function hasPrefix(key: unknown, prefix: string): key is string {
  return typeof key === 'string' && key.startsWith(prefix);
}

function useRevalidateByPrefix(prefix: string): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return useCallback(() => mutate((key) => hasPrefix(key, prefix)), [mutate, prefix]);
}

/** Returns a function that refetches every mounted query, those of covered screens included. */
export function useRefreshQueries(): () => Promise<unknown> {
  return useRevalidateByPrefix(QUERY_KEY_PREFIX);
}

/** Like `useRefreshQueries`, but a covered screen refetches only when it regains focus. */
export function useRefreshActiveQueries(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  const mountedQueries = useMountedQueries();
  return () => {
    const staleKeys = mountedQueries.markInactiveKeysStale();
    return mutate((key) => hasPrefix(key, QUERY_KEY_PREFIX) && !staleKeys.has(key));
  };
}

export function useRefreshPreloads(): () => Promise<unknown> {
  return useRevalidateByPrefix(PRELOAD_KEY_PREFIX);
}
