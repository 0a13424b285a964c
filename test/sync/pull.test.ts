import { buildCheckIn } from '@diario/core/api/check-ins';
import { addDays } from '@diario/core/rules/dates';
import { runDiaryTransaction } from '@diario/server/features/sync/diary-transaction';
import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  buildNoteInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  TODAY,
} from '../support/inputs';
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

describe('a diary with 300 kB of text', () => {
  async function createUserWithLongTexts() {
    const user = await server.createUser();
    const text = 'a'.repeat(10_000);
    for (let index = 0; index < 15; index++) {
      const technique = buildTechniqueInput({ description: text });
      await requireSuccess(user.post('/techniques', technique));
      await requireSuccess(user.post('/notes', buildNoteInput(technique.id, { text })));
    }
    return user;
  }

  test('has a first page that ends at 250 kB', async () => {
    const user = await createUserWithLongTexts();
    const { rows } = await requireSuccess(user.get('/sync'));
    expect([...rows.techniques, ...rows.notes]).toHaveLength(25);
  });

  test('arrives whole', async () => {
    const device = await openTestDevice(server, await createUserWithLongTexts());
    await device.synchronize();
    expect([...device.listRows('techniques'), ...device.listRows('notes')]).toHaveLength(30);
  });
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
