import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildNoteInput, buildTechniqueInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function postTechnique(overrides?) {
  return user.post('/techniques', buildTechniqueInput(overrides));
}

describe('POST /techniques', () => {
  test('needs only a name and a discipline, and is private', async () => {
    expect(await postTechnique({ type: undefined })).toMatchObject({
      status: 201,
      body: { type: 'other', visibility: 'private', tags: [], receivedFromName: null },
    });
  });

  test('stores spellings of a tag once', async () => {
    const { body } = await postTechnique({ tags: ['No-Gi', 'no gi', 'NOGI'] });
    expect(body.tags).toEqual(['No-Gi']);
  });

  test.each([
    ['name', '  '],
    ['name', 'a'.repeat(81)],
    ['type', 'kick'],
    ['tags', [...'abcdefghijk']],
    ['description', 'a'.repeat(10_001)],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    const { status, body } = await postTechnique({ [field]: value });
    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('sends links to other devices as arrays of ids', async () => {
    const links = { followUpIds: [crypto.randomUUID()], counterIds: [crypto.randomUUID()] };
    await postTechnique(links);
    expect((await pullRows(user)).techniques).toMatchObject([links]);
  });
});

describe("another user's technique", () => {
  test.each([
    [
      'overwritten',
      409,
      (otherUser, id) => otherUser.post('/techniques', buildTechniqueInput({ id })),
    ],
    ['edited', 404, (otherUser, id) => otherUser.patch(`/techniques/${id}`, { name: 'Outra' })],
    ['deleted', 404, (otherUser, id) => otherUser.delete(`/techniques/${id}`)],
    ['annotated', 404, (otherUser, id) => otherUser.post('/notes', buildNoteInput(id))],
  ])('cannot be %s', async (_action, expectedStatus, sendRequest) => {
    const { id } = await requireSuccess(postTechnique());
    await requireSuccess(user.post('/notes', buildNoteInput(id)));
    const { rows } = await requireSuccess(user.get('/sync'));

    const { status } = await sendRequest(await server.createUser(), id);

    expect(status).toBe(expectedStatus);
    expect(await pullRows(user)).toEqual(rows);
  });
});

describe('DELETE /techniques/:id', () => {
  test('reports its notes as deleted to other devices', async () => {
    const { id } = await requireSuccess(postTechnique());
    const note = await requireSuccess(user.post('/notes', buildNoteInput(id)));
    const { cursor } = await requireSuccess(user.get('/sync'));

    await user.delete(`/techniques/${id}`);

    const { body } = await user.get(`/sync?${new URLSearchParams({ cursor })}`);
    expect(body.deleted).toMatchObject({ techniques: [id], notes: [note.id] });
  });

  test('succeeds twice', async () => {
    const { id } = await requireSuccess(postTechnique());
    await user.delete(`/techniques/${id}`);
    expect((await user.delete(`/techniques/${id}`)).status).toBe(200);
  });
});

describe('sharing on a wall', () => {
  let academy;
  let technique;

  beforeEach(async () => {
    academy = await createAcademy(server, { owner: user });
    technique = await requireSuccess(
      postTechnique({ visibility: 'academy', academyId: academy.id }),
    );
  });

  function patchTechnique(changes) {
    return user.patch(`/techniques/${technique.id}`, changes);
  }

  function listPosts() {
    return server.db
      .selectFrom('posts')
      .select(['id', 'academyId'])
      .where('refId', '=', technique.id)
      .execute();
  }

  test('creates one post', async () => {
    expect(await listPosts()).toMatchObject([{ academyId: academy.id }]);
  });

  test('keeps the same post through an edit', async () => {
    const posts = await listPosts();
    await requireSuccess(patchTechnique({ name: 'Americana' }));
    expect(await listPosts()).toEqual(posts);
  });

  test('moves the post when another academy is chosen', async () => {
    const { id: academyId } = await createAcademy(server, { owner: user });
    await patchTechnique({ academyId });
    expect(await listPosts()).toMatchObject([{ academyId }]);
  });

  test('ends when the technique becomes private', async () => {
    const { body } = await patchTechnique({ visibility: 'private' });
    expect(body.academyId).toBeNull();
    expect(await listPosts()).toEqual([]);
  });

  test('ends when the technique is deleted', async () => {
    await user.delete(`/techniques/${technique.id}`);
    expect(await listPosts()).toEqual([]);
  });

  test('is refused without an academy', async () => {
    expect(await postTechnique({ visibility: 'academy' })).toMatchObject({
      status: 422,
      body: { code: 'academy_required' },
    });
  });

  test.each(['pending', 'removed'])('is refused for a %s member', async (state) => {
    const member = await academy.addMember('Bruno Nunes', state);
    const input = buildTechniqueInput({ visibility: 'academy', academyId: academy.id });
    expect((await member.post('/techniques', input)).status).toBe(403);
  });

  test("cannot move to an academy that is not the user's", async () => {
    const { id: academyId } = await createAcademy(server);
    expect((await patchTechnique({ academyId })).status).toBe(403);
    expect(await listPosts()).toMatchObject([{ academyId: academy.id }]);
  });
});
