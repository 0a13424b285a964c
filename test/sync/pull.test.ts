import { buildCheckIn } from '@diario/core/api/check-ins';
import { addDays } from '@diario/core/rules/dates';
import { runDiaryTransaction } from '@diario/server/features/sync/diary-transaction';
import { expect, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { buildPastCheckInInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { openTestDevice } from '../support/test-device';

const server = await setUpServer();

function buildDailyInputs(count) {
  return Array.from({ length: count }, (_, index) => buildPastCheckInInput(addDays(TODAY, -index)));
}

test('pulls made during parallel writes miss none of them', async () => {
  const user = await server.createUser();
  const device = await openTestDevice(server, user);
  const inputs = buildDailyInputs(150);
  const writers = Array.from({ length: 8 }, async () => {
    while (inputs.length > 0) {
      await requireSuccess(user.post('/checkins', inputs.pop()));
      await device.synchronize();
    }
  });
  await Promise.all(writers);
  expect(device.listRows('checkins')).toHaveLength(150);
});

test('one transaction that spans several pages arrives whole', async () => {
  const user = await server.createUser();
  await runDiaryTransaction(server.db, { userId: user.id, now: server.clock.now() }, ({ diary }) =>
    diary.insertRows(
      'checkins',
      buildDailyInputs(2_500).map((input) => buildCheckIn(input, diary)),
    ),
  );
  const device = await openTestDevice(server, user);
  await device.synchronize();
  expect((await user.get('/sync')).body.more).toBe(true);
  expect(device.listRows('checkins')).toHaveLength(2_500);
});

test('a pull with nothing new returns the same cursor', async () => {
  const user = await server.createUser();
  const { cursor } = (await user.get('/sync')).body;
  const { body } = await user.get(`/sync?cursor=${cursor}`);
  expect(body).toMatchObject({ cursor, more: false, reset: false, rows: { profiles: [] } });
});

test.each(['1.0123456789ab', '999.0123456789ab', '99999999999.x', 'garbage'])(
  'the unknown cursor %s resets the pull',
  async (cursor) => {
    const user = await server.createUser();
    const { body } = await user.get(`/sync?cursor=${cursor}`);
    expect(body).toMatchObject({ reset: true, rows: { profiles: [{ id: user.id }] } });
  },
);
