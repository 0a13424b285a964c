import { findNearestClass } from '@diario/core/rules/roll-call';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCurrentMinute, useTodayInZone } from '../../data/use-today';
import { ListRow } from '../../ui/list-row';
import type { MyAcademy } from '../academies/use-my-academies';
import { useStaffAcademy } from '../academies/use-selected-academy';
import { useAcademyClassesOn } from './class-chooser';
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

/** Home's link to today's nearest class, in each academy where the user is staff. */
export function RollCallShortcuts() {
  const { academies } = useStaffAcademy();
  return academies.map((academy) => <RollCallShortcut key={academy.id} academy={academy} />);
}
