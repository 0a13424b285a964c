import { createConflictError } from '@diario/core/api/errors';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';

/**
 * Serializes changes to the academies' memberships, and returns the ids that exist. To avoid
 * deadlocks, a transaction locks diaries first and academies second.
 */
export async function lockAcademies(db: Database, academyIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from academies where id = any(${academyIds})
    order by id for no key update`.execute(db);
  return rows.map((row) => row.id);
}

/**
 * Call with the academy locked, before `userId` stops being one of its owners. Throws 409
 * `sole_owner` when no other owner remains, and otherwise points `ownerId` at one who does.
 */
export async function releaseOwnership(db: Database, academyId: string, userId: string) {
  const { name, ownerId } = await db
    .updateTable('academies')
    .set({
      ownerId: sql`(
        select "userId" from memberships
        where "academyId" = ${academyId} and "userId" <> ${userId}
          and role = 'owner' and status = 'active'
        order by "userId" = academies."ownerId" desc, "joinedAt" limit 1)`,
    })
    .where('id', '=', academyId)
    .returning(['name', 'ownerId'])
    .executeTakeFirstOrThrow();
  if (ownerId) return;
  throw createConflictError(
    'sole_owner',
    `Só você é responsável por ${name}. Antes, transfira ou encerre a academia no Painel.`,
  );
}

/** For account deletion, in a transaction that holds the user's diary lock. */
export async function releaseAllOwnerships(db: Database, userId: string): Promise<void> {
  const ownerships = await db
    .selectFrom('memberships')
    .select('academyId')
    .where((where) => where.and({ userId, role: 'owner', status: 'active' }))
    .execute();
  const academyIds = ownerships.map((ownership) => ownership.academyId);
  for (const academyId of await lockAcademies(db, academyIds)) {
    await releaseOwnership(db, academyId, userId);
  }
}
