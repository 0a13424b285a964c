import type { QueuedRoute } from '@diario/core/api/route';
import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';

/**
 * Returns a function that queues a deletion and offers "Desfazer" until it is sent. It shows any
 * failure itself, and resolves with whether the deletion was queued.
 */
export function useUndoableDelete() {
  const { diary } = useAccount();
  const showToast = useToast();

  async function undoDeletion(key: string) {
    try {
      if (!(await diary.undoWrite(key))) showToast('O prazo para desfazer terminou.');
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return async function deleteWithUndo<Input extends object>(
    route: QueuedRoute<Input>,
    input: NoInfer<Input>,
    message: string,
  ): Promise<boolean> {
    try {
      const key = await diary.saveWrite(route, input, { isUndoable: true });
      const action = { label: 'Desfazer', onPress: () => undoDeletion(key) };
      showToast(message, { action, durationMs: UNDO_WINDOW_MS });
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  };
}
