import { createConflictError, createRuleError } from '@diario/core/api/errors';
import type { Membership, membershipRoutes } from '@diario/core/api/memberships';
import type { InputOf } from '@diario/core/api/route';
import { sql } from 'kysely';
import { releaseOwnership } from '../academies/ownership';
import { getAcademySummary } from '../academies/queries';
import type { DiaryTransaction } from '../sync/diary-transaction';
import { enforceAcademyLimit, enforceMemberLimit } from './limits';
import { findMembership } from './queries';
import { withdrawWallSources } from './wall-sources';

type MembershipChanges = Omit<InputOf<typeof membershipRoutes.update>, 'id'>;

/** A repeated request returns the existing membership. A former member's row is reused. */
export async function requestMembership(
  { db, diary: { userId, savedAt } }: DiaryTransaction,
  { id, academyId, inviteCode }: InputOf<typeof membershipRoutes.request>,
): Promise<Membership> {
  const filter = inviteCode ? { inviteCode } : academyId && { id: academyId };
  if (!filter) {
    throw createRuleError('invalid', 'Escolha a academia ou digite o código.', 'inviteCode');
  }
  const academy = await getAcademySummary(db, filter);
  const existing = await findMembership(db, { academyId: academy.id, userId });
  if (existing && existing.status !== 'removed') return existing;

  const request = { role: 'student', status: 'pending', joinedAt: savedAt } as const;
  const membership = {
    id: existing?.id ?? id,
    academyId: academy.id,
    userId,
    isRoster: false,
    ...request,
  };
  if (existing) {
    await db.updateTable('memberships').set(request).where('id', '=', existing.id).execute();
  } else {
    await db.insertInto('memberships').values(membership).execute();
  }
  await enforceAcademyLimit(db, userId);
  await enforceMemberLimit(db, academy.id);
  return membership;
}

export async function approveMemberships(
  { db, diary }: DiaryTransaction,
  { academyId, ids }: InputOf<typeof membershipRoutes.approveMany>,
): Promise<number> {
  const { numAffectedRows } = await sql`
    update memberships set status = 'active', "joinedAt" = ${diary.savedAt}
    where "academyId" = ${academyId} and id = any(${ids}) and status = 'pending'`.execute(db);
  return Number(numAffectedRows);
}

function validateChanges(stored: Membership, changes: MembershipChanges): void {
  const { status, role, expectedStatus } = changes;
  if (expectedStatus && stored.status !== expectedStatus && stored.status !== status) {
    throw createConflictError('not_pending', 'Esse pedido já foi respondido.');
  }
  // Only a roster entry can be restored: an account holder must consent by asking again.
  if (status === 'active' && stored.status === 'removed' && !stored.isRoster) {
    throw createConflictError('not_pending', 'Essa pessoa precisa pedir para entrar de novo.');
  }
  if (!role || role === 'student') return;
  if (stored.isRoster) {
    throw createRuleError('roster_role', 'Quem não tem conta só pode ser aluno.', 'role');
  }
  if ((status ?? stored.status) !== 'active') {
    throw createRuleError('not_active', 'Só quem já está na academia pode ter um papel.', 'role');
  }
}

/** Call with the academy and the member's diary locked. */
export async function changeMembership(
  transaction: DiaryTransaction,
  stored: Membership,
  changes: MembershipChanges,
): Promise<Membership> {
  const { db, diary } = transaction;
  const { id, academyId, userId } = stored;
  validateChanges(stored, changes);

  const status = changes.status ?? stored.status;
  const role = status === 'removed' ? 'student' : (changes.role ?? stored.role);
  const isApproval = stored.status === 'pending' && status === 'active';
  const joinedAt = isApproval ? diary.savedAt : stored.joinedAt;

  if (stored.role === 'owner' && role !== 'owner') await releaseOwnership(db, academyId, userId);
  await db
    .updateTable('memberships')
    .set({ status, role, joinedAt })
    .where('id', '=', id)
    .execute();
  if (stored.status === 'active' && status === 'removed') {
    await withdrawWallSources(transaction, academyId, [userId]);
  }
  return { ...stored, status, role, joinedAt };
}

/** Call with the academy locked. The caller stays as an instructor. */
export async function transferOwnership(
  transaction: DiaryTransaction,
  academyId: string,
  recipientId: string,
): Promise<void> {
  const { db, diary } = transaction;
  const own = await findMembership(db, { academyId, userId: diary.userId });
  const recipient = await findMembership(db, { academyId, userId: recipientId, status: 'active' });
  if (!own || !recipient || recipient.id === own.id) {
    throw createRuleError('not_member', 'Escolha outra pessoa da academia.', 'userId');
  }
  await changeMembership(transaction, recipient, { role: 'owner' });
  await changeMembership(transaction, own, { role: 'instructor' });
}
