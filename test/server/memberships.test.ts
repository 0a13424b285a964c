import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { addRosterEntry } from '../support/attendance';
import { buildCheckInInput, buildDisciplineInput, buildGradingInput, NOW } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { connectBuddies } from '../support/wall';

const server = await setUpServer();

function requestMembership(user, fields) {
  return user.post('/memberships', { id: crypto.randomUUID(), ...fields });
}

async function listMembers(user, academy) {
  return (await user.get(`/memberships?academyId=${academy.id}`)).body.items;
}

describe('joining', () => {
  test('a code typed in lower case with spaces and hyphens makes a pending request', async () => {
    const { id, inviteCode } = await createAcademy(server);
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase();
    const { status, body } = await requestMembership(await server.createUser(), {
      inviteCode: typedCode,
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({ academyId: id, status: 'pending', role: 'student' });
  });

  test.each([
    [{}, 422],
    [{ inviteCode: 'ABC' }, 422],
    [{ inviteCode: '00000000' }, 404],
    [{ academyId: '00000000-0000-4000-8000-000000000000' }, 404],
  ])('a request with %j is refused with %i', async (fields, expectedStatus) => {
    expect((await requestMembership(await server.createUser(), fields)).status).toBe(
      expectedStatus,
    );
  });

  test('parallel requests leave one membership', async () => {
    const academy = await createAcademy(server);
    const user = await server.createUser();
    await Promise.all([1, 2, 3].map(() => requestMembership(user, { academyId: academy.id })));
    expect((await user.get('/memberships')).body.items).toHaveLength(1);
  });

  test("an owner's own request changes nothing", async () => {
    const academy = await createAcademy(server);
    const { body } = await requestMembership(academy.owner, { academyId: academy.id });
    expect(body).toMatchObject({ role: 'owner', status: 'active' });
  });

  test('a former instructor returns as a pending student', async () => {
    const academy = await createAcademy(server);
    const instructor = await academy.addMember('Rafael Lima', 'instructor');
    await instructor.patch(`/memberships/${instructor.membershipId}`, { status: 'removed' });
    const { body } = await requestMembership(instructor, { academyId: academy.id });
    expect(body).toMatchObject({ role: 'student', status: 'pending' });
  });

  test('approval sets joinedAt', async () => {
    const academy = await createAcademy(server);
    const { membershipId } = await academy.addMember('Ana Costa', 'pending');
    server.clock.setTime('2026-03-20T12:00:00.000Z');
    const { body } = await academy.owner.patch(`/memberships/${membershipId}`, {
      status: 'active',
    });
    expect(body.joinedAt).toBe('2026-03-20T12:00:00.000Z');
  });

  test("approving many skips former members and other academies' requests", async () => {
    const [academy, otherAcademy] = [await createAcademy(server), await createAcademy(server)];
    const users = [
      await academy.addMember('Ana', 'pending'),
      await academy.addMember('Bruno', 'pending'),
      await academy.addMember('Carla', 'removed'),
      await otherAcademy.addMember('Davi', 'pending'),
    ];
    const ids = users.map((user) => user.membershipId);
    const { body } = await academy.owner.post('/memberships/approvals', {
      academyId: academy.id,
      ids,
    });
    const replies = await Promise.all(users.map((user) => user.get('/memberships')));
    expect(body).toEqual({ approvedCount: 2 });
    expect(replies.map((reply) => reply.body.items[0]?.status)).toEqual([
      'active',
      'active',
      undefined,
      'pending',
    ]);
  });
});

describe('listing', () => {
  test('the invite code and the request count reach only staff', async () => {
    const user = await server.createUser();
    for (const state of ['instructor', 'pending', 'student']) {
      const academy = await createAcademy(server, { name: state });
      await academy.addUser(user, state);
      await academy.addMember('Bruno Nunes', 'pending');
    }
    const { items } = (await user.get('/memberships')).body;
    expect(
      items.map(({ academy }) => [academy.name, academy.inviteCode, academy.pendingCount]),
    ).toEqual([
      ['instructor', expect.any(String), 1],
      ['pending', undefined, undefined],
      ['student', undefined, undefined],
    ]);
  });

  test('requests and roster entries are listed only to staff', async () => {
    const academy = await createAcademy(server);
    const student = await academy.addMember('Ana');
    await academy.addMember('Bruno', 'pending');
    await academy.addMember('Carla', 'removed');
    await addRosterEntry(academy, 'Davi');
    const listNames = async (user) =>
      (await listMembers(user, academy)).map((member) => member.displayName).sort();
    expect(await listNames(student)).toEqual(['Ana', 'Helena Prado']);
    expect(await listNames(academy.owner)).toEqual(['Ana', 'Bruno', 'Davi', 'Helena Prado']);
  });

  test("a member is listed with only a name, a photo and belts in the academy's disciplines", async () => {
    const academy = await createAcademy(server, { disciplines: ['Jiu-Jitsu', 'Kung Fu'] });
    const student = await academy.addMember('Ana Costa');
    for (const discipline of ['kung-fu', 'Judô', 'Jiu-Jitsu']) {
      await student.post('/disciplines', buildDisciplineInput({ discipline }));
    }
    expect(await listMembers(academy.owner, academy)).toContainEqual({
      id: student.membershipId,
      academyId: academy.id,
      userId: student.id,
      role: 'student',
      status: 'active',
      joinedAt: NOW,
      isRoster: false,
      displayName: 'Ana Costa',
      avatarHash: null,
      belts: [
        { discipline: 'Jiu-Jitsu', belt: 'Branca', degree: 0 },
        { discipline: 'kung-fu', belt: 'Branca', degree: 0 },
      ],
    });
  });

  test.each([
    ['student', 'student', 200],
    ['instructor', 'pending', 200],
    ['student', 'pending', 403],
    ['pending', 'student', 403],
    ['removed', 'student', 403],
    ['owner', 'removed', 403],
  ])("a %s viewer of a %s member's photo gets %i", async (viewerState, state, expectedStatus) => {
    const academy = await createAcademy(server);
    const viewer = await academy.addMember('Ana', viewerState);
    const subject = await academy.addMember('Bruno', state);
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } });
    const avatarUrl = `data:image/png;base64,${(await image.png().toBuffer()).toString('base64')}`;
    await subject.patch('/profile', { avatarUrl });
    const { status, body } = await viewer.get(`/avatars/${subject.id}`);
    expect(status).toBe(expectedStatus);
    expect(Boolean(body.avatarUrl)).toBe(expectedStatus === 200);
  });
});

