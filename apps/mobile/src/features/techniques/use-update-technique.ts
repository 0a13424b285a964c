import type { InputOf } from '@diario/core/api/route';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';

/** For one-tap changes: a failure shows as a toast. */
export function useUpdateTechnique() {
  const { diary } = useAccount();
  const reportOutcome = useOutcomeToast();
  return (changes: InputOf<typeof techniqueRoutes.update>) =>
    reportOutcome(diary.saveWrite(techniqueRoutes.update, changes));
}
