import { isLocalDate } from '@diario/core/rules/dates';
import { findNearestClass } from '@diario/core/rules/roll-call';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../data/contexts';
import { QueryFallback } from '../../data/query-fallback';
import { useTodayInZone } from '../../data/use-today';
import { Screen } from '../../ui/screen';
import type { MyAcademy } from '../academies/use-my-academies';
import { StaffGuard } from '../panel/staff-guard';
import { openTimetable } from '../timetable/navigation';
import { useAcademyClassesOn, useSessions, type AcademyClass } from '../timetable/use-classes';
import { ClassChooser } from './class-chooser';
import { toClassParams } from './navigation';
import { RollCall } from './roll-call';

const TITLE = 'Chamada';

function selectClass(academyClass: AcademyClass) {
  router.setParams(toClassParams(academyClass));
}

/** Opens the class that the route names, else today's nearest one. */
function AcademyRollCall({ academy }: { academy: MyAcademy }) {
  const { clock } = useServices();
  const today = useTodayInZone(academy.timeZone);
  const { sessionId, localDate = today } = useLocalSearchParams<{
    sessionId?: string;
    localDate?: string;
  }>();
  const date = isLocalDate(localDate) && localDate <= today ? localDate : today;
  const { query } = useSessions();
  const classes = useAcademyClassesOn(academy.id, date);
  const academyClass = sessionId
    ? classes.find(({ id }) => id === sessionId)
    : findNearestClass(classes, clock.now(), academy.timeZone);

  // Pins the default, which would otherwise move to the next class in the middle of a roll call.
  useEffect(() => {
    if (!sessionId && academyClass) selectClass(academyClass);
  }, [sessionId, academyClass]);

  if (academyClass) {
    return (
      <RollCall
        key={`${academyClass.id}/${date}`}
        academyClass={academyClass}
        onSelectClass={selectClass}
      />
    );
  }
  return (
    <Screen title={TITLE} subtitle={academy.name} back>
      {query.data ? (
        <ClassChooser
          academy={academy}
          initialDate={date}
          onSelect={selectClass}
          emptyAction={{ label: 'Ver horários', onPress: () => openTimetable(academy.id) }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function RollCallScreen() {
  return (
    <StaffGuard title={TITLE}>{(academy) => <AcademyRollCall academy={academy} />}</StaffGuard>
  );
}
