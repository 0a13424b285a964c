import { beforeEach, expect, test } from 'vitest';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildNoteInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
let owner;

beforeEach(async () => {
  owner = await createTechniqueOwner(server);
});

function postNote(overrides?) {
  return owner.post('/notes', buildNoteInput(owner.techniqueId, overrides));
}

test('a note written offline keeps the time at which it was written', async () => {
  const createdAt = '2026-03-01T12:00:00.000Z';
  expect(await postNote({ createdAt })).toMatchObject({ status: 201, body: { createdAt } });
});

test.each([
  ['youtu.be/x', 'https://youtu.be/x'],
  [' http://example.com/a?b=1 ', 'http://example.com/a?b=1'],
  ['', null],
])('the link %j is stored as %j', async (url, expected) => {
  expect((await postNote({ url })).body.url).toBe(expected);
});

test.each(['javascript:alert(1)', 'ftp://example.com', 'aula de ontem'])(
  'the link %j is refused',
  async (url) => {
    expect(await postNote({ url })).toMatchObject({
      status: 422,
      body: { fields: { url: 'Use um link que comece com http ou https.' } },
    });
  },
);

test('an edit changes only the fields sent', async () => {
  const { id, url } = await requireSuccess(postNote({ url: 'youtu.be/x' }));
  const { body } = await owner.patch(`/notes/${id}`, { text: 'Outro texto' });
  expect(body).toMatchObject({ kind: 'sparring', text: 'Outro texto', url });
});

test('a deleted note is no longer pulled', async () => {
  const { id } = await requireSuccess(postNote());
  await owner.delete(`/notes/${id}`);
  expect((await pullRows(owner)).notes).toEqual([]);
});

test('a note on a deleted technique gets 410', async () => {
  await owner.delete(`/techniques/${owner.techniqueId}`);
  expect((await postNote()).status).toBe(410);
});

test("another user's note cannot be edited", async () => {
  const { id } = await requireSuccess(postNote());
  const otherUser = await server.createUser();
  expect((await otherUser.patch(`/notes/${id}`, { text: 'Outro texto' })).status).toBe(404);
});
