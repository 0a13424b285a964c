import type { OwnProgress } from '../api/class-progress';
import {
  formatProgressSinceGrading,
  listCheckInsSinceGrading,
  type BeltHistory,
} from './belt-periods';
import type { LocalDate } from './dates';
import { filterByDiscipline } from './disciplines';
import { formatCount } from './format';

/**
 * One line with each academy's count, then one for the check-ins that no academy counts. The diary
 * counts alone when there is no academy, or when `counts` predates a change of rank.
 */
export function formatOwnProgress(
  history: BeltHistory,
  today: LocalDate,
  counts: readonly OwnProgress[],
): string[] {
  const { discipline, currentBelt, currentDegree } = history.userDiscipline;
  const currentCounts = filterByDiscipline(counts, discipline).filter(
    ({ rank }) => rank?.belt === currentBelt && rank.degree === currentDegree,
  );
  if (currentCounts.length === 0) return [formatProgressSinceGrading(history, today)];

  const otherCount = listCheckInsSinceGrading(history).filter(({ academyId }) =>
    currentCounts.every((count) => count.academyId !== academyId),
  ).length;
  const isSingleLine = currentCounts.length === 1 && otherCount === 0;
  const lines = currentCounts.map(({ academyName, classCount }) => {
    const text = formatProgressSinceGrading(history, today, classCount);
    return isSingleLine ? text : `${academyName}: ${text}`;
  });
  return otherCount > 0
    ? [...lines, `Fora da academia: ${formatCount(otherCount, 'treino')}`]
    : lines;
}
