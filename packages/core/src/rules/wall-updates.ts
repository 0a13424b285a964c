import { checkInRoutes } from '../api/check-ins';
import { commentRoutes, type Comment } from '../api/comments';
import { postRoutes, type Post, type WallEntry } from '../api/posts';
import type { Person } from '../api/profile';
import type { Page } from '../api/route';
import { techniqueRoutes } from '../api/techniques';
import type { WallChange } from '../api/wall-socket';
import { getTargetId, isWriteTo, type QueuedWrite } from '../sync/queued-write';

/** What a cached reply may lack. Applying an update that the reply already has changes nothing. */
export interface WallUpdates {
  viewer: Person;
  changes: readonly WallChange[];
  writes: readonly QueuedWrite[];
}

/** Whether `write` deletes the post's check-in or technique, or makes it private. */
function removesSource(write: QueuedWrite, { refId }: Post): boolean {
  const { routeId, input } = write;
  if (!refId || getTargetId(write) !== refId) return false;
  if (routeId === checkInRoutes.remove.id || routeId === techniqueRoutes.remove.id) return true;
  return 'visibility' in input && input.visibility === 'private';
}

/** Undefined once the post is deleted. */
export function updatePost(stored: Post, { viewer, changes, writes }: WallUpdates) {
  let post = stored;
  for (const change of changes) {
    if (change.type === 'comment' && change.postId === post.id) {
      post = { ...post, commentCount: change.commentCount };
    } else if (change.type === 'post' && change.id === post.id) {
      if (change.action === 'deleted') return undefined;
      post = change.post;
    }
  }
  for (const write of writes) {
    if (removesSource(write, post)) return undefined;
    if (isWriteTo(postRoutes.remove, write) && write.input.id === post.id) return undefined;
    if (isWriteTo(postRoutes.update, write) && write.input.id === post.id) {
      post = { ...post, pinned: write.input.pinned };
    }
    if (isWriteTo(postRoutes.removeMention, write) && write.input.id === post.id) {
      const gradings = post.gradings?.filter(({ person }) => person.userId !== viewer.userId);
      if (!gradings?.length) return undefined;
      post = { ...post, gradings };
    }
  }
  return post;
}

function compareEntries(first: WallEntry, second: WallEntry): number {
  return second.localDate.localeCompare(first.localDate) || second.sequence - first.sequence;
}

/** `isListed` tells whether a post that the page lacks belongs to this list. */
export function updateEntries(
  page: Page<WallEntry> & { pinned?: Post[] },
  updates: WallUpdates,
  isListed: (post: Post) => boolean,
): WallEntry[] {
  // A post below the last loaded entry is left for its own page, or the list would have a gap.
  const boundary = page.next ? page.items.at(-1) : undefined;
  const livePosts = updates.changes
    .flatMap((change) => ('post' in change ? change.post : []))
    .filter(isListed)
    .filter((post) => post.pinned || !boundary || compareEntries(post, boundary) <= 0);
  const entries = [...page.items, ...(page.pinned ?? []), ...livePosts];
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()]
    .flatMap((entry): WallEntry | [] =>
      entry.kind === 'day' ? entry : (updatePost(entry, updates) ?? []),
    )
    .sort(compareEntries);
}

export function updateComments(
  postId: string,
  stored: readonly Comment[],
  { viewer, changes, writes }: WallUpdates,
): Comment[] {
  const comments = new Map(stored.map((comment) => [comment.id, comment]));
  for (const write of writes) {
    if (!isWriteTo(commentRoutes.create, write) || comments.has(write.input.id)) continue;
    const authorship = { authorId: viewer.userId, author: viewer, createdAt: write.savedAt };
    comments.set(write.input.id, { ...write.input, ...authorship });
  }
  for (const change of changes) {
    if (change.type !== 'comment') continue;
    if (change.action === 'created') comments.set(change.id, change.comment);
    else comments.delete(change.id);
  }
  for (const write of writes) {
    if (isWriteTo(commentRoutes.remove, write)) comments.delete(write.input.id);
  }
  return [...comments.values()].filter((comment) => comment.postId === postId);
}
