import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createDeployment } from '../support/deployment';
import { OUTAGES, startTcpProxy } from '../support/tcp-proxy';
import { sendRequestsDuringFault } from './request-load';

const APPLICATION_NAME = 'server-under-test';
const UNAVAILABLE_REPLY = { status: 503, body: { code: 'unavailable' } };

async function startProcessBehindProxy(environment = {}) {
  const deployment = await createDeployment();
  const adminClient = new pg.Client(deployment.setupServer.services.settings.DATABASE_URL);
  await adminClient.connect();
  onTestFinished(() => adminClient.end());

  const { host, port, user, password, database } = adminClient;
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const query = new URLSearchParams({
    user,
    password: password ?? '',
    application_name: APPLICATION_NAME,
  });
  const { client } = await deployment.startProcess({
    DATABASE_URL: `postgresql://127.0.0.1:${proxy.port}/${database}?${query}`,
    ...environment,
  });
  return { ...deployment, adminClient, proxy, client };
}

function queryServerBackends(adminClient, expression) {
  return adminClient.query(
    `select ${expression} from pg_stat_activity
    where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

test('writes whose connections are terminated get a 503, and are stored once when retried', async () => {
  const { client, adminClient, user } = await startProcessBehindProxy();
  const { acknowledgedIds, failures } = await sendRequestsDuringFault({
    sendRequest: client.saveTechnique,
    faultAfterCount: 50,
    injectFault: () => queryServerBackends(adminClient, 'pg_terminate_backend(pid)'),
  });
  expect(failures.filter(({ status }) => status !== 503)).toEqual([]);

  const retriedIds = failures.map(({ id }) => id);
  for (const id of retriedIds) {
    await expect.poll(async () => (await client.saveTechnique(id)).status).toBeLessThan(300);
  }

  // The server's pool can still hold a terminated connection, so the rows are read directly.
  const storedIds = (await adminClient.query('select id from techniques')).rows.map(({ id }) => id);
  expect(storedIds.sort()).toEqual([user.techniqueId, ...acknowledgedIds, ...retriedIds].sort());
});

test.each(OUTAGES)(
  'requests get a 503 while the database %s, and succeed when it is back',
  async (_, injectFault) => {
    const { client, proxy } = await startProcessBehindProxy({ DATABASE_TIMEOUT_SEC: '2' });
    const sendRequests = () =>
      Promise.all([
        client.saveTechnique(),
        client.get('/health'),
        client.post('/auth/code', { email: `${crypto.randomUUID()}@example.com` }),
      ]);
    // Fills the pool with connections that the fault will break.
    await sendRequests();

    injectFault(proxy);
    expect(await sendRequests()).toMatchObject(Array(3).fill(UNAVAILABLE_REPLY));

    await proxy.restoreService();
    expect(await sendRequests()).toMatchObject([{ status: 201 }, { status: 200 }, { status: 202 }]);
  },
);

test("a server that is lost during a transaction does not keep the user's diary locked", async () => {
  const { client, proxy, adminClient, setupServer, user } = await startProcessBehindProxy({
    DATABASE_TIMEOUT_SEC: '3',
  });
  // The table lock suspends the write after it has locked the diary.
  await adminClient.query('begin; lock table techniques');
  const lostWrite = client.saveTechnique();
  await expect
    .poll(async () => (await queryServerBackends(setupServer.services.pool, 'wait_event')).rows)
    .toContainEqual({ wait_event: 'relation' });
  proxy.dropPackets();
  await adminClient.query('commit');

  const profile = await requireSuccess(user.patch('/profile', { weeklyGoal: 5 }));

  expect(profile.weeklyGoal).toBe(5);
  expect(await lostWrite).toMatchObject(UNAVAILABLE_REPLY);
});
