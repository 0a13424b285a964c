import { expect, onTestFinished, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { requireSuccess } from '../../support/api-client';
import { setUpServer } from '../../support/server-fixture';
import { buildPostInput } from '../../support/wall';

const server = await setUpServer();

async function countLockWaiters() {
  const { rowCount } = await server.services.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

function removeMember(academy, member) {
  return academy.owner.patch(`/memberships/${member.membershipId}`, { status: 'removed' });
}

test("a write that waits behind its sender's removal is refused", async () => {
  const academy = await createAcademy(server);
  const instructor = await academy.addMember('Igor', 'instructor');
  const client = await server.services.pool.connect();
  onTestFinished(() => client.release());
  await client.query('begin');
  await client.query('select from diaries where "userId" = $1 for update', [instructor.id]);

  const removal = removeMember(academy, instructor);
  await expect.poll(countLockWaiters).toBe(1);
  const announcement = instructor.post('/posts', buildPostInput(academy));
  await expect.poll(countLockWaiters).toBe(2);
  await client.query('commit');

  expect([(await removal).status, (await announcement).status]).toEqual([200, 403]);
});

test('repeating the id of a post does not read it from a wall that its author has left', async () => {
  const academy = await createAcademy(server);
  const instructor = await academy.addMember('Igor', 'instructor');
  const { id } = await requireSuccess(instructor.post('/posts', buildPostInput(academy)));
  await requireSuccess(removeMember(academy, instructor));
  const ownAcademy = await createAcademy(server, { owner: instructor });

  const { status } = await instructor.post('/posts', buildPostInput(ownAcademy, { id }));

  expect(status).toBe(409);
});
