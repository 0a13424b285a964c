import type { Timestamp } from '@diario/core/rules/dates';

export interface WallTables {
  posts: {
    id: string;
    academyId: string;
    authorId: string;
    kind: 'checkin' | 'technique' | 'grading' | 'praise' | 'announcement';
    refId: string | null;
    targetUserId: string | null;
    text: string | null;
    createdAt: Timestamp;
  };
}
