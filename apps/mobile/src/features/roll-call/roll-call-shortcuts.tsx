import { formatCount } from '@diario/core/rules/format';
import { findNearestClass } from '@diario/core/rules/roll-call';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { useCurrentMinute, useTodayInZone } from '../../data/use-today';
import { ListRow } from '../../ui/list-row';
import type { MyAcademy } from '../academies/use-my-academies';
import { useStaffAcademy } from '../academies/use-selected-academy';
import { useAcademyClassesOn } from '../timetable/use-classes';
import { ROLL_CALL_PATH, toClassParams } from './navigation';

function RollCallShortcut({ academy }: { academy: MyAcademy }) {
  const { academies, selectAcademy } = useStaffAcademy();
  const classes = useAcademyClassesOn(academy.id, useTodayInZone(academy.timeZone));
  const nearestClass = findNearestClass(classes, useCurrentMinute(), academy.timeZone);
  if (!nearestClass) return null;

  const params = toClassParams(nearestClass);
  function openRollCall() {
    selectAcademy(academy.id);
    router.push({ pathname: ROLL_CALL_PATH, params });
  }

  const details = [
    nearestClass.startTime,
    nearestClass.discipline,
    academies.length > 1 && academy.name,
  ];
  return (
    <ListRow
      title="Chamada"
      subtitle={details.filter(Boolean).join(' · ')}
      icon={ListChecks}
      chevron
      onPress={openRollCall}
    />
  );
}

/** Until they are approved, these students are missing from the roll call. */
function JoinRequestShortcut({ academy: { id, name, pendingCount } }: { academy: MyAcademy }) {
  const { academies, selectAcademy } = useStaffAcademy();
  if (!pendingCount) return null;

  function openRequests() {
    selectAcademy(id);
    router.push('/painel/membros');
  }

  return (
    <ListRow
      title={formatCount(pendingCount, 'pessoa quer entrar', 'pessoas querem entrar')}
      subtitle={academies.length > 1 && name}
      icon={Users}
      chevron
      onPress={openRequests}
    />
  );
}

/** Home's links to today's nearest class and to the join requests, wherever the user is staff. */
export function RollCallShortcuts() {
  const { academies } = useStaffAcademy();
  return academies.map((academy) => (
    <Fragment key={academy.id}>
      <RollCallShortcut academy={academy} />
      <JoinRequestShortcut academy={academy} />
    </Fragment>
  ));
}
