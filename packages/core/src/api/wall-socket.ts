import type { Comment } from './comments';
import type { Post, PostKind } from './posts';

export const WALL_SOCKET_PATH = '/ws/academy/:id';

export const CLOSE_CODES = {
  /** The client may have missed messages: it should reconnect and refetch. */
  reconnect: 1013,
  unreadable: 4400,
  unauthorized: 4401,
  forbidden: 4403,
  timeout: 4408,
  tooManySockets: 4429,
} as const;

interface CommentChange {
  type: 'comment';
  id: string;
  postId: string;
  /** The post's count after the change. */
  commentCount: number;
}

export type WallChange =
  | { type: 'post'; action: 'created' | 'updated'; id: string; kind: PostKind; post: Post }
  | { type: 'post'; action: 'deleted'; id: string; kind: PostKind }
  | (CommentChange & { action: 'created'; comment: Comment })
  | (CommentChange & { action: 'deleted' });

export type WallMessage = { type: 'ready' } | WallChange;
