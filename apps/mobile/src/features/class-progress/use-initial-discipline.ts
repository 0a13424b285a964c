import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { useLocalSearchParams } from 'expo-router';

/** The route's `discipline` parameter, else the academy's first discipline that has gradings. */
export function useInitialDiscipline({ disciplines }: { disciplines: string[] }): string {
  const { discipline } = useLocalSearchParams<{ discipline?: string }>();
  if (discipline && disciplines.includes(discipline)) return discipline;
  return disciplines.find(getBeltLadder) ?? disciplines[0] ?? '';
}
