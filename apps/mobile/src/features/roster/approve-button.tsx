import type { Member } from '@diario/core/api/memberships';
import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { ActionSheet } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { useMatchingEntries } from './use-matching-entries';
import { useMergeEntry } from './use-merge-entry';

/** Approves a join request. When a roster entry has the same first name, it offers the merge. */
export function ApproveButton({
  request,
  onApprove,
}: {
  request: Member;
  onApprove: () => unknown;
}) {
  const mergeEntry = useMergeEntry();
  const listMatchingEntries = useMatchingEntries(request.academyId);
  const [isChoosing, setIsChoosing] = useState(false);
  const label = `Aprovar ${request.displayName}`;
  const mergeActions = listMatchingEntries(request).map((entry) => ({
    label: `Juntar a ${entry.displayName}`,
    description: 'Traz as presenças e graduações desse aluno sem conta.',
    icon: Merge,
    onPress: () => mergeEntry({ id: entry.userId, displayName: entry.displayName }, request),
  }));

  return (
    <>
      <IconButton
        label={label}
        icon={Check}
        variant="tinted"
        onPress={mergeActions.length > 0 ? () => setIsChoosing(true) : onApprove}
      />
      {isChoosing && (
        <ActionSheet
          title={label}
          actions={[
            ...mergeActions,
            { label: 'Aprovar como aluno novo', icon: Check, onPress: onApprove },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
