import { findMembership } from '@diario/server/features/memberships/queries';
import { describe, expect, test } from 'vitest';
import { createAcademy } from '../support/academies';
import { addRosterEntry } from '../support/attendance';
import { setUpServer } from '../support/server-fixture';

const RACE_REPEAT_COUNT = 5;

const server = await setUpServer();

function updateMembership(caller, member, changes) {
  return caller.patch(`/memberships/${member.membershipId}`, changes);
}

function listOwners(academy) {
  return server.db
    .selectFrom('memberships')
    .innerJoin('academies', 'academies.id', 'memberships.academyId')
    .select(['userId', 'ownerId'])
    .where((where) => where.and({ academyId: academy.id, role: 'owner', status: 'active' }))
    .execute();
}

test.each([
  ['instructor', 'pending', { status: 'active' }, 200],
  ['instructor', 'pending', { status: 'removed' }, 200],
  ['instructor', 'student', { status: 'removed' }, 200],
  ['instructor', 'student', { role: 'instructor' }, 403],
  ['instructor', 'instructor', { status: 'removed' }, 403],
  ['instructor', 'owner', { role: 'student' }, 403],
  ['student', 'pending', { status: 'active' }, 403],
  ['student', 'student', { status: 'removed' }, 403],
  ['removed', 'student', {}, 403],
  ['owner', 'student', { role: 'owner' }, 200],
  ['owner', 'instructor', { status: 'removed' }, 200],
  ['owner', 'pending', { role: 'owner' }, 422],
  ['owner', 'student', { status: 'pending' }, 422],
  ['owner', 'removed', { status: 'active' }, 409],
])(
  'caller %s, target %s, changes %j: status %i',
  async (callerState, state, changes, expectedStatus) => {
    const academy = await createAcademy(server);
    const caller = await academy.addMember('Ana', callerState);
    const member = await academy.addMember('Bruno', state);
    expect((await updateMembership(caller, member, changes)).status).toBe(expectedStatus);
  },
);

test.each([
  ['pending', { status: 'removed' }, 200],
  ['pending', { status: 'active' }, 403],
  ['student', { role: 'instructor' }, 403],
  ['instructor', { role: 'owner' }, 403],
  ['owner', { role: 'student' }, 200],
])('own %s membership, changes %j: status %i', async (state, changes, expectedStatus) => {
  const academy = await createAcademy(server);
  const member = await academy.addMember('Ana', state);
  expect((await updateMembership(member, member, changes)).status).toBe(expectedStatus);
});

test('a role in one academy grants nothing in another', async () => {
  const [academy, otherAcademy] = [await createAcademy(server), await createAcademy(server)];
  const student = await academy.addUser(otherAcademy.owner);
  const applicant = await academy.addMember('Ana', 'pending');
  expect((await updateMembership(student, applicant, { status: 'active' })).status).toBe(403);
});

test('a roster entry cannot hold a role', async () => {
  const academy = await createAcademy(server);
  const { id } = await addRosterEntry(academy, 'Davi Rocha');
  const { body } = await academy.owner.patch(`/memberships/${id}`, { role: 'owner' });
  expect(body.code).toBe('roster_role');
});

describe.each([{ role: 'student' }, { status: 'removed' }])('owners given %j', (changes) => {
  test('the sole owner is refused', async () => {
    const { owner } = await createAcademy(server);
    const { status, body } = await updateMembership(owner, owner, changes);
    expect([status, body.code]).toEqual([409, 'sole_owner']);
  });

  test.each([
    ['each other', [1, 0], 403],
    ['themselves', [0, 1], 409],
  ])(
    'one remains when two change %s at once',
    { repeats: RACE_REPEAT_COUNT },
    async (_, targetIndexes, refusalStatus) => {
      const academy = await createAcademy(server);
      const owners = [academy.owner, await academy.addMember('Rafael Lima', 'owner')];
      const replies = await Promise.all(
        owners.map((owner, index) =>
          updateMembership(owner, owners[targetIndexes[index]], changes),
        ),
      );
      expect(replies.map((reply) => reply.status).sort()).toEqual([200, refusalStatus]);
      const remaining = await listOwners(academy);
      expect(remaining).toHaveLength(1);
      expect(remaining[0].ownerId).toBe(remaining[0].userId);
    },
  );
});

test.each([
  ['a pending request', 'pending', 200, 'removed'],
  ['a request that other staff have approved', 'student', 409, 'active'],
  ['a request twice', 'removed', 200, 'removed'],
])('declining %s', async (_name, state, expectedCode, expectedStatus) => {
  const academy = await createAcademy(server);
  const member = await academy.addMember('Ana Costa', state);

  const decline = { status: 'removed', expectedStatus: 'pending' };
  const response = await updateMembership(academy.owner, member, decline);

  expect(response.status).toBe(expectedCode);
  expect(await findMembership(server.db, { id: member.membershipId })).toMatchObject({
    status: expectedStatus,
  });
});
