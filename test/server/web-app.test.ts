import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { setUpServer } from '../support/server-fixture';

const APP_ORIGIN = 'https://diario.example';
const SHELL = '<!doctype html>';
const FILES = {
  'index.html': SHELL,
  'route-segments.json': '["convite", "mural"]',
  'service-worker.js': '// worker',
  '_expo/index-1a2b.js': '// bundle',
  '_expo/index-1a2b.js.br': brotliCompressSync('// bundle'),
  '_expo/index-1a2b.js.map': '{}',
};

const webDirectory = await mkdtemp(join(tmpdir(), 'diario-web-'));
await mkdir(join(webDirectory, '_expo'));
for (const [name, content] of Object.entries(FILES))
  await writeFile(join(webDirectory, name), content);
afterAll(() => rm(webDirectory, { recursive: true }));
const { app } = await setUpServer({ webDirectory, environment: { PUBLIC_URL: `${APP_ORIGIN}/` } });

function sendPreflight(origin) {
  const headers = {
    origin,
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,idempotency-key',
  };
  return app.inject({ method: 'OPTIONS', url: '/profile', headers });
}

test.each(['/', '/mural', '/convite/ABC123?origem=qr'])(
  'a navigation to %s gets the shell',
  async (url) => {
    const response = await app.inject({ url, headers: { accept: 'text/html' } });

    expect(response).toMatchObject({ statusCode: 200, body: SHELL });
  },
);

test('a client that accepts any type gets the shell', async () => {
  const response = await app.inject({ url: '/convite/ABC123', headers: { accept: '*/*' } });

  expect(response).toMatchObject({ statusCode: 200, body: SHELL });
});

test.each([
  ['GET', '/unknown', 'application/json'],
  ['GET', '/unknown', '*/*'],
  ['GET', '/_expo/index-old.js', '*/*'],
  ['GET', '/_expo/index-1a2b.js.map', '*/*'],
  ['POST', '/mural', 'text/html'],
])('%s %s accepting %s gets a JSON 404', async (method, url, accept) => {
  const response = await app.inject({ method, url, headers: { accept } });

  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
});

test.each([
  ['/', 'no-cache'],
  ['/mural', 'no-cache'],
  ['/service-worker.js', 'no-cache'],
  ['/_expo/index-1a2b.js', 'public, max-age=31536000, immutable'],
])('%s has Cache-Control: %s', async (url, expected) => {
  const { headers } = await app.inject({ url, headers: { accept: 'text/html' } });

  expect(headers['cache-control']).toBe(expected);
});

test('a precompressed file is sent to a client that accepts it', async () => {
  const { headers } = await app.inject({
    url: '/_expo/index-1a2b.js',
    headers: { 'accept-encoding': 'br' },
  });

  expect(headers['content-encoding']).toBe('br');
  expect(headers.vary).toContain('Accept-Encoding');
});

test("the content security policy allows only this origin's scripts", async () => {
  const { headers } = await app.inject({ url: '/mural', headers: { accept: 'text/html' } });

  expect(headers['content-security-policy']).toContain("default-src 'self';");
  expect(headers['content-security-policy']).not.toContain('script-src');
});

test.each(['/', '/health', '/sync', '/missing'])('%s carries the security headers', async (url) => {
  const { headers } = await app.inject({ url });

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(
      /object-src 'none'.*base-uri 'none'.*frame-ancestors 'none'/,
    ),
    'content-type': expect.stringMatching(/; charset=utf-8$/),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test("CORS allows PUBLIC_URL's origin with the app's methods and headers", async () => {
  const { headers } = await sendPreflight(APP_ORIGIN);

  expect(headers).toMatchObject({
    'access-control-allow-origin': APP_ORIGIN,
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization,idempotency-key',
  });
});

test('CORS allows no other origin', async () => {
  const { headers } = await sendPreflight('https://other.example');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
