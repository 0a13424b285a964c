import { reportRoutes } from '@diario/core/api/moderation';
import { formatCount } from '@diario/core/rules/format';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { useQuery } from '../../data/use-query';
import { Badge } from '../../ui/badge';

const REFRESH_INTERVAL_MS = 60_000;

export function ReportCountBadge({ academyId }: { academyId: string }) {
  const refreshIntervalMs = useFocusedInterval(REFRESH_INTERVAL_MS);
  const { data } = useQuery(reportRoutes.list, { academyId }, { refreshIntervalMs });
  return data?.items.length ? <Badge label={formatCount(data.items.length, 'aberta')} /> : null;
}
