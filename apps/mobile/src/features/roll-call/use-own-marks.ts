import { markRoutes, type OwnMark } from '@diario/core/api/marks';
import { useQuery } from '../../data/use-query';
import { useMyAcademies } from '../academies/use-my-academies';

const NO_MARKS: OwnMark[] = [];

/** The classes at which the user was recently marked present, newest first. */
export function useOwnMarks(): OwnMark[] {
  const { academies } = useMyAcademies();
  const { data } = useQuery(markRoutes.listOwn, academies.length > 0 ? {} : null);
  return data?.items ?? NO_MARKS;
}
