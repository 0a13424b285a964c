import type { Comment } from '@diario/core/api/comments';
import type { Post } from '@diario/core/api/posts';
import type { WallChange } from '@diario/core/api/wall-socket';
import { sql } from 'kysely';
import type { Database } from '../../../db/schema';
import { selectCommentJson, selectPostJson } from '../post-sql';
import type { ChangeNotification } from './notifications';

interface ChangeDetails {
  /** Null once the post or comment is deleted. */
  item: unknown;
  /** The author of each of the post's comments, since a viewer's count omits blocked users. */
  commenterIds: string[];
}

/** The only database read of a change, shared by all its listeners. */
export async function readChangeDetails(
  db: Database,
  change: ChangeNotification,
): Promise<ChangeDetails> {
  const isPost = change.type === 'post';
  if (isPost && change.action === 'deleted') return { item: null, commenterIds: [] };
  const item = isPost ? selectPostJson(change.id, null) : selectCommentJson(change.id);
  const commenterIds = sql<string[]>`array(
    select "authorId" from comments where "postId" = ${isPost ? change.id : change.postId})`;
  return db
    .selectNoFrom([item.as('item'), commenterIds.as('commenterIds')])
    .executeTakeFirstOrThrow();
}

/** Undefined when the viewer must not see the change, or when its deletion is next in line. */
export function buildChangeMessage(
  change: ChangeNotification,
  { item, commenterIds }: ChangeDetails,
  blockedUserIds: readonly string[],
): WallChange | undefined {
  const isAnnouncement = change.type === 'post' && change.kind === 'announcement';
  if (blockedUserIds.includes(change.authorId) && !isAnnouncement) return undefined;
  if (change.action !== 'deleted' && !item) return undefined;

  const commentCount = commenterIds.filter((id) => !blockedUserIds.includes(id)).length;
  if (change.type === 'post') {
    const { type, action, id, kind } = change;
    return action === 'deleted'
      ? { type, action, id, kind }
      : { type, action, id, kind, post: { ...(item as Post), commentCount } };
  }
  const { type, action, id, postId } = change;
  return action === 'deleted'
    ? { type, action, id, postId, commentCount }
    : { type, action, id, postId, commentCount, comment: item as Comment };
}
