import { markRoutes } from '@diario/core/api/marks';
import { rosterRoutes } from '@diario/core/api/roster';
import { applyMemberWrite } from '@diario/core/sync/overlays/members';
import { expect, test } from 'vitest';
import { NOW } from '../support/inputs';

const academyId = 'academy';
const page = { items: [{ userId: 'davi', displayName: 'Davi' }], next: null };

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

test.each([
  ['an entry that the reply lists', rosterRoutes.create, { id: 'davi' }],
  ["another academy's entry", rosterRoutes.create, { id: 'lia', academyId: 'other' }],
  ['a mark', markRoutes.create, { userId: 'davi' }],
])('%s returns the same page', (_, route, input) => {
  expect(applyWrite(route, input)).toBe(page);
});
