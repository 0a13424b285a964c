import { markMissingFiles } from '@diario/server/features/media/missing-files';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { addConfirmedGrading } from '../support/attendance';
import { buildCheckInInput, buildNoteInput, buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { readFixture } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function pullPage(owner = user) {
  return requireSuccess(owner.get('/sync'));
}

describe('a recovered grading', () => {
  let grading;

  beforeEach(async () => {
    const academy = await createAcademy(server);
    await addConfirmedGrading(academy, await academy.addUser(user));
    [grading] = (await pullPage()).rows.gradings;
  });

  test("is not confirmed by another grading's signature", async () => {
    const id = crypto.randomUUID();
    await requireSuccess(user.put(`/sync/gradings/${id}`, grading));
    const recovered = (await pullPage()).rows.gradings.find((row) => row.id === id);
    expect(recovered).toMatchObject({ confirmed: false, academyId: null, recordedBy: user.id });
  });

  test('does not change a confirmed belt', async () => {
    const copy = { ...grading, belt: 'Preta', editTimes: { belt: Date.now() } };
    await requireSuccess(user.put(`/sync/gradings/${grading.id}`, copy));
    expect((await pullPage()).rows.gradings).toEqual([grading]);
  });
});

describe("another user's technique", () => {
  let owner;
  let technique;

  beforeEach(async () => {
    owner = await server.createUser();
    technique = await requireSuccess(owner.post('/techniques', buildTechniqueInput()));
  });

  test('is not changed by a recovered copy', async () => {
    const copy = { ...technique, name: 'Outra', editTimes: { name: Date.now() } };
    expect((await user.put(`/sync/techniques/${technique.id}`, copy)).status).toBe(409);
  });

  test('is not deleted by a recovered tombstone', async () => {
    await user.delete(`/sync/techniques/${technique.id}`);
    expect((await pullPage(owner)).rows.techniques).toHaveLength(1);
  });

  test('takes no recovered note', async () => {
    const note = buildNoteInput(technique.id);
    expect((await user.put(`/sync/notes/${note.id}`, note)).status).toBe(404);
  });
});

test('a recovered check-in keeps to the daily limit', async () => {
  for (let count = 0; count < 5; count += 1) await user.post('/checkins', buildCheckInInput());
  const copy = buildCheckInInput();
  expect((await user.put(`/sync/checkins/${copy.id}`, copy)).body.code).toBe('daily_limit');
});

test("the scan for missing files does not hold the diary's lock", async () => {
  const owner = await createTechniqueOwner(server);
  await requireSuccess(owner.upload('audio', readFixture('audio.mp3')));
  const { mediaStore } = server.services;
  async function findFileAfterWrite(path) {
    await requireSuccess(owner.patch('/profile', { weeklyGoal: 5 }));
    return mediaStore.findFile(path);
  }

  const services = { ...server.services, mediaStore: { findFile: findFileAfterWrite } };

  expect(await markMissingFiles(services)).toBe(0);
});

describe('cancelling an idempotency key', () => {
  const key = crypto.randomUUID();
  const sendWrite = () => user.post('/checkins', buildCheckInInput(), { 'idempotency-key': key });
  const cancelKey = () => requireSuccess(user.post('/sync/cancellations', { key }));

  test('refuses a write that arrives later', async () => {
    await cancelKey();
    expect(await sendWrite()).toMatchObject({ status: 409, body: { code: 'key_cancelled' } });
    expect((await pullPage()).applied).toEqual([]);
  });

  test('leaves an applied write listed', async () => {
    await sendWrite();
    await cancelKey();
    expect((await pullPage()).applied).toEqual([key]);
  });
});
