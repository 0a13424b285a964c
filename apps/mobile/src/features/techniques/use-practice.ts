import { summarizePractice, type Practice } from '@diario/core/rules/technique-review';
import { useMemo } from 'react';
import { useTable } from '../../data/use-diary';

export function usePracticeById(): ReadonlyMap<string, Practice> {
  const checkIns = useTable('checkins');
  return useMemo(() => summarizePractice(checkIns.values()), [checkIns]);
}
