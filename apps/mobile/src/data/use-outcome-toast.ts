import { useToast } from '../ui/use-toast';
import { getErrorMessage } from './error-message';

/**
 * For one-tap writes, which have no form to show a failure in. The returned function shows the
 * outcome as a toast, and resolves with whether `write` succeeded.
 */
export function useOutcomeToast() {
  const showToast = useToast();
  return async function reportOutcome(write: Promise<unknown>, successMessage?: string) {
    try {
      await write;
      if (successMessage) showToast(successMessage);
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  };
}
