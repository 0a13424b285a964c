import type { WallChange, WallMessage } from '@diario/core/api/wall-socket';
import type { WallUpdates } from '@diario/core/rules/wall-updates';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useDiary, useProfile } from '../../data/use-diary';
import { listNewerWrites, useRefreshQueries, type Query } from '../../data/use-query';
import { connectToWall } from './wall-connection';

/** At this many, a refetch replaces them, which bounds the memory of a screen left open. */
const MAX_CHANGE_COUNT = 200;

function useWallChanges(academyId: string | undefined, refresh: () => Promise<unknown>) {
  const services = useServices();
  const { token } = useAccount();
  const refreshQueries = useRefreshQueries();
  const isFocused = useIsFocused();
  const [changes, setChanges] = useState<readonly WallChange[]>([]);

  const replaceChanges = useEffectEvent(async () => {
    const replacedChanges = new Set(changes);
    await refresh();
    if (replacedChanges.size === 0) return;
    setChanges((current) => current.filter((change) => !replacedChanges.has(change)));
  });

  useEffect(() => {
    if (!academyId || !isFocused) return;
    return connectToWall(services, {
      academyId,
      getToken: token.getValue,
      onMessage(message: WallMessage) {
        if (message.type === 'ready') void replaceChanges();
        else setChanges((current) => [...current, message]);
      },
      onRefusal: () => void refreshQueries(),
    });
  }, [academyId, isFocused, services, token, refreshQueries]);

  const isFull = changes.length >= MAX_CHANGE_COUNT;
  useEffect(() => {
    if (isFull) void replaceChanges();
  }, [isFull]);

  return changes;
}

/** Listens while the screen is focused, and refetches `query` on each new connection. */
export function useWallUpdates(
  academyId: string | undefined,
  { refresh, requestedAt }: Pick<Query<unknown>, 'refresh' | 'requestedAt'>,
): WallUpdates {
  const { userId } = useAccount();
  const displayName = useProfile()?.displayName ?? '';
  const changes = useWallChanges(academyId, refresh);
  const queue = useDiary((view) => view.queue);
  return useMemo(
    () => ({
      viewer: { userId, displayName, avatarHash: null },
      changes,
      writes: listNewerWrites(queue, requestedAt),
    }),
    [userId, displayName, changes, queue, requestedAt],
  );
}
