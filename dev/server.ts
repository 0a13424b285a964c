import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrateDatabase } from '@diario/server/db/migrate';
import { createServer } from '@diario/server/server';
import { createServices } from '@diario/server/services';
import { parseSettings } from '@diario/server/settings';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { ensureDevelopmentDatabase } from './database';
import { findFreePort } from './ports';
import { startOpenIdIssuer } from './stand-ins/openid-issuer';
import { startSmtpServer, type ReceivedMail } from './stand-ins/smtp-server';

const DATA_DIRECTORY = join(ROOT_DIRECTORY, '.data');
const DEFAULT_PORT = 3000;

/** The secret is stored, so that sign-ins survive a restart. */
async function loadOrCreateSecret(): Promise<string> {
  const secretPath = join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

/** The real server with stand-ins for mail and Google. `appUrl` is where Expo serves the app. */
export async function startDevelopmentServer(appUrl: string) {
  const databaseUrl = await ensureDevelopmentDatabase();
  const smtpServer = await startSmtpServer(printMail);
  const issuer = await startOpenIdIssuer();
  const { env } = process;
  const settings = parseSettings({
    ...env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: env.JWT_SECRET || (await loadOrCreateSecret()),
    MEDIA_DIR: env.MEDIA_DIR || DATA_DIRECTORY,
    // All interfaces, so that a phone on the same network can connect.
    HOST: env.HOST || '0.0.0.0',
    PORT: env.PORT || String(await findFreePort(DEFAULT_PORT)),
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
    PUBLIC_URL: appUrl,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Diário de Treino <diario@example.com>',
    GOOGLE_CLIENT_IDS: issuer.clientId,
  });
  const services = { ...createServices(settings), openIdProvider: issuer.provider };
  await migrateDatabase(services.db);

  const { app } = createServer(services);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await Promise.all([app.close(), smtpServer.close(), issuer.close()]);
  }
  return { port: app.addresses()[0].port, close };
}
