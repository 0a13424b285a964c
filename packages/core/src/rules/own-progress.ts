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

  const checkIns = listCheckInsSinceGrading(history);
  const otherCount = checkIns.filter(({ academyId }) =>
    currentCounts.every((count) => count.academyId !== academyId),
  ).length;
  const isSingleLine = currentCounts.length === 1 && otherCount === 0;
  const lines = currentCounts.map(({ academyId, academyName, classCount }) => {
    const checkInCount = checkIns.filter((checkIn) => checkIn.academyId === academyId).length;
    const progress = formatProgressSinceGrading(history, today, classCount);
    // A roll-call mark with no check-in puts `classCount` above the diary's own totals.
    const text =
      classCount > checkInCount ? `${progress}, contando as chamadas da academia` : progress;
    return isSingleLine ? text : `${academyName}: ${text}`;
  });
  return otherCount > 0
    ? [...lines, `Fora da academia: ${formatCount(otherCount, 'treino')}`]
    : lines;
}
