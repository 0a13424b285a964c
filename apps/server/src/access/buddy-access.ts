import type { Buddy, copyRoutes } from '@diario/core/api/buddies';
import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import type { InputOf } from '@diario/core/api/route';
import { sql } from 'kysely';
import { isPair, selectBuddyIds } from '../features/buddies/pairs';
import type { MediaKey } from '../features/media/storage-paths';
import { isAccountMember } from '../features/memberships/queries';
import { definePolicy, type PolicyContext } from './define-policy';

const REQUEST_NOT_FOUND = 'Esse pedido não existe mais.';

async function findOwnBuddy(id: string, { db, caller }: PolicyContext): Promise<Buddy | undefined> {
  const buddy = await db.selectFrom('buddies').selectAll().where('id', '=', id).executeTakeFirst();
  if (buddy && ![buddy.requesterId, buddy.addresseeId].includes(caller.userId)) {
    throw createNotFoundError(REQUEST_NOT_FOUND);
  }
  return buddy;
}

export const allowFellowMembers = definePolicy(
  async ({ addresseeId }: { addresseeId: string }, { db, caller }) => {
    if (!(await isAccountMember(db, addresseeId, Object.keys(caller.roles)))) {
      throw createForbiddenError('Só é possível adicionar quem treina em uma das suas academias.');
    }
  },
);

/** Grants the pair, if it exists. */
export const allowPairMembers = definePolicy(({ id }: { id: string }, context) =>
  findOwnBuddy(id, context),
);

export const allowAddressee = definePolicy(async ({ id }: { id: string }, context) => {
  const buddy = await findOwnBuddy(id, context);
  if (!buddy) throw createNotFoundError(REQUEST_NOT_FOUND);
  if (buddy.addresseeId !== context.caller.userId) {
    throw createForbiddenError('Só quem recebeu o pedido pode responder.');
  }
  return buddy;
});

/** An own technique goes to a buddy; one on the caller's wall goes to the caller. Grants it. */
export const allowTechniqueCopy = definePolicy(
  async ({ techniqueId, toUserId }: InputOf<typeof copyRoutes.create>, { db, caller }) => {
    const technique = await db
      .selectFrom('techniques')
      .selectAll()
      .where('id', '=', techniqueId)
      .executeTakeFirst();

    if (toUserId === caller.userId) {
      if (technique?.academyId && caller.roles[technique.academyId]) return technique;
      throw createNotFoundError('Essa técnica não está mais no mural.');
    }

    if (technique?.ownerId !== caller.userId) {
      throw createNotFoundError('Essa técnica não está na sua biblioteca.');
    }
    const connection = await db
      .selectFrom('buddies')
      .select('id')
      .where(isPair(caller.userId, toUserId))
      .where('status', '=', 'accepted')
      .executeTakeFirst();
    if (!connection) throw createForbiddenError('Só é possível enviar técnicas a parceiros.');
    return technique;
  },
);

/**
 * Selects the copies that may receive a file uploaded after they were made: those it was sent with,
 * to someone who is still a buddy, and those saved after it was attached, from a wall that still
 * shows it to the recipient. Only the copy route sets `sentMediaIds` and `savedFromWallAt`, so a
 * forged `copiedFromId` matches nothing. The lock skips a copy that is being deleted.
 */
export function selectEntitledCopyIds({ id, userId }: MediaKey) {
  const isSavedAfterSend = sql`
    source."savedFromWallAt" > copy."createdAt" and media."createdAt" > source."createdAt"`;
  // `sentMediaIds` cannot list the files that `source`, itself a copy, had not received yet.
  const isForwarded = sql`
    media."isCopy" and copy."sentMediaIds" is not null and (${isSavedAfterSend}) is not true`;
  const isSent = sql`(media.id = any(copy."sentMediaIds") or (${isForwarded}))`;
  return sql`
    select copy.id from media
    join techniques source on source.id = media."techniqueId"
    join techniques copy on copy."copiedFromId" = source.id
    where media.id = ${id} and (
      (${isSent} and copy."ownerId" in (${selectBuddyIds(userId)}))
      or (media."createdAt" <= copy."savedFromWallAt"
        and exists (select from memberships
          where ("academyId", "userId", status) = (source."academyId", copy."ownerId", 'active'))
        and not exists (select from blocks
          where ("userId", "blockedUserId") = (copy."ownerId", source."ownerId"))))
    for key share of copy`;
}