test("leaving withdraws the member's posts from that academy only", async () => {
  const [academy, otherAcademy] = [await createAcademy(server), await createAcademy(server)];
  const student = await academy.addMember();
  await otherAcademy.addUser(student);
  for (const { id } of [academy, academy, otherAcademy]) {
    await student.post('/checkins', buildCheckInInput({ academyId: id, visibility: 'academy' }));
  }
  const { cursor } = (await student.get('/sync')).body;

  await student.patch(`/memberships/${student.membershipId}`, { status: 'removed' });

  const withdrawn = { academyId: academy.id, visibility: 'private' };
  const { rows } = (await student.get(`/sync?cursor=${cursor}`)).body;
  expect(rows.checkins).toMatchObject([withdrawn, withdrawn]);
  const posts = server.db
    .selectFrom('posts')
    .select('academyId')
    .where('authorId', '=', student.id);
  expect(await posts.execute()).toEqual([{ academyId: otherAcademy.id }]);
});

test("leaving takes the member's grading off the wall", async () => {
  const academy = await createAcademy(server);
  const student = await academy.addMember();
  const countPosts = async () =>
    (await academy.owner.get(`/posts?academyId=${academy.id}`)).body.items.length;
  await academy.owner.post(
    '/gradings',
    buildGradingInput({ userId: student.id, academyId: academy.id, postToWall: true }),
  );
  expect(await countPosts()).toBe(1);
  await student.patch(`/memberships/${student.membershipId}`, { status: 'removed' });
  expect(await countPosts()).toBe(0);
});

test("a buddy's photo stays visible after they leave", async () => {
  const academy = await createAcademy(server);
  const student = await academy.addMember();
  await connectBuddies(student, academy.owner);
  await student.patch(`/memberships/${student.membershipId}`, { status: 'removed' });
  expect((await academy.owner.get(`/avatars/${student.id}`)).status).toBe(200);
});
