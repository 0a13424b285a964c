import { createNotFoundError } from '@diario/core/api/errors';
import type { Database } from '../db/schema';
import { definePolicy } from './define-policy';
import { requireMember, requireStaff } from './roles';

const SESSION_NOT_FOUND = 'Não encontramos essa aula.';

/** Also finds a class that was deleted from the timetable, since a queued mark can outlive it. */
export function getSession(db: Database, filter: { id: string; academyId?: string }) {
  return db
    .selectFrom('sessions')
    .select(['academyId', 'discipline'])
    .where((where) => where.and(filter))
    .executeTakeFirstOrThrow(() => createNotFoundError(SESSION_NOT_FOUND));
}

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
  if (!session) throw createNotFoundError(SESSION_NOT_FOUND);
  requireStaff(caller, session.academyId);
  return session;
});
