import { checkInRoutes } from '@diario/core/api/check-ins';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { addDays } from '@diario/core/rules/dates';
import { MAX_BACKDATE_DAYS } from '@diario/core/rules/limits';
import { StorageError } from '@diario/core/sync/device-store';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  buildCheckInInput,
  buildNoteInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  TODAY,
} from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { createSilentTabCoordinator, openTestDevice } from '../support/test-device';

const server = await setUpServer();
let user;
let device;
let technique;
let note;
let oldestCheckIn;

beforeEach(async () => {
  user = await server.createUser();
  technique = buildTechniqueInput();
  note = buildNoteInput(technique.id);
  oldestCheckIn = buildPastCheckInInput(addDays(TODAY, -MAX_BACKDATE_DAYS));
  await requireSuccess(user.post('/techniques', technique));
  await requireSuccess(user.post('/notes', note));
  await requireSuccess(user.post('/checkins', oldestCheckIn));
  device = await openTestDevice(server, user);
  await device.synchronize();
});

function openPreview(options = {}) {
  return openTestDevice(server, user, { store: device.store, keepsPreview: true, ...options });
}

describe('the preview', () => {
  test('is read without any table', async () => {
    const load = vi.spyOn(device.store, 'load');
    await openPreview();
    expect(load.mock.calls).toEqual([['diary/1/head/']]);
  });

  test('has the summary of the whole diary, queued writes included', async () => {
    const input = buildCheckInInput({ techniqueIds: [technique.id] });
    await device.diary.saveWrite(checkInRoutes.create, input);
    expect((await openPreview()).getView().summary).toEqual(device.getView().summary);
  });

  test('has the check-ins of every date that can still take one', async () => {
    expect((await openPreview()).listRows('checkins')).toMatchObject([{ id: oldestCheckIn.id }]);
  });

  test('has every technique that its check-ins name', async () => {
    const other = buildTechniqueInput({ name: 'Omoplata' });
    await device.diary.saveWrite(techniqueRoutes.create, other);
    const input = buildCheckInInput({ techniqueIds: [technique.id, other.id] });
    await device.diary.saveWrite(checkInRoutes.create, input);
    expect((await openPreview()).listRows('techniques')).toHaveLength(2);
  });

  test('follows a deletion made on another device', async () => {
    await requireSuccess(user.delete(`/checkins/${oldestCheckIn.id}`));
    await device.synchronize();
    expect((await openPreview()).getView().summary.trainedDates).toEqual(new Set());
  });

  test('is ignored when it has another version', async () => {
    await device.store.commit(new Map([['diary/1/head/preview', '{"version":0}']]));
    expect((await openPreview()).listRows('notes')).toMatchObject([{ id: note.id }]);
  });

  test('is deleted at sign-out', async () => {
    await device.diary.clearSyncedData();
    expect(await device.store.load('')).toEqual(new Map());
  });

  test('is deleted at a sign-out that keeps an unsent write', async () => {
    await device.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
    await device.diary.clearSyncedData();
    expect(await device.store.load('diary/1/head/preview')).toEqual(new Map());
  });
});

describe('before the diary is loaded', () => {
  test('a save keeps the rows that the preview lacks', async () => {
    const restarted = await openPreview();
    await restarted.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
    expect(restarted.listRows('notes')).toMatchObject([{ id: note.id }]);
  });

  test('a pull keeps the stored rows that the preview lacks', async () => {
    await requireSuccess(user.post('/notes', buildNoteInput(technique.id)));
    await (await openPreview()).synchronize();
    const restarted = await openTestDevice(server, user, { store: device.store });
    expect(restarted.listRows('notes')).toHaveLength(2);
  });

  test("another tab's save is included in the load", async () => {
    const secondTab = await openPreview({ tabs: createSilentTabCoordinator() });
    await device.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
    await secondTab.diary.reload();
    expect(secondTab.listRows('checkins')).toHaveLength(2);
  });

  test('a save fails when the tables cannot be read', async () => {
    const restarted = await openPreview();
    vi.spyOn(device.store, 'load').mockRejectedValue(new Error('I/O error'));
    await expect(
      restarted.diary.saveWrite(checkInRoutes.create, buildCheckInInput()),
    ).rejects.toThrow(StorageError);
  });
});
