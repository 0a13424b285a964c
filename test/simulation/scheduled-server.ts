import { AsyncLocalStorage } from 'node:async_hooks';
import { cloneTemplateDatabase } from '../support/template-database';
import { startTestServer } from '../support/test-server';

const MAX_PARALLEL_REQUESTS = 3;
const LOCK_NOT_AVAILABLE = '55P03';

/** The real server, whose SQL statements wait for the scheduler, so that requests interleave. */
export async function startScheduledServer() {
  const databaseUrl = new URL(await cloneTemplateDatabase());
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
  const server = await startTestServer({
    environment: {
      DATABASE_URL: databaseUrl.href,
      DATABASE_POOL_SIZE: String(2 * MAX_PARALLEL_REQUESTS + 1),
    },
  });
  const requestStorage = new AsyncLocalStorage();
  const clientsInTransaction = new Set();
  let endedTransactionCount = 0;
  let requestCount = 0;

  /** The holder of a lock is suspended, so a statement that needs it yields and tries again. */
  async function runWithoutBlocking(query, statement, scheduler) {
    for (;;) {
      await query("savepoint attempt; set local lock_timeout = '1ms'");
      try {
        const result = await query(statement);
        await query('set local lock_timeout = 0');
        return result;
      } catch (error) {
        if (error.code !== LOCK_NOT_AVAILABLE) throw error;
      }
      await query('rollback to attempt');
      const previousCount = endedTransactionCount;
      await scheduler.suspendRequest({ isReady: () => endedTransactionCount > previousCount });
    }
  }

  async function runStatement(client, query, statement, { scheduler, onCommit }) {
    await scheduler.suspendRequest();
    if (statement.text === 'commit') onCommit();
    if (statement.text === 'begin') {
      clientsInTransaction.add(client);
    } else if (['commit', 'rollback'].includes(statement.text)) {
      if (clientsInTransaction.delete(client)) endedTransactionCount += 1;
    } else if (clientsInTransaction.has(client) && clientsInTransaction.size > 1) {
      return runWithoutBlocking(query, statement, scheduler);
    }
    return query(statement);
  }

  server.services.pool.on('acquire', (client) => {
    if (Object.hasOwn(client, 'query')) return;
    const query = client.query.bind(client);
    client.query = (...parameters) => {
      const request = requestStorage.getStore();
      return request ? runStatement(client, query, parameters[0], request) : query(...parameters);
    };
  });

  /** `onCommit` runs when the request's transaction commits. */
  async function handleRequest(request, { scheduler, delaySteps, onCommit }) {
    const isReady = () => requestCount < MAX_PARALLEL_REQUESTS;
    await scheduler.waitForTurn({ delaySteps, isReady });
    requestCount += 1;
    const response = await scheduler.runRequest(() =>
      requestStorage.run({ scheduler, onCommit }, async () => await server.app.inject(request)),
    );
    requestCount -= 1;
    return response;
  }

  return { ...server, handleRequest };
}
