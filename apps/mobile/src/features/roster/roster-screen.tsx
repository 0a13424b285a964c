import type { ClassProgress } from '@diario/core/api/class-progress';
import type { RosterEntry } from '@diario/core/api/roster';
import { getStanding } from '@diario/core/rules/class-progress';
import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import { useMemo, useState } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useIsWide } from '../../ui/theme';
import type { MyAcademy } from '../academies/use-my-academies';
import { NoStudentsState } from '../class-progress/no-students-state';
import { useStudents } from '../class-progress/use-students';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { RosterList, RosterTable, type RosterRow } from './roster-lists';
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

function buildRows(entries: readonly RosterEntry[], students?: ClassProgress): RosterRow[] {
  const studentsByUserId = new Map(students?.items.map((student) => [student.userId, student]));
  return entries.map((entry) => {
    const student = studentsByUserId.get(entry.id);
    if (!students || !student) return { ...entry, standings: [] };
    const standings = student.progress
      .filter(({ rank }) => rank)
      .map(({ discipline }) => getStanding(student, discipline, students.requirements));
    return { ...entry, standings };
  });
}

function Roster({ academy }: { academy: MyAcademy }) {
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const { entries, query } = useRoster(academy.id);
  const students = useStudents(academy.id).data;
  const { listActions, editStartingRank, sheet } = useEntryActions(academy);
  const rows = useMemo(() => buildRows(entries, students), [entries, students]);
  const listProps = {
    rows: useNameSearch(rows, searchText),
    listActions,
    onEditRank: editStartingRank,
    empty:
      query.data && entries.length === 0 ? (
        EMPTY_ROSTER_STATE
      ) : (
        <NoStudentsState query={query} searchText={searchText} />
      ),
  };

  return (
    <Screen
      title={TITLE}
      subtitle={academy.name}
      back
      wide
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
      <SearchQueryContext value={searchText}>
        {isWide ? (
          <RosterTable {...listProps} />
        ) : (
          <RosterList {...listProps} onRefresh={query.refresh} />
        )}
      </SearchQueryContext>
      {sheet}
    </Screen>
  );
}

export function RosterScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <Roster academy={academy} />}</StaffGuard>;
}
