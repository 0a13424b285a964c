import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import { isStaffRole, type membershipRoutes } from '@diario/core/api/memberships';
import type { InputOf } from '@diario/core/api/route';
import { sql } from 'kysely';
import { lockAcademies } from '../features/academies/ownership';
import type { Caller } from '../features/accounts/sign-ins';
import { isPair } from '../features/buddies/pairs';
import { findMembership } from '../features/memberships/queries';
import { definePolicy } from './define-policy';
import { requireMember, requireOwner, requireStaff } from './roles';

export const allowAcademyChange = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  requireOwner(caller, id);
  await lockAcademies(db, [id]);
});

export function canCloseAcademy(caller: Caller, academyId: string): boolean {
  return caller.roles[academyId] === 'owner';
}

/** Passes for an academy that no longer exists, so that closing twice succeeds. */
export const allowAcademyClosure = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const academyExists = (await lockAcademies(db, [id])).length > 0;
  if (academyExists) requireOwner(caller, id);
  return { academyExists };
});

export const allowApprovals = definePolicy(
  async ({ academyId }: { academyId: string }, { db, caller }) => {
    requireStaff(caller, academyId);
    await lockAcademies(db, [academyId]);
  },
);

/**
 * Grants the ids of the academies where the caller is staff, and so also sees the invite code, the
 * join requests and the roster. Without `academyId`, the list is of the caller's own memberships.
 */
export const allowMembershipList = definePolicy(
  ({ academyId }: { academyId?: string }, { caller }) => {
    if (academyId) requireMember(caller, academyId);
    return Object.keys(caller.roles).filter((id) => isStaffRole(caller.roles[id]));
  },
);

/** Anyone may leave; staff approve and remove students; only owners set roles or remove staff. */
export const allowMembershipChange = definePolicy(
  async ({ id, status, role }: InputOf<typeof membershipRoutes.update>, { db, caller }) => {
    const academyId = (await findMembership(db, { id }))?.academyId;
    if (!academyId) throw createNotFoundError();
    await lockAcademies(db, [academyId]);
    const membership = await findMembership(db, { id });
    if (!membership) throw createNotFoundError();

    const isLeaving = membership.userId === caller.userId && status === 'removed' && !role;
    if (isLeaving) return membership;
    const needsOwner = membership.role !== 'student' || (role ?? 'student') !== 'student';
    if (needsOwner) requireOwner(caller, academyId);
    else requireStaff(caller, academyId);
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
      where status = 'accepted' and ${isPair(caller.userId, userId)}
      limit 1`.execute(db);
    if (rows.length === 0) throw createForbiddenError();
  },
);
