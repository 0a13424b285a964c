import { requireSuccess } from './api-client';
import { buildCheckInInput, buildPastCheckInInput, buildTechniqueInput } from './inputs';

export function buildPostInput(academy, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    academyId: academy.id,
    kind: 'announcement',
    text: 'Sábado não haverá aula.',
    ...overrides,
  };
}

export function buildCommentInput(post, text = 'Boa aula!') {
  return { id: crypto.randomUUID(), postId: post.id, text };
}

export async function listItems(user, path) {
  return (await requireSuccess(user.get(path))).items;
}

/** Follows `next` to the last page, and resolves with the items of every page. */
export async function listAllItems(user, path) {
  const items = [];
  let next = null;
  do {
    const page = await requireSuccess(user.get(next ? `${path}&after=${next}` : path));
    items.push(...page.items);
    next = page.next;
  } while (next);
  return items;
}

export function listPosts(user, academy) {
  return listItems(user, `/posts?academyId=${academy.id}`);
}

export function postAnnouncement(academy, overrides = {}) {
  return requireSuccess(academy.owner.post('/posts', buildPostInput(academy, overrides)));
}

export function postPraise(academy, student, text = 'Evoluiu muito na guarda.') {
  return postAnnouncement(academy, { kind: 'praise', targetUserId: student.id, text });
}

export function postComment(user, post, text?) {
  return requireSuccess(user.post('/comments', buildCommentInput(post, text)));
}

async function postSource(user, academy, path, input) {
  await requireSuccess(user.post(path, { ...input, visibility: 'academy', academyId: academy.id }));
  return (await listPosts(user, academy)).find((post) => post.refId === input.id);
}

/** Resolves with the post, whose `refId` is the check-in. */
export function postCheckIn(user, academy, fields = {}) {
  const input = fields.localDate
    ? buildPastCheckInInput(fields.localDate, fields)
    : buildCheckInInput(fields);
  return postSource(user, academy, '/checkins', input);
}

/** Resolves with the post, whose `refId` is the technique. */
export function postTechnique(user, academy, fields = {}) {
  return postSource(user, academy, '/techniques', buildTechniqueInput(fields));
}

export function requestBuddy(requester, addressee) {
  return requester.post('/buddies', { id: crypto.randomUUID(), addresseeId: addressee.id });
}

export async function connectBuddies(requester, addressee) {
  const { id } = await requireSuccess(requestBuddy(requester, addressee));
  return requireSuccess(addressee.patch(`/buddies/${id}`, { status: 'accepted' }));
}

export function blockUser(user, blockedUser) {
  return requireSuccess(user.post('/blocks', { userId: blockedUser.id }));
}
