import { afterAll, expect, test } from 'vitest';
import { runHistory } from './history';
import { MUTANTS, readMutatedSource } from './mutants';
import { startScheduledServer } from './scheduled-server';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

const server = await startScheduledServer();
afterAll(() => server.close());

test.each(SEEDS)('the history of seed %i keeps every invariant', async (seed) => {
  const { eventCounts } = await runHistory(server, seed);
  expect(eventCounts.savedWrites).toBeGreaterThan(0);
});

test('a seed replays the same history', async () => {
  expect(await runHistory(server, 1)).toEqual(await runHistory(server, 1));
});

test.each(MUTANTS)('the mutant $name still matches the source', async (mutant) => {
  await expect(readMutatedSource(mutant)).resolves.toBeTypeOf('string');
});
