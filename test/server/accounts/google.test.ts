import { GOOGLE_PROVIDER } from '@diario/server/features/accounts/openid-provider';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startOpenIdIssuer } from '../../../dev/stand-ins/openid-issuer';
import { createEmail, signUp } from '../../support/accounts';
import { requireSuccess } from '../../support/api-client';
import { setUpServer } from '../../support/server-fixture';
import { startTestServer } from '../../support/test-server';

const issuer = await startOpenIdIssuer();
afterAll(issuer.close);

// Google's issuer names, with the local issuer's keys.
const server = await setUpServer({
  environment: {
    GOOGLE_CLIENT_IDS: `${issuer.clientId}, ios-client`,
    MAIL_FROM: 'Diário de Treino <diario@example.com>',
  },
  serviceOverrides: { openIdProvider: { ...issuer.provider, issuers: GOOGLE_PROVIDER.issuers } },
});

function signIdToken(email = createEmail(), claims = {}) {
  return issuer.signIdToken(email, { iss: 'https://accounts.google.com', ...claims });
}

function postIdToken(idToken, { anonymous } = server) {
  return anonymous.post('/auth/google', { idToken });
}

async function signInAndGetUserId(email, claims?) {
  return (await requireSuccess(postIdToken(await signIdToken(email, claims)))).userId;
}

test.each([
  { iss: 'https://accounts.google.com' },
  { iss: 'accounts.google.com' },
  { aud: 'ios-client' },
])('a token with %o is accepted', async (claims) => {
  expect((await postIdToken(await signIdToken(createEmail(), claims))).status).toBe(200);
});

test.each([
  { iss: 'https://issuer.example' },
  { aud: 'another-app' },
  { exp: 1 },
  { exp: undefined },
  { sub: undefined },
])('a token with %o is refused', async (claims) => {
  expect((await postIdToken(await signIdToken(createEmail(), claims))).status).toBe(401);
});

test.each([
  ['that is not a JWT', () => 'not-a-jwt'],
  ['without a signature', (claims) => new UnsecuredJWT(claims).encode()],
  [
    'signed with HS256',
    (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
  ],
  ["signed with another issuer's key", (claims) => server.issuer.signIdToken(claims.email, claims)],
])('a token %s is refused', async (_description, encodeToken) => {
  const claims = decodeJwt(await signIdToken());
  expect((await postIdToken(await encodeToken(claims))).status).toBe(401);
});

test('the account follows `sub` when its address changes', async () => {
  const claims = { sub: crypto.randomUUID() };
  const userId = await signInAndGetUserId(createEmail(), claims);
  expect(await signInAndGetUserId(createEmail(), claims)).toBe(userId);
});

test('another `sub` with the same address gets its own account', async () => {
  const email = createEmail();
  const userId = await signInAndGetUserId(email);
  expect(await signInAndGetUserId(email, { sub: crypto.randomUUID() })).not.toBe(userId);
});

test('parallel first sign-ins make one account', async () => {
  const email = createEmail();
  const userIds = await Promise.all(Array.from({ length: 6 }, () => signInAndGetUserId(email)));
  expect(new Set(userIds).size).toBe(1);
});

const AUTHORITY_CASES = [
  { domain: 'gmail.com', claims: {}, isJoined: true },
  { domain: 'gmail.com', claims: { email_verified: undefined }, isJoined: true },
  { domain: 'gmail.com', claims: { email_verified: false }, isJoined: false },
  { domain: 'example.com', claims: { hd: 'example.com' }, isJoined: true },
  { domain: 'example.com', claims: { hd: undefined }, isJoined: false },
  { domain: 'example.com', claims: { email_verified: false }, isJoined: false },
];

test.each(AUTHORITY_CASES)(
  'Google after a password, at $domain with $claims: joined is $isJoined',
  async ({ domain, claims, isJoined }) => {
    const user = await signUp(server, { email: createEmail(domain) });
    expect((await signInAndGetUserId(user.email, claims)) === user.id).toBe(isJoined);
  },
);

test.each(AUTHORITY_CASES)(
  'a password after Google, at $domain with $claims: joined is $isJoined',
  async ({ domain, claims, isJoined }) => {
    const email = createEmail(domain);
    const userId = await signInAndGetUserId(email, claims);
    expect((await signUp(server, { email })).id === userId).toBe(isJoined);
  },
);

test('unreachable keys are a 503', async () => {
  const stoppedIssuer = await startOpenIdIssuer();
  const isolatedServer = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    serviceOverrides: { openIdProvider: stoppedIssuer.provider },
  });
  onTestFinished(isolatedServer.close);
  await stoppedIssuer.close();
  const idToken = await stoppedIssuer.signIdToken(createEmail());
  expect((await postIdToken(idToken, isolatedServer)).status).toBe(503);
});

test("the config names the first client id and MAIL_FROM's address", async () => {
  expect((await server.anonymous.get('/auth/config')).body).toEqual({
    google: { clientId: issuer.clientId, authorizationUrl: issuer.provider.authorizationUrl },
    contactEmail: 'diario@example.com',
  });
});

test('without a client id, Google is neither offered nor accepted', async () => {
  const plainServer = await startTestServer({ environment: { GOOGLE_CLIENT_IDS: '' } });
  onTestFinished(plainServer.close);
  const idToken = await plainServer.issuer.signIdToken(createEmail());
  expect((await plainServer.anonymous.get('/auth/config')).body.google).toBeNull();
  expect((await postIdToken(idToken, plainServer)).status).toBe(401);
});
