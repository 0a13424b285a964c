import { buildInvitePath } from '@diario/core/rules/invite-codes';
import { migrateDatabase } from '@diario/server/db/migrate';
import { createServer } from '@diario/server/server';
import { createServices } from '@diario/server/services';
import { findFreePort } from './ports';
import { loadDevelopmentSettings } from './settings';
import { startOpenIdIssuer } from './stand-ins/openid-issuer';
import { startSmtpServer, type ReceivedMail } from './stand-ins/smtp-server';

const DEFAULT_PORT = 3000;

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

/** The real server with stand-ins for mail and Google. `appUrl` is where Expo serves the app. */
export async function startDevelopmentServer(appUrl: string) {
  const smtpServer = await startSmtpServer(printMail);
  const issuer = await startOpenIdIssuer();
  const { env } = process;
  const settings = await loadDevelopmentSettings({
    // All interfaces, so that a phone on the same network can connect.
    HOST: env.HOST || '0.0.0.0',
    PORT: env.PORT || String(await findFreePort(DEFAULT_PORT)),
    PUBLIC_URL: appUrl,
    SMTP_URL: smtpServer.url,
    GOOGLE_CLIENT_IDS: issuer.clientId,
  });
  const services = { ...createServices(settings), openIdProvider: issuer.provider };
  await migrateDatabase(settings.DATABASE_URL);

  const { app } = createServer(services);
  // Invite links name the server, which in production also serves the app. Here Expo does.
  app.get(buildInvitePath(':code'), (request, reply) =>
    reply.redirect(`http://${request.hostname}:${new URL(appUrl).port}${request.url}`),
  );
  await app.listen({ host: settings.HOST, port: settings.PORT });

  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await Promise.all([app.close(), smtpServer.close(), issuer.close()]);
  }
  return { port: app.addresses()[0].port, close };
}
