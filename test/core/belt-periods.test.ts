import { formatProgressSinceGrading, listBeltPeriods } from '@diario/core/rules/belt-periods';
import { expect, test } from 'vitest';
import { buildCheckInRow, buildDisciplineRow, buildGradingRow } from '../support/diary-rows';
import { TODAY } from '../support/inputs';

const CHECK_INS = [
  ...['2024-06-01', '2025-03-01', '2025-06-01', '2025-09-01', '2026-01-10'].map((date) =>
    buildCheckInRow(date),
  ),
  buildCheckInRow('2026-01-11', { discipline: 'Judô' }),
];

function buildHistory(baselineBelt, gradings) {
  const userDiscipline = buildDisciplineRow({
    currentBelt: baselineBelt,
    baselineDate: '2025-01-01',
  });
  return { userDiscipline, gradings, checkIns: CHECK_INS };
}

const PROMOTED_HISTORY = buildHistory('Branca', [
  buildGradingRow('Azul', '2025-06-01'),
  buildGradingRow('Azul', '2025-11-01', { degree: 1 }),
]);

test('a promotion starts a period, a degree does not, and its day counts for the previous belt', () => {
  expect(listBeltPeriods(PROMOTED_HISTORY, TODAY)).toEqual([
    { belt: 'Branca', from: '2024-06-01', to: '2025-06-01', classCount: 3, isLowerBound: true },
    { belt: 'Azul', from: '2025-06-01', to: TODAY, classCount: 2, isLowerBound: false },
  ]);
});

test('an undated purple belt counts from its declaration, and the blue before it has no period', () => {
  const history = buildHistory('Roxa', [buildGradingRow('Azul', '2020-01-01')]);
  expect(listBeltPeriods(history, TODAY)).toEqual([
    { belt: 'Roxa', from: '2025-01-01', to: TODAY, classCount: 4, isLowerBound: true },
  ]);
});

test('dating the declared belt completes both periods', () => {
  const gradings = [buildGradingRow('Azul', '2020-01-01'), buildGradingRow('Roxa', '2023-01-01')];
  expect(listBeltPeriods(buildHistory('Roxa', gradings), TODAY)).toEqual([
    { belt: 'Azul', from: '2020-01-01', to: '2023-01-01', classCount: 0, isLowerBound: false },
    { belt: 'Roxa', from: '2023-01-01', to: TODAY, classCount: 5, isLowerBound: false },
  ]);
});

test("progress counts the discipline's classes after the last grading", () => {
  expect(formatProgressSinceGrading(PROMOTED_HISTORY, TODAY)).toBe(
    '1 treino em 4 meses desde o último grau',
  );
});

test("without a grading, progress is the discipline's total", () => {
  expect(formatProgressSinceGrading(buildHistory('Roxa', []), TODAY)).toBe('5 treinos registrados');
});
