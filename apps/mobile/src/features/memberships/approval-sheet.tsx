import { membershipRoutes, type Member } from '@diario/core/api/memberships';
import { formatCount } from '@diario/core/rules/format';
import { isNameVariant } from '@diario/core/rules/people';
import { useState } from 'react';
import { getErrorMessage } from '../../data/error-message';
import { useOnlineWrite } from '../../data/use-online-write';
import { CheckboxRow } from '../../ui/checkbox-row';
import { ListSheet } from '../../ui/list-sheet';
import { SubmitButton } from '../../ui/submit-button';
import { useToast } from '../../ui/use-toast';
import { useMatchingEntries } from '../roster/use-matching-entries';
import { MemberBelts } from './member-row';
import { PersonAvatar } from './person-avatar';

interface ApprovalSheetProps {
  academyId: string;
  requests: Member[];
  onClose: () => void;
}

function formatMergeHint(entries: Member[]): string | undefined {
  const [entry] = entries;
  if (!entry) return undefined;
  const match =
    entries.length > 1 ? `um de ${formatCount(entries.length, 'aluno')}` : `${entry.displayName},`;
  return `Pode ser ${match} sem conta. Para juntar o histórico, aprove à parte.`;
}

export function ApprovalSheet({ academyId, requests, onClose }: ApprovalSheetProps) {
  const sendWrite = useOnlineWrite();
  const showToast = useToast();
  const listMatchingEntries = useMatchingEntries(academyId);
  // A shared first name alone is too common to leave a request out.
  const listLikelyEntries = (request: Member) =>
    listMatchingEntries(request).filter((entry) =>
      isNameVariant(entry.displayName, request.displayName),
    );
  // A bulk approval merges nothing, so it would list these students twice in roll call.
  const [excludedIds, setExcludedIds] = useState(() =>
    requests.filter((request) => listLikelyEntries(request).length > 0).map(({ id }) => id),
  );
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
          subtitle={formatMergeHint(listLikelyEntries(item)) ?? <MemberBelts member={item} />}
          checked={selectedIds.includes(item.id)}
          onChange={(isChecked) => changeSelection(item.id, isChecked)}
        />
      )}
    />
  );
}
