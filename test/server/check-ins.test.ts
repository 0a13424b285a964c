import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows } from '../support/api-client';
import { buildCheckInInput, buildPastCheckInInput, NOW, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function createCheckIn(overrides?, headers?) {
  return user.post('/checkins', buildCheckInInput(overrides), headers);
}

function createCheckIns(count) {
  return Promise.all(Array.from({ length: count }, () => createCheckIn()));
}

describe('dates', () => {
  test('keeps the local date of a Sunday night that is Monday in UTC', async () => {
    const response = await createCheckIn({
      occurredAt: '2026-03-08T21:30:00-03:00',
      localDate: '2026-03-08',
    });
    expect(response).toMatchObject({
      status: 201,
      body: { localDate: '2026-03-08', occurredAt: '2026-03-09T00:30:00.000Z' },
    });
  });

  test.each([
    ['in_future', { occurredAt: '2026-03-12T22:00:01Z' }],
    ['in_future', { localDate: '2026-03-14' }],
    ['too_old', { occurredAt: '2026-03-04T20:59:59Z', localDate: '2026-03-04' }],
    ['date_mismatch', { localDate: '2026-03-10' }],
  ])('refuses with %s: %o', async (code, overrides) => {
    expect(await createCheckIn(overrides)).toMatchObject({ status: 422, body: { code } });
  });

  test('accepts a check-in that is 8 days and an hour old', async () => {
    const response = await createCheckIn({
      occurredAt: '2026-03-04T21:00:00Z',
      localDate: '2026-03-04',
    });
    expect(response.status).toBe(201);
  });

  test('accepts a check-in that was queued for three weeks', async () => {
    const response = await user.post('/checkins', buildPastCheckInInput('2026-02-19'));
    expect(response).toMatchObject({ status: 201, body: { localDate: '2026-02-19' } });
  });

  test('corrects a device clock that is two hours ahead', async () => {
    const deviceTime = '2026-03-13T00:00:00.000Z';
    const { body } = await createCheckIn({ occurredAt: deviceTime, recordedAt: deviceTime });
    expect(body).toMatchObject({ occurredAt: NOW, localDate: TODAY });
  });

  test('edits the note of a check-in from years ago', async () => {
    const { body } = await user.post('/checkins', buildPastCheckInInput('2019-02-16'));
    const response = await user.patch(`/checkins/${body.id}`, { note: 'Primeira aula' });
    expect(response).toMatchObject({
      status: 200,
      body: { note: 'Primeira aula', localDate: '2019-02-16' },
    });
  });

  test('edits the time of day of a check-in from years ago', async () => {
    const { body } = await user.post('/checkins', buildPastCheckInInput('2019-02-16'));
    const occurredAt = '2019-02-16T12:30:00.000Z';
    const response = await user.patch(`/checkins/${body.id}`, { occurredAt });
    expect(response).toMatchObject({ status: 200, body: { occurredAt } });
  });

  test('refuses an edited time that is not on the stored date', async () => {
    const { body } = await createCheckIn();
    const response = await user.patch(`/checkins/${body.id}`, { occurredAt: '2019-02-16T12:30Z' });
    expect(response.body.code).toBe('date_mismatch');
  });

  test('refuses to move a check-in out of the window', async () => {
    const { body } = await createCheckIn();
    const response = await user.patch(`/checkins/${body.id}`, { localDate: '2026-03-01' });
    expect(response.body.code).toBe('too_old');
  });

  test('keeps the time of day when only the date is edited', async () => {
    const { body } = await createCheckIn();
    const response = await user.patch(`/checkins/${body.id}`, { localDate: '2026-03-10' });
    expect(response.body.occurredAt).toBe('2026-03-10T22:00:00.000Z');
  });
});

describe('the daily limit', () => {
  test('holds under parallel requests', async () => {
    const outcomes = (await createCheckIns(12)).map(({ body }) => body.code ?? 'created');
    expect(outcomes.sort()).toEqual([...Array(5).fill('created'), ...Array(7).fill('daily_limit')]);
  });

  test('holds when a date is edited', async () => {
    await createCheckIns(5);
    const { body } = await user.post('/checkins', buildPastCheckInInput('2026-03-11'));
    const response = await user.patch(`/checkins/${body.id}`, { localDate: TODAY });
    expect(response.body.code).toBe('daily_limit');
  });

  test('does not count a repeated id as a sixth', async () => {
    const [first] = await createCheckIns(5);
    expect((await createCheckIn({ id: first.body.id })).body).toMatchObject(first.body);
  });
});

describe('ids and idempotency keys', () => {
  const createKeyHeader = () => ({ 'idempotency-key': crypto.randomUUID() });

  test('parallel repeats of a key apply once', async () => {
    const headers = createKeyHeader();
    const responses = await Promise.all([1, 2, 3].map(() => createCheckIn({}, headers)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await pullRows(user)).checkins).toHaveLength(1);
  });

  test('a refused write does not record its key', async () => {
    const headers = createKeyHeader();
    await createCheckIn({ localDate: '2026-03-20' }, headers);
    expect((await createCheckIn({}, headers)).status).toBe(201);
  });

  test('keys are per account', async () => {
    const headers = createKeyHeader();
    const otherUser = await server.createUser();
    await otherUser.post('/checkins', buildCheckInInput(), headers);
    expect((await createCheckIn({}, headers)).status).toBe(201);
  });

  test('a deleted id cannot be created again', async () => {
    const { body } = await createCheckIn();
    await user.delete(`/checkins/${body.id}`);
    expect((await createCheckIn({ id: body.id })).status).toBe(410);
  });

  test("another user's id is a conflict", async () => {
    const otherUser = await server.createUser();
    const { body } = await otherUser.post('/checkins', buildCheckInInput());
    expect((await createCheckIn({ id: body.id })).status).toBe(409);
  });
});

describe('fields', () => {
  test.each([
    ['a NUL character', 'Bom\u0000 treino', 'Bom treino'],
    ['half of an emoji', 'Oss 🥋🥋'.slice(0, -1), 'Oss 🥋'],
    ['only spaces', '   ', null],
    ['1,000 emojis', '🥋'.repeat(1000), '🥋'.repeat(1000)],
  ])('stores a note with %s', async (_name, note, expectedNote) => {
    await createCheckIn({ note });
    expect((await pullRows(user)).checkins[0].note).toBe(expectedNote);
  });

  test.each([
    ['durationMin', 4, 'O mínimo é 5.'],
    ['durationMin', 601, 'O máximo é 600.'],
    ['note', 'a'.repeat(1001), 'Use no máximo 1.000 caracteres.'],
    ['localDate', '2026-02-31', 'Data inválida.'],
    ['visibility', 'public', 'Escolha uma das opções.'],
  ])('names an invalid %s in Portuguese (%#)', async (field, value, message) => {
    const response = await createCheckIn({ [field]: value });
    expect(response).toMatchObject({ status: 422, body: { fields: { [field]: message } } });
  });

  test('clearing academyId also clears the class and the visibility', async () => {
    const academy = await createAcademy(server, { owner: user });
    const session = await academy.addSession();
    const { body } = await createCheckIn({ sessionId: session.id, visibility: 'academy' });
    const response = await user.patch(`/checkins/${body.id}`, { academyId: null });
    expect(response.body).toMatchObject({
      academyId: null,
      sessionId: null,
      visibility: 'private',
    });
  });

  test("a link to an academy that is not the user's is dropped", async () => {
    const { body } = await createCheckIn({
      academyId: crypto.randomUUID(),
      sessionId: crypto.randomUUID(),
      visibility: 'academy',
    });
    expect(body).toMatchObject({ academyId: null, sessionId: null, visibility: 'private' });
  });
});
