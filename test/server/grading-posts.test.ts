import { runDiaryTransaction } from '@diario/server/features/sync/diary-transaction';
import { createGradingPost } from '@diario/server/features/wall/grading-posts';
import { beforeEach, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { addConfirmedGrading, addRosterEntry } from '../support/attendance';
import { setUpServer } from '../support/server-fixture';
import { connectBuddies, listItems, listPosts } from '../support/wall';
import { subscribeToWall } from '../support/wall-socket';

const server = await setUpServer();
let academy, ana, bruno, gradingIds, post;

beforeEach(async () => {
  academy = await createAcademy(server);
  ana = await academy.addMember('Ana Costa');
  bruno = await academy.addMember('Bruno Nunes');
  gradingIds = [];
  for (const student of [ana, bruno, await addRosterEntry(academy)]) {
    gradingIds.push((await addConfirmedGrading(academy, student)).id);
  }
  const options = { userId: academy.owner.id, now: server.clock.now() };
  await runDiaryTransaction(server.db, options, (transaction) =>
    createGradingPost(transaction, { academyId: academy.id, gradingIds }),
  );
  [post] = await listPosts(ana, academy);
});

async function listNamesByPost() {
  const posts = await listPosts(academy.owner, academy);
  return posts.map(({ gradings }) => gradings.map(({ person }) => person.displayName));
}

it('makes one post for a batch, without roster entries', async () => {
  expect(await listNamesByPost()).toEqual([['Ana Costa', 'Bruno Nunes']]);
});

it('delivers a correction live', async () => {
  const { readMessage } = await subscribeToWall(server, bruno, academy);
  await requireSuccess(academy.owner.patch(`/gradings/${gradingIds[0]}`, { belt: 'Roxa' }));
  expect((await readMessage()).post.gradings).toMatchObject([{ belt: 'Roxa' }, { belt: 'Azul' }]);
});

it('takes only the caller off a batch', async () => {
  await requireSuccess(ana.delete(`/posts/${post.id}/mention`));
  expect(await listNamesByPost()).toEqual([['Bruno Nunes']]);
});

it('does not let one student of a batch delete the whole post', async () => {
  expect((await ana.delete(`/posts/${post.id}`)).status).toBe(403);
});

it('drops a student whose account is deleted', async () => {
  await requireSuccess(ana.delete('/account'));
  expect(await listNamesByPost()).toEqual([['Bruno Nunes']]);
});

it('deletes the post when its last two gradings are deleted at once', async () => {
  const [first, second] = gradingIds;
  await Promise.all([ana.delete(`/gradings/${first}`), bruno.delete(`/gradings/${second}`)]);
  expect(await listNamesByPost()).toEqual([]);
});

it("lists a buddy's grading under the buddies filter", async () => {
  await connectBuddies(ana, bruno);
  const entries = await listItems(ana, `/wall?academyId=${academy.id}&filter=buddies`);
  expect(entries).toMatchObject([{ id: post.id }]);
});
