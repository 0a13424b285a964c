import {
  getBeltLadder,
  inferBeltColors,
  JIU_JITSU_CHILD_LADDER,
} from '@diario/core/rules/belt-ladders';
import {
  deriveCurrentBelt,
  findBeltPreset,
  formatRank,
  getInitialRank,
} from '@diario/core/rules/belts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildDisciplineRow, buildGradingRow } from '../support/diary-rows';

describe('the current belt of someone who declared purple on 01/01/2026', () => {
  const baseline = buildDisciplineRow({ currentBelt: 'Roxa', baselineDate: '2026-01-01' });
  const deriveBelt = (gradings) => deriveCurrentBelt(baseline, gradings).currentBelt;
  const recordedLater = { createdAt: '2026-03-13T00:00:00.000Z' };

  test.each([
    ['no grading', [], 'Roxa'],
    ['an older, lower grading', [['Azul', '2020-01-01']], 'Roxa'],
    ["an older children's belt", [['Verde e preta', '2010-01-01']], 'Roxa'],
    ['an older, higher grading', [['Marrom', '2025-12-01']], 'Marrom'],
    ['a newer, lower grading', [['Azul', '2026-02-01']], 'Azul'],
    ['a grading in another discipline', [['Preta', '2026-02-01', { discipline: 'Judô' }]], 'Roxa'],
    [
      'an earlier date recorded later',
      [
        ['Preta', '2026-03-01'],
        ['Marrom', '2026-02-01', recordedLater],
      ],
      'Preta',
    ],
    [
      'a tie, one confirmed',
      [
        ['Marrom', '2026-03-01', { confirmed: true }],
        ['Preta', '2026-03-01', recordedLater],
      ],
      'Marrom',
    ],
    [
      'a tie, none confirmed',
      [
        ['Preta', '2026-03-01', recordedLater],
        ['Marrom', '2026-03-01'],
      ],
      'Preta',
    ],
  ])('with %s', (_name, gradings, expected) => {
    expect(deriveBelt(gradings.map((fields) => buildGradingRow(...fields)))).toBe(expected);
  });

  test('does not depend on the order of the gradings', () => {
    const gradings = [
      buildGradingRow('Azul', '2020-01-01'),
      buildGradingRow('Roxa', '2026-02-01'),
      buildGradingRow('Preta', '2026-03-01', recordedLater),
      buildGradingRow('Marrom', '2026-03-01', { confirmed: true }),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(gradings, { minLength: gradings.length }), (shuffled) => {
        expect(deriveBelt(shuffled)).toBe('Marrom');
      }),
      { seed: 312 },
    );
  });
});

describe('belt ladders', () => {
  const formatLadder = (ladder) => ladder.belts.map(({ name }) => name).join(', ');

  test.each([
    [
      'Jiu-Jitsu',
      'Branca, Azul, Roxa, Marrom, Preta, Vermelha e preta, Vermelha e branca, Vermelha',
    ],
    [
      'Judô',
      'Branca, Cinza, Azul, Amarela, Laranja, Verde, Roxa, Marrom, Preta, Vermelha e branca, Vermelha',
    ],
    ['Karatê', 'Branca, Amarela, Vermelha, Laranja, Verde, Roxa, Marrom, Preta'],
    [
      'Muay Thai',
      'Branca, Branca ponta vermelha, Vermelha, Vermelha ponta azul-clara, Azul-clara, Azul-clara ponta azul-escura, Azul-escura, Azul-escura ponta preta, Preta',
    ],
    [
      'Taekwondo',
      'Branca, Branca ponta amarela, Amarela, Amarela ponta verde, Verde, Verde ponta azul, Azul, Azul ponta vermelha, Vermelha, Vermelha ponta preta, Preta',
    ],
    ['Kickboxing', 'Branca, Amarela, Laranja, Verde, Azul, Marrom, Preta'],
    ['Luta Livre', 'Branca, Amarela, Laranja, Azul, Roxa, Marrom, Preta'],
    ['Capoeira', ''],
    ['Sambo', ''],
  ])('the presets of %s', (discipline, expected) => {
    expect(formatLadder(getBeltLadder(discipline))).toBe(expected);
  });

  test("each children's colour comes with white, plain and with black", () => {
    expect(JIU_JITSU_CHILD_LADDER.belts).toHaveLength(13);
    expect(formatLadder(JIU_JITSU_CHILD_LADDER)).toMatch(
      /^Branca, Cinza e branca, Cinza, Cinza e preta, Amarela e branca/,
    );
  });

  test.each(['Boxe', 'MMA', 'Wrestling'])('%s has no gradings', (discipline) => {
    expect(getBeltLadder(discipline)).toBeNull();
    expect(getInitialRank(discipline)).toEqual({ belt: 'Sem graduação', degree: 0 });
  });

  test.each([
    ['Jiu-Jitsu', 'Azul', 0, 4],
    ['Jiu-Jitsu', 'Preta', 0, 6],
    ['Jiu-Jitsu', 'Vermelha', 9, 10],
    ['Judô', 'Vermelha e branca', 6, 8],
    ['Taekwondo', 'Preta', 1, 9],
    ['Muay Thai', 'Preta', 0, 0],
  ])('%s %s has degrees %i to %i', (discipline, belt, minDegree, maxDegree) => {
    expect(findBeltPreset(discipline, belt)).toMatchObject({ minDegree, maxDegree });
  });

  test('a free-text belt takes the colours that it names', () => {
    const expected = ['Verde', 'Amarela'].flatMap((belt) => findBeltPreset('Judô', belt).colors);
    expect(inferBeltColors('Cordão verde e amarelo')).toEqual(expected);
  });
});

test.each([
  ['Jiu-Jitsu', 0, 'Preta'],
  ['Jiu-Jitsu', 1, 'Preta · 1 grau'],
  ['Judô', 3, 'Preta · 3º dan'],
])('a %s black belt of degree %i reads "%s"', (discipline, degree, expected) => {
  expect(formatRank(discipline, { belt: 'Preta', degree })).toBe(expected);
});
