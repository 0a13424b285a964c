import { expect, test, vi } from 'vitest';
import { createEmail, signUp } from '../support/accounts';
import { buildCheckInInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const NOTE = 'joelho-machucado';

const logLines = [];
const server = await setUpServer({
  environment: { LOG_LEVEL: 'debug' },
  serviceOverrides: { logStream: { write: (line) => logLines.push(line) } },
});

function findLogLines(text) {
  return logLines.filter((line) => line.includes(text));
}

test('the log of a whole visit holds no secret, address or note', async () => {
  const { email, password, code, token, ...user } = await signUp(server);
  const idToken = await server.issuer.signIdToken(email);
  await server.anonymous.post('/auth/login', { email, password });
  await server.anonymous.post('/auth/login', { email, password: `${password}!` });
  await server.anonymous.post('/auth/google', { idToken });
  await user.post('/checkins', buildCheckInInput({ note: NOTE }));
  await user.get(`/sync?cursor=${NOTE}`);
  await user.get(`/${NOTE}`);

  expect(findLogLines('"route":"/auth/login"')).toHaveLength(2);
  const secrets = [
    email,
    password,
    code,
    token,
    idToken,
    NOTE,
    server.services.settings.JWT_SECRET,
  ];
  expect(secrets.flatMap(findLogLines)).toEqual([]);
});

test('an SMTP error that quotes the recipient is logged without the address', async () => {
  const email = createEmail();
  const smtpError = Object.assign(new Error(`550 <${email}> unknown`), { code: 'EENVELOPE' });
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(smtpError);
  await server.anonymous.post('/auth/code', { email });

  expect(findLogLines('EENVELOPE')).toHaveLength(1);
  expect(findLogLines(email)).toEqual([]);
});

test('a database error that quotes the row is logged without the note', async () => {
  const user = await server.createUser();
  await server.services.pool.query(
    'alter table checkins add constraint forced_failure check ("durationMin" <> 61)',
  );
  await user.post('/checkins', buildCheckInInput({ note: NOTE, durationMin: 61 }));

  expect(findLogLines('forced_failure')).toHaveLength(1);
  expect(findLogLines(NOTE)).toEqual([]);
});
