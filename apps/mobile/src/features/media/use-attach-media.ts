import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { PermissionError, type PickedFile } from '../../platform/media-services';
import { useToast } from '../../ui/use-toast';

type FileSource = () => Promise<PickedFile[]>;

interface PermissionRefusal {
  error: PermissionError;
  onRetry: () => Promise<void>;
}

/** Prepares and stores picked files one by one. A file that is refused does not stop the others. */
export function useAttachMedia(techniqueId: string) {
  const { media } = useAccount();
  const showToast = useToast();
  const [preparedFraction, setPreparedFraction] = useState<number>();
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const [permissionRefusal, setPermissionRefusal] = useState<PermissionRefusal>();
  const isPicking = useRef(false);
  const preparation = useRef<Promise<boolean>>(undefined);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // The user may leave while a video is still being compressed.
  function reportError(message: string): void {
    if (isMounted.current) setErrorMessages((messages) => [...messages, message]);
    else showToast(message);
  }

  /** Resolves with whether every file was attached. */
  async function attachFiles(files: PickedFile[]): Promise<boolean> {
    let isComplete = true;
    for (const [index, file] of files.entries()) {
      const reportProgress = (fraction: number) =>
        setPreparedFraction((index + fraction) / files.length);
      reportProgress(0);
      try {
        await media.attachMedia(techniqueId, await file.prepare(reportProgress));
      } catch (error) {
        isComplete = false;
        reportError(file.name ? `${file.name}: ${getErrorMessage(error)}` : getErrorMessage(error));
      }
    }
    setPreparedFraction(undefined);
    return isComplete;
  }

  function pickFiles(source: FileSource): Promise<PickedFile[]> {
    isPicking.current = true;
    return source().finally(() => {
      isPicking.current = false;
    });
  }

  async function attachFrom(source: FileSource): Promise<void> {
    // The picker keeps one native callback, so a double tap must not open a second picker.
    if (isPicking.current) return;
    setErrorMessages([]);
    setPermissionRefusal(undefined);
    try {
      preparation.current = attachFiles(await pickFiles(source));
      await preparation.current;
      preparation.current = undefined;
    } catch (error) {
      if (!(error instanceof PermissionError)) return reportError(getErrorMessage(error));
      setPermissionRefusal({ error, onRetry: () => attachFrom(source) });
    }
  }

  /** Resolves with false when a file is refused, or the user leaves, during the wait. */
  async function waitForAttachments(): Promise<boolean> {
    const isComplete = (await preparation.current) ?? true;
    return isComplete && isMounted.current;
  }

  return { attachFrom, waitForAttachments, preparedFraction, errorMessages, permissionRefusal };
}

export type MediaAttacher = ReturnType<typeof useAttachMedia>;
