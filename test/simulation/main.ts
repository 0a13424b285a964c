import { parseArgs } from 'node:util';
import createTemplateDatabase from '../support/template-database';
import { HistoryError, runHistory } from './history';
import { startScheduledServer } from './scheduled-server';

const REPORT_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '100' },
    seed: { type: 'string', default: '1' },
  },
});
const historyCount = Number(values.histories);
const firstSeed = Number(values.seed);
if (!Number.isInteger(historyCount) || historyCount < 1 || !Number.isInteger(firstSeed)) {
  throw new Error('--histories must be a positive integer, and --seed an integer');
}

async function runHistories(server) {
  const totals = {};
  for (let count = 1; count <= historyCount; count += 1) {
    const seed = firstSeed + count - 1;
    const { eventCounts } = await runHistory(server, seed);
    for (const name of Object.keys(eventCounts)) {
      totals[name] = (totals[name] ?? 0) + eventCounts[name];
    }
    if (count % REPORT_INTERVAL === 0 || count === historyCount) {
      console.log(`Seeds ${firstSeed} to ${seed} passed: ${JSON.stringify(totals)}`);
    }
  }
}

const dropDatabases = await createTemplateDatabase();
try {
  const server = await startScheduledServer();
  await runHistories(server).finally(() => server.close());
} catch (error) {
  if (!(error instanceof HistoryError)) throw error;
  console.error([...error.trace, error.cause.stack, error.message].join('\n'));
  process.exitCode = 1;
} finally {
  await dropDatabases();
}
