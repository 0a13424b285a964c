import type { LocalDate } from '@diario/core/rules/dates';
import { useDiary } from '../../data/use-diary';

export function useTrainedDates(): ReadonlySet<LocalDate> {
  return useDiary((view) => view.summary.trainedDates);
}
