import { beforeEach, describe, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { downloadMedia, createTechniqueOwner } from '../support/media-api';
import { createPortraitPhoto } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';
import { blockUser, connectBuddies, listPosts, requestBuddy } from '../support/wall';
import { subscribeToWall } from '../support/wall-socket';

const server = await setUpServer();
const photo = await createPortraitPhoto();
let academy, owner, recipient;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = await academy.addUser(await createTechniqueOwner(server));
  recipient = await academy.addMember('Bruno Nunes');
  await requireSuccess(owner.upload('photo', photo));
});

function createCopy(caller, { id = crypto.randomUUID(), to = recipient, headers = {} } = {}) {
  return caller.post(`/techniques/${owner.techniqueId}/copies`, { id, toUserId: to.id }, headers);
}

async function pullRecipientRows() {
  return pullRows(recipient);
}

describe('sending to a buddy', () => {
  beforeEach(() => connectBuddies(owner, recipient));

  it("makes a private, unread copy that carries the sender's name", async () => {
    await requireSuccess(createCopy(owner));
    expect((await pullRecipientRows()).techniques).toMatchObject([
      {
        ownerId: recipient.id,
        visibility: 'private',
        receivedFromName: 'Ana Costa',
        isUnread: true,
      },
    ]);
  });

  it('never copies notes', async () => {
    const { techniqueId } = owner;
    const note = { id: crypto.randomUUID(), techniqueId, kind: 'general', text: 'Só minha' };
    await requireSuccess(owner.post('/notes', note));
    await requireSuccess(createCopy(owner));
    expect((await pullRecipientRows()).notes).toEqual([]);
  });

  it.each([
    ['with', { 'idempotency-key': crypto.randomUUID() }],
    ['without', {}],
  ])('makes one copy for a send retried %s an idempotency key', async (_name, headers) => {
    const options = { id: crypto.randomUUID(), headers };
    await Promise.all([createCopy(owner, options), createCopy(owner, options)].map(requireSuccess));
    expect(await pullRecipientRows()).toMatchObject({ techniques: [{}], media: [{}] });
  });

  it("keeps the copy's media after the sender's account is deleted", async () => {
    await requireSuccess(createCopy(owner));
    await requireSuccess(owner.delete('/account'));
    const [{ storagePath }] = (await pullRecipientRows()).media;
    expect((await downloadMedia(server.url, recipient, storagePath)).status).toBe(200);
  });

  it('refuses a sender whom the recipient has blocked', async () => {
    await blockUser(recipient, owner);
    expect((await createCopy(owner)).status).toBe(403);
  });
});

it('refuses a recipient who has not accepted the buddy request', async () => {
  await requestBuddy(owner, recipient);
  expect((await createCopy(owner)).status).toBe(403);
});

it('does not let a member save a private technique', async () => {
  expect((await createCopy(recipient)).status).toBe(404);
});

describe('a technique on the wall', () => {
  beforeEach(async () => {
    const changes = { visibility: 'academy', academyId: academy.id };
    await requireSuccess(owner.patch(`/techniques/${owner.techniqueId}`, changes));
  });

  it('is saved by a member with its media', async () => {
    await requireSuccess(createCopy(recipient));
    expect(await pullRecipientRows()).toMatchObject({
      techniques: [{ copiedFromId: owner.techniqueId, visibility: 'private' }],
      media: [{ kind: 'photo' }],
    });
  });

  it('cannot be saved by a non-member', async () => {
    const nonMember = await server.createUser();
    expect((await createCopy(nonMember, { to: nonMember })).status).toBe(404);
  });

  it("lists its media as the owner's diary has them", async () => {
    const [post] = await listPosts(recipient, academy);
    expect(await owner.listMedia()).toMatchObject(post.technique.media);
  });

  it('is updated live when an upload finishes', async () => {
    const { readMessage } = await subscribeToWall(server, recipient, academy);
    await requireSuccess(owner.upload('photo', photo));
    expect((await readMessage()).post.technique.media).toHaveLength(2);
  });
});
