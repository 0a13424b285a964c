import type { LocalDate } from '@diario/core/rules/dates';
import { collectTrainedDates } from '@diario/core/rules/streak';
import { useMemo } from 'react';
import { useTable } from '../../data/use-diary';

export function useTrainedDates(): ReadonlySet<LocalDate> {
  const checkIns = useTable('checkins');
  return useMemo(() => collectTrainedDates(checkIns.values()), [checkIns]);
}
