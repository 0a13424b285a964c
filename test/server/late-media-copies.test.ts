import { HOUR_MS, MINUTE_MS } from '@diario/core/rules/clock';
import { MAX_MEDIA_PER_TECHNIQUE } from '@diario/core/rules/media-limits';
import { MEGABYTE } from '@diario/core/rules/media-text';
import { deliverPendingCopies } from '@diario/server/features/media/pending-copies';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner, downloadMedia, uploadMedia } from '../support/media-api';
import { createPortraitPhoto, listFiles, readFixture } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';
import { downloadExport, sendImport } from '../support/transfer';
import { blockUser, connectBuddies } from '../support/wall';

const server = await setUpServer({ environment: { MEDIA_QUOTA_MB: '1', LOG_LEVEL: 'silent' } });
const photo = await createPortraitPhoto();
const video = readFixture('video-30s.mp4');
let academy, owner, recipient, attachedAt, attachedIds;

beforeEach(async () => {
  academy = await createAcademy(server);
  owner = await academy.addUser(await createTechniqueOwner(server));
  recipient = await academy.addMember('Bruno Nunes');
  await connectBuddies(owner, recipient);
  attachedAt = getTimestamp(-MINUTE_MS);
  attachedIds = Array.from({ length: 3 }, () => crypto.randomUUID());
});

function getTimestamp(offsetMs) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

function createCopy(caller, fields = {}) {
  const input = { id: crypto.randomUUID(), toUserId: recipient.id, ...fields };
  return requireSuccess(caller.post(`/techniques/${owner.techniqueId}/copies`, input));
}

function sendToBuddy(fields = {}) {
  return createCopy(owner, { mediaIds: attachedIds, ...fields });
}

function setVisibility(visibility) {
  const changes = { visibility, academyId: academy.id };
  return requireSuccess(owner.patch(`/techniques/${owner.techniqueId}`, changes));
}

async function saveFromWall(fields = {}) {
  await setVisibility('academy');
  return createCopy(recipient, fields);
}

async function uploadVideo(id = attachedIds[0], createdAt = attachedAt) {
  await requireSuccess(owner.upload('video', video, { id, createdAt }));
  return id;
}

function uploadLaterVideo(createdAt = getTimestamp(MINUTE_MS)) {
  server.clock.advanceTime(MINUTE_MS);
  return uploadVideo(crypto.randomUUID(), createdAt);
}

function uploadPoster(videoId) {
  return requireSuccess(owner.upload('photo', photo, { id: `${videoId}/poster` }));
}

function addRecipientPhoto(copy) {
  return uploadMedia(server.url, recipient, copy.id, 'photo', photo);
}

async function listRecipientVideos() {
  return (await pullRows(recipient)).media.filter(({ kind }) => kind === 'video');
}

function listRecipientFiles() {
  return listFiles(server.services.settings.MEDIA_DIR).filter((path) =>
    path.includes(recipient.id),
  );
}

describe.each([
  ['sent to a buddy', sendToBuddy],
  ['saved from the wall', saveFromWall],
])('a copy %s before the upload', (_name, makeCopy) => {
  it('gets its own file of the video', async () => {
    const copy = await makeCopy();
    await uploadVideo();
    await requireSuccess(owner.delete(`/techniques/${owner.techniqueId}`));
    const [{ techniqueId, storagePath }] = await listRecipientVideos();
    expect(techniqueId).toBe(copy.id);
    expect((await downloadMedia(server.url, recipient, storagePath)).status).toBe(200);
  });

  it("gets the video's poster", async () => {
    const videoId = await uploadVideo();
    await makeCopy();
    await uploadPoster(videoId);
    const [{ thumbnailPath }] = await listRecipientVideos();
    expect((await downloadMedia(server.url, recipient, thumbnailPath)).status).toBe(200);
  });

  it('gets the videos that are uploaded while it is made', async () => {
    await Promise.all([...attachedIds.map((id) => uploadVideo(id)), makeCopy()]);
    expect(await listRecipientVideos()).toHaveLength(3);
  });

  it('gets a file that was missing once it is uploaded again', async () => {
    const id = await uploadVideo();
    await server.db
      .updateTable('media')
      .set({ isFileMissing: true })
      .where('id', '=', id)
      .execute();
    await makeCopy();
    await uploadVideo();
    expect(await listRecipientVideos()).toHaveLength(1);
  });

  it('is completed by the repeated request when a restore recovered only its row', async () => {
    await uploadVideo();
    const row = buildTechniqueInput({ copiedFromId: owner.techniqueId });
    await requireSuccess(recipient.put(`/sync/techniques/${row.id}`, row));
    await makeCopy({ id: row.id });
    expect(await listRecipientVideos()).toMatchObject([{ techniqueId: row.id }]);
  });

  it('gets nothing of a video that was attached afterwards', async () => {
    await makeCopy();
    await uploadPoster(await uploadLaterVideo());
    expect(listRecipientFiles()).toEqual([]);
  });
});

