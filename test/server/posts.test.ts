import { beforeEach, describe, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildCheckInInput, buildDisciplineInput, NOW, TODAY } from '../support/inputs';
import { holdDiaryLock } from '../support/row-locks';
import { setUpServer } from '../support/server-fixture';
import {
  buildPostInput,
  listAllItems,
  listItems,
  listPosts,
  postAnnouncement,
  postCheckIn,
  postPraise,
  postTechnique,
} from '../support/wall';

const server = await setUpServer();
let academy, student;

beforeEach(async () => {
  academy = await createAcademy(server);
  student = await academy.addMember('Ana Costa');
});

async function pullTable(user, table) {
  return (await pullRows(user))[table];
}

describe('GET /posts', () => {
  it('has no post for a private check-in', async () => {
    await requireSuccess(student.post('/checkins', buildCheckInInput({ academyId: academy.id })));
    expect(await listPosts(academy.owner, academy)).toEqual([]);
  });

  it("shows only a check-in's discipline, duration and note", async () => {
    const techniqueIds = [crypto.randomUUID()];
    const post = await postCheckIn(student, academy, { note: 'Treino duro', techniqueIds });
    expect(post.checkIn).toEqual({ discipline: 'Jiu-Jitsu', durationMin: 60, note: 'Treino duro' });
    expect(post).toMatchObject({ kind: 'checkin', createdAt: NOW, localDate: TODAY });
    expect(post.author).toEqual({ userId: student.id, displayName: 'Ana Costa', avatarHash: null });
  });

  it('shows a technique without its notes', async () => {
    const { refId } = await postTechnique(student, academy);
    const note = { id: crypto.randomUUID(), techniqueId: refId, kind: 'general', text: 'SEGREDO' };
    await requireSuccess(student.post('/notes', note));
    const [post] = await listPosts(academy.owner, academy);
    expect(post.technique).toMatchObject({ name: 'Kimura da guarda', media: [] });
    expect(JSON.stringify(post)).not.toContain('SEGREDO');
  });

  it.each([
    ['Jiu-Jitsu', { belt: 'Branca', degree: 0 }],
    ['Judô', null],
  ])("shows the author's belt in %s only if the academy teaches it", async (discipline, rank) => {
    await requireSuccess(student.post('/disciplines', buildDisciplineInput({ discipline })));
    expect((await postTechnique(student, academy, { discipline })).authorRank).toEqual(rank);
  });

  it('names an author who has no profile', async () => {
    const post = await postCheckIn(await academy.addMember(null), academy);
    expect(post.author.displayName).toBe('Sem nome');
  });

  it('lists each post once across pages, newest first', async () => {
    const expectedIds = [];
    for (let index = 0; index < 41; index++) {
      expectedIds.unshift((await postAnnouncement(academy)).id);
    }
    const posts = await listAllItems(student, `/posts?academyId=${academy.id}`);
    expect(posts.map((post) => post.id)).toEqual(expectedIds);
  });

  it.each(['pending', 'removed'])('refuses a %s member', async (state) => {
    const member = await academy.addMember('Bruno Nunes', state);
    expect((await member.get(`/posts?academyId=${academy.id}`)).status).toBe(403);
  });
});

describe('POST /posts', () => {
  it('dates a post that waited for a lock at its insertion', async () => {
    const lock = await holdDiaryLock(server, academy.owner);
    const pendingPost = postAnnouncement(academy);
    await lock.waitForBlockedWrites(1);
    server.clock.advanceTime(1_000);
    await lock.releaseLock();
    expect((await pendingPost).createdAt).toBe(server.clock.now().toISOString());
  });

  it('refuses a student', async () => {
    expect((await student.post('/posts', buildPostInput(academy))).status).toBe(403);
  });

  it("dates a post in the academy's time zone", async () => {
    server.clock.setTime('2026-03-13T01:30:00.000Z');
    expect((await postAnnouncement(academy)).localDate).toBe('2026-03-12');
  });

  it('keeps one post for a repeated id', async () => {
    const { id } = await postAnnouncement(academy);
    await postAnnouncement(academy, { id });
    expect(await listPosts(student, academy)).toHaveLength(1);
  });

  it("answers 409 to the id of someone else's post", async () => {
    const { id } = await postCheckIn(student, academy);
    expect((await academy.owner.post('/posts', buildPostInput(academy, { id }))).status).toBe(409);
  });

  it.each([
    ['nobody', async () => undefined],
    ['a non-member', async () => (await server.createUser()).id],
  ])('refuses praise for %s', async (_name, getTargetUserId) => {
    const input = buildPostInput(academy, {
      kind: 'praise',
      targetUserId: await getTargetUserId(),
    });
    const { status, body } = await academy.owner.post('/posts', input);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['targetUserId']]);
  });
});

describe('DELETE /posts/:id', () => {
  it("makes a check-in private in its owner's diary, and keeps it linked", async () => {
    const post = await postCheckIn(student, academy);
    await requireSuccess(academy.owner.delete(`/posts/${post.id}`));
    expect(await pullTable(student, 'checkins')).toMatchObject([
      { visibility: 'private', academyId: academy.id },
    ]);
  });

  it('makes a technique private', async () => {
    const post = await postTechnique(student, academy);
    await requireSuccess(student.delete(`/posts/${post.id}`));
    expect(await pullTable(student, 'techniques')).toMatchObject([
      { visibility: 'private', academyId: null },
    ]);
  });

  it('succeeds twice', async () => {
    const post = await postCheckIn(student, academy);
    await requireSuccess(student.delete(`/posts/${post.id}`));
    expect((await student.delete(`/posts/${post.id}`)).status).toBe(200);
  });

  it('refuses a student who is not the author', async () => {
    const post = await postAnnouncement(academy);
    expect((await student.delete(`/posts/${post.id}`)).status).toBe(403);
  });

  it.each(['', '/mention'])(
    'lets a student remove praise of them at /posts/:id%s',
    async (suffix) => {
      const post = await postPraise(academy, student);
      await requireSuccess(student.delete(`/posts/${post.id}${suffix}`));
      expect(await listPosts(student, academy)).toEqual([]);
    },
  );

  it('keeps praise when someone whom it does not name removes their mention', async () => {
    const post = await postPraise(academy, await academy.addMember('Bruno Nunes'));
    await student.delete(`/posts/${post.id}/mention`);
    expect(await listPosts(student, academy)).toHaveLength(1);
  });
});

describe('unread announcements', () => {
  const listUnread = (user) => listItems(user, '/announcements/unread');

  it('lists an announcement until the member reads it', async () => {
    const { id } = await postAnnouncement(academy);
    expect(await listUnread(student)).toMatchObject([{ id }]);
    await requireSuccess(student.delete(`/announcements/unread/${id}`));
    expect(await listUnread(student)).toEqual([]);
  });

  it("omits the caller's own announcement", async () => {
    await postAnnouncement(academy);
    expect(await listUnread(academy.owner)).toEqual([]);
  });

  it('omits an announcement of two months ago', async () => {
    await postAnnouncement(academy);
    server.clock.setTime('2026-05-12T12:00:00.000Z');
    expect(await listUnread(student)).toEqual([]);
  });
});
