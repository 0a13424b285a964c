import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import type { membershipRoutes } from '@diario/core/api/memberships';
import type { InputOf } from '@diario/core/api/route';
import { sql } from 'kysely';
import { lockAcademies } from '../features/academies/ownership';
import { findMembership } from '../features/memberships/queries';
import { definePolicy, type PolicyContext } from './define-policy';
import { requireMember, requireOwner, requireStaff } from './roles';

/**
 * Locks the academy and reads the caller's role again, since `caller.roles` predates any role
 * change that committed while this transaction waited for its locks.
 */
async function lockCallerRole({ db, caller }: PolicyContext, academyId: string) {
  const lockedIds = await lockAcademies(db, [academyId]);
  const own = await findMembership(db, { academyId, userId: caller.userId, status: 'active' });
  return { academyExists: lockedIds.length > 0, roles: own ? { [academyId]: own.role } : {} };
}

export const allowAcademyChange = definePolicy(async ({ id }: { id: string }, context) => {
  requireOwner(await lockCallerRole(context, id), id);
});

/** Passes for an academy that no longer exists, so that closing twice succeeds. */
export const allowAcademyClosure = definePolicy(async ({ id }: { id: string }, context) => {
  const current = await lockCallerRole(context, id);
  if (current.academyExists) requireOwner(current, id);
  return { academyExists: current.academyExists };
});

export const allowApprovals = definePolicy(
  async ({ academyId }: { academyId: string }, context) => {
    requireStaff(await lockCallerRole(context, academyId), academyId);
  },
);

/** For lists that cover the caller's own academies when `academyId` is absent. */
export const allowOwnOrMembers = definePolicy(
  ({ academyId }: { academyId?: string }, { caller }) =>
    academyId ? requireMember(caller, academyId) : undefined,
);

/** Anyone may leave; staff approve and remove students; only owners set roles or remove staff. */
export const allowMembershipChange = definePolicy(
  async ({ id, status, role }: InputOf<typeof membershipRoutes.update>, context) => {
    const { db, caller } = context;
    const academyId = (await findMembership(db, { id }))?.academyId;
    if (!academyId) throw createNotFoundError();
    const current = await lockCallerRole(context, academyId);
    const membership = await findMembership(db, { id });
    if (!membership) throw createNotFoundError();

    const isLeaving = membership.userId === caller.userId && status === 'removed' && !role;
    if (isLeaving) return membership;
    const needsOwner = membership.role !== 'student' || (role ?? 'student') !== 'student';
    if (needsOwner) requireOwner(current, academyId);
    else requireStaff(current, academyId);
    return membership;
  },
);

/** A photo is visible to fellow members, buddies and the staff who review a join request. */
export const allowAvatarViewers = definePolicy(
  async ({ userId }: { userId: string }, { db, caller }) => {
    if (userId === caller.userId) return;
    const { rows } = await sql`
      select from memberships viewer join memberships subject using ("academyId")
      where viewer."userId" = ${caller.userId} and viewer.status = 'active'
        and subject."userId" = ${userId} and subject.status <> 'removed'
        and (viewer.role <> 'student' or (subject.status = 'active' and not subject."isRoster"))
      union all
      select from buddies
      where status = 'accepted' and ("requesterId", "addresseeId")
        in ((${caller.userId}, ${userId}), (${userId}, ${caller.userId}))
      limit 1`.execute(db);
    if (rows.length === 0) throw createForbiddenError();
  },
);
