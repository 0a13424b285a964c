import type { InputOf } from '@diario/core/api/route';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { useCallback } from 'react';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';

/** For one-tap changes, which have no form to show a failure in. */
export function useUpdateTechnique() {
  const { diary } = useAccount();
  const showToast = useToast();
  return useCallback(
    async (changes: InputOf<typeof techniqueRoutes.update>) => {
      try {
        await diary.saveWrite(techniqueRoutes.update, changes);
      } catch (error) {
        showToast(getErrorMessage(error));
      }
    },
    [diary, showToast],
  );
}