describe('a video that was not sent with the technique', () => {
  it('stays private when it is uploaded before the queued send arrives', async () => {
    await uploadLaterVideo();
    await sendToBuddy();
    expect(listRecipientFiles()).toEqual([]);
  });

  it('stays private when the clock of the device that attaches it is slow', async () => {
    await sendToBuddy();
    await uploadLaterVideo(getTimestamp(-2 * HOUR_MS));
    expect(listRecipientFiles()).toEqual([]);
  });

  it('stays private when a send that names no media is repeated', async () => {
    const { id } = await createCopy(owner);
    await uploadVideo();
    await createCopy(owner, { id });
    expect(listRecipientFiles()).toEqual([]);
  });
});

it.each([
  ['the technique left the wall', () => setVisibility('private')],
  [
    'the recipient left the academy',
    () => recipient.patch(`/memberships/${recipient.membershipId}`, { status: 'removed' }),
  ],
  ['the recipient blocked its owner', () => blockUser(recipient, owner)],
  ['the copy was deleted', (copy) => recipient.delete(`/techniques/${copy.id}`)],
])('delivers nothing to a saved copy once %s', async (_name, revokeAccess) => {
  await revokeAccess(await saveFromWall());
  await uploadVideo();
  expect(listRecipientFiles()).toEqual([]);
});

it('delivers nothing to a recipient who has blocked the sender', async () => {
  await sendToBuddy();
  await blockUser(recipient, owner);
  await uploadVideo();
  expect(listRecipientFiles()).toEqual([]);
});

it.each([
  ['created', (input) => recipient.post('/techniques', input)],
  ['recovered', (input) => recipient.put(`/sync/techniques/${input.id}`, input)],
])('delivers nothing to a technique that was %s with a forged origin', async (_name, save) => {
  const origin = { copiedFromId: owner.techniqueId, sentMediaIds: attachedIds };
  await requireSuccess(save(buildTechniqueInput(origin)));
  await uploadVideo();
  expect(listRecipientFiles()).toEqual([]);
});

it('delivers nothing of a deleted video that its owner imports again', async () => {
  const id = await uploadVideo();
  await uploadPoster(id);
  const archive = await downloadExport(server.url, owner);
  await requireSuccess(owner.delete(`/media/${owner.techniqueId}/${id}`));
  await saveFromWall();

  await requireSuccess(sendImport(server.url, owner, archive));
  await deliverPendingCopies(server.services);

  expect(await owner.listMedia()).toHaveLength(1);
  expect(listRecipientFiles()).toEqual([]);
});

