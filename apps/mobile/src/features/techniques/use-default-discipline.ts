import { DISCIPLINES } from '@diario/core/rules/disciplines';
import { useMemo } from 'react';
import { useRows } from '../../data/use-diary';
import { useMyDisciplines } from '../belts/use-my-disciplines';

/** The discipline of the latest check-in or technique, else the user's first. */
export function useDefaultDiscipline(): string {
  const checkIns = useRows('checkins');
  const techniques = useRows('techniques');
  const firstDiscipline = useMyDisciplines()[0]?.discipline ?? DISCIPLINES[0];

  return useMemo(() => {
    let latest = { discipline: firstDiscipline, usedAt: '' };
    for (const { discipline, occurredAt } of checkIns) {
      if (occurredAt > latest.usedAt) latest = { discipline, usedAt: occurredAt };
    }
    for (const { discipline, createdAt, receivedFromName } of techniques) {
      if (!receivedFromName && createdAt > latest.usedAt)
        latest = { discipline, usedAt: createdAt };
    }
    return latest.discipline;
  }, [checkIns, techniques, firstDiscipline]);
}
