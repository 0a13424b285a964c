import { beforeEach, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { setUpServer } from '../support/server-fixture';
import { connectBuddies, listItems, requestBuddy } from '../support/wall';

const server = await setUpServer();
let academy, ana, bruno;

beforeEach(async () => {
  academy = await createAcademy(server);
  ana = await academy.addMember('Ana Costa');
  bruno = await academy.addMember('Bruno Nunes');
});

const listBuddies = (user) => listItems(user, '/buddies');

async function declineRequest(requester, addressee) {
  const { id } = await requireSuccess(requestBuddy(requester, addressee));
  await requireSuccess(addressee.patch(`/buddies/${id}`, { status: 'declined' }));
}

it('shows each member of a connection the other', async () => {
  await connectBuddies(ana, bruno);
  expect([...(await listBuddies(ana)), ...(await listBuddies(bruno))]).toMatchObject([
    { status: 'accepted', person: { displayName: 'Bruno Nunes' } },
    { status: 'accepted', person: { displayName: 'Ana Costa' } },
  ]);
});

it('keeps one row for a repeated request', async () => {
  await requestBuddy(ana, bruno);
  await requestBuddy(ana, bruno);
  expect(await listBuddies(bruno)).toMatchObject([{ status: 'pending' }]);
});

it('connects two requests that cross', async () => {
  await Promise.all([requestBuddy(ana, bruno), requestBuddy(bruno, ana)]);
  expect(await listBuddies(ana)).toMatchObject([{ status: 'accepted' }]);
});

it('shows a declined request as pending to its requester', async () => {
  await declineRequest(ana, bruno);
  expect(await listBuddies(ana)).toMatchObject([{ status: 'pending' }]);
  expect((await requestBuddy(ana, bruno)).body.status).toBe('pending');
});

it('hides a declined request from its addressee, also when it is repeated', async () => {
  await declineRequest(ana, bruno);
  await requestBuddy(ana, bruno);
  expect(await listBuddies(bruno)).toEqual([]);
});

it('connects when the one who declined asks later', async () => {
  await declineRequest(ana, bruno);
  expect((await requestBuddy(bruno, ana)).body.status).toBe('accepted');
});

it('does not let the requester accept', async () => {
  const { id } = await requireSuccess(requestBuddy(ana, bruno));
  expect((await ana.patch(`/buddies/${id}`, { status: 'accepted' })).status).toBe(403);
});

it('refuses a request to someone from no shared academy', async () => {
  expect((await requestBuddy(ana, await server.createUser())).status).toBe(403);
});

it('refuses a request to oneself', async () => {
  expect((await requestBuddy(ana, ana)).status).toBe(422);
});

it('removes a connection for both', async () => {
  const { id } = await connectBuddies(ana, bruno);
  await requireSuccess(bruno.delete(`/buddies/${id}`));
  expect(await listBuddies(ana)).toEqual([]);
});

it('does not let a third person remove a connection', async () => {
  const { id } = await connectBuddies(ana, bruno);
  expect((await academy.owner.delete(`/buddies/${id}`)).status).toBe(404);
});
