import { MINUTE_MS } from '@diario/core/rules/clock';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { createTechniqueOwner, downloadMedia } from '../support/media-api';
import { readFixture } from '../support/media-files';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
const video = readFixture('video-30s.mp4');
let owner;
let path;
let sizeBytes;
beforeEach(async () => {
  owner = await createTechniqueOwner(server);
  ({ path, sizeBytes } = await requireSuccess(owner.upload('video', video)));
});

async function getDownloadStatus(user) {
  return (await downloadMedia(server.url, user, path)).status;
}

async function createAddress(user) {
  return new URL((await requireSuccess(user.get(`/media/address?path=${path}`))).url, server.url);
}

async function shareOnWall() {
  const academy = await createAcademy(server, { owner });
  const changes = { visibility: 'academy', academyId: academy.id };
  await requireSuccess(owner.patch(`/techniques/${owner.techniqueId}`, changes));
  return academy;
}

describe('GET /media', () => {
  test('sends the file with its type, for private caches only', async () => {
    const response = await owner.download(path);

    expect((await response.arrayBuffer()).byteLength).toBe(sizeBytes);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(response.headers.get('cache-control')).toBe('private, no-cache');
  });

  test('answers "Range: bytes=0-1" with 206 and two bytes', async () => {
    const response = await owner.download(path, { range: 'bytes=0-1' });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 0-1/${sizeBytes}`);
    expect((await response.arrayBuffer()).byteLength).toBe(2);
  });

  test('answers a range past the end with 416', async () => {
    expect((await owner.download(path, { range: `bytes=${sizeBytes}-` })).status).toBe(416);
  });

  test('answers a revalidation with 304', async () => {
    const etag = (await owner.download(path)).headers.get('etag');
    expect((await owner.download(path, { 'if-none-match': etag })).status).toBe(304);
  });

  test('treats `path` as a key, not as a location on disk', async () => {
    expect((await owner.download(`media/../${path}`)).status).toBe(404);
  });
});

describe('access', () => {
  test('a request with no token is a 401', async () => {
    expect((await server.anonymous.get(`/media?path=${path}`)).status).toBe(401);
  });

  test("a fellow member cannot see a private technique's file", async () => {
    const member = await (await createAcademy(server, { owner })).addMember();
    expect(await getDownloadStatus(member)).toBe(404);
  });

  test.each([
    ['student', 200],
    ['pending', 404],
    ['removed', 404],
  ])("a %s member's request for a file on the wall is a %i", async (state, status) => {
    const member = await (await shareOnWall()).addMember('Bruno Nunes', state);
    expect(await getDownloadStatus(member)).toBe(status);
  });

  test('a member of another academy cannot see a file on the wall', async () => {
    await shareOnWall();
    expect(await getDownloadStatus((await createAcademy(server)).owner)).toBe(404);
  });

  test('making the technique private ends access', async () => {
    const member = await (await shareOnWall()).addMember();
    await owner.patch(`/techniques/${owner.techniqueId}`, { visibility: 'private' });
    expect(await getDownloadStatus(member)).toBe(404);
  });
});

describe('a signed address', () => {
  test('works without the token', async () => {
    expect((await fetch(await createAddress(owner))).status).toBe(200);
  });

  test('is not issued for a file that the caller cannot see', async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.get(`/media/address?path=${path}`)).status).toBe(404);
  });

  test('expires within 30 minutes', async () => {
    const address = await createAddress(owner);
    server.clock.advanceTime(30 * MINUTE_MS);
    expect((await fetch(address)).status).toBe(401);
  });

  test('opens no other file', async () => {
    const address = await createAddress(owner);
    address.searchParams.set('path', (await owner.upload('video', video)).body.path);
    expect((await fetch(address)).status).toBe(401);
  });

  test('stops working at sign-out', async () => {
    const address = await createAddress(owner);
    await requireSuccess(owner.post('/auth/logout'));
    expect((await fetch(address)).status).toBe(401);
  });

  test('stops working when its viewer is removed from the academy', async () => {
    const member = await (await shareOnWall()).addMember();
    const address = await createAddress(member);
    await requireSuccess(owner.patch(`/memberships/${member.membershipId}`, { status: 'removed' }));
    expect((await fetch(address)).status).toBe(404);
  });
});
