import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { buildCheckInInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();

async function countStatements(sendRequest) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await requireSuccess(sendRequest());
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return statementCount;
}

test('a pull with nothing new runs only the statement that checks the token', async () => {
  const user = await server.createUser();
  const { cursor } = await requireSuccess(user.get('/sync'));

  expect(await countStatements(() => user.get(`/sync?cursor=${cursor}`))).toBe(1);
});

test('a pull with one change runs five statements', async () => {
  const user = await server.createUser();
  const { cursor } = await requireSuccess(user.get('/sync'));
  await requireSuccess(user.post('/checkins', buildCheckInInput()));

  expect(await countStatements(() => user.get(`/sync?cursor=${cursor}`))).toBe(5);
});

test('a check-in to a class runs six statements', async () => {
  const { owner, addSession } = await createAcademy(server);
  const input = buildCheckInInput({ sessionId: (await addSession()).id });

  expect(await countStatements(() => owner.post('/checkins', input))).toBe(6);
});
