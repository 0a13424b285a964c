import { formatOwnProgress } from '@diario/core/rules/own-progress';
import { expect, test } from 'vitest';
import { buildCheckInRow, buildDisciplineRow } from '../support/diary-rows';
import { TODAY } from '../support/inputs';

const academyId = crypto.randomUUID();
const academyCheckIn = buildCheckInRow('2026-03-10', { academyId });

function formatLines(checkIns, classCount) {
  const userDiscipline = buildDisciplineRow({ currentBelt: 'Branca', currentDegree: 0 });
  const rank = { belt: 'Branca', degree: 0 };
  const count = { academyId, academyName: 'Ipê', discipline: 'Jiu-Jitsu', rank, classCount };
  return formatOwnProgress({ userDiscipline, gradings: [], checkIns }, TODAY, [count]);
}

test("an academy's count that equals the diary's has no explanation", () => {
  expect(formatLines([academyCheckIn], 1)).toEqual(['1 treino registrado']);
});

test("an academy's count above the diary's says that it includes roll calls", () => {
  expect(formatLines([academyCheckIn], 3)).toEqual([
    '3 treinos registrados, contando as chamadas da academia',
  ]);
});

test('check-ins outside the academy have their own line', () => {
  expect(formatLines([academyCheckIn, buildCheckInRow('2026-03-11')], 1)).toEqual([
    'Ipê: 1 treino registrado',
    'Fora da academia: 1 treino',
  ]);
});
