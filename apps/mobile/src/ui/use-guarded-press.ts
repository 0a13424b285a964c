import { useRef, useState } from 'react';

/** Local saves settle sooner than this, so they never flash a spinner. */
const BUSY_DELAY_MS = 300;

/** Ignores further presses until the promise returned by `onPress` settles. */
export function useGuardedPress(onPress: () => unknown) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    if (isRunning.current) return;
    const result = onPress();
    if (result === undefined) return;
    isRunning.current = true;
    const timeout = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    try {
      await Promise.resolve(result);
    } finally {
      clearTimeout(timeout);
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { handlePress, isBusy };
}
