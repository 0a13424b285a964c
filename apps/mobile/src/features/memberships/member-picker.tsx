import type { Member } from '@diario/core/api/memberships';
import { useState } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { List, SearchQueryContext } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useModalDismissal } from '../../ui/use-modal-dismissal';
import { MemberRow } from './member-row';
import { useMembers, useNameSearch } from './use-members';

interface MemberPickerProps {
  title: string;
  academyId: string;
  /** By default every active member is offered, the user and roster entries included. */
  isEligible?: (member: Member) => boolean;
  onSelect: (member: Member) => unknown;
  onClose: () => void;
}

/** A sheet for choosing one member. Mount it while open; it closes before `onSelect` runs. */
export function MemberPicker({
  title,
  academyId,
  isEligible = () => true,
  onSelect,
  onClose,
}: MemberPickerProps) {
  const { members, query } = useMembers(academyId);
  const [searchText, setSearchText] = useState('');
  const matches = useNameSearch(members, searchText).filter(isEligible);
  const { isDismissing, runAfterDismissal, handleDismiss } = useModalDismissal();

  function selectMember(member: Member) {
    runAfterDismissal(() => {
      onClose();
      onSelect(member);
    });
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      visible={!isDismissing}
      onClose={onClose}
      onDismiss={handleDismiss}
    >
      <SearchField label="Buscar por nome" value={searchText} onChangeText={setSearchText} />
      <SearchQueryContext value={searchText}>
        <List
          data={matches}
          keyExtractor={(member) => member.id}
          renderItem={({ item, index }) => (
            <MemberRow
              {...getRowPosition(index, matches.length)}
              member={item}
              onPress={() => selectMember(item)}
            />
          )}
          empty={
            <QueryEmptyState
              query={query}
              title="Ninguém encontrado"
              message="Só aparece aqui quem já faz parte da academia."
            />
          }
        />
      </SearchQueryContext>
    </Sheet>
  );
}
