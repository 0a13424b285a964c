import { attendanceRoutes, type AttendanceQuery } from '@diario/core/api/attendance';
import { formatAttendanceCount } from '@diario/core/rules/attendance';
import { formatShortWeekday } from '@diario/core/rules/format';
import { useQuery } from '../../data/use-query';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

export function WeekdayChart({ input }: { input: AttendanceQuery }) {
  const counts = useQuery(attendanceRoutes.getSummary, input).data?.weekdayCounts ?? [];
  const total = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Card>
      <Section
        title="Por dia da semana"
        detail={counts.length > 0 ? formatAttendanceCount(total) : undefined}
      >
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
