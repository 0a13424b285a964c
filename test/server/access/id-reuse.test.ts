import { beforeEach, expect, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { requireSuccess } from '../../support/api-client';
import { buildTechniqueInput } from '../../support/inputs';
import { setUpServer } from '../../support/server-fixture';
import { postTechnique } from '../../support/wall';

const server = await setUpServer();
let academy, author, sourceId;

function saveFromWall(user, techniqueId, id = crypto.randomUUID()) {
  return user.post(`/techniques/${techniqueId}/copies`, { id, toUserId: user.id });
}

beforeEach(async () => {
  academy = await createAcademy(server);
  author = await academy.addMember('Ana Costa');
  sourceId = (await postTechnique(author, academy)).refId;
  await requireSuccess(saveFromWall(await academy.addMember('Bruno Nunes'), sourceId));
});

test.each([
  ['a create', (user, id) => user.post('/techniques', buildTechniqueInput({ id }))],
  ['a recovery', (user, id) => user.put(`/sync/techniques/${id}`, buildTechniqueInput({ id }))],
  [
    'a copy',
    async (user, id) => saveFromWall(user, (await postTechnique(user, academy)).refId, id),
  ],
])('%s cannot reuse the id of a deleted technique that has copies', async (_name, reuseId) => {
  await requireSuccess(author.delete('/account'));

  expect((await reuseId(academy.owner, sourceId)).status).toBe(409);
});

test('the author can repeat the id of a technique that has copies', async () => {
  const { status } = await author.post('/techniques', buildTechniqueInput({ id: sourceId }));

  expect(status).toBe(201);
});

test('a technique is recovered after a copy of it', async () => {
  const source = buildTechniqueInput();
  const copy = buildTechniqueInput({ copiedFromId: source.id });
  await requireSuccess(academy.owner.put(`/sync/techniques/${copy.id}`, copy));

  expect((await author.put(`/sync/techniques/${source.id}`, source)).status).toBe(200);
});
