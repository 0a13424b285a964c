import { addDays } from '@diario/core/rules/dates';
import {
  chooseTechniqueToReview,
  findReviewCandidates,
  formatTimeSince,
  summarizePractice,
} from '@diario/core/rules/technique-review';
import { describe, expect, test } from 'vitest';
import { buildTechniqueRow } from '../support/diary-rows';
import { TODAY } from '../support/inputs';

const january = buildTechniqueRow({ createdAt: '2026-01-10T12:00:00.000Z' });
const february = buildTechniqueRow({ createdAt: '2026-02-10T12:00:00.000Z' });

function buildCheckIn(localDate, ...techniques) {
  return { localDate, techniqueIds: techniques.map(({ id }) => id) };
}

function findSuggestion(checkIns, techniques = [february, january]) {
  const candidates = findReviewCandidates(techniques, summarizePractice(checkIns));
  return chooseTechniqueToReview(candidates, TODAY);
}

test('practice counts the check-ins and keeps the latest date', () => {
  const checkIns = [buildCheckIn('2026-03-05', january), buildCheckIn('2026-03-01', january)];
  expect(summarizePractice(checkIns).get(january.id)).toEqual({
    checkInCount: 2,
    lastDate: '2026-03-05',
  });
});

describe('the technique to review', () => {
  test('is the one trained longest ago', () => {
    const checkIns = [buildCheckIn('2026-03-05', january), buildCheckIn('2026-03-01', february)];
    expect(findSuggestion(checkIns)).toEqual({ technique: february, lastDate: '2026-03-01' });
  });

  test('is the oldest when none was trained', () => {
    expect(findSuggestion([])).toEqual({ technique: january });
  });

  test('is an untrained one created before the others were last trained', () => {
    expect(findSuggestion([buildCheckIn('2026-03-01', january)]).technique).toBe(february);
  });

  test('is one last trained before the untrained ones were created', () => {
    expect(findSuggestion([buildCheckIn('2026-01-15', january)]).technique).toBe(january);
  });

  test('does not depend on the order of techniques trained on one date', () => {
    const checkIns = [buildCheckIn('2026-03-01', january, february)];
    expect(findSuggestion(checkIns, [january, february])).toEqual(
      findSuggestion(checkIns, [february, january]),
    );
  });

  test('does not depend on the order of techniques created at one instant', () => {
    const duplicate = buildTechniqueRow({ createdAt: january.createdAt });
    expect(findSuggestion([], [january, duplicate])).toEqual(
      findSuggestion([], [duplicate, january]),
    );
  });

  test('is absent when everything was trained today', () => {
    expect(findSuggestion([buildCheckIn(TODAY, january, february)])).toBeUndefined();
  });
});

test.each([
  [0, 'hoje'],
  [1, 'ontem'],
  [13, 'há 13 dias'],
  [14, 'há 2 semanas'],
  [60, 'há 8 semanas'],
  [61, 'há 2 meses'],
  [364, 'há 11 meses'],
  [365, 'há 1 ano'],
  [800, 'há 2 anos'],
])('%i days ago reads %j', (dayCount, expected) => {
  expect(formatTimeSince(addDays(TODAY, -dayCount), TODAY)).toBe(expected);
});
