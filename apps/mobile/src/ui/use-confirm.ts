import { useOverlayCommands } from './overlay-context';

/** Returns `confirm(options)`, which opens a dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  return useOverlayCommands().confirm;
}