describe('a delivery that cannot be made yet', () => {
  async function failDelivery(makeCopy = sendToBuddy) {
    await makeCopy();
    vi.spyOn(server.services.mediaStore, 'copyFile').mockRejectedValueOnce(new Error('EIO'));
    return uploadVideo();
  }

  it('is retried after a storage failure', async () => {
    await failDelivery();
    expect(await listRecipientVideos()).toEqual([]);
    await deliverPendingCopies(server.services);
    expect(await listRecipientVideos()).toHaveLength(1);
  });

  it('is cancelled when the owner deletes the video', async () => {
    await requireSuccess(owner.delete(`/media/${owner.techniqueId}/${await failDelivery()}`));
    await deliverPendingCopies(server.services);
    expect(listRecipientFiles()).toEqual([]);
  });

  it.each([
    ['blocks the buddy', sendToBuddy, () => blockUser(owner, recipient)],
    ['makes the technique private', saveFromWall, () => setVisibility('private')],
  ])('is cancelled when the owner %s', async (_name, makeCopy, revokeAccess) => {
    await failDelivery(makeCopy);
    await revokeAccess();
    await deliverPendingCopies(server.services);
    expect(listRecipientFiles()).toEqual([]);
  });

  it('is made once when two servers retry it together', async () => {
    await failDelivery();
    await Promise.all([
      deliverPendingCopies(server.services),
      deliverPendingCopies(server.services),
    ]);
    expect(listRecipientFiles()).toHaveLength(1);
  });

  it('waits until the copy is below the media limit', async () => {
    const copy = await sendToBuddy();
    const [{ id }] = await Promise.all(
      Array.from({ length: MAX_MEDIA_PER_TECHNIQUE }, () => addRecipientPhoto(copy)),
    );
    await uploadVideo();
    expect(await listRecipientVideos()).toEqual([]);
    await requireSuccess(recipient.delete(`/media/${copy.id}/${id}`));
    await deliverPendingCopies(server.services);
    expect(await listRecipientVideos()).toHaveLength(1);
  });
});

describe("a video that exceeds the recipient's quota", () => {
  let copy, photoId;
  const getDelivery = () => requireSuccess(recipient.get(`/media/${copy.id}/delivery`));

  beforeEach(async () => {
    copy = await sendToBuddy();
    photoId = (await addRecipientPhoto(copy)).id;
    const { db } = server;
    await db.updateTable('media').set({ sizeBytes: MEGABYTE }).where('id', '=', photoId).execute();
    await uploadVideo();
  });

  it('is not delivered', async () => {
    expect(await listRecipientVideos()).toEqual([]);
  });

  it('is reported to the recipient', async () => {
    expect(await getDelivery()).toMatchObject({ refusal: { code: 'quota_exceeded' } });
  });

  it('is no longer reported once it fits', async () => {
    await requireSuccess(recipient.delete(`/media/${copy.id}/${photoId}`));
    expect(await getDelivery()).toEqual({ refusal: null });
  });

  it("refuses a new send with a message that names the buddy's account", async () => {
    const input = { id: crypto.randomUUID(), toUserId: recipient.id };
    const { body } = await owner.post(`/techniques/${owner.techniqueId}/copies`, input);
    expect(body.message).toContain('A conta do parceiro está sem espaço');
  });
});

