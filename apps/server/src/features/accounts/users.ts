import { sql, type Insertable } from 'kysely';
import type { Database, Schema } from '../../db/schema';
import type { Services } from '../../services';

/** A unique column that identifies an account at sign-in. */
type Identity = { email: string } | { googleSub: string };

/** Creates a user and their empty diary in one statement. */
export async function insertUser(db: Database, user: Insertable<Schema['users']>): Promise<void> {
  await db
    .with('new_user', (query) => query.insertInto('users').values(user).returning('id'))
    .insertInto('diaries')
    .columns(['userId'])
    .expression((query) => query.selectFrom('new_user').select('id'))
    .execute();
}

export function findUser(db: Database, filter: Identity | { id: string }) {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where((where) => where.and(filter))
    .executeTakeFirst();
}

/** `db` must be a transaction, whose lock on `identity` lets parallel requests make one user. */
export async function findOrInsertUser(
  { db, clock }: Services,
  identity: Identity,
): Promise<{ id: string }> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${JSON.stringify(identity)}, 0))`.execute(
    db,
  );
  const existingUser = await findUser(db, identity);
  if (existingUser) return existingUser;

  const user = { ...identity, id: crypto.randomUUID(), createdAt: clock.now().toISOString() };
  await insertUser(db, user);
  return user;
}
