import { buildTechniqueInput, NOW, TODAY } from './inputs';

export const ACADEMY_ID = '6f1d3c52-8a41-4a0e-9d27-5b7c1e0f4a93';

let lastSequence = 0;

export function buildPerson(displayName = 'Helena Prado', userId = crypto.randomUUID()) {
  return { userId, displayName, avatarHash: null };
}

export function buildPage(items, next = null) {
  return { items, next };
}

/** An announcement, newer than every post built before it. */
export function buildPost({ author = buildPerson(), ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    academyId: ACADEMY_ID,
    authorId: author.userId,
    author,
    kind: 'announcement',
    text: 'Sábado não haverá aula.',
    pinned: false,
    createdAt: NOW,
    localDate: TODAY,
    sequence: ++lastSequence,
    commentCount: 0,
    ...overrides,
  };
}

export function buildTechniquePost() {
  const technique = {
    ...buildTechniqueInput(),
    position: null,
    tags: [],
    description: null,
    media: [],
  };
  return buildPost({ kind: 'technique', text: null, refId: technique.id, technique });
}

export function buildPostChange(post, action = 'created') {
  const change = { type: 'post', action, id: post.id, kind: post.kind };
  return action === 'deleted' ? change : { ...change, post };
}
