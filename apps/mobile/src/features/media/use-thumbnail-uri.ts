import type { MediaItem } from '@diario/core/sync/media/media-items';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useIsOffline } from '../../data/use-is-offline';

/** Undefined while it loads, and when there is none. A failed download is retried on reconnecting. */
export function useThumbnailUri(item: MediaItem): string | undefined {
  const { downloads } = useAccount().media;
  const isOffline = useIsOffline();
  const [thumbnail, setThumbnail] = useState<{ id: string; uri?: string }>();

  const loadThumbnail = useEffectEvent(async (signal: AbortSignal) => {
    const uri = await downloads.findThumbnailUri(item, signal).catch(() => undefined);
    if (uri && !signal.aborted) setThumbnail({ id: item.id, uri });
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadThumbnail(controller.signal);
    return () => controller.abort();
  }, [item.id, item.row?.thumbnailPath, isOffline]);

  // A list recycles its rows, so the state may still be that of another item.
  return thumbnail?.id === item.id ? thumbnail.uri : undefined;
}
