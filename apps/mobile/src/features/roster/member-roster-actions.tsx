import type { Member } from '@diario/core/api/memberships';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { goBack } from '../../ui/go-back';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { useRunIfFocused } from '../../ui/use-run-if-focused';
import type { MyAcademy } from '../academies/use-my-academies';
import { MemberPicker } from '../memberships/member-picker';
import { useEntryActions } from './use-entry-actions';
import { useMergeEntry } from './use-merge-entry';
import { useRoster } from './use-roster';

/** Chooses the roster entry whose history `member` takes over. */
function EntryPicker({ member, onClose }: { member: Member; onClose: () => void }) {
  const mergeEntry = useMergeEntry();
  return (
    <MemberPicker
      title={`Quem é ${member.displayName} na lista?`}
      academyId={member.academyId}
      isEligible={({ isRoster }) => isRoster}
      onSelect={({ userId, displayName }) => mergeEntry({ id: userId, displayName }, member)}
      onClose={onClose}
    />
  );
}

/** The member page's roster commands: all of an entry's, or the merge for an account holder. */
export function MemberRosterActions({ academy, member }: { academy: MyAcademy; member: Member }) {
  const { userId } = useAccount();
  const { entries } = useRoster(academy.id);
  const runIfFocused = useRunIfFocused();
  const { listActions, sheet } = useEntryActions(academy, () => runIfFocused(goBack));
  const [isPicking, setIsPicking] = useState(false);
  if (member.userId === userId || entries.every(({ isArchived }) => isArchived)) return null;

  const entry = entries.find(({ id }) => id === member.userId);
  const actions = entry
    ? listActions(entry)
    : [{ label: 'Juntar a um aluno sem conta', icon: Merge, onPress: () => setIsPicking(true) }];
  return (
    <>
      <RowGroup>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow key={label} title={label} icon={icon} onPress={onPress} />
        ))}
      </RowGroup>
      {sheet}
      {isPicking && <EntryPicker member={member} onClose={() => setIsPicking(false)} />}
    </>
  );
}
