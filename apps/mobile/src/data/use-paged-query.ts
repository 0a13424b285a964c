import type { Page, Route } from '@diario/core/api/route';
import { useCallback, useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import { useAccount, useServices } from './contexts';
import type { CachedReply } from './reply-cache';
import { useQuery, type Query } from './use-query';

export interface PagedQuery<Reply> extends Query<Reply> {
  loadMore: () => void;
  /** Why the next page failed to load. */
  moreError: unknown;
}

/** `data` holds the items of every loaded page. Only the first page is kept on the device. */
export function usePagedQuery<Input extends { after?: string }, Reply extends Page<unknown>>(
  route: Route<Input, Reply>,
  input: NoInfer<Input>,
): PagedQuery<Reply> {
  const { clock } = useServices();
  const { client } = useAccount();
  const { data: firstPage, requestedAt, error, refresh: refreshFirstPage } = useQuery(route, input);

  function getPageKey(_index: number, previous: CachedReply<Reply> | null) {
    const after = (previous?.reply ?? firstPage)?.next;
    return after ? { routeId: route.id, input: { ...input, after } } : null;
  }

  const {
    data: laterPages,
    error: moreError,
    setSize,
    mutate,
  } = useSWRInfinite<CachedReply<Reply>, unknown>(
    getPageKey,
    async (key: { input: Input }) => ({
      requestedAt: clock.now().toISOString(),
      reply: await client.call(route, key.input),
    }),
    // A new first page changes every cursor. The loaded pages stay on screen while they refetch.
    { initialSize: 0, persistSize: true, keepPreviousData: true, revalidateFirstPage: false },
  );

  const data = useMemo(() => {
    if (!firstPage?.next || !laterPages) return firstPage;
    return laterPages.reduce<Reply>(
      (page, { reply }) => ({ ...page, items: [...page.items, ...reply.items], next: reply.next }),
      firstPage,
    );
  }, [firstPage, laterPages]);

  const refresh = useCallback(async () => {
    await refreshFirstPage();
    await mutate();
  }, [refreshFirstPage, mutate]);

  function loadMore() {
    if (data?.next) void setSize((laterPages?.length ?? 0) + 1);
  }

  const requestTimes = [requestedAt, ...(laterPages ?? []).map((page) => page.requestedAt)];
  return { data, requestedAt: requestTimes.sort()[0], error, refresh, loadMore, moreError };
}
