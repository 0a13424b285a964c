import { DAY_MS } from '@diario/core/rules/clock';
import { expect, test } from 'vitest';
import { signUp } from '../../support/accounts';
import { createApiClient, requireSuccess } from '../../support/api-client';
import { setUpServer } from '../../support/server-fixture';

const server = await setUpServer();

async function createClientFromReply(pendingResponse) {
  return createApiClient(server.url, (await requireSuccess(pendingResponse)).token);
}

async function getAccountStatus(client) {
  return (await client.get('/account')).status;
}

test.each([
  [90 * DAY_MS - 1000, 200],
  [90 * DAY_MS, 401],
])('a token that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
  const user = await server.createUser();
  server.clock.advanceTime(ageMs);
  expect(await getAccountStatus(user)).toBe(expectedStatus);
});

test('renewing leaves the old token valid', async () => {
  const user = await server.createUser();
  await requireSuccess(user.post('/auth/refresh'));
  expect(await getAccountStatus(user)).toBe(200);
});

test('a renewed token outlasts the old one', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(80 * DAY_MS);
  const renewed = await createClientFromReply(user.post('/auth/refresh'));
  server.clock.advanceTime(80 * DAY_MS);
  expect([await getAccountStatus(user), await getAccountStatus(renewed)]).toEqual([401, 200]);
});

test('signing out revokes every token of that sign-in', async () => {
  const user = await server.createUser();
  const renewed = await createClientFromReply(user.post('/auth/refresh'));
  await requireSuccess(renewed.post('/auth/logout'));
  expect([await getAccountStatus(user), await getAccountStatus(renewed)]).toEqual([401, 401]);
});

test('signing out leaves other devices signed in', async () => {
  const { email, password, ...phone } = await signUp(server);
  const laptop = await createClientFromReply(
    server.anonymous.post('/auth/login', { email, password }),
  );
  await requireSuccess(phone.post('/auth/logout'));
  expect(await getAccountStatus(laptop)).toBe(200);
});

test('a revocation token revokes its sign-in, with no other credential', async () => {
  const { revocationToken, ...user } = await server.createUser();
  await requireSuccess(server.anonymous.post('/auth/revoke', { revocationToken }));
  expect(await getAccountStatus(user)).toBe(401);
});

test('a revocation token grants no access', async () => {
  const { revocationToken } = await server.createUser();
  expect(await getAccountStatus(createApiClient(server.url, revocationToken))).toBe(401);
});

test("a revocation token with another token's signature revokes nothing", async () => {
  const user = await server.createUser();
  const [header, payload] = user.revocationToken.split('.');
  const signature = (await server.createUser()).revocationToken.split('.').at(-1);
  const revocationToken = [header, payload, signature].join('.');
  const { status } = await server.anonymous.post('/auth/revoke', { revocationToken });
  expect([status, await getAccountStatus(user)]).toEqual([401, 200]);
});
