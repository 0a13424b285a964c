import { membershipRoutes, type Member } from '@diario/core/api/memberships';
import { formatCount } from '@diario/core/rules/format';
import { useState } from 'react';
import { getErrorMessage } from '../../data/error-message';
import { useOnlineWrite } from '../../data/use-online-write';
import { CheckboxRow } from '../../ui/checkbox-row';
import { ListSheet } from '../../ui/list-sheet';
import { SubmitButton } from '../../ui/submit-button';
import { useToast } from '../../ui/use-toast';
import { MemberBelts } from './member-row';
import { PersonAvatar } from './person-avatar';

interface ApprovalSheetProps {
  academyId: string;
  requests: Member[];
  onClose: () => void;
}

export function ApprovalSheet({ academyId, requests, onClose }: ApprovalSheetProps) {
  const sendWrite = useOnlineWrite();
  const showToast = useToast();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const selectedIds = requests.map(({ id }) => id).filter((id) => !excludedIds.includes(id));

  function changeSelection(id: string, isSelected: boolean) {
    setExcludedIds((ids) => (isSelected ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  async function approveSelection() {
    try {
      const input = { academyId, ids: selectedIds };
      const { approvedCount } = await sendWrite(membershipRoutes.approveMany, input);
      onClose();
      showToast(formatCount(approvedCount, 'pedido aprovado.', 'pedidos aprovados.'));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ListSheet
      title="Quem entra?"
      subtitle="Quem você desmarcar continua aguardando."
      onClose={onClose}
      footer={
        <SubmitButton
          label={`Aprovar ${formatCount(selectedIds.length, 'pedido')}`}
          disabled={selectedIds.length === 0}
          errorMessage={errorMessage}
          onPress={approveSelection}
        />
      }
      items={requests}
      renderRow={(item, position) => (
        <CheckboxRow
          {...position}
          label={item.displayName}
          picture={<PersonAvatar person={item} />}
          subtitle={<MemberBelts member={item} />}
          checked={selectedIds.includes(item.id)}
          onChange={(isChecked) => changeSelection(item.id, isChecked)}
        />
      )}
    />
  );
}
