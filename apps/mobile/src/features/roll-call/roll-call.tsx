import { rosterRoutes } from '@diario/core/api/roster';
import { formatCount } from '@diario/core/rules/format';
import { formatClassSubtitle } from '@diario/core/rules/timetable';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Video from 'lucide-react-native/icons/video';
import { useCallback, useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useTodayInZone } from '../../data/use-today';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/use-toast';
import { NoStudentsState } from '../class-progress/no-students-state';
import { useStudents } from '../class-progress/use-students';
import type { AcademyClass } from '../timetable/use-classes';
import { ClassChooser } from './class-chooser';
import { toClassParams } from './navigation';
import { RollCallList } from './roll-call-list';
import { useMarks, type NamedStudent } from './use-marks';

interface RollCallProps {
  academyClass: AcademyClass;
  onSelectClass: (academyClass: AcademyClass) => void;
}

export function RollCall({ academyClass, onSelectClass }: RollCallProps) {
  const { academy, localDate } = academyClass;
  const { diary } = useAccount();
  const { createId } = useServices();
  const showToast = useToast();
  const today = useTodayInZone(academy.timeZone);
  const [searchText, setSearchText] = useState('');
  const [isChoosingClass, setIsChoosingClass] = useState(false);
  const [hasStarted, setHasStarted] = useState(false);
  // A refetch in the middle of a roll call could move the rows.
  const students = useStudents(academy.id, { isPaused: hasStarted });
  const { presentUserIds, savePresence } = useMarks(academyClass);

  const changePresence = useCallback(
    (student: NamedStudent, isPresent: boolean) => {
      setHasStarted(true);
      savePresence(student, isPresent).catch((error: unknown) => showToast(getErrorMessage(error)));
    },
    [savePresence, showToast],
  );

  async function addPresentStudent() {
    const entry = { id: createId(), academyId: academy.id, displayName: searchText };
    try {
      await diary.saveWrite(rosterRoutes.create, entry);
      changePresence({ userId: entry.id, displayName: entry.displayName }, true);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  function selectClass(selected: AcademyClass) {
    setIsChoosingClass(false);
    onSelectClass(selected);
  }

  function openLesson() {
    router.push({ pathname: '/painel/tecnica-da-aula', params: toClassParams(academyClass) });
  }

  const noStudents = <NoStudentsState query={students} searchText="" />;
  const noMatch = (
    <EmptyState
      title="Ninguém com esse nome"
      message={`Se é a primeira aula de ${searchText.trim()}, adicione como aluno sem conta.`}
      action={{
        label: 'Adicionar e marcar presença',
        variant: 'tinted',
        onPress: addPresentStudent,
      }}
    />
  );

  return (
    <Screen
      title="Chamada"
      subtitle={formatClassSubtitle(academyClass, today)}
      back
      wide
      scroll={false}
      actions={<Badge label={formatCount(presentUserIds.size, 'presente')} />}
      footer={<Button variant="tinted" label="Técnica da aula" icon={Video} onPress={openLesson} />}
    >
      <Row>
        <Column fill>
          <SearchField
            label="Buscar aluno"
            autoCapitalize="words"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <IconButton
          label="Trocar de aula"
          icon={CalendarDays}
          variant="tinted"
          onPress={() => setIsChoosingClass(true)}
        />
      </Row>
      {students.data ? (
        <SearchQueryContext value={searchText}>
          <RollCallList
            session={academyClass}
            students={students.data}
            searchText={searchText}
            presentUserIds={presentUserIds}
            onChange={changePresence}
            empty={searchText.trim() ? noMatch : noStudents}
          />
        </SearchQueryContext>
      ) : (
        noStudents
      )}
      {isChoosingClass && (
        <Sheet title="Trocar de aula" onClose={() => setIsChoosingClass(false)}>
          <ClassChooser academy={academy} initialDate={localDate} onSelect={selectClass} />
        </Sheet>
      )}
    </Screen>
  );
}
