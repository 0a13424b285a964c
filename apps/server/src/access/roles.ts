import { createForbiddenError } from '@diario/core/api/errors';
import { isStaffRole, type Role } from '@diario/core/api/memberships';
import type { Database } from '../db/schema';
import type { Caller } from '../features/accounts/sign-ins';
import { definePolicy } from './define-policy';

export function isMember(caller: Caller, academyId: string): boolean {
  return academyId in caller.roles;
}

export function requireMember(caller: Caller, academyId: string): Role {
  const role = caller.roles[academyId];
  if (!role) throw createForbiddenError('Você não faz parte desta academia.');
  return role;
}

export function requireStaff(caller: Caller, academyId: string): Role {
  const role = requireMember(caller, academyId);
  if (!isStaffRole(role))
    throw createForbiddenError('Só os professores da academia podem fazer isso.');
  return role;
}

export function requireOwner(caller: Caller, academyId: string): Role {
  const role = requireMember(caller, academyId);
  if (role !== 'owner')
    throw createForbiddenError('Só quem é responsável pela academia pode fazer isso.');
  return role;
}

function defineRolePolicy(requireRole: typeof requireMember) {
  return definePolicy(({ academyId }: { academyId: string }, { caller }) =>
    requireRole(caller, academyId),
  );
}

/** For what every account may read, such as an academy's name and city. */
export const allowSignedIn = definePolicy<object, undefined>(() => undefined);
/** Grants the ids of the caller's academies, to which the handler must restrict its query. */
export const allowOwnAcademies = definePolicy((_input: object, { caller }) =>
  Object.keys(caller.roles),
);

export const allowMembers = defineRolePolicy(requireMember);
export const allowStaff = defineRolePolicy(requireStaff);

/**
 * Reads the membership itself, for writes that outlast a removal. A removal locks the member's
 * diary, so the result holds for as long as the transaction holds that lock.
 */
export async function isActiveMember(
  db: Database,
  userId: string,
  academyId: string,
): Promise<boolean> {
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where((where) => where.and({ userId, academyId, status: 'active' }))
    .executeTakeFirst();
  return membership !== undefined;
}