describe('a copy of a copy', () => {
  let thirdUser;
  const listThirdUserMedia = async () => (await pullRows(thirdUser)).media;

  beforeEach(async () => {
    thirdUser = await academy.addMember('Carla Dias');
    await connectBuddies(recipient, thirdUser);
  });

  function copyToThirdUser(caller, copy, fields = {}) {
    const input = { id: crypto.randomUUID(), toUserId: thirdUser.id, ...fields };
    return requireSuccess(caller.post(`/techniques/${copy.id}/copies`, input));
  }

  function forwardToBuddy(copy) {
    return copyToThirdUser(recipient, copy, { mediaIds: [] });
  }

  async function forwardThroughWall(copy) {
    const changes = { visibility: 'academy', academyId: academy.id };
    await requireSuccess(recipient.patch(`/techniques/${copy.id}`, changes));
    return copyToThirdUser(thirdUser, copy);
  }

  it.each([
    ['sent twice', sendToBuddy, forwardToBuddy],
    ['sent and then saved', sendToBuddy, forwardThroughWall],
    ['saved and then sent', saveFromWall, forwardToBuddy],
    ['saved twice', saveFromWall, forwardThroughWall],
  ])('gets the video and its poster when it was %s', async (_name, makeCopy, forwardCopy) => {
    const { id } = await forwardCopy(await makeCopy());
    await uploadPoster(await uploadVideo());
    expect(await listThirdUserMedia()).toMatchObject([
      { techniqueId: id, kind: 'video', thumbnailPath: expect.stringContaining(thirdUser.id) },
    ]);
  });

  it('gets a video that reached the first copy while the send was queued', async () => {
    const copy = await sendToBuddy();
    await uploadVideo();
    await forwardToBuddy(copy);
    expect(await listThirdUserMedia()).toHaveLength(1);
  });

  it('gets the videos that are uploaded while it is made', async () => {
    const copy = await sendToBuddy();
    await Promise.all([...attachedIds.map((id) => uploadVideo(id)), forwardToBuddy(copy)]);
    expect(await listThirdUserMedia()).toHaveLength(3);
  });

  it("gets nothing of a file that the first copy's owner attached and did not send", async () => {
    const copy = await sendToBuddy();
    await forwardToBuddy(copy);
    await uploadMedia(server.url, recipient, copy.id, 'photo', photo, { createdAt: attachedAt });
    expect(await listThirdUserMedia()).toEqual([]);
  });

  it("gets the video when the clock of the first sender's device is fast", async () => {
    await forwardToBuddy(await sendToBuddy());
    server.clock.advanceTime(MINUTE_MS);
    await uploadVideo(attachedIds[0], getTimestamp(HOUR_MS));
    expect(await listThirdUserMedia()).toHaveLength(1);
  });

  it('gets a video that a second save added before the send', async () => {
    await saveFromWall();
    server.clock.advanceTime(2 * MINUTE_MS);
    await forwardToBuddy(await saveFromWall());
    await uploadLaterVideo(getTimestamp(-MINUTE_MS));
    expect(await listThirdUserMedia()).toHaveLength(1);
  });

  it('gets nothing of a video that a second save added after the send', async () => {
    const copy = await saveFromWall();
    server.clock.advanceTime(2 * MINUTE_MS);
    await forwardToBuddy(copy);
    server.clock.advanceTime(MINUTE_MS);
    await saveFromWall();
    await uploadLaterVideo(getTimestamp(-2 * MINUTE_MS));
    expect(await listRecipientVideos()).toHaveLength(1);
    expect(await listThirdUserMedia()).toEqual([]);
  });

  it('gets nothing of a video that was attached afterwards', async () => {
    await forwardToBuddy(await saveFromWall());
    server.clock.advanceTime(2 * MINUTE_MS);
    await saveFromWall();
    await uploadLaterVideo(getTimestamp(-MINUTE_MS));
    expect(await listRecipientVideos()).toHaveLength(1);
    expect(await listThirdUserMedia()).toEqual([]);
  });
});

describe('saving a wall technique again', () => {
  it('adds the newer media to the same copy', async () => {
    const { id } = await saveFromWall();
    await uploadLaterVideo();
    expect(await saveFromWall()).toMatchObject({ id });
    expect(await pullRows(recipient)).toMatchObject({
      techniques: [{ id }],
      media: [{ techniqueId: id }],
    });
  });

  it('repeats no file of a copy that was imported into another account', async () => {
    await uploadVideo();
    await saveFromWall();
    const archive = await downloadExport(server.url, recipient);
    recipient = await academy.addMember();
    await requireSuccess(sendImport(server.url, recipient, archive));
    await uploadLaterVideo();
    await saveFromWall();
    expect(await listRecipientVideos()).toHaveLength(2);
  });

  it('does not bring back media that the recipient deleted', async () => {
    await uploadVideo();
    const copy = await saveFromWall();
    const [{ id }] = await listRecipientVideos();
    await requireSuccess(recipient.delete(`/media/${copy.id}/${id}`));
    await saveFromWall();
    expect(listRecipientFiles()).toEqual([]);
  });
});
