import type { RosterEntry } from '@diario/core/api/roster';
import { formatCurrentRank } from '@diario/core/rules/class-progress';
import { formatNumber } from '@diario/core/rules/format';
import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import { useState } from 'react';
import { MenuButton } from '../../ui/action-sheet';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionList } from '../../ui/section-list';
import { Text } from '../../ui/text';
import type { MyAcademy } from '../academies/use-my-academies';
import { NoStudentsState } from '../class-progress/no-students-state';
import { RankCaption } from '../class-progress/rank-caption';
import { useStudents } from '../class-progress/use-students';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { SyncBadge } from '../sync-status/sync-badge';
import { useEntryActions } from './use-entry-actions';
import { useRoster } from './use-roster';

const TITLE = 'Alunos sem conta';

const EMPTY_ROSTER_STATE = (
  <EmptyState
    icon={Contact}
    title="A turma toda na chamada"
    message="Adicione as crianças e quem não usa o aplicativo. Eles recebem presença e graduação como os demais."
  />
);

function Roster({ academy }: { academy: MyAcademy }) {
  const [searchText, setSearchText] = useState('');
  const { entries, query } = useRoster(academy.id);
  const students = useStudents(academy.id).data?.items;
  const { listActions, editStartingRank, sheet } = useEntryActions(academy);
  const matches = useNameSearch(entries, searchText);

  function buildSection(title: string, isArchived: boolean) {
    const items = matches.filter((entry) => entry.isArchived === isArchived);
    return { title, detail: formatNumber(items.length), items };
  }

  function renderDetails({ id, isArchived }: RosterEntry) {
    const student = students?.find(({ userId }) => userId === id);
    const ranked = student?.progress.filter(({ rank }) => rank) ?? [];
    return (
      <>
        {ranked.map((progress) => (
          <RankCaption key={progress.discipline} {...progress} text={formatCurrentRank(progress)} />
        ))}
        {ranked.length === 0 && !isArchived && (
          <Text variant="caption" tone="accent">
            Informar faixa
          </Text>
        )}
        <SyncBadge rowId={id} />
      </>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={academy.name}
      back
      scroll={false}
      footer={
        <Button
          label="Adicionar alunos"
          onPress={() => router.push('/painel/sem-conta/adicionar')}
        />
      }
    >
      {entries.length > 0 && (
        <SearchField label="Buscar aluno" value={searchText} onChangeText={setSearchText} />
      )}
      <SectionList
        sections={[buildSection('Na turma', false), buildSection('Arquivados', true)]}
        renderRow={(entry, position) => (
          <ListRow
            {...position}
            title={entry.displayName}
            subtitle={renderDetails(entry)}
            onPress={() => editStartingRank(entry)}
            actions={
              <MenuButton
                key={entry.id}
                label={`Opções de ${entry.displayName}`}
                title={entry.displayName}
                actions={listActions(entry)}
              />
            }
          />
        )}
        onRefresh={query.refresh}
        empty={
          query.data && entries.length === 0 ? (
            EMPTY_ROSTER_STATE
          ) : (
            <NoStudentsState query={query} searchText={searchText} />
          )
        }
      />
      {sheet}
    </Screen>
  );
}

export function RosterScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <Roster academy={academy} />}</StaffGuard>;
}
