import type { UserDiscipline } from '@diario/core/api/disciplines';
import { useMemo } from 'react';
import { useRows } from '../../data/use-diary';

/** The user's disciplines, in the order in which they were added. */
export function useMyDisciplines(): readonly UserDiscipline[] {
  const rows = useRows('disciplines');
  return useMemo(
    () =>
      [...rows].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    [rows],
  );
}
