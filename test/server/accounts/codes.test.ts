import { DAY_MS, MINUTE_MS } from '@diario/core/rules/clock';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../../../dev/stand-ins/smtp-server';
import {
  ageRateLimits,
  countParallelStatuses,
  createEmail,
  PASSWORD,
  requestCode,
  signUp,
} from '../../support/accounts';
import { listTablesContaining } from '../../support/database-scan';
import { setUpServer } from '../../support/server-fixture';
import { startTestServer } from '../../support/test-server';

const server = await setUpServer();

function submitCode(email, code, password = PASSWORD) {
  return server.anonymous.post('/auth/password', { email, code, password });
}

async function startSignUp() {
  const email = createEmail();
  const code = await requestCode(server, email);
  return { email, code, wrongCode: code === '00000000' ? '00000001' : '00000000' };
}

async function startSecondServer(environment = {}) {
  const { DATABASE_URL, JWT_SECRET } = server.services.settings;
  const secondServer = await startTestServer({
    environment: { DATABASE_URL, JWT_SECRET, LOG_LEVEL: 'silent', ...environment },
  });
  onTestFinished(secondServer.close);
  return secondServer;
}

async function startServerWithoutSmtp() {
  const smtpServer = await startSmtpServer(() => undefined);
  const secondServer = await startSecondServer({ SMTP_URL: smtpServer.url });
  await smtpServer.close();
  return secondServer;
}

test('the reply to a code request is the same with and without an account', async () => {
  const { email } = await server.createUser();
  const known = await server.anonymous.post('/auth/code', { email });
  const unknown = await server.anonymous.post('/auth/code', { email: createEmail() });
  expect(known.status).toBe(202);
  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
});

test.each([
  '',
  'ana',
  'ana@gmail',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
  `${'a'.repeat(250)}@example.com`,
  null,
  {},
])('the malformed address %j is refused by field', async (email) => {
  const { status, body } = await server.anonymous.post('/auth/code', { email });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['email']]);
});

test('a pending sign-up stores neither the code nor the address', async () => {
  const { email, code } = await startSignUp();
  expect(await listTablesContaining(server, code)).toEqual([]);
  expect(await listTablesContaining(server, email)).toEqual([]);
});

test('a code pasted with spaces is accepted', async () => {
  const { email, code } = await startSignUp();
  expect((await submitCode(email, ` ${code.slice(0, 4)} ${code.slice(4)}\n`)).status).toBe(200);
});

test('a code works once, even in parallel requests', async () => {
  const { email, code } = await startSignUp();
  expect(await countParallelStatuses(4, () => submitCode(email, code))).toEqual({ 200: 1, 422: 3 });
});

test('a code does not work for another address', async () => {
  const [first, second] = [await startSignUp(), await startSignUp()];
  expect((await submitCode(second.email, first.code)).body.code).toBe('invalid_code');
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 422],
])('a code that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
  const { email, code } = await startSignUp();
  server.clock.advanceTime(ageMs);
  expect((await submitCode(email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 422],
])('the right code after %i wrong ones gets status %i', async (wrongCount, expectedStatus) => {
  const { email, code, wrongCode } = await startSignUp();
  await countParallelStatuses(wrongCount, () => submitCode(email, wrongCode));
  expect((await submitCode(email, code)).status).toBe(expectedStatus);
});

test('a refused password does not use up the code', async () => {
  const { email, code } = await startSignUp();
  await countParallelStatuses(6, () => submitCode(email, code, '12345678'));
  expect((await submitCode(email, code)).status).toBe(200);
});

test('a new code cancels the last', async () => {
  const { email, code } = await startSignUp();
  await ageRateLimits(server, MINUTE_MS);
  const newCode = await requestCode(server, email);
  expect((await submitCode(email, code)).status).toBe(422);
  expect((await submitCode(email, newCode)).status).toBe(200);
});

test('an address gets one code a minute, across servers and parallel requests', async () => {
  const visitors = [server.anonymous, (await startSecondServer()).anonymous];
  const email = createEmail();
  const counts = await countParallelStatuses(8, (index) =>
    visitors[index % 2].post('/auth/code', { email }),
  );
  expect(counts).toEqual({ 202: 1, 429: 7 });
});

test('a 429 says how long to wait', async () => {
  const { email } = await startSignUp();
  await ageRateLimits(server, 30_000);
  const { body, headers } = await server.anonymous.post('/auth/code', { email });
  expect(Number(headers.get('retry-after'))).toBeLessThanOrEqual(30);
  expect(body.message).toContain(`Aguarde ${headers.get('retry-after')} segundos`);
});

test('an address gets 20 wrong tries a day', async () => {
  const { email, wrongCode } = await startSignUp();
  expect(await countParallelStatuses(25, () => submitCode(email, wrongCode))).toEqual({
    422: 20,
    429: 5,
  });

  await ageRateLimits(server, MINUTE_MS);
  const code = await requestCode(server, email);
  expect((await submitCode(email, code)).status).toBe(429);
  await ageRateLimits(server, DAY_MS);
  expect((await submitCode(email, code)).status).toBe(200);
});

test('forty students sign up at once from one IP address', async () => {
  const students = await Promise.all(Array.from({ length: 40 }, () => signUp(server)));
  expect(new Set(students.map((student) => student.id)).size).toBe(40);
});

test("an IP address at its limit is refused without using up the e-mail's minute", async () => {
  const setIpCounters = (count) =>
    server.services.pool.query(`update rate_limits set points = $1 where key like '%:ip:%'`, [
      count,
    ]);
  const email = createEmail();
  await startSignUp();
  await setIpCounters(2_000);
  const refused = await server.anonymous.post('/auth/code', { email });
  await setIpCounters(0);
  const accepted = await server.anonymous.post('/auth/code', { email });
  expect([refused.status, accepted.status]).toEqual([429, 202]);
});

test('an SMTP failure is a 503 that does not use up the minute', async () => {
  const email = createEmail();
  const { status, body } = await (
    await startServerWithoutSmtp()
  ).anonymous.post('/auth/code', { email });
  expect([status, body.message]).toEqual([503, expect.stringContaining('enviar o e-mail')]);
  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(202);
});

test('an SMTP failure leaves the previous code valid', async () => {
  const { email, code } = await startSignUp();
  await ageRateLimits(server, MINUTE_MS);
  await (await startServerWithoutSmtp()).anonymous.post('/auth/code', { email });
  expect((await submitCode(email, code)).status).toBe(200);
});
