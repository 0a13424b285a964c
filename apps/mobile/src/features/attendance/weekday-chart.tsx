import { attendanceRoutes, type AttendanceQuery } from '@diario/core/api/attendance';
import { formatAttendanceCount } from '@diario/core/rules/attendance';
import { formatShortWeekday } from '@diario/core/rules/format';
import { useIsOffline } from '../../data/use-is-offline';
import { useQuery } from '../../data/use-query';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

const LOADING_COUNTS = [0, 0, 0, 0, 0, 0, 0];

export function WeekdayChart({ input }: { input: AttendanceQuery }) {
  const { data, error } = useQuery(attendanceRoutes.getSummary, input);
  const isOffline = useIsOffline();
  if (!data && (error || isOffline)) return null;
  const counts = data?.weekdayCounts ?? LOADING_COUNTS;
  const total = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Card aria-hidden={!data}>
      <Section title="Por dia da semana" detail={data && formatAttendanceCount(total)}>
        <BarChart
          label="Presenças por dia da semana"
          bars={counts.map((value, index) => ({ label: formatShortWeekday(index + 1), value }))}
          formatValue={formatAttendanceCount}
          height={72}
        />
      </Section>
    </Card>
  );
}
