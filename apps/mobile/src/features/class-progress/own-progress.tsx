import { classProgressRoutes } from '@diario/core/api/class-progress';
import type { BeltHistory } from '@diario/core/rules/belt-periods';
import { formatOwnProgress } from '@diario/core/rules/own-progress';
import { useQuery } from '../../data/use-query';
import { useToday } from '../../data/use-today';
import { Text } from '../../ui/text';
import { useMyAcademies } from '../academies/use-my-academies';

/** The user's classes since their last grading, as their academy counts them. */
export function OwnProgress({ history }: { history: BeltHistory }) {
  const today = useToday();
  const { academies } = useMyAcademies();
  const { data } = useQuery(classProgressRoutes.listOwn, academies.length > 0 ? {} : null);
  return (
    <Text variant="caption" tone="muted">
      {formatOwnProgress(history, today, data?.items ?? []).join('\n')}
    </Text>
  );
}
