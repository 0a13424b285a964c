import type { LocalDate } from '../rules/dates';
import { collectTrainedDates } from '../rules/streak';
import {
  findReviewCandidates,
  summarizePractice,
  type ReviewCandidates,
} from '../rules/technique-review';
import type { DiaryTables } from './tables';

/** What Home derives from every row. It is stored, so it must not depend on the current date. */
export interface DiarySummary {
  checkInCount: number;
  techniqueCount: number;
  trainedDates: ReadonlySet<LocalDate>;
  reviewCandidates: ReviewCandidates;
}

export function summarizeDiary({ checkins, techniques }: DiaryTables): DiarySummary {
  const practiceById = summarizePractice(checkins.values());
  return {
    checkInCount: checkins.size,
    techniqueCount: techniques.size,
    trainedDates: collectTrainedDates(checkins.values()),
    reviewCandidates: findReviewCandidates(techniques.values(), practiceById),
  };
}
