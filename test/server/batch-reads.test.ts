import { batchReads } from '@diario/server/db/batch-reads';
import { connectDatabase, DatabaseUnavailableError } from '@diario/server/db/connect';
import { authenticateToken, listCallers } from '@diario/server/features/accounts/sign-ins';
import { afterAll, expect, test, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
const { db, pool } = connectDatabase(server.services.settings.DATABASE_URL, 1);
afterAll(() => pool.end());

async function echoKeys(_db, keys) {
  return [...keys];
}

/** Checks the tokens of `users` with one statement. */
function authenticateTogether(users) {
  const readCallers = batchReads(db, listCallers);
  return Promise.allSettled(
    users.map(({ token }) => authenticateToken(server.services, token, readCallers)),
  );
}

test('the calls of one event loop iteration share a read', async () => {
  const readKey = batchReads(db, echoKeys);

  const [firstResult, secondResult] = await Promise.all([readKey('first'), readKey('second')]);

  expect(firstResult).toEqual(['first', 'second']);
  expect(secondResult).toBe(firstResult);
});

test('a call does not join a read that has started', async () => {
  let secondResult;
  const readKey = batchReads(db, async (_db, keys) => {
    secondResult ??= readKey('second');
    return keys;
  });

  expect(await readKey('first')).toEqual(['first']);
  expect(await secondResult).toEqual(['second']);
});

test('a failure to connect does not affect the next batch', async () => {
  const readKey = batchReads(db, echoKeys);
  vi.spyOn(pool, 'connect').mockRejectedValueOnce(new Error('timeout'));

  await expect(readKey('first')).rejects.toThrow(DatabaseUnavailableError);
  expect(await readKey('second')).toEqual(['second']);
});

test('each token of a batch gets its own user', async () => {
  const [ana, bruno] = [await server.createUser(), await server.createUser()];

  const results = await authenticateTogether([bruno, ana, bruno]);

  expect(results.map(({ value }) => value.userId)).toEqual([bruno.id, ana.id, bruno.id]);
});

test('a revoked token is the only one of its batch that is refused', async () => {
  const [ana, bruno] = [await server.createUser(), await server.createUser()];
  await requireSuccess(ana.post('/auth/logout'));

  const results = await authenticateTogether([ana, bruno]);

  expect(results).toMatchObject([{ reason: { status: 401 } }, { value: { userId: bruno.id } }]);
});
