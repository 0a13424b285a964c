import { gradingRoutes } from '@diario/core/api/gradings';
import { parseInput } from '@diario/core/api/parse-input';
import { expect, test } from 'vitest';

const ID = crypto.randomUUID();
const ITEM = { id: ID, userId: ID, belt: 'Azul', degree: 0 };
const BATCH = { academyId: ID, discipline: 'Judô', date: '2026-03-12', items: [ITEM] };

function parseBatch(overrides) {
  return parseInput(gradingRoutes.createBatch.schema, { ...BATCH, ...overrides });
}

test('undeclared keys are dropped at every depth', () => {
  expect(parseBatch({ constructor: 1, items: [{ ...ITEM, constructor: 1 }] })).toEqual(BATCH);
});

test.each([
  ['discipline', { discipline: { toString: 1 } }],
  ['date', { date: JSON.parse('['.repeat(20_000) + ']'.repeat(20_000)) }],
  ['items', { items: Array(200_000).fill(0) }],
  ['items[0].degree', { items: [{ ...ITEM, degree: [1, 2] }] }],
])('a value of the wrong structure in %s is refused by name', (path, overrides) => {
  expect(() => parseBatch(overrides)).toThrow(
    expect.objectContaining({ status: 422, fields: { [path]: expect.any(String) } }),
  );
});
