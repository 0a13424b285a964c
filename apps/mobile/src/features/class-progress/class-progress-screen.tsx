import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { useIsWide } from '../../ui/theme';
import type { MyAcademy } from '../academies/use-my-academies';
import { ClassAttendanceList } from '../attendance/class-attendance-list';
import { useNameSearch } from '../memberships/use-members';
import { StaffGuard } from '../panel/staff-guard';
import { DisciplineChips } from './discipline-chips';
import { NoStudentsState } from './no-students-state';
import { StandingList, StandingTable } from './standing-lists';
import { useInitialDiscipline } from './use-initial-discipline';
import { useStandings, useStudents } from './use-students';

const TITLE = 'Progresso da turma';

const VIEW_OPTIONS = [
  { value: 'students', label: 'Por aluno' },
  { value: 'classes', label: 'Por aula' },
];

interface StudentProgressProps {
  academy: MyAcademy;
  discipline: string;
  onChangeDiscipline: (discipline: string) => void;
}

function StudentProgress({ academy, discipline, onChangeDiscipline }: StudentProgressProps) {
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const query = useStudents(academy.id);
  const matches = useNameSearch(useStandings(query.data, discipline), searchText);
  const standings = matches.filter((standing) => standing.isInDiscipline);
  const empty = <NoStudentsState query={query} searchText={searchText} />;
  const disciplineChips = (
    <DisciplineChips
      hideLabel
      disciplines={academy.disciplines}
      value={discipline}
      onChange={onChangeDiscipline}
    />
  );
  const searchField = (
    <SearchField label="Buscar aluno" value={searchText} onChangeText={setSearchText} />
  );

  if (isWide) {
    return (
      <>
        <Row gap="lg">
          <Column fill>{searchField}</Column>
          <Column fill>{disciplineChips}</Column>
        </Row>
        <SearchQueryContext value={searchText}>
          <StandingTable standings={standings} empty={empty} />
        </SearchQueryContext>
      </>
    );
  }
  return (
    <StandingList
      standings={standings}
      header={
        <>
          {searchField}
          {disciplineChips}
        </>
      }
      empty={empty}
      onRefresh={query.refresh}
    />
  );
}

function ClassProgress({ academy }: { academy: MyAcademy }) {
  const [view, setView] = useState('students');
  const [discipline, setDiscipline] = useState(useInitialDiscipline(academy));
  const openScreen = (pathname: string) => router.push({ pathname, params: { discipline } });

  return (
    <Screen
      title={TITLE}
      subtitle={view === 'students' ? 'Desde a última graduação' : academy.name}
      back
      wide
      scroll={false}
      actions={
        <IconButton
          label="Aulas e meses esperados"
          icon={SlidersHorizontal}
          onPress={() => openScreen('/painel/esperado')}
        />
      }
      footer={<Button label="Dia de graduação" onPress={() => openScreen('/painel/graduacao')} />}
    >
      <SegmentedControl
        label="Visão"
        hideLabel
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'students' ? (
        <StudentProgress
          academy={academy}
          discipline={discipline}
          onChangeDiscipline={setDiscipline}
        />
      ) : (
        <ClassAttendanceList academy={academy} />
      )}
    </Screen>
  );
}

export function ClassProgressScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <ClassProgress academy={academy} />}</StaffGuard>;
}
