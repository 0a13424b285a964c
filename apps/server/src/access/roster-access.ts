import { createForbiddenError, createNotFoundError } from '@diario/core/api/errors';
import { findMembership } from '../features/memberships/queries';
import { resolveStudentId } from '../features/roster/merged-ids';
import { definePolicy, type PolicyContext } from './define-policy';
import { requireStaff } from './roles';

interface EntryRequest {
  id: string;
  academyId: string;
}

async function requireRosterEntry({ id, academyId }: EntryRequest, { db, caller }: PolicyContext) {
  requireStaff(caller, academyId);
  if (!(await findMembership(db, { academyId, userId: id, isRoster: true }))) {
    throw createNotFoundError('Esse aluno não está na lista de alunos sem conta.');
  }
}

/** Staff write to the diary of their own roster entries, never to an account holder's. */
export const allowRosterChange = definePolicy(requireRosterEntry);

/** Grants the target's membership, or null when this merge has already been done. */
export const allowRosterMerge = definePolicy(
  async (request: EntryRequest & { userId: string }, context) => {
    const { db, caller } = context;
    const { id, academyId, userId } = request;
    requireStaff(caller, academyId);
    // Merging into one's own account would confirm one's own gradings.
    if (userId === caller.userId) {
      throw createForbiddenError('Outro professor precisa juntar esse histórico ao seu.');
    }
    const membership = await findMembership(db, { academyId, userId, isRoster: false });
    if (!membership || membership.status === 'removed') {
      throw createForbiddenError('Escolha alguém da academia que tenha conta.');
    }
    if (id !== userId && (await resolveStudentId(db, id)) === userId) return null;
    await requireRosterEntry(request, context);
    return membership;
  },
);
