import type { CheckIn } from '../api/check-ins';
import { formatCount, formatDuration } from './format';
import { groupBy } from './group-by';
import { normalizeForSearch } from './search';

export interface Totals {
  classCount: number;
  durationMin: number;
}

export interface GroupTotals extends Totals {
  name: string;
}

/** From this duration on, a total omits its minutes. */
const WHOLE_HOURS_THRESHOLD_MIN = 10 * 60;

export function sumCheckIns(checkIns: readonly Pick<CheckIn, 'durationMin'>[]): Totals {
  const durationMin = checkIns.reduce((sum, checkIn) => sum + checkIn.durationMin, 0);
  return { classCount: checkIns.length, durationMin };
}

/** Latest year first. */
export function sumByYear(checkIns: readonly CheckIn[]): GroupTotals[] {
  return [...groupBy(checkIns, ({ localDate }) => localDate.slice(0, 4))]
    .map(([name, group]) => ({ name, ...sumCheckIns(group) }))
    .sort((first, second) => Number(second.name) - Number(first.name));
}

/** Most classes first. Spellings of one discipline count together, under the first. */
export function sumByDiscipline(
  checkIns: readonly Pick<CheckIn, 'discipline' | 'durationMin'>[],
): GroupTotals[] {
  const bySpelling = groupBy(checkIns, ({ discipline }) => discipline);
  return [...groupBy(bySpelling, ([spelling]) => normalizeForSearch(spelling)).values()]
    .map((groups) => ({ name: groups[0][0], ...sumCheckIns(groups.flatMap(([, group]) => group)) }))
    .sort((first, second) => second.classCount - first.classCount);
}

/** "4h30", "286h" */
export function formatTotalDuration(durationMin: number): string {
  const omittedMin = durationMin < WHOLE_HOURS_THRESHOLD_MIN ? 0 : durationMin % 60;
  return durationMin === 0 ? '0h' : formatDuration(durationMin - omittedMin);
}

/** "3 treinos · 4h" */
export function formatTotals({ classCount, durationMin }: Totals): string {
  return `${formatCount(classCount, 'treino')} · ${formatTotalDuration(durationMin)}`;
}
