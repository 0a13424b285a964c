import { beforeEach, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { NOW } from '../support/inputs';
import { holdDiaryLock } from '../support/row-locks';
import { setUpServer } from '../support/server-fixture';
import {
  buildCommentInput,
  listAllItems,
  listPosts,
  postAnnouncement,
  postComment,
} from '../support/wall';

const server = await setUpServer();
let academy, student, post;

beforeEach(async () => {
  academy = await createAcademy(server);
  student = await academy.addMember('Ana Costa');
  post = await postAnnouncement(academy);
});

const listComments = () => listAllItems(student, `/comments?postId=${post.id}`);

it('answers with the comment and its author', async () => {
  expect(await postComment(student, post, 'Oss')).toMatchObject({
    text: 'Oss',
    createdAt: NOW,
    author: { displayName: 'Ana Costa' },
  });
});

it('dates a comment that waited for a lock at its insertion', async () => {
  const lock = await holdDiaryLock(server, student);
  const pendingComment = postComment(student, post);
  await lock.waitForBlockedWrites(1);
  server.clock.advanceTime(1_000);
  await lock.releaseLock();
  expect((await pendingComment).createdAt).toBe(server.clock.now().toISOString());
});

it('lists comments oldest first, across pages', async () => {
  const texts = Array.from({ length: 101 }, (_, index) => `Comentário ${index}`);
  for (const text of texts) await postComment(student, post, text);
  expect((await listComments()).map((comment) => comment.text)).toEqual(texts);
});

it("counts a post's comments", async () => {
  await postComment(student, post);
  expect(await listPosts(student, academy)).toMatchObject([{ commentCount: 1 }]);
});

it.each([
  [500, 201],
  [501, 422],
  [0, 422],
])('answers a text of %i characters with %i', async (length, expectedStatus) => {
  const { status } = await student.post('/comments', buildCommentInput(post, '🥋'.repeat(length)));
  expect(status).toBe(expectedStatus);
});

it('refuses a non-member', async () => {
  const nonMember = await server.createUser();
  expect((await nonMember.post('/comments', buildCommentInput(post))).status).toBe(403);
});

it('refuses a comment on a deleted post', async () => {
  await requireSuccess(academy.owner.delete(`/posts/${post.id}`));
  expect((await student.post('/comments', buildCommentInput(post))).status).toBe(404);
});

it("answers 409 to the id of someone else's comment", async () => {
  const { id } = await postComment(academy.owner, post);
  expect((await student.post('/comments', { ...buildCommentInput(post), id })).status).toBe(409);
});

it("lets staff delete a student's comment", async () => {
  const { id } = await postComment(student, post);
  await requireSuccess(academy.owner.delete(`/comments/${id}`));
  expect(await listComments()).toEqual([]);
});

it("does not let a student delete someone else's comment", async () => {
  const { id } = await postComment(academy.owner, post);
  expect((await student.delete(`/comments/${id}`)).status).toBe(403);
});
