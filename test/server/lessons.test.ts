import { beforeEach, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { buildTechniqueInput, TODAY } from '../support/inputs';
import { holdRowLock } from '../support/row-locks';
import { setUpServer } from '../support/server-fixture';
import { listItems, listPosts, postAnnouncement, postComment } from '../support/wall';

const NEXT_WEEK = '2026-03-19';

const server = await setUpServer();
let academy, student, session, technique;

beforeEach(async () => {
  academy = await createAcademy(server);
  student = await academy.addMember();
  session = await academy.addSession();
  technique = await requireSuccess(academy.owner.post('/techniques', buildTechniqueInput()));
});

function createLesson(user, localDate = TODAY) {
  const id = crypto.randomUUID();
  return user.post('/lessons', { id, sessionId: session.id, localDate, techniqueId: technique.id });
}

const listLessons = (user, localDate = TODAY) => listItems(user, `/lessons?localDate=${localDate}`);

it('posts the technique with its class', async () => {
  await createLesson(academy.owner);
  expect(await listPosts(student, academy)).toMatchObject([
    { refId: technique.id, lesson: { localDate: TODAY, startTime: '19:30' } },
  ]);
});

it('keeps one lesson for a repeated class, date and technique', async () => {
  await createLesson(academy.owner);
  await createLesson(academy.owner);
  expect(await listLessons(student)).toMatchObject([
    { sessionId: session.id, post: { technique: { id: technique.id } } },
  ]);
});

it('deletes a lesson during its repeated create without a deadlock', async () => {
  const instructor = await academy.addMember('Ivo Lima', 'instructor');
  const { id } = await requireSuccess(createLesson(academy.owner));
  const lock = await holdRowLock(server, 'select from lessons where id = $1 for update', [id]);
  const deletion = instructor.delete(`/lessons/${id}`);
  await lock.waitForBlockedWrites(1);
  const creation = createLesson(academy.owner);
  await lock.waitForBlockedWrites(2);

  await lock.releaseLock();

  expect(await Promise.all([deletion, creation])).toMatchObject([{ status: 200 }, { status: 201 }]);
});

it('lists no lesson to a non-member', async () => {
  await createLesson(academy.owner);
  expect(await listLessons(await server.createUser())).toEqual([]);
});

it('keeps the earlier lesson of a technique that is taught again', async () => {
  await createLesson(academy.owner);
  await createLesson(academy.owner, NEXT_WEEK);
  expect(await listLessons(student)).toHaveLength(1);
  expect(await listLessons(student, NEXT_WEEK)).toHaveLength(1);
});

it('moves a technique that is taught again to the top, with its comments', async () => {
  const { postId } = await requireSuccess(createLesson(academy.owner));
  await postComment(student, { id: postId });
  await postAnnouncement(academy);
  await createLesson(academy.owner, NEXT_WEEK);
  expect((await listPosts(student, academy))[0]).toMatchObject({ id: postId, commentCount: 1 });
});

it('removes the lesson when its technique becomes private', async () => {
  await createLesson(academy.owner);
  await academy.owner.patch(`/techniques/${technique.id}`, { visibility: 'private' });
  expect(await listLessons(student)).toEqual([]);
});

it('keeps the post when its lesson is removed', async () => {
  const { id } = await requireSuccess(createLesson(academy.owner));
  await requireSuccess(academy.owner.delete(`/lessons/${id}`));
  expect(await listPosts(student, academy)).toMatchObject([{ lesson: null }]);
});

it('refuses a student', async () => {
  expect((await createLesson(student)).status).toBe(403);
});

it("refuses someone else's technique", async () => {
  const instructor = await academy.addMember('Rafael Lima', 'instructor');
  expect((await createLesson(instructor)).status).toBe(404);
});
