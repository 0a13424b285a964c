import type { CheckIn } from '@diario/core/api/check-ins';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useDiary } from '../../data/use-diary';

/** Every check-in, as of when the screen last had focus, so a hidden screen recomputes nothing. */
export function useCheckInsWhileFocused(): readonly CheckIn[] {
  const isFocused = useIsFocused();
  const liveTable = useDiary((view) => (isFocused ? view.tables.checkins : undefined));
  const [table, setTable] = useState(liveTable);
  if (liveTable && liveTable !== table) setTable(liveTable);
  return useMemo(() => [...(table?.values() ?? [])], [table]);
}
