import { once } from 'node:events';
import { exitWithError } from '@diario/server/startup-error';
import { startExpo } from './expo';
import { findFreePort } from './ports';
import { startDevelopmentServer } from './server';

const DEFAULT_APP_PORT = 8081;

async function runDevelopment(): Promise<void> {
  const appPort = await findFreePort(DEFAULT_APP_PORT);
  const appUrl = `http://localhost:${appPort}`;
  const server = await startDevelopmentServer(appUrl);
  console.log(`
  Open the app at ${appUrl}
  The API is at   http://localhost:${server.port}
  Mail, including sign-up codes, is printed here. Ctrl-C stops everything.
`);

  const expo = startExpo(appPort, server.port);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode;
}

await runDevelopment().catch(exitWithError);
