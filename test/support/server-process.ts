import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { SERVER_BUNDLE_PATH } from '../../scripts/paths';
import { cloneTemplateDatabase } from './template-database';

async function readListeningUrl(output) {
  for await (const line of createInterface(output)) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server exited before it listened. Has `npm run build` been run?');
}

/** The production bundle in its own process, as `npm start` runs it, on a free port. */
export async function startServerProcess(environmentOverrides = {}) {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'diario-server-'));
  const smtpServer = await startSmtpServer(() => undefined);
  const environment = {
    DATABASE_URL: environmentOverrides.DATABASE_URL ?? (await cloneTemplateDatabase()),
    JWT_SECRET: crypto.randomUUID(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'diario@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIR: workingDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environmentOverrides,
  };
  const child = spawn(process.execPath, ['--enable-source-maps', SERVER_BUNDLE_PATH], {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** Resolves with the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    await smtpServer.close();
    await rm(workingDirectory, { recursive: true, force: true });
    return exitCode;
  }

  const url = await readListeningUrl(child.stdout).catch(async (error) => {
    await stop();
    throw error;
  });
  // Discards the request log, which would block the server once the pipe is full.
  child.stdout.removeAllListeners('data').resume();
  return { url, pid: child.pid, environment, stop };
}
