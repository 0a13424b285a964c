import { profileRoutes } from '@diario/core/api/profile';
import type { InputOf } from '@diario/core/api/route';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';

/** Returns a function that saves profile fields at once, and shows a failure as a toast. */
export function useSaveSetting() {
  const { diary } = useAccount();
  const showToast = useToast();
  return (changes: InputOf<typeof profileRoutes.update>) =>
    diary
      .saveWrite(profileRoutes.update, changes)
      .catch((error: unknown) => showToast(getErrorMessage(error)));
}
