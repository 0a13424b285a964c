import { parseSettings } from '@diario/server/settings';
import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/database';
import { setUpServer } from '../support/server-fixture';
import { startTestServer } from '../support/test-server';

const server = await setUpServer();

test('health answers 200 while the database does', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('health answers 503 without a database', async () => {
  const environment = { DATABASE_URL: getDatabaseUrl('diario_missing'), LOG_LEVEL: 'silent' };
  const disconnectedServer = await startTestServer({ environment });
  onTestFinished(disconnectedServer.close);
  expect(await disconnectedServer.anonymous.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
});

test.each([
  ['broken JSON', 400, 'application/json', '{"displayName":'],
  ['an array', 400, 'application/json', '[]'],
  ['a form', 415, 'application/x-www-form-urlencoded', 'displayName=Ana'],
  ['over 1 MB', 413, 'application/json', JSON.stringify({ displayName: 'a'.repeat(1024 * 1024) })],
  ['a key named toString', 422, 'application/json', '{"toString":1}'],
])(
  'a body with %s answers %i in the error format',
  async (_name, expectedStatus, contentType, body) => {
    const { token } = await server.createUser();
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
    const response = await fetch(`${server.url}/profile`, { method: 'PUT', headers, body });
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.stringContaining('dados'),
    });
  },
);

test('one error names every bad setting', () => {
  const parse = () => parseSettings({ JWT_SECRET: 'short', SMTP_URL: 'http://mail', PORT: 'abc' });
  for (const name of [
    'DATABASE_URL',
    'JWT_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'MEDIA_DIR',
    'PORT',
  ]) {
    expect(parse).toThrow(name);
  }
});

test.each([
  ['DATABASE_URL', 'postgresql://ana:pass#word@localhost/diario'],
  ['SMTP_URL', 'smtps://ana:pass/word@localhost'],
  ['SMTP_URL', 'smtp://localhost:port'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('the error names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'postgresql://ana@/diario?host=/run/postgresql'],
  ['SMTP_URL', 'smtps://ana:pass%2Fword@localhost'],
  ['TRUST_PROXY', '127.0.0.1, 10.0.0.0/8, fd00::/64'],
])('the error omits %s when it is %s', (name, value) => {
  expect(() => parseSettings({ [name]: value })).not.toThrow(name);
});

test("an instant before 1914 is read back from a database in São Paulo's time zone", async () => {
  const [, { rows }] = await server.services.pool.query(
    `set local time zone 'America/Sao_Paulo'; select timestamptz '1900-01-01Z' as instant`,
  );
  expect(rows).toEqual([{ instant: '1900-01-01T00:00:00.000Z' }]);
});

test.each(['S3_ENDPOINT', 'S3_REGION', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'the S3 store requires %s',
  (name) => {
    expect(() => parseSettings({ MEDIA_STORE: 's3' })).toThrow(`${name} is not set`);
  },
);
