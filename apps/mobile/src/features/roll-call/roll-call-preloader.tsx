import { classProgressRoutes } from '@diario/core/api/class-progress';
import { markRoutes } from '@diario/core/api/marks';
import { isStaffRole } from '@diario/core/api/memberships';
import { usePathname } from 'expo-router';
import { usePreload, useQuery } from '../../data/use-query';
import { useTodayInZone } from '../../data/use-today';
import { useMyAcademies, type MyAcademy } from '../academies/use-my-academies';
import { useSessions } from '../timetable/use-classes';
import { ROLL_CALL_PATH } from './navigation';

function AcademyPreloader({ academy }: { academy: MyAcademy }) {
  useSessions();
  usePreload(classProgressRoutes.list, { academyId: academy.id });
  useQuery(markRoutes.list, { academyId: academy.id, localDate: useTodayInZone(academy.timeZone) });
  return null;
}

/** Keeps what a roll call needs on the devices of staff, so that any class opens offline. */
export function RollCallPreloader() {
  const { academies } = useMyAcademies();
  // The roll call runs these queries itself, and must be able to pause them.
  if (usePathname() === ROLL_CALL_PATH) return null;
  return academies
    .filter((academy) => isStaffRole(academy.role))
    .map((academy) => <AcademyPreloader key={academy.id} academy={academy} />);
}
