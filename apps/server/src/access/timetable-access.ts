import { createNotFoundError } from '@diario/core/api/errors';
import { definePolicy } from './define-policy';
import { requireMember, requireStaff } from './roles';

/** Grants the ids of the academies to list: `academyId`, or all of the caller's without it. */
export const allowSessionList = definePolicy(
  ({ academyId }: { academyId?: string }, { caller }) => {
    if (!academyId) return Object.keys(caller.roles);
    requireMember(caller, academyId);
    return [academyId];
  },
);

/** Grants the session, locked for the rest of the transaction. It may be a deleted one. */
export const allowSessionChange = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw createNotFoundError('Não encontramos essa aula.');
  requireStaff(caller, session.academyId);
  return session;
});
