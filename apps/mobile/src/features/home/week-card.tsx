import { getWeekday, listWeekDates, type LocalDate } from '@diario/core/rules/dates';
import { formatCount, formatShortWeekday, formatWeekday } from '@diario/core/rules/format';
import {
  countStreakDays,
  countTrainedDaysInWeek,
  countWeeksAtGoal,
} from '@diario/core/rules/streak';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { Card } from '../../ui/card';
import { CheckCircle } from '../../ui/check-circle';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useTrainedDates } from '../check-ins/use-trained-dates';

function formatGoalStatus(missingDayCount: number): string {
  if (missingDayCount <= 0) return 'Meta batida';
  return `${missingDayCount === 1 ? 'Falta' : 'Faltam'} ${formatCount(missingDayCount, 'dia')} para a meta`;
}

/** The streak, the weekly goal and the days trained this week. */
export function WeekCard() {
  const today = useToday();
  const trainedDates = useTrainedDates();
  const weeklyGoal = useProfile()?.weeklyGoal;
  if (!weeklyGoal) return null;
  const trainedDayCount = countTrainedDaysInWeek(trainedDates, today);
  const weeksAtGoal = countWeeksAtGoal(trainedDates, weeklyGoal, today);

  return (
    <Card gap="lg">
      <Row gap="md" wrap>
        <Column fill gap="sm" style={styles.streak}>
          <Streak dayCount={countStreakDays(trainedDates, today)} />
          <Text variant="captionStrong" tone={trainedDayCount >= weeklyGoal ? 'done' : 'text'}>
            {formatGoalStatus(weeklyGoal - trainedDayCount)}
          </Text>
        </Column>
        <ProgressRing
          label={`Meta da semana: ${trainedDayCount} de ${formatCount(weeklyGoal, 'dia')}`}
          value={trainedDayCount}
          max={weeklyGoal}
        />
      </Row>
      <Row gap="none" justify="space-between" wrap style={styles.week}>
        {listWeekDates(today).map((date) => (
          <WeekdayMark
            key={date}
            date={date}
            isToday={date === today}
            isTrained={trainedDates.has(date)}
          />
        ))}
      </Row>
      {weeksAtGoal > 1 && (
        <Text variant="caption" tone="muted">{`${weeksAtGoal} semanas seguidas na meta`}</Text>
      )}
    </Card>
  );
}

function Streak({ dayCount }: { dayCount: number }) {
  const unit = dayCount === 1 ? 'dia seguido' : 'dias seguidos';
  return (
    <Column accessible role="group" aria-label={`${dayCount} ${unit}`}>
      <Row>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {dayCount}
        </Text>
        <Icon icon={Flame} size={28} tone={dayCount > 0 ? 'streak' : 'muted'} />
      </Row>
      <Text tone="muted">{unit}</Text>
    </Column>
  );
}

interface WeekdayMarkProps {
  date: LocalDate;
  isToday: boolean;
  isTrained: boolean;
}

const WeekdayMark = memo(function WeekdayMark({ date, isToday, isTrained }: WeekdayMarkProps) {
  const weekday = getWeekday(date);
  const label = `${formatWeekday(weekday)}${isToday ? ', hoje' : ''}: ${isTrained ? 'com' : 'sem'} treino`;
  return (
    <Column accessible role="img" aria-label={label} align="center" gap="xs">
      <CheckCircle checked={isTrained} highlighted={isToday} />
      <Text variant="caption" tone={isToday ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatShortWeekday(weekday)}
      </Text>
    </Column>
  );
});

// In a zoomed browser, the ring wraps below the streak and the week takes several lines.
const styles = StyleSheet.create({
  streak: { minWidth: '45%' },
  week: { columnGap: 1, rowGap: spacing.sm },
});
