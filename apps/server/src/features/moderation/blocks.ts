import { createRuleError } from '@diario/core/api/errors';
import { sql } from 'kysely';
import { enforceRowLimit } from '../../db/row-limits';
import type { Database } from '../../db/schema';
import { isPair } from '../buddies/pairs';

export async function listBlockedUserIds(db: Database, userId: string): Promise<string[]> {
  const blocks = await db.selectFrom('blocks').selectAll().where('userId', '=', userId).execute();
  return blocks.map((block) => block.blockedUserId);
}

export async function hasBlocked(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  return (await listBlockedUserIds(db, userId)).includes(otherUserId);
}

/** Also ends their connection. A request from the blocked user is declined, which is silent. */
export async function blockUser(db: Database, userId: string, blockedUserId: string) {
  if (userId === blockedUserId) {
    throw createRuleError('own_account', 'Você não pode bloquear a própria conta.', 'userId');
  }
  await db
    .insertInto('blocks')
    .values({ userId, blockedUserId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enforceRowLimit(db, 'block_limit', sql`select from blocks where "userId" = ${userId}`);
  await db
    .deleteFrom('buddies')
    .where(isPair(userId, blockedUserId))
    .where((where) => where.or({ status: 'accepted', requesterId: userId }))
    .execute();
  await db
    .updateTable('buddies')
    .set({ status: 'declined' })
    .where(isPair(userId, blockedUserId))
    .execute();
}
