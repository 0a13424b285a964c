import { isStaffRole } from '@diario/core/api/memberships';
import type { Query } from '../../data/use-query';
import { useStoredText } from '../../data/use-stored-text';
import { useMyAcademies, type MyAcademy } from './use-my-academies';

export interface AcademySelection {
  /** Undefined while loading, and when `academies` is empty. */
  academy: MyAcademy | undefined;
  academies: MyAcademy[];
  selectAcademy: (academyId: string) => void;
  /** Its `data` is undefined until the memberships and the stored selection are both known. */
  query: Query<unknown>;
}

function useSelection(academies: MyAcademy[], query: Query<unknown>): AcademySelection {
  const {
    text: selectedId,
    isLoading,
    saveText: selectAcademy,
  } = useStoredText('selected-academy');
  if (isLoading) {
    return { academy: undefined, academies, selectAcademy, query: { ...query, data: undefined } };
  }
  const academy = academies.find(({ id }) => id === selectedId) ?? academies[0];
  return { academy, academies, selectAcademy, query };
}

/** The academy that the wall shows. The choice is kept on the device. */
export function useSelectedAcademy(): AcademySelection {
  const { academies, query } = useMyAcademies();
  return useSelection(academies, query);
}

/** The academy that the panel shows: the same choice, among those where the user is staff. */
export function useStaffAcademy(): AcademySelection {
  const { academies, query } = useMyAcademies();
  const staffAcademies = academies.filter((academy) => isStaffRole(academy.role));
  return useSelection(staffAcademies, query);
}
