import { profileRoutes } from '@diario/core/api/profile';
import type { InputOf } from '@diario/core/api/route';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';

/** Returns a function that saves profile fields at once, and shows a failure as a toast. */
export function useSaveSetting() {
  const { diary } = useAccount();
  const reportOutcome = useOutcomeToast();
  return (changes: InputOf<typeof profileRoutes.update>) =>
    reportOutcome(diary.saveWrite(profileRoutes.update, changes));
}
