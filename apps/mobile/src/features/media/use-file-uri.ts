import type { MediaItem } from '@diario/core/sync/media/media-items';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';

interface FileState {
  uri?: string;
  downloadedFraction?: number;
  errorMessage?: string;
}

/** Opens the item's file on mount, downloading it first if needed. Unmounting cancels the download. */
export function useFileUri(item: MediaItem): FileState & { retryDownload: () => void } {
  const { downloads } = useAccount().media;
  const [state, setState] = useState<FileState>({});
  const [attemptCount, setAttemptCount] = useState(1);

  const openFile = useEffectEvent(async (signal: AbortSignal) => {
    setState({});
    try {
      const onProgress = (downloadedFraction: number) => setState({ downloadedFraction });
      setState({ uri: await downloads.getFileUri(item, { signal, onProgress }) });
    } catch (error) {
      if (!signal.aborted) setState({ errorMessage: getErrorMessage(error) });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void openFile(controller.signal);
    return () => controller.abort();
  }, [item.id, attemptCount]);

  return { ...state, retryDownload: () => setAttemptCount(attemptCount + 1) };
}
