import { checkInRoutes } from '@diario/core/api/check-ins';
import { OfflineError } from '@diario/core/api/errors';
import { profileRoutes } from '@diario/core/api/profile';
import { addDays } from '@diario/core/rules/dates';
import { StorageError } from '@diario/core/sync/device-store';
import { prepareWrite } from '@diario/core/sync/prepared-write';
import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { pullRows } from '../support/api-client';
import { buildCheckInInput, buildPastCheckInInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { openTestDevice } from '../support/test-device';

const server = await setUpServer();
let user;
let device;
let deviceFetch;

beforeEach(async () => {
  user = await server.createUser();
  deviceFetch = vi.fn(fetch);
  device = await openTestDevice(server, user, { fetch: deviceFetch });
});

async function saveCheckIn(overrides?) {
  const input = buildCheckInInput(overrides);
  await device.diary.saveWrite(checkInRoutes.create, input);
  return input.id;
}

async function listServerCheckIns() {
  return (await pullRows(user)).checkins;
}

function failNextRequest(status) {
  deviceFetch.mockResolvedValueOnce(
    Response.json({ code: 'failure', message: 'Falhou.' }, { status }),
  );
}

describe('a saved write', () => {
  test('survives a restart', async () => {
    const id = await saveCheckIn();
    const restarted = await openTestDevice(server, user, { store: device.store });
    expect(restarted.listRows('checkins')).toMatchObject([{ id }]);
    expect(restarted.getView().syncStates.get(id)).toBe('queued');
  });

  test('leaves the queue once a pull lists it', async () => {
    const id = await saveCheckIn();
    await device.synchronize();
    const restarted = await openTestDevice(server, user, { store: device.store });
    expect(restarted.listRows('checkins')).toMatchObject([{ id }]);
    expect(restarted.getView().queue).toEqual([]);
  });

  test('is applied once when the reply is lost', async () => {
    await saveCheckIn();
    deviceFetch.mockImplementationOnce(async (url, init) => {
      await fetch(url, init);
      throw new TypeError('Connection reset');
    });
    await expect(device.synchronize()).rejects.toThrow(OfflineError);
    await device.synchronize();
    expect(await listServerCheckIns()).toHaveLength(1);
  });

  test('keeps its own date through 11 days without a server', async () => {
    const dates = Array.from({ length: 11 }, (_, index) => addDays(TODAY, index - 11));
    for (const date of dates) await saveCheckIn(buildPastCheckInInput(date));
    await device.synchronize();
    expect((await listServerCheckIns()).map((row) => row.localDate).sort()).toEqual(dates);
  });

  test.each([
    ['a login page', () => new Response('<html>Wi-Fi</html>')],
    ['JSON of its own', () => Response.json({ portal: true })],
    ['a 403 page', () => new Response('Forbidden', { status: 403 })],
  ])('stays queued behind a captive portal that answers with %s', async (_name, createResponse) => {
    await saveCheckIn();
    deviceFetch.mockImplementation(createResponse);
    await expect(device.synchronize()).rejects.toThrow(OfflineError);
    expect(device.getView().pendingWrites).toHaveLength(1);
  });

  test.each([401, 429, 500, 503])('is sent again after a %i', async (status) => {
    const id = await saveCheckIn();
    failNextRequest(status);
    await expect(device.synchronize()).rejects.toMatchObject({ status });
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ id }]);
  });
});

test('a save that the store rejects fails and shows no row', async () => {
  vi.spyOn(device.store, 'commit').mockRejectedValueOnce(new Error('QuotaExceededError'));
  await expect(saveCheckIn()).rejects.toThrow(StorageError);
  expect(device.listRows('checkins')).toEqual([]);
});

test('a batch of writes to different routes is stored in one commit', async () => {
  const commit = vi.spyOn(device.store, 'commit');
  await device.diary.saveWrites([
    prepareWrite(checkInRoutes.create, buildCheckInInput()),
    prepareWrite(profileRoutes.update, { weeklyGoal: 5 }),
  ]);
  expect(commit).toHaveBeenCalledOnce();
  expect(device.getView().pendingWrites).toHaveLength(2);
});

