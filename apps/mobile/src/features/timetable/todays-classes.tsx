import { isStaffRole } from '@diario/core/api/memberships';
import { addDays, type LocalDate } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import { isSameName } from '@diario/core/rules/search';
import { isInProgress, listClassesOn } from '@diario/core/rules/timetable';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { useRows } from '../../data/use-diary';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { useCurrentMinute, useToday } from '../../data/use-today';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useMyAcademies } from '../academies/use-my-academies';
import { ClassRow } from './class-row';
import { openTimetable } from './navigation';
import { useSessions, type AcademyClass, type AcademySession } from './use-classes';

const TIMETABLE_POLL_INTERVAL_MS = 60_000;
const CANCELLATION_NOTICE_DAYS = 7;

function listUpcomingCancellations(sessions: AcademySession[], today: LocalDate): AcademyClass[] {
  return Array.from({ length: CANCELLATION_NOTICE_DAYS }, (_, index) => addDays(today, index + 1))
    .flatMap((date) => listClassesOn(sessions, date))
    .filter(({ isCancelled }) => isCancelled);
}

function TodaysClassRow(props: { academyClass: AcademyClass; showsAcademy: boolean }) {
  const { id, localDate, isCancelled, academy } = props.academyClass;
  const now = useCurrentMinute();
  const checkIns = useRows('checkins');
  const checkIn = useMemo(
    () => checkIns.find((row) => row.localDate === localDate && row.sessionId === id),
    [checkIns, localDate, id],
  );

  if (checkIn) {
    return (
      <ClassRow
        {...props}
        trailing={<Icon icon={CircleCheck} tone="done" size={22} label="Check-in feito" />}
        onPress={() => router.navigate(`/check-in?id=${checkIn.id}`)}
      />
    );
  }
  return (
    <ClassRow
      {...props}
      trailing={isInProgress(props.academyClass, now, academy.timeZone) && <Badge label="Agora" />}
      onPress={isCancelled ? undefined : () => router.navigate(`/check-in?sessionId=${id}`)}
    />
  );
}

/** A component of its own, so that a change of focus does not render the classes again. */
function TimetablePoller() {
  useSessions(useFocusedInterval(TIMETABLE_POLL_INTERVAL_MS));
  return null;
}

/** Home's sections for today's classes and the coming days' cancellations. */
export function TodaysClasses() {
  const today = useToday();
  const { academies } = useMyAcademies();
  const { sessions } = useSessions();
  const disciplines = useRows('disciplines');
  const isPractised = (name: string) => disciplines.some((row) => isSameName(row.discipline, name));
  const classes = listClassesOn(sessions, today);
  // Staff see every cancellation, since they pass it on to the class.
  const cancellations = listUpcomingCancellations(sessions, today).filter(
    ({ academy, discipline }) =>
      isStaffRole(academy.role) ||
      isPractised(discipline) ||
      !academy.disciplines.some(isPractised),
  );
  const soleAcademy = academies.length === 1 ? academies[0] : undefined;
  const openWeek = () => (soleAcademy ? openTimetable(soleAcademy.id) : router.push('/academias'));

  return (
    <>
      <TimetablePoller />
      {sessions.length > 0 && (
        <Section title="Aulas de hoje" action={{ label: 'Ver semana', onPress: openWeek }}>
          {classes.length === 0 ? (
            <Text tone="muted">Hoje não há aula.</Text>
          ) : (
            <RowGroup>
              {classes.map((academyClass) => (
                <TodaysClassRow
                  key={academyClass.id}
                  academyClass={academyClass}
                  showsAcademy={!soleAcademy}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      )}
      {cancellations.length > 0 && (
        <Section title="Nos próximos dias">
          <RowGroup>
            {cancellations.map((academyClass) => (
              <ClassRow
                key={academyClass.id}
                academyClass={academyClass}
                showsAcademy={!soleAcademy}
                title={`${formatRelativeDate(academyClass.localDate, today)} · ${academyClass.discipline}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
