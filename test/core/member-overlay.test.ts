import { gradingRoutes } from '@diario/core/api/gradings';
import { markRoutes } from '@diario/core/api/marks';
import { rosterRoutes } from '@diario/core/api/roster';
import { applyMemberWrite } from '@diario/core/sync/overlays/members';
import { expect, test } from 'vitest';
import { NOW, TODAY } from '../support/inputs';

const academyId = 'academy';
const greyBelt = { discipline: 'Jiu-Jitsu', belt: 'Cinza', degree: 4 };
const yellowBelt = { discipline: 'Jiu-Jitsu', belt: 'Amarela', degree: 0 };
const page = { items: [{ userId: 'davi', displayName: 'Davi', belts: [greyBelt] }], next: null };

function applyWrite(route, input) {
  const write = { routeId: route.id, input: { academyId, ...input }, savedAt: NOW };
  return applyMemberWrite(page, write, academyId);
}

test('a queued roster entry is an active member', () => {
  const { items } = applyWrite(rosterRoutes.create, { id: 'lia', displayName: 'Lia' });
  expect(items[1]).toMatchObject({ id: 'lia', userId: 'lia', status: 'active', isRoster: true });
});

test('a queued rename changes the name', () => {
  const { items } = applyWrite(rosterRoutes.rename, { id: 'davi', displayName: 'Davi Rocha' });
  expect(items[0].displayName).toBe('Davi Rocha');
});

test('a starting rank adds the belt of a new discipline', () => {
  const judoBelt = { discipline: 'Judô', belt: 'Azul', degree: 0 };
  const { items } = applyWrite(rosterRoutes.saveStartingRank, { ...judoBelt, id: 'davi' });
  expect(items[0].belts).toEqual([greyBelt, judoBelt]);
});

test('a starting rank keeps a belt that a later grading may have set', () => {
  const { items } = applyWrite(rosterRoutes.saveStartingRank, { ...yellowBelt, id: 'davi' });
  expect(items[0].belts).toEqual([greyBelt]);
});

test("today's grading replaces the belt", () => {
  const { items } = applyWrite(gradingRoutes.create, {
    ...yellowBelt,
    userId: 'davi',
    date: TODAY,
  });
  expect(items[0].belts).toEqual([yellowBelt]);
});

test('a backdated grading keeps the belt', () => {
  const { items } = applyWrite(gradingRoutes.create, {
    ...yellowBelt,
    userId: 'davi',
    date: '2025-01-10',
  });
  expect(items[0].belts).toEqual([greyBelt]);
});

test.each([
  ['an entry that the reply lists', rosterRoutes.create, { id: 'davi' }],
  ["another academy's entry", rosterRoutes.create, { id: 'lia', academyId: 'other' }],
  ['a mark', markRoutes.create, { userId: 'davi' }],
])('%s returns the same page', (_, route, input) => {
  expect(applyWrite(route, input)).toBe(page);
});
