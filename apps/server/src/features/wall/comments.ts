import type { Database } from '../../db/schema';

export function findComment(db: Database, id: string) {
  return db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select(['comments.id', 'comments.authorId', 'comments.postId', 'posts.academyId'])
    .where('comments.id', '=', id)
    .executeTakeFirst();
}
