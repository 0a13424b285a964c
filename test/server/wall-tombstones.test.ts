import { beforeEach, describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { setUpServer } from '../support/server-fixture';
import { buildCommentInput, buildPostInput, postAnnouncement } from '../support/wall';

const server = await setUpServer();
let academy;
let student;

beforeEach(async () => {
  academy = await createAcademy(server);
  student = await academy.addMember();
});

test('a deleted post is not created again', async () => {
  const post = buildPostInput(academy);
  await requireSuccess(academy.owner.post('/posts', post));
  await requireSuccess(academy.owner.delete(`/posts/${post.id}`));

  expect((await academy.owner.post('/posts', post)).status).toBe(410);
});

test('praise is refused when its student has already removed it', async () => {
  const post = buildPostInput(academy, { kind: 'praise', targetUserId: student.id });
  await requireSuccess(student.delete(`/posts/${post.id}/mention`));

  expect((await academy.owner.post('/posts', post)).status).toBe(410);
});

describe('a comment that arrives after its deletion', () => {
  async function postAfterDeletion(deletingUser) {
    const comment = buildCommentInput(await postAnnouncement(academy));
    await requireSuccess(deletingUser.delete(`/comments/${comment.id}`));
    return student.post('/comments', comment);
  }

  test('is refused when its author deleted it', async () => {
    expect((await postAfterDeletion(student)).status).toBe(410);
  });

  test('is refused when staff deleted it', async () => {
    expect((await postAfterDeletion(academy.owner)).status).toBe(410);
  });

  test('is accepted when another student sent the deletion', async () => {
    expect((await postAfterDeletion(await academy.addMember())).status).toBe(201);
  });
});
