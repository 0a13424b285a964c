import type { Member, Role } from '@diario/core/api/memberships';

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Aluno',
  instructor: 'Professor',
  owner: 'Responsável',
};

export function formatMemberRole({ role, isRoster }: Member): string {
  return isRoster ? 'Sem conta' : ROLE_LABELS[role];
}
