import type { LocalDate } from '@diario/core/rules/dates';
import { formatCount, formatDate } from '@diario/core/rules/format';
import { listWeeklyDayCounts } from '@diario/core/rules/streak';
import { memo } from 'react';
import { useToday } from '../../data/use-today';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

const WEEK_COUNT = 12;

interface WeeklyChartProps {
  trainedDates: ReadonlySet<LocalDate>;
  weeklyGoal: number;
}

export const WeeklyChart = memo(function WeeklyChart({
  trainedDates,
  weeklyGoal,
}: WeeklyChartProps) {
  const weeks = listWeeklyDayCounts(trainedDates, useToday(), WEEK_COUNT);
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
