import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './db/migrate';
import { loadEnvironmentFile } from './environment-file';
import { createServer } from './server';
import { createServices } from './services';
import { parseSettings } from './settings';
import { exitWithError } from './startup-error';

const WEB_DIRECTORY = join(import.meta.dirname, '../../mobile/dist/web');
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Lets the requests in progress finish. Clients retry those that exceed the timeout. */
async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('shutting down');
  // A keep-alive connection would otherwise stay open after its last reply.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

async function runServer(): Promise<void> {
  loadEnvironmentFile();
  const settings = parseSettings(process.env);
  await mkdir(settings.MEDIA_DIR, { recursive: true }).catch((cause: unknown) => {
    throw new Error('MEDIA_DIR cannot be created', { cause });
  });
  const services = createServices(settings);
  await migrateDatabase(settings.DATABASE_URL);

  const { app } = createServer(services, WEB_DIRECTORY);
  // The listeners stay: under npm, Ctrl-C delivers the signal twice.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  await stopSignal;
  await shutDown(app);
}

await runServer().catch(exitWithError);
