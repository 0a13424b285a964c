import { checkInRoutes } from '@diario/core/api/check-ins';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { listPendingPosts } from '@diario/core/rules/pending-posts';
import { expect, it } from 'vitest';
import { ACADEMY_ID } from '../support/wall-replies';

const SHARED = { id: 'source', visibility: 'academy', academyId: ACADEMY_ID };

/** `checkins` and `techniques` are the rows with `writes` applied. */
function listPosts(writes, { checkins = [], techniques = [] }) {
  const indexRows = (rows) => new Map(rows.map((row) => [row.id, row]));
  const tables = { checkins: indexRows(checkins), techniques: indexRows(techniques) };
  const queue = writes.map(([route, input]) => ({ routeId: route.id, input }));
  return listPendingPosts(ACADEMY_ID, queue, tables);
}

it('lists a check-in that is queued for the wall', () => {
  const posts = listPosts([[checkInRoutes.create, SHARED]], { checkins: [SHARED] });
  expect(posts).toEqual([{ ...SHARED, kind: 'checkin' }]);
});

it('lists a technique once when it was created and then shared', () => {
  const writes = [
    [techniqueRoutes.create, { id: SHARED.id, visibility: 'private' }],
    [techniqueRoutes.update, SHARED],
  ];
  expect(listPosts(writes, { techniques: [SHARED] })).toEqual([{ ...SHARED, kind: 'technique' }]);
});

it.each([
  ['made private again', [{ ...SHARED, visibility: 'private' }]],
  ['moved to another academy', [{ ...SHARED, academyId: 'other' }]],
  ['deleted', []],
])('omits a shared technique that was then %s', (_name, techniques) => {
  expect(listPosts([[techniqueRoutes.update, SHARED]], { techniques })).toEqual([]);
});

it('omits a technique on the wall whose name was edited', () => {
  const writes = [[techniqueRoutes.update, { id: SHARED.id, name: 'Kimura' }]];
  expect(listPosts(writes, { techniques: [SHARED] })).toEqual([]);
});
