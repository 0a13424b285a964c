import { commentRoutes } from '@diario/core/api/comments';
import { postRoutes } from '@diario/core/api/posts';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { updateComments, updateEntries, updatePost } from '@diario/core/rules/wall-updates';
import { describe, expect, it } from 'vitest';
import { NOW, TODAY } from '../support/inputs';
import {
  buildPage,
  buildPerson,
  buildPost,
  buildPostChange,
  buildTechniquePost,
} from '../support/wall-replies';

const viewer = buildPerson('Ana Costa');

function buildUpdates({ changes = [], writes = [] }) {
  const queued = writes.map(([route, input]) => ({ routeId: route.id, input, savedAt: NOW }));
  return { viewer, changes, writes: queued };
}

describe('updateEntries', () => {
  const applyChanges = (page, changes) =>
    updateEntries(page, buildUpdates({ changes }), () => true);

  it("puts a new post above its day's check-ins", () => {
    const day = { id: TODAY, kind: 'day', localDate: TODAY, sequence: 0 };
    const post = buildPost();
    expect(applyChanges(buildPage([day]), [buildPostChange(post)])).toEqual([post, day]);
  });

  it('does not repeat a post that the page already has', () => {
    const post = buildPost();
    expect(applyChanges(buildPage([post]), [buildPostChange(post)])).toEqual([post]);
  });

  it('drops a post that was created and then deleted', () => {
    const post = buildPost();
    const changes = [buildPostChange(post), buildPostChange(post, 'deleted')];
    expect(applyChanges(buildPage([]), changes)).toEqual([]);
  });

  it('leaves an updated post of an unloaded page out', () => {
    const [older, newer] = [buildPost(), buildPost()];
    const changes = [buildPostChange(older, 'updated')];
    expect(applyChanges(buildPage([newer], 'cursor'), changes)).toEqual([newer]);
  });
});

describe('updatePost', () => {
  const removeMention = (post) =>
    updatePost(post, buildUpdates({ writes: [[postRoutes.removeMention, { id: post.id }]] }));

  it('takes only the viewer off a batch of gradings', () => {
    const otherGrading = { person: buildPerson('Bruno Nunes') };
    const post = buildPost({ gradings: [{ person: viewer }, otherGrading] });
    expect(removeMention(post).gradings).toEqual([otherGrading]);
  });

  it.each([
    ['deleted', techniqueRoutes.remove, {}],
    ['made private', techniqueRoutes.update, { visibility: 'private' }],
  ])('drops a post whose technique was %s offline', (_name, route, changes) => {
    const post = buildTechniquePost();
    const writes = [[route, { ...changes, id: post.refId }]];
    expect(updatePost(post, buildUpdates({ writes }))).toBeUndefined();
  });

  it('keeps a post whose technique was renamed offline', () => {
    const post = buildTechniquePost();
    const writes = [[techniqueRoutes.update, { id: post.refId, name: 'Kimura' }]];
    expect(updatePost(post, buildUpdates({ writes }))).toEqual(post);
  });

  it('drops praise that the viewer took off the wall', () => {
    expect(removeMention(buildPost({ kind: 'praise', target: viewer }))).toBeUndefined();
  });
});

describe('updateComments', () => {
  const input = { id: 'comment', postId: 'post', text: 'Oss' };
  const writes = [[commentRoutes.create, input]];

  it('shows a queued comment once when it also arrives live', () => {
    const changes = [{ type: 'comment', action: 'created', id: input.id, comment: input }];
    expect(updateComments('post', [], buildUpdates({ changes, writes }))).toHaveLength(1);
  });

  it("omits another post's queued comment", () => {
    expect(updateComments('other', [], buildUpdates({ writes }))).toEqual([]);
  });
});
