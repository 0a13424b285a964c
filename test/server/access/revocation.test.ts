import { expect, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { requireSuccess } from '../../support/api-client';
import { holdDiaryLock } from '../../support/row-locks';
import { setUpServer } from '../../support/server-fixture';
import { buildPostInput } from '../../support/wall';

const server = await setUpServer();

function removeMember(academy, member) {
  return academy.owner.patch(`/memberships/${member.membershipId}`, { status: 'removed' });
}

test("a write that waits behind its sender's removal is refused", async () => {
  const academy = await createAcademy(server);
  const instructor = await academy.addMember('Igor', 'instructor');
  const lock = await holdDiaryLock(server, instructor);

  const removal = removeMember(academy, instructor);
  await lock.waitForBlockedWrites(1);
  const announcement = instructor.post('/posts', buildPostInput(academy));
  await lock.waitForBlockedWrites(2);
  await lock.releaseLock();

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
