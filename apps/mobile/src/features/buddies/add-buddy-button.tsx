import { buddyRoutes } from '@diario/core/api/buddies';
import type { Member } from '@diario/core/api/memberships';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useOnlineAction } from '../../data/use-online-action';
import { MemberPicker } from '../memberships/member-picker';
import { AcademyChoiceButton } from './academy-choice-button';
import { useBuddies } from './use-buddies';

export function AddBuddyButton() {
  const { userId } = useAccount();
  const { createId } = useServices();
  const runAction = useOnlineAction();
  const pairs = useBuddies().query.data?.items ?? [];
  const excludedIds = new Set([userId, ...pairs.map(({ person }) => person.userId)]);
  const [academyId, setAcademyId] = useState<string | null>(null);

  function sendRequest(member: Member) {
    const input = { id: createId(), addresseeId: member.userId };
    return runAction(buddyRoutes.create, input, { successMessage: 'Pedido enviado.' });
  }

  return (
    <>
      <AcademyChoiceButton
        label="Adicionar parceiro"
        icon={UserPlus}
        onChoose={({ id }) => setAcademyId(id)}
      />
      {academyId !== null && (
        <MemberPicker
          title="Adicionar parceiro"
          academyId={academyId}
          isEligible={(member) => !member.isRoster && !excludedIds.has(member.userId)}
          onSelect={sendRequest}
          onClose={() => setAcademyId(null)}
        />
      )}
    </>
  );
}
