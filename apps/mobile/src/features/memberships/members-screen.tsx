import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useIsWide } from '../../ui/theme';
import type { MyAcademy } from '../academies/use-my-academies';
import { StaffGuard } from '../panel/staff-guard';
import { ApprovalSheet } from './approval-sheet';
import { MemberList, MemberTable } from './member-lists';
import { useCurrentBelts } from './use-current-belts';
import { REQUEST_POLL_INTERVAL_MS, useMembers, useNameSearch } from './use-members';

const TITLE = 'Membros';

function Members({ academy }: { academy: MyAcademy }) {
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const { query, ...lists } = useMembers(academy.id, useFocusedInterval(REQUEST_POLL_INTERVAL_MS));
  const requests = useNameSearch(lists.requests, searchText);
  const applyCurrentBelts = useCurrentBelts(academy.id);
  const members = useNameSearch(lists.members, searchText).map(applyCurrentBelts);
  // The sheet offers the requests that were on screen at the tap, for as long as they stay pending.
  const [offeredIds, setOfferedIds] = useState<string[]>();
  const empty = (
    <QueryEmptyState
      query={query}
      title="Ninguém com esse nome"
      message="Confira a grafia ou convide a pessoa."
    />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={academy.name}
      back
      wide
      scroll={false}
      actions={
        <IconButton
          label="Convidar alunos"
          icon={UserPlus}
          onPress={() => router.push('/painel/convite')}
        />
      }
      footer={
        requests.length > 1 && (
          <Button
            label="Aprovar vários"
            onPress={() => setOfferedIds(requests.map(({ id }) => id))}
          />
        )
      }
    >
      <SearchField label="Buscar por nome" value={searchText} onChangeText={setSearchText} />
      <SearchQueryContext value={searchText}>
        {isWide ? (
          <MemberTable requests={requests} members={members} empty={empty} />
        ) : (
          <MemberList
            requests={requests}
            members={members}
            empty={empty}
            onRefresh={query.refresh}
          />
        )}
      </SearchQueryContext>
      {offeredIds && (
        <ApprovalSheet
          academyId={academy.id}
          requests={requests.filter(({ id }) => offeredIds.includes(id))}
          onClose={() => setOfferedIds(undefined)}
        />
      )}
    </Screen>
  );
}

export function MembersScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <Members academy={academy} />}</StaffGuard>;
}
