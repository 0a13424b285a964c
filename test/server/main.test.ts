import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as sendRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/database';
import { SERVER_BUNDLE_PATH } from '../../scripts/paths';
import { createApiClient } from '../support/api-client';
import { startServerProcess } from '../support/server-process';

test('names every missing or invalid setting and exits', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE_PATH], {
    cwd: import.meta.dirname,
    env: {
      JWT_SECRET: 'short',
      PORT: 'eighty',
      PUBLIC_URL: 'https://example.com/diario',
      TRUST_PROXY: '2',
    },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(new Set(stderr.match(/(?<=^ {2})[A-Z_]+/gm))).toEqual(
    new Set([
      'DATABASE_URL',
      'JWT_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'PUBLIC_URL',
      'MEDIA_DIR',
      'PORT',
      'TRUST_PROXY',
    ]),
  );
});

test('migrates an empty database before it listens', async () => {
  const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_empty`;
  await createDatabase(databaseName);
  const server = await startServerProcess({ DATABASE_URL: getDatabaseUrl(databaseName) });
  onTestFinished(() => server.stop());

  const response = await createApiClient(server.url).post('/auth/code', {
    email: 'ana@example.com',
  });

  expect(response.status).toBe(202);
});

test('creates MEDIA_DIR before it listens', async () => {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'diario-main-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  const MEDIA_DIR = join(parentDirectory, 'new');

  const server = await startServerProcess({ MEDIA_DIR });
  onTestFinished(() => server.stop());

  expect(existsSync(MEDIA_DIR)).toBe(true);
});

test.each(['SIGTERM', 'SIGINT'])('%s lets a request in progress finish', async (signal) => {
  const server = await startServerProcess();
  const request = sendRequest(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const pendingExitCode = server.stop(signal);
  request.end(JSON.stringify({ email: 'ana@example.com', password: 'senha errada' }));
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(401);
  expect(await pendingExitCode).toBe(0);
});
