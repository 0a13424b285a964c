import { useEffect, useState } from 'react';

/**
 * True from mount until the next frame, and always false if `isEnabled` was false on mount. The
 * render that follows cannot be interrupted, unlike that of `useDeferredValue`.
 */
export function useIsFirstFrame(isEnabled: boolean): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(isEnabled);
  useEffect(() => {
    if (!isFirstFrame) return;
    const requestId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(requestId);
  }, [isFirstFrame]);
  return isFirstFrame;
}
