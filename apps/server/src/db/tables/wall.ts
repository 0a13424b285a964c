import type { Buddy } from '@diario/core/api/buddies';
import type { Comment } from '@diario/core/api/comments';
import type { Lesson } from '@diario/core/api/lessons';
import type { ReportReason } from '@diario/core/api/moderation';
import type { PostKind } from '@diario/core/api/posts';
import type { LocalDate, Timestamp } from '@diario/core/rules/dates';
import type { Generated, Selectable } from 'kysely';

export interface WallTables {
  posts: {
    id: string;
    sequence: Generated<number>;
    academyId: string;
    authorId: string;
    kind: PostKind;
    refId: string | null;
    targetUserId: string | null;
    text: string | null;
    pinned: Generated<boolean>;
    localDate: LocalDate;
    createdAt: Timestamp;
  };
  post_gradings: { gradingId: string; postId: string };
  comments: Omit<Comment, 'author'> & { sequence: Generated<number> };
  /** `id` is that of a post or a comment. */
  wall_tombstones: { id: string; deletedBy: string };
  lessons: Lesson;
  announcement_reads: { postId: string; userId: string };
  buddies: Buddy;
  blocks: { userId: string; blockedUserId: string };
  reports: {
    id: string;
    academyId: string;
    reporterId: string;
    postId: string;
    commentId: string | null;
    reason: ReportReason;
    createdAt: Timestamp;
  };
}

export type PostRow = Selectable<WallTables['posts']>;
