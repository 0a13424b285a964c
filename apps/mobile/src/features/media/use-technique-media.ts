import type { Media } from '@diario/core/api/media';
import { groupMediaItems, type MediaItem } from '@diario/core/sync/media/media-items';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../data/contexts';

export interface TechniqueMediaProps {
  techniqueId: string;
  /** The rows of a technique on the wall, which may be someone else's. */
  media?: readonly Media[];
}

/** Reads a value that depends on the account's media. `select` must not return a new object. */
export function useMediaState<Selected>(select: () => Selected): Selected {
  return useSyncExternalStore(useAccount().media.uploads.subscribe, select);
}

/** The technique's files on the server and on this device; `rows` stand in when it has none there. */
export function useTechniqueMedia(
  techniqueId: string,
  rows?: readonly Media[],
): readonly MediaItem[] {
  const { media } = useAccount();
  const ownItems = useMediaState(() => media.listItems(techniqueId));
  const sharedItems = useMemo(
    () => rows && groupMediaItems(rows).get(techniqueId),
    [rows, techniqueId],
  );
  return ownItems.length === 0 && sharedItems ? sharedItems : ownItems;
}

/** The count of files that only this device has. */
export function useUnsentMediaCount(): number {
  const { index, isOnServer } = useAccount().media;
  return useMediaState(
    () => [...index.entries.getValue().values()].filter((entry) => !isOnServer(entry)).length,
  );
}
