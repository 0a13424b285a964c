import type { Role } from '@diario/core/api/memberships';

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Aluno',
  instructor: 'Professor',
  owner: 'Responsável',
};
