import type { CheckIn } from '@diario/core/api/check-ins';
import { formatCount, formatDate } from '@diario/core/rules/format';
import { collectTrainedDates, listWeeklyDayCounts } from '@diario/core/rules/streak';
import { memo } from 'react';
import { useToday } from '../../data/use-today';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

const WEEK_COUNT = 12;

interface WeeklyChartProps {
  checkIns: readonly CheckIn[];
  weeklyGoal: number;
}

export const WeeklyChart = memo(function WeeklyChart({ checkIns, weeklyGoal }: WeeklyChartProps) {
  const weeks = listWeeklyDayCounts(collectTrainedDates(checkIns), useToday(), WEEK_COUNT);
  return (
    <Card>
      <Section title="Dias por semana" detail={`meta: ${weeklyGoal}`}>
        <BarChart
          label="Dias de treino por semana"
          bars={weeks.map(({ weekStart, dayCount }) => ({
            label: formatDate(weekStart, 'dd/MM'),
            value: dayCount,
          }))}
          goal={weeklyGoal}
          formatValue={(dayCount) => formatCount(dayCount, 'dia')}
        />
      </Section>
    </Card>
  );
});
