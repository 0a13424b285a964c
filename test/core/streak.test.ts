import { addDays } from '@diario/core/rules/dates';
import {
  collectTrainedDates,
  countBestStreakDays,
  countStreakDays,
  countTrainedDaysInWeek,
  countWeeksAtGoal,
  listWeeklyDayCounts,
} from '@diario/core/rules/streak';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/inputs';

const PROPERTY_OPTIONS = { seed: 312, numRuns: 200 };

const trainedDatesArbitrary = fc
  .array(fc.nat(50), { maxLength: 60, size: 'max' })
  .map((ages) => new Set(ages.map((ageInDays) => addDays(TODAY, -ageInDays))));

function buildMarchDates(days) {
  return new Set(days.map((day) => addDays('2026-03-01', day - 1)));
}

describe('countStreakDays on Thursday 12/03', () => {
  test.each([
    ['no check-in', [], 0],
    ['a run that ends today', [10, 11, 12], 3],
    ['a run that ends yesterday', [10, 11], 2],
    ['a run that ended two days ago', [9, 10], 0],
    ['a gap before the run', [8, 9, 11, 12], 2],
  ])('%s', (_name, days, expected) => {
    expect(countStreakDays(buildMarchDates(days), TODAY)).toBe(expected);
  });

  test('several check-ins on one date count once', () => {
    const trainedDates = collectTrainedDates([{ localDate: TODAY }, { localDate: TODAY }]);
    expect(countStreakDays(trainedDates, TODAY)).toBe(1);
  });
});

test('a 25-hour day does not break the streak', () => {
  const trainedDates = new Set(['2019-02-15', '2019-02-16', '2019-02-17']);
  expect(countStreakDays(trainedDates, '2019-02-17')).toBe(3);
  expect(countBestStreakDays(trainedDates)).toBe(3);
});

test('on Monday a weekend of training keeps the streak and starts an empty week', () => {
  const weekend = buildMarchDates([7, 8]);
  expect(countStreakDays(weekend, '2026-03-09')).toBe(2);
  expect(countTrainedDaysInWeek(weekend, '2026-03-09')).toBe(0);
});

test('the best streak is the longest streak that any date had', () => {
  fc.assert(
    fc.property(trainedDatesArbitrary, (dates) => {
      const streaks = [...dates].map((date) => countStreakDays(dates, date));
      expect(countBestStreakDays(dates)).toBe(Math.max(0, ...streaks));
    }),
    PROPERTY_OPTIONS,
  );
});

describe('countWeeksAtGoal', () => {
  test.each([
    ['an unfinished week keeps the count', [2, 8, 9], 1],
    ['the current week counts once at goal', [2, 8, 9, 10], 2],
    ['a past week below the goal ends the count', [0, 1, 2, 9, 10], 1],
  ])('%s', (_name, days, expected) => {
    expect(countWeeksAtGoal(buildMarchDates(days), 2, TODAY)).toBe(expected);
  });

  test('agrees with the bars of the weekly chart', () => {
    fc.assert(
      fc.property(trainedDatesArbitrary, fc.integer({ min: 1, max: 7 }), (dates, goal) => {
        const [currentWeek, ...pastWeeks] = listWeeklyDayCounts(dates, TODAY, 12).reverse();
        const pastWeekCount = pastWeeks.findIndex(({ dayCount }) => dayCount < goal);
        const expected = pastWeekCount + Number(currentWeek.dayCount >= goal);
        expect(countWeeksAtGoal(dates, goal, TODAY)).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('weekly counts run from Monday to Sunday and end with the current week', () => {
  expect(listWeeklyDayCounts(buildMarchDates([1, 2, 8, 9]), TODAY, 2)).toEqual([
    { weekStart: '2026-03-02', dayCount: 2 },
    { weekStart: '2026-03-09', dayCount: 1 },
  ]);
});
