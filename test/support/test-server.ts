import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer } from '@diario/server/server';
import { createServices } from '@diario/server/services';
import { parseSettings } from '@diario/server/settings';
import { generateSigningKey, startOpenIdIssuer } from '../../dev/stand-ins/openid-issuer';
import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { createApiClient } from './api-client';
import { cloneTemplateDatabase } from './template-database';
import { createTestClock } from './test-clock';
import { createTestUser } from './test-user';

// Generating an RSA key takes longer than starting a server, so the issuers share one.
const pendingSigningKey = generateSigningKey();

/** The real server on a free port, with its own database, media directory and stand-ins. */
export async function startTestServer({
  environment = {},
  serviceOverrides = {},
  webDirectory = undefined,
} = {}) {
  const mails = [];
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  const issuer = await startOpenIdIssuer(await pendingSigningKey);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'diario-media-'));
  const settings = parseSettings({
    DATABASE_URL: environment.DATABASE_URL ?? (await cloneTemplateDatabase()),
    DATABASE_POOL_SIZE: '4',
    JWT_SECRET: crypto.randomUUID(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'diario@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIR: mediaDirectory,
    GOOGLE_CLIENT_IDS: issuer.clientId,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const services = {
    ...createServices(settings),
    clock: createTestClock(),
    openIdProvider: issuer.provider,
    ...serviceOverrides,
  };
  const { app, routes } = createServer(services, webDirectory);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  async function close() {
    await app.close();
    await smtpServer.close();
    await issuer.close();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  const { db, clock } = services;
  return {
    url,
    app,
    routes,
    services,
    db,
    clock,
    mails,
    issuer,
    anonymous: createApiClient(url),
    createUser: (displayName?) => createTestUser(services, url, displayName),
    close,
  };
}
