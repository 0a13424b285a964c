import { MINUTE_MS } from '@diario/core/rules/clock';
import { expect, test } from 'vitest';
import {
  ageRateLimits,
  countParallelStatuses,
  createEmail,
  PASSWORD,
  requestCode,
  signUp,
} from '../../support/accounts';
import { setUpServer } from '../../support/server-fixture';

const server = await setUpServer();

function logIn(email, password = PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

async function replacePassword(email) {
  await ageRateLimits(server, MINUTE_MS);
  return signUp(server, { email, password: 'outra frase só minha' });
}

test('addresses are trimmed and compared without case', async () => {
  const user = await signUp(server);
  expect((await logIn(` ${user.email.toUpperCase()} `)).body.userId).toBe(user.id);
});

test('a password is stored as an Argon2id hash', async () => {
  const user = await signUp(server);
  const row = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  expect(row.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test.each([
  ['7 characters', 'xkqzvbw'],
  ['4 emoji', '🥋🥊🤼🏅'],
  ['129 characters', 'tatame'.padEnd(129, '!')],
  ['a common word', 'Flamengo'],
  ['a common Brazilian pattern', 'senha1234'],
  ['one repeated letter', 'aaaaaaaa'],
  ['a sequence', '87654321'],
  ['null', null],
])('a password of %s is refused by field', async (_description, password) => {
  const email = createEmail();
  const code = await requestCode(server, email);
  const { status, body } = await server.anonymous.post('/auth/password', { email, code, password });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['password']]);
});

test.each([
  ['8 lowercase letters', 'xkqzvbwm'],
  ['128 characters', 'tatame'.padEnd(128, '!')],
  ['spaces, emoji and NUL', ' oss 🥋 \0 tatame '],
])('a password of %s signs in', async (_description, password) => {
  const { email } = await signUp(server, { password });
  expect((await logIn(email, password)).status).toBe(200);
});

test('accents match in either Unicode form', async () => {
  const { email, password } = await signUp(server, { password: 'mata-leão pelas costas' });
  expect((await logIn(email, password.normalize('NFD'))).status).toBe(200);
});

test('a wrong password, an unknown address and an account without a password get one reply', async () => {
  const emails = [(await signUp(server)).email, createEmail(), (await server.createUser()).email];
  const responses = await Promise.all(emails.map((email) => logIn(email, 'errada')));
  for (const { status, body } of responses)
    expect([status, body]).toEqual([401, responses[0].body]);
});

test.each([
  ['with', async () => (await signUp(server)).email],
  ['without', async () => createEmail()],
])('an address %s an account gets 10 wrong passwords', async (_description, getEmail) => {
  const email = await getEmail();
  expect(await countParallelStatuses(14, () => logIn(email, 'errada'))).toEqual({
    401: 10,
    429: 4,
  });
});

test('a locked account does not lock others on its IP address', async () => {
  const [locked, other] = [await signUp(server), await signUp(server)];
  await countParallelStatuses(10, () => logIn(locked.email, 'errada'));
  expect((await logIn(locked.email)).status).toBe(429);
  expect((await logIn(other.email)).status).toBe(200);
});

test('successful sign-ins do not count against the limit', async () => {
  const { email } = await signUp(server);
  await countParallelStatuses(10, () => logIn(email));
  expect((await logIn(email)).status).toBe(200);
});

test('sign-ins that the limit refuses do not count against it', async () => {
  const { email } = await signUp(server);
  await countParallelStatuses(9, () => logIn(email, 'errada'));
  await countParallelStatuses(5, () => logIn(email));
  expect((await logIn(email)).status).toBe(200);
});

test('a new password replaces the old one on the same account', async () => {
  const user = await signUp(server);
  const { password } = await replacePassword(user.email);
  expect((await logIn(user.email, user.password)).status).toBe(401);
  expect((await logIn(user.email, password)).body.userId).toBe(user.id);
});

test('a new password signs out other devices', async () => {
  const oldDevice = await signUp(server);
  const newDevice = await replacePassword(oldDevice.email);
  expect((await oldDevice.get('/account')).status).toBe(401);
  expect((await newDevice.get('/account')).body).toEqual({ email: oldDevice.email });
});

test('a new password unlocks a locked account', async () => {
  const { email } = await signUp(server);
  await countParallelStatuses(10, () => logIn(email, 'errada'));
  const { password } = await replacePassword(email);
  expect((await logIn(email, password)).status).toBe(200);
});
