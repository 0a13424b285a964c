import type { Buddy, buddyRoutes } from '@diario/core/api/buddies';
import { createConflictError, createRuleError } from '@diario/core/api/errors';
import type { InputOf } from '@diario/core/api/route';
import { validateRowLimit } from '../../db/row-limits';
import type { WriteContext } from '../../http/router';
import { hasBlocked } from '../moderation/blocks';
import { isPair } from './pairs';

/** Throws unless the caller may gain `otherUserId` as a buddy. */
async function validateNewBuddy({ db, caller }: WriteContext, otherUserId: string): Promise<void> {
  const { userId } = caller;
  if (otherUserId === userId) {
    throw createRuleError('own_account', 'Escolha outra pessoa como parceiro.', 'addresseeId');
  }
  if (await hasBlocked(db, userId, otherUserId)) {
    throw createRuleError('blocked', 'Você bloqueou essa pessoa. Desbloqueie para continuar.');
  }
  const { buddyCount } = await db
    .selectFrom('buddies')
    .select(({ fn }) => fn.countAll<number>().as('buddyCount'))
    .where((where) =>
      where('requesterId', '=', userId).or(where.and({ addresseeId: userId, status: 'accepted' })),
    )
    .executeTakeFirstOrThrow();
  validateRowLimit('buddy_limit', buddyCount + 1);
}

export async function answerRequest(
  context: WriteContext,
  request: Buddy,
  status: Buddy['status'],
): Promise<Buddy> {
  if (request.status === status) return request;
  if (request.status === 'accepted') {
    throw createConflictError('already_accepted', 'Esse pedido já foi aceito.');
  }
  if (status === 'accepted') await validateNewBuddy(context, request.requesterId);
  await context.db.updateTable('buddies').set({ status }).where('id', '=', request.id).execute();
  return { ...request, status };
}

/** The transaction must hold both diaries, which serializes two requests that cross. */
export async function createRequest(
  input: InputOf<typeof buddyRoutes.create>,
  context: WriteContext,
): Promise<Buddy> {
  const { db, diary } = context;
  const stored = await db
    .selectFrom('buddies')
    .selectAll()
    .where(isPair(diary.userId, input.addresseeId))
    .executeTakeFirst();
  if (stored?.addresseeId === diary.userId) return answerRequest(context, stored, 'accepted');
  if (stored) return stored.status === 'declined' ? { ...stored, status: 'pending' } : stored;

  await validateNewBuddy(context, input.addresseeId);
  const request = { ...input, requesterId: diary.userId, createdAt: diary.savedAt };
  const status = (await hasBlocked(db, input.addresseeId, diary.userId)) ? 'declined' : 'pending';
  await db
    .insertInto('buddies')
    .values({ ...request, status })
    .execute();
  return { ...request, status: 'pending' };
}
