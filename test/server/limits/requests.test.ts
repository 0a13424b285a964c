import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS_PER_ACCOUNT } from '@diario/server/features/accounts/limits';
import { JSON_BODY_TIMEOUT_MS } from '@diario/server/http/connection-limits';
import { MAX_UPLOADS_PER_USER } from '@diario/server/http/upload-limiter';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createEmail } from '../../support/accounts';
import { createTechniqueOwner } from '../../support/media-api';
import { createPortraitPhoto } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';

const server = await setUpServer({ environment: { TRUST_PROXY: 'true' } });
const photo = await createPortraitPhoto();

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Resolves once the server has the request's headers. The body is not sent. */
async function startRequest(path, headers) {
  const outgoing = request(server.url + path, { method: 'PUT', headers, agent: false });
  const outcome = new Promise((resolve) => outgoing.on('response', resolve).on('error', resolve));
  onTestFinished(() => void outgoing.destroy());
  outgoing.flushHeaders();
  await once(server.app.server, 'request');
  return { outgoing, outcome };
}

function startUpload({ techniqueId, token }) {
  const headers = { authorization: `Bearer ${token}`, kind: 'photo', sizeBytes: photo.length };
  return startRequest(`/media/${techniqueId}/${crypto.randomUUID()}`, headers);
}

test('a JSON body that is incomplete at the timeout loses its connection', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { outcome } = await startRequest('/profile', { 'content-type': 'application/json' });

  vi.advanceTimersByTime(JSON_BODY_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'ECONNRESET' });
});

test('an upload past the number that an account may run at once gets a 429', async () => {
  const owner = await createTechniqueOwner(server);
  const outcomes = [];

  for (let index = 0; index <= MAX_UPLOADS_PER_USER; index++) {
    outcomes.push((await startUpload(owner)).outcome);
  }

  expect((await Promise.race(outcomes)).statusCode).toBe(429);
});

test('an export past the hourly number gets a 429', async () => {
  vi.spyOn(LIMITS_PER_ACCOUNT.export, 'maxCount', 'get').mockReturnValue(0);
  const user = await server.createUser();

  expect((await user.get('/export')).status).toBe(429);
});

test.each([
  ['GET', '/invites/ACDEFGHJ', 429],
  ['GET', '/academies?q=acde-fghj', 429],
  ['POST', '/memberships', 429, { id: crypto.randomUUID(), inviteCode: 'ACDEFGHJ' }],
  ['GET', '/academies?q=academia', 200],
])('after too many invite codes, %s %s answers %i', async (method, path, expectedStatus, body) => {
  vi.spyOn(LIMITS_PER_ACCOUNT.inviteLookup, 'maxCount', 'get').mockReturnValue(1);
  const user = await server.createUser();
  await user.get('/invites/KMNPRTWX');

  expect((await user.request(method, path, body)).status).toBe(expectedStatus);
});

test('a client behind the proxy cannot choose the IP address that is counted', async () => {
  for (const claimedAddress of ['192.0.2.1', '192.0.2.2']) {
    const headers = { 'x-forwarded-for': `${claimedAddress}, 198.51.100.7` };
    await server.anonymous.post('/auth/code', { email: createEmail() }, headers);
  }

  const { rows } = await server.services.pool.query(
    `select points from rate_limits where key like 'codeRequest:ip:%'`,
  );
  expect(rows).toEqual([{ points: 2 }]);
});

test('headers past the size limit get an error in the usual format', async () => {
  const response = await server.anonymous.get(`/health?q=${'a'.repeat(20_000)}`);

  expect(response).toMatchObject({ status: 431, body: { code: 'unreadable' } });
});

test('an avatar whose bytes are not of a photo format is refused', async () => {
  const user = await server.createUser();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  const { body } = await user.patch('/profile', {
    avatarUrl: `data:image/png;base64,${btoa(svg)}`,
  });

  expect(body.code).toBe('invalid_photo');
});
