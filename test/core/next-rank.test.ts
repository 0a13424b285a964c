import { findAmbiguousProposals, proposeNextRank } from '@diario/core/rules/next-rank';
import { expect, test } from 'vitest';

test.each([
  ['Jiu-Jitsu', 'Azul', 2, 'Azul', 3],
  ['Jiu-Jitsu', 'Branca', 4, 'Azul', 0],
  ['Jiu-Jitsu', 'Branca', 6, 'Branca', 7],
  ['Jiu-Jitsu', 'Preta', 6, 'Vermelha e preta', 7],
  ['Jiu-Jitsu', 'Vermelha', 10, 'Vermelha', 10],
  ['Jiu-Jitsu', 'Cinza', 4, 'Cinza e preta', 0],
  ['Jiu-Jitsu', 'Cinza', 5, 'Cinza', 6],
  ['Jiu-Jitsu', 'Verde e preta', 10, 'Azul', 0],
  ['Judô', 'Marrom', 0, 'Preta', 1],
  ['Muay Thai', 'Branca', 0, 'Branca ponta vermelha', 0],
  ['Capoeira', 'Crua', 0, 'Crua', 1],
  ['Capoeira', 'Sem graduação', 0, '', 0],
])('%s: %s %i is followed by "%s" %i', (discipline, belt, degree, expectedBelt, expectedDegree) => {
  const nextRank = proposeNextRank({ discipline, rank: { belt, degree } });
  expect(nextRank).toEqual({ belt: expectedBelt, degree: expectedDegree });
});

test('a roster entry leaving the white belt can take either ladder', () => {
  const rank = { belt: 'Branca', degree: 4 };
  expect(findAmbiguousProposals({ discipline: 'Jiu-Jitsu', rank, isRoster: true })).toEqual({
    adult: { belt: 'Azul', degree: 0 },
    child: { belt: 'Cinza e branca', degree: 0 },
  });
});

test.each([
  { belt: 'Branca', degree: 3, isRoster: true },
  { belt: 'Cinza', degree: 4, isRoster: true },
  { belt: 'Azul', degree: 4, isRoster: true },
  { belt: 'Branca', degree: 4, isRoster: false },
])('$belt $degree has one proposal when isRoster is $isRoster', ({ isRoster, ...rank }) => {
  expect(findAmbiguousProposals({ discipline: 'Jiu-Jitsu', rank, isRoster })).toBeUndefined();
});
