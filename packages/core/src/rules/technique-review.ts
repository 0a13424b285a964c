import type { CheckIn } from '../api/check-ins';
import type { Technique } from '../api/techniques';
import { countDaysBetween, toLocalDate, type LocalDate } from './dates';
import { formatCount } from './format';

export interface Practice {
  checkInCount: number;
  lastDate: LocalDate;
}

export interface ReviewSuggestion {
  technique: Technique;
  /** Absent for a technique that no check-in names. */
  lastDate?: LocalDate;
}

export interface ReviewCandidates {
  /** The technique trained longest ago. */
  trained?: Required<ReviewSuggestion>;
  /** The oldest technique that no check-in names. */
  untrained?: Technique;
}

/** By technique id. A technique that no check-in names is absent. */
export function summarizePractice(checkIns: Iterable<CheckIn>): Map<string, Practice> {
  const practiceById = new Map<string, Practice>();
  for (const { techniqueIds, localDate } of checkIns) {
    for (const id of techniqueIds) {
      const practice = practiceById.get(id) ?? { checkInCount: 0, lastDate: localDate };
      practice.checkInCount += 1;
      if (localDate > practice.lastDate) practice.lastDate = localDate;
      practiceById.set(id, practice);
    }
  }
  return practiceById;
}

/** Ties go to the lower id, so that the result does not depend on the order of `techniques`. */
export function findReviewCandidates(
  techniques: Iterable<Technique>,
  practiceById: ReadonlyMap<string, Practice>,
): ReviewCandidates {
  let trained: ReviewCandidates['trained'];
  let untrained: ReviewCandidates['untrained'];
  for (const technique of techniques) {
    const { id, createdAt } = technique;
    const lastDate = practiceById.get(id)?.lastDate;
    if (lastDate) {
      const winsTie = lastDate === trained?.lastDate && id < trained.technique.id;
      if (!trained || lastDate < trained.lastDate || winsTie) trained = { technique, lastDate };
    } else {
      const winsTie = createdAt === untrained?.createdAt && id < untrained.id;
      if (!untrained || createdAt < untrained.createdAt || winsTie) untrained = technique;
    }
  }
  return { trained, untrained };
}

/**
 * The technique with the longest time since it was trained or, if it never was, since it was
 * created. One trained `today` is never suggested.
 */
export function chooseTechniqueToReview(
  { trained, untrained }: ReviewCandidates,
  today: LocalDate,
): ReviewSuggestion | undefined {
  const trainedEarlier = trained && trained.lastDate < today ? trained : undefined;
  if (!untrained) return trainedEarlier;
  const creationDate = toLocalDate(new Date(untrained.createdAt));
  return trainedEarlier && trainedEarlier.lastDate < creationDate
    ? trainedEarlier
    : { technique: untrained };
}

/** "hoje", "ontem", "há 5 dias", "há 5 semanas", "há 3 meses", "há 1 ano" */
export function formatTimeSince(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'hoje';
  if (dayCount === 1) return 'ontem';
  if (dayCount < 14) return `há ${dayCount} dias`;
  if (dayCount < 61) return `há ${Math.floor(dayCount / 7)} semanas`;
  if (dayCount < 365) return `há ${Math.floor(dayCount / 30.5)} meses`;
  return `há ${formatCount(Math.floor(dayCount / 365), 'ano')}`;
}

/** "Treinada 1 vez, ontem", "Treinada 4 vezes, a última há 3 dias" */
export function formatPractice({ checkInCount, lastDate }: Practice, today: LocalDate): string {
  const frequency = `Treinada ${formatCount(checkInCount, 'vez', 'vezes')}`;
  return `${frequency}, ${checkInCount > 1 ? 'a última ' : ''}${formatTimeSince(lastDate, today)}`;
}
