import { checkInRoutes } from '@diario/core/api/check-ins';
import { gradingRoutes } from '@diario/core/api/gradings';
import { lessonRoutes } from '@diario/core/api/lessons';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { isPublishedAs, listPendingPosts } from '@diario/core/rules/pending-posts';
import { describe, expect, it } from 'vitest';
import { ACADEMY_ID } from '../support/wall-replies';

const SHARED = { id: 'source', visibility: 'academy', academyId: ACADEMY_ID };
const SESSION = { id: 'session', academyId: ACADEMY_ID, startTime: '19:30' };

/** `checkins` and `techniques` are the rows with `writes` applied. */
function listPosts(writes, { checkins = [], techniques = [] } = {}) {
  const indexRows = (rows) => new Map(rows.map((row) => [row.id, row]));
  const tables = { checkins: indexRows(checkins), techniques: indexRows(techniques) };
  const queue = writes.map(([route, input]) => ({ routeId: route.id, input }));
  return listPendingPosts(ACADEMY_ID, queue, tables, [SESSION]);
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

describe('a queued lesson', () => {
  const localDate = '2026-03-12';
  const techniques = [{ id: SHARED.id, visibility: 'private' }];
  const write = [
    lessonRoutes.create,
    { id: 'lesson', sessionId: SESSION.id, techniqueId: SHARED.id, localDate },
  ];

  it('is listed with its class', () => {
    expect(listPosts([write], { techniques })).toMatchObject([
      { id: SHARED.id, lesson: { localDate, startTime: '19:30' } },
    ]);
  });

  it('is listed as a plain technique once it is removed from the class', () => {
    const writes = [write, [lessonRoutes.remove, { id: 'lesson' }]];
    expect(listPosts(writes, { techniques })).toMatchObject([{ id: SHARED.id, lesson: null }]);
  });

  it('is omitted once its technique is made private', () => {
    expect(listPosts([write, [techniqueRoutes.update, techniques[0]]], { techniques })).toEqual([]);
  });

  it.each([
    ['2026-03-05', false],
    [localDate, true],
  ])('is published as a post with a lesson of %s: %s', (postedDate, expected) => {
    const [pending] = listPosts([write], { techniques });
    const post = { refId: SHARED.id, lesson: { localDate: postedDate } };
    expect(isPublishedAs(pending, post)).toBe(expected);
  });
});

describe('queued gradings', () => {
  const items = [{ id: 'first' }, { id: 'second' }];
  const batch = [gradingRoutes.createBatch, { academyId: ACADEMY_ID, postToWall: true, items }];

  it.each([
    [true, 1],
    [false, 0],
  ])('with postToWall %s make %i posts', (postToWall, expectedCount) => {
    const input = { id: 'first', academyId: ACADEMY_ID, postToWall };
    expect(listPosts([[gradingRoutes.create, input]])).toHaveLength(expectedCount);
  });

  it('make one post for a batch, with its later corrections', () => {
    const writes = [
      batch,
      [gradingRoutes.remove, { id: 'first' }],
      [gradingRoutes.update, { id: 'second', belt: 'Roxa' }],
    ];
    expect(listPosts(writes)).toMatchObject([{ gradings: [{ id: 'second', belt: 'Roxa' }] }]);
  });

  it('are published as a post that has any of them', () => {
    const [pending] = listPosts([batch]);
    expect(isPublishedAs(pending, { gradings: [{ id: 'second' }] })).toBe(true);
  });
});
