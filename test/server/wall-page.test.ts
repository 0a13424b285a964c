import { addDays } from '@diario/core/rules/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { TODAY } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import {
  connectBuddies,
  listAllItems,
  postAnnouncement,
  postCheckIn,
  postPraise,
  postTechnique,
} from '../support/wall';

const server = await setUpServer();
let academy, ana, bruno;

beforeEach(async () => {
  academy = await createAcademy(server);
  ana = await academy.addMember('Ana Costa');
  bruno = await academy.addMember('Bruno Nunes');
});

function listEntries(filter = 'all') {
  return listAllItems(ana, `/wall?academyId=${academy.id}&filter=${filter}`);
}

async function listPinnedIds() {
  const { pinned } = await requireSuccess(ana.get(`/wall?academyId=${academy.id}`));
  return pinned.map((post) => post.id);
}

describe("a day's check-ins", () => {
  it("form one entry below that day's written posts", async () => {
    const announcement = await postAnnouncement(academy);
    await postCheckIn(ana, academy);
    await postCheckIn(bruno, academy);
    expect(await listEntries()).toMatchObject([
      { id: announcement.id },
      { kind: 'day', localDate: TODAY, personCount: 2 },
    ]);
  });

  it('count a person who trained twice once', async () => {
    await postCheckIn(ana, academy);
    await postCheckIn(ana, academy);
    expect(await listEntries()).toMatchObject([{ personCount: 1, people: [{ userId: ana.id }] }]);
  });

  it('are all counted and listed when they exceed a page', async () => {
    for (let index = 0; index < 23; index++) await postCheckIn(await academy.addMember(), academy);
    const path = `/wall/checkins?academyId=${academy.id}&localDate=${TODAY}`;
    expect(await listEntries()).toMatchObject([{ personCount: 23, people: { length: 3 } }]);
    expect(await listAllItems(ana, path)).toHaveLength(23);
  });

  it('follow a check-in that moves to another date', async () => {
    const { refId } = await postCheckIn(ana, academy, { localDate: '2026-03-11' });
    await requireSuccess(ana.patch(`/checkins/${refId}`, { localDate: TODAY }));
    expect(await listEntries()).toMatchObject([{ localDate: TODAY }]);
  });
});

describe('paging', () => {
  // With 1 extra post a page ends between a post and its day; with 0 it ends on a day.
  it.each([
    ['all', 0],
    ['all', 1],
    ['buddies', 1],
  ])(
    'lists each entry once under the filter %s, with %i extra posts',
    async (filter, extraCount) => {
      await connectBuddies(ana, bruno);
      const expectedIds = [];
      for (let age = 22; age >= 0; age--) {
        const localDate = addDays(TODAY, -age);
        server.clock.setTime(`${localDate}T15:00:00.000Z`);
        await postCheckIn(bruno, academy, { localDate });
        expectedIds.unshift((await postTechnique(bruno, academy)).id, localDate);
      }
      if (extraCount) expectedIds.unshift((await postTechnique(bruno, academy)).id);
      expect((await listEntries(filter)).map((entry) => entry.id)).toEqual(expectedIds);
    },
  );

  it.each(['x', '2026-02-30_1', '2026-03-12_'])('refuses the cursor %s', async (after) => {
    expect((await ana.get(`/wall?academyId=${academy.id}&after=${after}`)).status).toBe(422);
  });
});

describe('filters', () => {
  it('lists only techniques', async () => {
    const { id } = await postTechnique(bruno, academy);
    await postCheckIn(bruno, academy);
    await postAnnouncement(academy);
    expect(await listEntries('techniques')).toMatchObject([{ id }]);
  });

  it('lists only posts by or about buddies', async () => {
    await connectBuddies(ana, bruno);
    const praise = await postPraise(academy, bruno);
    await postAnnouncement(academy);
    await postCheckIn(bruno, academy);
    await postCheckIn(academy.owner, academy);
    expect(await listEntries('buddies')).toMatchObject([{ id: praise.id }, { personCount: 1 }]);
  });
});

describe('pinning', () => {
  it('unpins the oldest of four announcements', async () => {
    const ids = [];
    for (let index = 0; index < 4; index++) {
      ids.unshift((await postAnnouncement(academy, { pinned: true })).id);
    }
    expect(await listPinnedIds()).toEqual(ids.slice(0, 3));
  });

  it('lets staff unpin', async () => {
    const { id } = await postAnnouncement(academy, { pinned: true });
    await requireSuccess(academy.owner.patch(`/posts/${id}`, { pinned: false }));
    expect(await listPinnedIds()).toEqual([]);
  });

  it('refuses a post that is not an announcement', async () => {
    const { id } = await postPraise(academy, ana);
    expect((await academy.owner.patch(`/posts/${id}`, { pinned: true })).status).toBe(422);
  });
});