describe('a refused write', () => {
  const FUTURE_DATE = { localDate: '2026-04-01' };

  test('does not block later writes', async () => {
    await saveCheckIn(FUTURE_DATE);
    const id = await saveCheckIn();
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ id }]);
  });

  test('is set aside with the writes that depend on it', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.diary.saveWrite(checkInRoutes.update, { id, note: 'Quedas' });
    await device.synchronize();
    expect(device.getView().refusedWrites).toMatchObject([
      { refusal: { code: 'in_future' }, dependents: [{ input: { note: 'Quedas' } }] },
    ]);
  });

  test('is sent again once its row is edited', async () => {
    const id = await saveCheckIn({ ...FUTURE_DATE, note: 'Quedas' });
    await device.synchronize();
    await device.diary.saveWrite(checkInRoutes.update, { id, localDate: TODAY });
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ id, note: 'Quedas', localDate: TODAY }]);
  });

  test('takes a correction over the edits queued before it', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.diary.saveWrite(checkInRoutes.update, { id, note: 'Rascunho' });
    await device.synchronize();
    await device.diary.saveWrite(checkInRoutes.update, { id, localDate: TODAY, note: 'Final' });
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ note: 'Final' }]);
  });

  test('is not overwritten by an earlier edit when it is corrected and sent again', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.diary.saveWrite(checkInRoutes.update, { id, note: 'Rascunho', durationMin: 75 });
    await device.synchronize();
    const [{ write }] = device.getView().refusedWrites;
    await device.diary.retryWrite(write.key, { localDate: TODAY, note: 'Final' });
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ note: 'Final', durationMin: 75 }]);
  });

  test('that is a corrected edit follows the edits saved since its refusal', async () => {
    const id = await saveCheckIn();
    const key = await device.diary.saveWrite(checkInRoutes.update, { id, ...FUTURE_DATE });
    await device.synchronize();
    await device.diary.saveWrite(checkInRoutes.update, { id, note: 'Rascunho' });
    await device.diary.retryWrite(key, { localDate: TODAY, note: 'Final' });
    await device.synchronize();
    expect(await listServerCheckIns()).toMatchObject([{ note: 'Final' }]);
  });

  test('is discarded when its row is deleted', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.synchronize();
    await device.diary.saveWrite(checkInRoutes.remove, { id });
    await device.synchronize();
    expect(device.getView().queue).toEqual([]);
  });

  test('is discarded when its row was deleted before the refusal', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.diary.saveWrite(checkInRoutes.remove, { id });
    await device.synchronize();
    expect(device.getView().queue).toEqual([]);
  });

  test('returns when the deletion of its row is undone', async () => {
    const id = await saveCheckIn(FUTURE_DATE);
    await device.synchronize();
    const key = await device.diary.saveWrite(checkInRoutes.remove, { id }, { isUndoable: true });
    await device.synchronize();
    await device.diary.undoWrite(key);
    expect(device.listRows('checkins')).toMatchObject([{ id }]);
  });

  test('results from five 500s in a row', async () => {
    await saveCheckIn();
    for (let attempt = 1; attempt <= 5; attempt += 1) {
      failNextRequest(500);
      await device.synchronize().catch(() => undefined);
    }
    expect(device.getView().refusedWrites).toHaveLength(1);
  });

  test('keeps the text of an edit to a row that another device deleted', async () => {
    const id = await saveCheckIn();
    await device.synchronize();
    await user.delete(`/checkins/${id}`);
    await device.diary.saveWrite(checkInRoutes.update, { id, note: 'Raspagem nova' });
    await device.synchronize();
    expect(device.listRows('checkins')).toEqual([]);
    expect(device.getView().refusedWrites).toMatchObject([
      { write: { input: { note: 'Raspagem nova' } }, refusal: { code: 'deleted' } },
    ]);
  });
});

describe('an undoable deletion', () => {
  let deletionKey;

  beforeEach(async () => {
    const id = await saveCheckIn();
    deletionKey = await device.diary.saveWrite(checkInRoutes.remove, { id }, { isUndoable: true });
    await device.synchronize();
  });

  test('hides the row but is not sent during the undo window', async () => {
    expect(device.listRows('checkins')).toEqual([]);
    expect(await listServerCheckIns()).toHaveLength(1);
  });

  test('restores the row when undone', async () => {
    await device.diary.undoWrite(deletionKey);
    expect(device.listRows('checkins')).toHaveLength(1);
  });

  test('is sent when the window ends', async () => {
    server.clock.advanceTime(UNDO_WINDOW_MS);
    await device.synchronize();
    expect(await listServerCheckIns()).toEqual([]);
  });

  test('is not sent when the window ends while the undo waits for the store', async () => {
    const undo = device.diary.undoWrite(deletionKey);
    server.clock.advanceTime(UNDO_WINDOW_MS);
    await device.synchronize();
    expect(await undo).toBe(true);
    expect(await listServerCheckIns()).toHaveLength(1);
  });

  test('cannot be undone after the window', async () => {
    server.clock.advanceTime(UNDO_WINDOW_MS);
    expect(await device.diary.undoWrite(deletionKey)).toBe(false);
  });
});
