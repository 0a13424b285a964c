import { membershipRoutes, ROLES, type Member, type Role } from '@diario/core/api/memberships';
import { useOnlineAction } from '../../data/use-online-action';
import { ChipGroup } from '../../ui/chip-group';
import { ROLE_LABELS } from './role-labels';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  student: 'Vê o mural e os horários, sem acesso ao painel.',
  instructor: 'Aprova alunos, faz a chamada, registra graduações e edita os horários.',
  owner: 'Faz tudo o que um professor faz, define papéis e pode editar ou encerrar a academia.',
};

export function RoleField({ member }: { member: Member }) {
  const runAction = useOnlineAction();

  async function changeRole(role: Role) {
    if (role === member.role) return;
    const confirmation = {
      title: `Mudar o papel de ${member.displayName} para ${ROLE_LABELS[role].toLowerCase()}?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: 'Mudar papel',
    };
    await runAction(membershipRoutes.update, { id: member.id, role }, { confirmation });
  }

  return (
    <ChipGroup
      label="Papel na academia"
      options={ROLE_OPTIONS}
      value={member.role}
      hint={ROLE_DESCRIPTIONS[member.role]}
      onChange={changeRole}
    />
  );
}
