import { beforeEach, describe, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { setUpServer } from '../support/server-fixture';
import {
  blockUser,
  buildCommentInput,
  connectBuddies,
  listItems,
  listPosts,
  postAnnouncement,
  postCheckIn,
  postComment,
  postTechnique,
  requestBuddy,
} from '../support/wall';

const server = await setUpServer();
let academy, ana, bruno;

beforeEach(async () => {
  academy = await createAcademy(server);
  ana = await academy.addMember('Ana Costa');
  bruno = await academy.addMember('Bruno Nunes');
});

describe('reports', () => {
  const listReports = () => listItems(academy.owner, `/reports?academyId=${academy.id}`);

  function sendReport(user, post, fields = {}) {
    const input = { id: crypto.randomUUID(), postId: post.id, reason: 'offensive', ...fields };
    return user.post('/reports', input);
  }

  it('groups the reports of one post, counting each member once', async () => {
    const post = await postCheckIn(bruno, academy);
    await sendReport(ana, post);
    await sendReport(ana, post);
    await sendReport(await academy.addMember(), post, { reason: 'spam' });
    expect(await listReports()).toMatchObject([
      { post: { id: post.id }, comment: null, reportCount: 2, reasons: ['offensive', 'spam'] },
    ]);
  });

  it('does not tell staff who reported', async () => {
    await requireSuccess(sendReport(ana, await postCheckIn(bruno, academy)));
    expect(JSON.stringify(await listReports())).not.toContain(ana.id);
  });

  it('closes the report of a comment that is deleted', async () => {
    const post = await postAnnouncement(academy);
    const comment = await postComment(bruno, post);
    await sendReport(ana, post, { commentId: comment.id });
    expect(await listReports()).toMatchObject([{ comment }]);
    await academy.owner.delete(`/comments/${comment.id}`);
    expect(await listReports()).toEqual([]);
  });

  it("refuses a comment that is not the post's", async () => {
    const otherAcademy = await createAcademy(server);
    const comment = await postComment(otherAcademy.owner, await postAnnouncement(otherAcademy));
    const post = await postAnnouncement(academy);
    expect((await sendReport(ana, post, { commentId: comment.id })).status).toBe(404);
  });

  it('keeps the post when its report is dismissed', async () => {
    const { id } = await requireSuccess(sendReport(ana, await postCheckIn(bruno, academy)));
    await requireSuccess(academy.owner.delete(`/reports/${id}`));
    expect(await listReports()).toEqual([]);
    expect(await listPosts(ana, academy)).toHaveLength(1);
  });

  it('does not let an instructor dismiss a report of their own post', async () => {
    const instructor = await academy.addMember('Rafael Lima', 'instructor');
    const { id } = await requireSuccess(sendReport(ana, await postCheckIn(instructor, academy)));
    expect((await instructor.delete(`/reports/${id}`)).status).toBe(403);
  });
});

describe('blocks', () => {
  it("hides the blocked member's posts and check-ins", async () => {
    await postTechnique(bruno, academy);
    await postCheckIn(bruno, academy);
    await blockUser(ana, bruno);
    expect(await listPosts(ana, academy)).toEqual([]);
    expect(await listItems(ana, `/wall?academyId=${academy.id}`)).toEqual([]);
  });

  it("hides and does not count the blocked member's comments", async () => {
    const post = await postAnnouncement(academy);
    await postComment(bruno, post);
    await blockUser(ana, bruno);
    expect(await listItems(ana, `/comments?postId=${post.id}`)).toEqual([]);
    expect(await listPosts(ana, academy)).toMatchObject([{ commentCount: 0 }]);
  });

  it('keeps the announcements of blocked staff', async () => {
    await postAnnouncement(academy);
    await blockUser(ana, academy.owner);
    expect(await listPosts(ana, academy)).toHaveLength(1);
  });

  it("refuses the blocked member's comment on the blocker's post", async () => {
    const post = await postCheckIn(ana, academy);
    await blockUser(ana, bruno);
    expect((await bruno.post('/comments', buildCommentInput(post))).status).toBe(403);
  });

  it('ends a buddy connection', async () => {
    await connectBuddies(ana, bruno);
    await blockUser(ana, bruno);
    expect(await listItems(bruno, '/buddies')).toEqual([]);
  });

  it("silently declines the blocked member's buddy request", async () => {
    await blockUser(ana, bruno);
    expect((await requestBuddy(bruno, ana)).body.status).toBe('pending');
    expect(await listItems(ana, '/buddies')).toEqual([]);
  });

  it('shows the posts again after unblocking', async () => {
    await postTechnique(bruno, academy);
    await blockUser(ana, bruno);
    await requireSuccess(ana.delete(`/blocks/${bruno.id}`));
    expect(await listPosts(ana, academy)).toHaveLength(1);
  });

  it('refuses an unrelated user, whose name the list would reveal', async () => {
    const otherUser = await server.createUser();
    expect((await ana.post('/blocks', { userId: otherUser.id })).status).toBe(404);
  });
});
