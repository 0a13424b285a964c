import { checkInRoutes } from '@diario/core/api/check-ins';
import { noteRoutes } from '@diario/core/api/notes';
import { RECOVERABLE_TABLE_NAMES } from '@diario/core/api/sync';
import { DAY_MS } from '@diario/core/rules/clock';
import { addDays } from '@diario/core/rules/dates';
import { createSignIn } from '@diario/server/features/accounts/sign-ins';
import { insertUser } from '@diario/server/features/accounts/users';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient, requireSuccess } from '../support/api-client';
import {
  buildCheckInInput,
  buildDisciplineInput,
  buildGradingInput,
  buildNoteInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  NOW,
  TODAY,
} from '../support/inputs';
import { openSyncedDevice, recoverDevice, setUpRestorableServer } from './restorable-server';

const server = await setUpRestorableServer();
let user;
let checkIn;
let backup;

beforeEach(async () => {
  user = await server.createUser();
  checkIn = await addCheckIn({ note: 'Do backup' });
  backup = await server.createBackup();
});

function addCheckIn(overrides?) {
  return requireSuccess(user.post('/checkins', buildCheckInInput(overrides)));
}

function editCheckIn({ id }, changes) {
  return requireSuccess(user.patch(`/checkins/${id}`, changes));
}

async function readServerRows({ token } = user) {
  return (await requireSuccess(createApiClient(server.url, token).get('/sync'))).rows;
}

/** Restores the backup, syncs `devices` in order, and resolves with the server's rows. */
async function recoverFrom(...devices) {
  await server.restoreBackup(backup);
  for (const device of devices) await recoverDevice(device);
  return readServerRows();
}

test('the lost rows and edits of every table return', async () => {
  const technique = await requireSuccess(user.post('/techniques', buildTechniqueInput()));
  await requireSuccess(user.post('/notes', buildNoteInput(technique.id)));
  await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
  await requireSuccess(user.post('/gradings', buildGradingInput()));
  await requireSuccess(user.post('/checkins', buildPastCheckInInput('2015-06-01')));
  await requireSuccess(user.patch('/profile', { weeklyGoal: 5 }));
  const lostRows = await readServerRows();

  const rows = await recoverFrom(await openSyncedDevice(server, user));

  const toContentSet = (list) =>
    new Set(list.map(({ version, updatedAt, editTimes, ...row }) => row));
  for (const table of RECOVERABLE_TABLE_NAMES) {
    expect(toContentSet(rows[table])).toEqual(toContentSet(lostRows[table]));
  }
});

test('a lost row stays on screen until the server has it again', async () => {
  await addCheckIn();
  const device = await openSyncedDevice(server, user);
  await server.restoreBackup(backup);
  await device.synchronize();
  expect(device.listRows('checkins')).toHaveLength(2);
});

test("a fresh device's edit wins over the copy of a stale device that recovered first", async () => {
  const lost = await addCheckIn({ note: 'Antiga' });
  const staleDevice = await openSyncedDevice(server, user);
  await editCheckIn(lost, { note: 'Nova' });
  const { checkins } = await recoverFrom(staleDevice, await openSyncedDevice(server, user));
  expect(checkins.find(({ id }) => id === lost.id).note).toBe('Nova');
});

test.each([
  ['before', (stale, fresh) => [stale, fresh]],
  ['after', (stale, fresh) => [fresh, stale]],
])('a deleted row stays deleted when a stale device recovers %s a fresh one', async (_, order) => {
  const technique = await requireSuccess(user.post('/techniques', buildTechniqueInput()));
  await requireSuccess(user.post('/notes', buildNoteInput(technique.id)));
  const staleDevice = await openSyncedDevice(server, user);
  await requireSuccess(user.delete(`/techniques/${technique.id}`));
  const rows = await recoverFrom(...order(staleDevice, await openSyncedDevice(server, user)));
  expect(rows).toMatchObject({ techniques: [], notes: [] });
});

test('a row that was deleted after the backup is deleted again', async () => {
  await requireSuccess(user.delete(`/checkins/${checkIn.id}`));
  expect((await recoverFrom(await openSyncedDevice(server, user))).checkins).toEqual([]);
});

test('an edit sent after the restore wins only in its own field', async () => {
  await editCheckIn(checkIn, { note: 'Perdida', durationMin: 75 });
  const device = await openSyncedDevice(server, user);
  await device.diary.saveWrite(checkInRoutes.update, { id: checkIn.id, durationMin: 90 });
  expect((await recoverFrom(device)).checkins).toMatchObject([
    { note: 'Perdida', durationMin: 90 },
  ]);
});

test('a queued deletion of a lost row holds', async () => {
  const { id } = await addCheckIn();
  const device = await openSyncedDevice(server, user);
  await device.diary.saveWrite(checkInRoutes.remove, { id });
  expect((await recoverFrom(device)).checkins).toMatchObject([{ id: checkIn.id }]);
});

test('a queued note on a lost technique is applied', async () => {
  const technique = await requireSuccess(user.post('/techniques', buildTechniqueInput()));
  const device = await openSyncedDevice(server, user);
  await device.diary.saveWrite(noteRoutes.create, buildNoteInput(technique.id));
  expect((await recoverFrom(device)).notes).toHaveLength(1);
});

test('a lost change of date returns after the date window has ended', async () => {
  const { localDate, occurredAt } = await editCheckIn(checkIn, { localDate: addDays(TODAY, -7) });
  const device = await openSyncedDevice(server, user);
  server.clock.advanceTime(30 * DAY_MS);
  expect((await recoverFrom(device)).checkins).toMatchObject([{ localDate, occurredAt }]);
});

test('a device that signed in after the backup recovers once it signs in again', async () => {
  const credentials = { id: user.id, ...(await createSignIn(server.services, user.id)) };
  await addCheckIn();
  const device = await openSyncedDevice(server, credentials);
  await expect(recoverFrom(device)).rejects.toMatchObject({ status: 401 });

  Object.assign(credentials, await createSignIn(server.services, user.id));
  await recoverDevice(device);
  expect((await readServerRows()).checkins).toHaveLength(2);
});

test('an account made after the backup recovers once its id exists again', async () => {
  user = await server.createUser('Bia Lima');
  const { id } = await addCheckIn();
  const device = await openSyncedDevice(server, user);
  await expect(recoverFrom(device)).rejects.toMatchObject({ status: 401 });

  await insertUser(server.db, { id: user.id, email: user.email, createdAt: NOW });
  Object.assign(user, await createSignIn(server.services, user.id));
  await recoverDevice(device);
  expect(await readServerRows()).toMatchObject({
    profiles: [{ displayName: 'Bia Lima' }],
    checkins: [{ id }],
  });
});
