import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

// A context, since the setting is read asynchronously and a sheet needs it for its first frame.
const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
