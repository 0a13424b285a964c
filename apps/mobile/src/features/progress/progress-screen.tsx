import { formatCount, formatNumber } from '@diario/core/rules/format';
import {
  collectTrainedDates,
  countBestStreakDays,
  countWeeksAtGoal,
} from '@diario/core/rules/streak';
import {
  formatTotalDuration,
  sumByDiscipline,
  sumByYear,
  sumCheckIns,
} from '@diario/core/rules/totals';
import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/use-diary';
import { useToday } from '../../data/use-today';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { useCheckInsWhileFocused } from '../check-ins/use-check-ins-while-focused';
import { ImportButton } from '../imports/import-button';
import { TotalsSection } from './totals-section';
import { YearCalendar } from './year-calendar';

export function ProgressScreen() {
  const today = useToday();
  const profile = useProfile();
  const checkIns = useCheckInsWhileFocused();

  if (!profile || checkIns.length === 0) {
    return (
      <Screen title="Evolução" back>
        <EmptyState
          icon={TrendingUp}
          title="Sua evolução começa no primeiro treino"
          message="Horas de tatame, sequências e o calendário do ano aparecem aqui."
          action={{ label: 'Registrar treino', onPress: () => router.navigate('/check-in') }}
        >
          <ImportButton />
        </EmptyState>
      </Screen>
    );
  }

  const trainedDates = collectTrainedDates(checkIns);
  const { classCount, durationMin } = sumCheckIns(checkIns);
  const weeksAtGoal = countWeeksAtGoal(trainedDates, profile.weeklyGoal, today);
  const yearTotals = sumByYear(checkIns);

  return (
    <Screen title="Evolução" back>
      <Row wrap align="stretch">
        <Statistic label="Treinos" value={formatNumber(classCount)} />
        <Statistic label="No tatame" value={formatTotalDuration(durationMin)} />
        <Statistic
          label="Melhor sequência"
          value={formatCount(countBestStreakDays(trainedDates), 'dia')}
        />
        <Statistic label="Sequência na meta" value={formatCount(weeksAtGoal, 'semana')} />
      </Row>
      <YearCalendar
        trainedDates={trainedDates}
        firstYear={Number(yearTotals.at(-1)?.name)}
        initialYear={Number(yearTotals[0]?.name)}
        today={today}
      />
      <TotalsSection title="Por modalidade" groups={sumByDiscipline(checkIns)} />
      <TotalsSection title="Por ano" groups={yearTotals} />
    </Screen>
  );
}

function Statistic({ label, value }: { label: string; value: string }) {
  const isWide = useIsWide();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="none"
      style={isWide ? styles.quarterWidth : styles.halfWidth}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, minWidth: '48%' },
  quarterWidth: { flexGrow: 1, minWidth: '23%' },
});
