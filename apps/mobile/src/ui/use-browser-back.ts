import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** A `guard` opens or cancels a confirmation, and a `layer` closes a modal or a step. */
type HandlerKind = 'guard' | 'layer';

const handlersByKind: Record<HandlerKind, Set<() => void>> = { guard: new Set(), layer: new Set() };

const getLatestHandler = (kind: HandlerKind) => [...handlersByKind[kind]].at(-1);

function handleNavigate(event: NavigateEvent) {
  if (event.navigationType !== 'traverse' || !event.userInitiated) return;
  // Only the first of two consecutive presses is cancelable, so a guard has priority on it.
  const guard = event.cancelable ? getLatestHandler('guard') : undefined;
  const handler = guard ?? getLatestHandler('layer');
  if (!handler) return;
  event.preventDefault();
  handler();
}

/** While `isEnabled`, the browser's back button calls `onBack` instead of navigating. */
export function useBrowserBack(kind: HandlerKind, isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    // Older browsers lack the Navigation API. Adding the same listener again has no effect.
    window.navigation?.addEventListener('navigate', handleNavigate);
    const handler = () => handleBack();
    handlersByKind[kind].add(handler);
    return () => void handlersByKind[kind].delete(handler);
  }, [kind, isEnabled]);
}
