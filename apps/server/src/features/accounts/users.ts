import type { Insertable } from 'kysely';
import type { Database, Schema } from '../../db/schema';

/** Creates a user and their empty diary in one statement. */
export async function insertUser(db: Database, user: Insertable<Schema['users']>): Promise<void> {
  await db
    .with('new_user', (query) => query.insertInto('users').values(user).returning('id'))
    .insertInto('diaries')
    .columns(['userId'])
    .expression((query) => query.selectFrom('new_user').select('id'))
    .execute();
}
