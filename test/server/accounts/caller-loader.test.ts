import { authenticateToken, createCallerLoader } from '@diario/server/features/accounts/sign-ins';
import { expect, test, vi } from 'vitest';
import { requireSuccess } from '../../support/api-client';
import { setUpServer } from '../../support/server-fixture';

const server = await setUpServer();
const statementCounter = {
  transformQuery: ({ node }) => node,
  transformResult: vi.fn(async ({ result }) => result),
};
const callerLoader = createCallerLoader(server.db.withPlugin(statementCounter));

function authenticateTogether(users) {
  return Promise.allSettled(
    users.map(({ token }) => authenticateToken(server.services, token, callerLoader)),
  );
}

test('tokens that are checked together share a statement', async () => {
  const users = [await server.createUser(), await server.createUser()];
  statementCounter.transformResult.mockClear();

  await authenticateTogether(users);

  expect(statementCounter.transformResult).toHaveBeenCalledTimes(1);
});

test('each token of a batch gets its own user', async () => {
  const [ana, bruno] = [await server.createUser(), await server.createUser()];

  const results = await authenticateTogether([bruno, ana, bruno]);

  expect(results.map(({ value }) => value.userId)).toEqual([bruno.id, ana.id, bruno.id]);
});

test('a token revoked since the last batch is the only one that is refused', async () => {
  const [ana, bruno] = [await server.createUser(), await server.createUser()];
  await authenticateTogether([ana, bruno]);
  await requireSuccess(ana.post('/auth/logout'));

  const results = await authenticateTogether([ana, bruno]);

  expect(results).toMatchObject([{ reason: { status: 401 } }, { value: { userId: bruno.id } }]);
});
