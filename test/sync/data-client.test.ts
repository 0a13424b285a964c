import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { gradingRoutes } from '@diario/core/api/gradings';
import { createHttpClient } from '@diario/core/api/http-client';
import { syncRoutes } from '@diario/core/api/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryClient } from '../../dev/stand-ins/memory-client';
import { buildCheckInInput, buildDisciplineInput, buildGradingInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();

const CLIENT_FACTORIES = {
  async HTTP() {
    const { token } = await server.createUser(null);
    return createHttpClient({ serverUrl: server.url, getToken: () => token, fetch });
  },
  'in-memory': () => createMemoryClient(crypto.randomUUID(), server.clock),
};

describe.each(Object.entries(CLIENT_FACTORIES))('the %s DataClient', (_name, createClient) => {
  let client;
  let checkIn;
  const pullChanges = (cursor?) => client.call(syncRoutes.pull, { cursor });

  beforeEach(async () => {
    client = await createClient();
    checkIn = await client.call(checkInRoutes.create, buildCheckInInput({ note: 'Raspagens' }));
  });

  test('creates a check-in that is private by default', async () => {
    const { rows } = await pullChanges();
    expect(rows.checkins).toMatchObject([
      { id: checkIn.id, note: 'Raspagens', visibility: 'private' },
    ]);
  });

  test('edits only the fields sent', async () => {
    await client.call(checkInRoutes.update, { id: checkIn.id, durationMin: 90 });
    expect((await pullChanges()).rows.checkins).toMatchObject([{ ...checkIn, durationMin: 90 }]);
  });

  test('reports a deletion by id', async () => {
    const { cursor } = await pullChanges();
    await client.call(checkInRoutes.remove, { id: checkIn.id });
    expect(await pullChanges(cursor)).toMatchObject({
      rows: { checkins: [] },
      deleted: { checkins: [checkIn.id] },
    });
  });

  test('accepts a repeated deletion', async () => {
    await client.call(checkInRoutes.remove, { id: checkIn.id });
    await expect(client.call(checkInRoutes.remove, { id: checkIn.id })).resolves.toEqual({});
  });

  test('refuses to edit a deleted row', async () => {
    await client.call(checkInRoutes.remove, { id: checkIn.id });
    await expect(
      client.call(checkInRoutes.update, { id: checkIn.id, note: 'Quedas' }),
    ).rejects.toMatchObject({ status: 410 });
  });

  test('pulls only what changed after the cursor', async () => {
    const { cursor } = await pullChanges();
    const { id } = await client.call(checkInRoutes.create, buildCheckInInput());
    expect((await pullChanges(cursor)).rows.checkins).toMatchObject([{ id }]);
  });

  test('lists the idempotency keys applied after the cursor', async () => {
    const { cursor } = await pullChanges();
    const idempotencyKey = crypto.randomUUID();
    await client.call(checkInRoutes.create, buildCheckInInput(), { idempotencyKey });
    expect((await pullChanges(cursor)).applied).toEqual([idempotencyKey]);
  });

  test('ignores an edit replayed after a later one', async () => {
    const options = { idempotencyKey: crypto.randomUUID() };
    await client.call(checkInRoutes.update, { id: checkIn.id, durationMin: 45 }, options);
    await client.call(checkInRoutes.update, { id: checkIn.id, durationMin: 90 });
    await client.call(checkInRoutes.update, { id: checkIn.id, durationMin: 45 }, options);
    expect((await pullChanges()).rows.checkins).toMatchObject([{ durationMin: 90 }]);
  });

  test('derives the current belt from a grading', async () => {
    await client.call(disciplineRoutes.create, buildDisciplineInput());
    await client.call(gradingRoutes.create, buildGradingInput({ belt: 'Azul' }));
    expect((await pullChanges()).rows.disciplines).toMatchObject([
      { baselineBelt: 'Branca', currentBelt: 'Azul' },
    ]);
  });
});
