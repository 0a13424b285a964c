import { checkInRoutes } from '@diario/core/api/check-ins';
import { addDays } from '@diario/core/rules/dates';
import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { beforeEach, expect, test, vi } from 'vitest';
import { pullRows } from '../support/api-client';
import { buildCheckInInput, buildPastCheckInInput, TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { createSilentTabCoordinator, openTestDevice } from '../support/test-device';

const server = await setUpServer();
let user;
let firstTab;
let secondTab;
let secondTabFetch;

beforeEach(async () => {
  user = await server.createUser();
  const tabs = createSilentTabCoordinator();
  firstTab = await openTestDevice(server, user, { tabs });
  secondTabFetch = vi.fn(fetch);
  secondTab = await openTestDevice(server, user, {
    tabs,
    store: firstTab.store,
    fetch: secondTabFetch,
  });
});

async function findServerCheckIn(id) {
  return (await pullRows(user)).checkins.find((row) => row.id === id);
}

test('the later of two edits wins when a stale tab makes it', async () => {
  const { id } = (await user.post('/checkins', buildCheckInInput())).body;
  await firstTab.diary.saveWrite(checkInRoutes.update, { id, durationMin: 90 });
  await firstTab.diary.saveWrite(checkInRoutes.update, { id, note: 'Antiga' });
  await secondTab.diary.saveWrite(checkInRoutes.update, { id, note: 'Nova' });
  await firstTab.synchronize();
  expect((await findServerCheckIn(id)).note).toBe('Nova');
});

test('a deletion that is undone while another tab sends the queue is not sent', async () => {
  const input = buildCheckInInput();
  await firstTab.diary.saveWrite(checkInRoutes.create, input);
  const key = await firstTab.diary.saveWrite(checkInRoutes.remove, input, { isUndoable: true });
  secondTabFetch.mockImplementationOnce(async (...request) => {
    await firstTab.diary.undoWrite(key);
    server.clock.advanceTime(UNDO_WINDOW_MS);
    return fetch(...request);
  });
  await secondTab.synchronize();
  expect(await findServerCheckIn(input.id)).toBeDefined();
});

test('an edit is applied when its tab still shows the create as refused', async () => {
  const { id, ...futureInput } = buildPastCheckInInput(addDays(TODAY, 5));
  await secondTab.diary.saveWrite(checkInRoutes.create, { id, ...futureInput });
  await secondTab.synchronize();
  await firstTab.diary.reload();
  await firstTab.diary.saveWrite(checkInRoutes.update, buildPastCheckInInput(TODAY, { id }));
  await firstTab.synchronize();

  await secondTab.diary.saveWrite(checkInRoutes.update, { id, note: 'Nova' });
  await secondTab.synchronize();
  expect((await findServerCheckIn(id)).note).toBe('Nova');
});

test('a save does not read the queue again while no other tab has changed it', async () => {
  await firstTab.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
  const load = vi.spyOn(firstTab.store, 'load');
  await firstTab.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
  expect(load.mock.calls).toEqual([['diary/1/head/revision']]);
});

test("signing out in a stale tab leaves only the other tab's unsent write", async () => {
  await firstTab.synchronize();
  const key = await firstTab.diary.saveWrite(checkInRoutes.create, buildCheckInInput());
  await secondTab.diary.clearSyncedData();
  expect([...(await firstTab.store.load('')).keys()].sort()).toEqual([
    `diary/1/head/queue/${key}`,
    'diary/1/head/revision',
  ]);
});
