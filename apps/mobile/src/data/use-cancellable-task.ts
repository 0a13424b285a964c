import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage } from './error-message';

type Task<Progress> = (
  signal: AbortSignal,
  setProgress: (progress: Progress) => void,
) => Promise<void>;

/** The state of a long transfer. Unmounting cancels it, and a cancellation is not an error. */
export function useCancellableTask<Progress>() {
  const [progress, setProgress] = useState<Progress>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controller = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  async function runTask(task: Task<Progress>): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setErrorMessage(undefined);
    try {
      await task(signal, setProgress);
    } catch (error) {
      if (!signal.aborted) setErrorMessage(getErrorMessage(error));
    } finally {
      setProgress(undefined);
    }
  }

  return { progress, errorMessage, runTask, cancelTask };
}
