import { expect, test } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/database';
import { createAcademy } from '../support/academies';
import { countParallelStatuses, createEmail } from '../support/accounts';
import { requireSuccess } from '../support/api-client';
import { createDeployment } from '../support/deployment';
import { buildPostInput } from '../support/wall';
import { subscribeToWall } from '../support/wall-socket';

function startProcesses(deployment, processCount, environment?) {
  return Promise.all(
    Array.from({ length: processCount }, () => deployment.startProcess(environment)),
  );
}

// A migration that ran twice would fail on an existing table and end its process.
test('servers that start together on an empty database all serve requests', async () => {
  const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_parallel_start`;
  await createDatabase(databaseName);

  const servers = await startProcesses(await createDeployment(), 3, {
    DATABASE_URL: getDatabaseUrl(databaseName),
  });

  for (const { client } of servers) {
    expect((await client.post('/auth/code', { email: createEmail() })).status).toBe(202);
  }
});

test("a post on one server reaches another server's socket", async () => {
  const deployment = await createDeployment();
  const academy = await createAcademy(deployment.setupServer, { owner: deployment.user });
  const [first, second] = await startProcesses(deployment, 2);
  const connection = await subscribeToWall(second, await academy.addMember(), academy);

  const { id } = await requireSuccess(first.client.post('/posts', buildPostInput(academy)));

  expect(await connection.readMessage()).toMatchObject({ type: 'post', post: { id } });
});

test('a sign-out on one server holds on another', async () => {
  const [first, second] = await startProcesses(await createDeployment(), 2);
  await requireSuccess(second.client.get('/sync'));

  await requireSuccess(first.client.post('/auth/logout'));

  expect((await second.client.get('/sync')).status).toBe(401);
});

test('wrong passwords sent to two servers count against one limit', async () => {
  const servers = await startProcesses(await createDeployment(), 2);
  const credentials = { email: createEmail(), password: 'senha errada' };

  const countsByStatus = await countParallelStatuses(16, (index) =>
    servers[index % 2].client.post('/auth/login', credentials),
  );

  expect(countsByStatus).toEqual({ 401: 10, 429: 6 });
});
