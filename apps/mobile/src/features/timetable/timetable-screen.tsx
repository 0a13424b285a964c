import { isStaffRole } from '@diario/core/api/memberships';
import type { Session } from '@diario/core/api/timetable';
import { addDays, getWeekStart, type LocalDate } from '@diario/core/rules/dates';
import { formatDate } from '@diario/core/rules/format';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useTodayInZone } from '../../data/use-today';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { useToast } from '../../ui/use-toast';
import { NoAcademyState } from '../academies/no-academy-state';
import { useMyAcademies, type MyAcademy } from '../academies/use-my-academies';
import { ClassMenu } from './class-menu';
import { SessionSheet } from './session-sheet';
import { useSessions, type AcademyClass } from './use-classes';
import type { SessionValues } from './use-session-form';
import { WeekList, WeekTable } from './week-views';

const TITLE = 'Horários';

interface WeekStepperProps {
  weekStart: LocalDate;
  today: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

function WeekStepper({ weekStart, today, onChange }: WeekStepperProps) {
  const dateRange = `${formatDate(weekStart, 'dd/MM')} a ${formatDate(addDays(weekStart, 6))}`;
  return (
    <Row justify="space-between">
      <IconButton
        label="Semana anterior"
        icon={ChevronLeft}
        variant="tinted"
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {weekStart === getWeekStart(today) ? 'Esta semana' : dateRange}
      </Text>
      <IconButton
        label="Próxima semana"
        icon={ChevronRight}
        variant="tinted"
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </Row>
  );
}

function Timetable({ academy }: { academy: MyAcademy }) {
  const isWide = useIsWide();
  const showToast = useToast();
  const isStaff = isStaffRole(academy.role);
  const today = useTodayInZone(academy.timeZone);
  const { sessions, query } = useSessions();
  const [selectedDate = today, setSelectedDate] = useState<LocalDate>();
  const [menuClass, setMenuClass] = useState<AcademyClass>();
  const [editor, setEditor] = useState<{ session?: Session }>();
  const weekStart = getWeekStart(selectedDate);

  function handleSaved({ date }: SessionValues) {
    if (date) setSelectedDate(date);
    setEditor(undefined);
    showToast('Aula salva.');
  }

  const emptyMessage = isStaff
    ? 'Adicione uma aula e marque todos os dias em que ela acontece.'
    : 'Quando os professores cadastrarem os horários, eles aparecem aqui.';
  const viewProps = {
    sessions: sessions.filter((session) => session.academyId === academy.id),
    weekStart,
    today,
    onSelect: isStaff ? setMenuClass : undefined,
    empty: (
      <QueryEmptyState
        query={query}
        icon={CalendarDays}
        title="Nenhuma aula nesta semana"
        message={emptyMessage}
      />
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
        isStaff && <Button label="Adicionar aula" icon={Plus} onPress={() => setEditor({})} />
      }
    >
      <WeekStepper weekStart={weekStart} today={today} onChange={setSelectedDate} />
      {isWide ? (
        <WeekTable {...viewProps} />
      ) : (
        <WeekList {...viewProps} onRefresh={query.refresh} />
      )}
      {menuClass && (
        <ClassMenu
          academyClass={menuClass}
          onEdit={() => setEditor({ session: menuClass })}
          onClose={() => setMenuClass(undefined)}
        />
      )}
      {editor && (
        <SessionSheet
          academy={academy}
          session={editor.session}
          defaultDate={selectedDate}
          onSaved={handleSaved}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}

export function TimetableScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { academies, query } = useMyAcademies();
  const academy = academies.find((candidate) => candidate.id === id);
  if (academy) return <Timetable academy={academy} />;
  return (
    <Screen title={TITLE} back>
      <NoAcademyState query={query} />
    </Screen>
  );
}
