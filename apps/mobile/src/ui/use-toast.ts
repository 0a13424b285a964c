import { useOverlayCommands } from './overlay-context';

/** Returns `showToast(message, { action, durationMs })`, which replaces the current toast. */
export function useToast() {
  return useOverlayCommands().showToast;
}
