import { addDays } from '@diario/core/rules/dates';
import { buildHistoryItems, groupByMonth, searchHistory } from '@diario/core/rules/history';
import { formatTotals, sumByDiscipline, sumByYear, sumCheckIns } from '@diario/core/rules/totals';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCheckInRow } from '../support/diary-rows';
import { TODAY } from '../support/inputs';

test('the history lists each month and its check-ins, newest first', () => {
  const months = groupByMonth([
    buildCheckInRow('2026-01-05', { note: 'morning' }),
    buildCheckInRow('2025-12-31', { note: 'december' }),
    buildCheckInRow('2026-01-05', { note: 'evening', occurredAt: '2026-01-05T22:00:00.000Z' }),
  ]);
  expect(buildHistoryItems(months).map((item) => item.checkIn?.note ?? item.key)).toEqual([
    '2026-01',
    'evening',
    'morning',
    '2025-12',
    'december',
  ]);
});

test('totals by month, by year and by discipline each add up to the overall total', () => {
  const checkInArbitrary = fc
    .tuple(
      fc.nat(2000),
      fc.constantFrom('Judô', 'Kung Fu', 'kung-fu'),
      fc.integer({ min: 5, max: 600 }),
    )
    .map(([ageInDays, discipline, durationMin]) =>
      buildCheckInRow(addDays(TODAY, -ageInDays), { discipline, durationMin }),
    );
  fc.assert(
    fc.property(fc.array(checkInArbitrary), (checkIns) => {
      const byMonth = buildHistoryItems(groupByMonth(checkIns)).flatMap(
        (item) => item.totals ?? [],
      );
      for (const groups of [byMonth, sumByYear(checkIns), sumByDiscipline(checkIns)]) {
        const sumField = (name) => groups.reduce((sum, group) => sum + group[name], 0);
        expect({
          classCount: sumField('classCount'),
          durationMin: sumField('durationMin'),
        }).toEqual(sumCheckIns(checkIns));
      }
    }),
    { seed: 312 },
  );
});

test('spellings of one discipline are totalled together', () => {
  const checkIns = ['Judô', 'Kung Fu', 'kung-fu'].map((discipline) =>
    buildCheckInRow(TODAY, { discipline }),
  );
  expect(sumByDiscipline(checkIns)).toEqual([
    { name: 'Kung Fu', classCount: 2, durationMin: 120 },
    { name: 'Judô', classCount: 1, durationMin: 60 },
  ]);
});

test.each([
  [0, 0, '0 treinos · 0h'],
  [1, 90, '1 treino · 1h30'],
  [1200, 90_030, '1.200 treinos · 1.500h'],
])('%i classes and %i minutes read "%s"', (classCount, durationMin, expected) => {
  expect(formatTotals({ classCount, durationMin })).toBe(expected);
});

describe('searchHistory', () => {
  const techniques = new Map([['kimura', { name: 'Kimura da guarda' }]]);
  const checkIns = [
    buildCheckInRow(TODAY, { id: 'note', note: 'Encaixei o Mata-leão', attire: 'nogi' }),
    buildCheckInRow(TODAY, { id: 'judo', discipline: 'Judô' }),
    buildCheckInRow(TODAY, { id: 'technique', techniqueIds: ['deleted', 'kimura'] }),
  ];

  test.each([
    ['mata leao', ['note']],
    ['MATALEÃO', ['note']],
    ['sem kimono', ['note']],
    ['judo', ['judo']],
    ['kimura jiu', ['technique']],
    ['judo kimura', []],
    ['kimonoencaixei', []],
    [' ', ['note', 'judo', 'technique']],
  ])('"%s" finds %j', (query, expectedIds) => {
    const months = searchHistory(groupByMonth(checkIns), techniques, query);
    expect(months.flatMap((month) => month.checkIns).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('omits a month without a match', () => {
    const months = groupByMonth([
      buildCheckInRow('2026-01-05'),
      buildCheckInRow('2025-12-31', { note: 'Raspagem' }),
    ]);
    expect(searchHistory(months, techniques, 'raspagem')).toEqual([months[1]]);
  });
});
