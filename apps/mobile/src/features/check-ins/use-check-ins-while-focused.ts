import type { CheckIn } from '@diario/core/api/check-ins';
import { useMemo } from 'react';
import { useDiaryWhileFocused } from '../../data/use-diary-while-focused';

/** Every check-in, as of when the screen last had focus. */
export function useCheckInsWhileFocused(): readonly CheckIn[] {
  const table = useDiaryWhileFocused((view) => view.tables.checkins);
  return useMemo(() => [...(table?.values() ?? [])], [table]);
}
