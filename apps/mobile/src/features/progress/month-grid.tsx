import { getWeekday, listMonthDates, type LocalDate } from '@diario/core/rules/dates';
import { formatMonth } from '@diario/core/rules/format';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsWide, useTheme } from '../../ui/theme';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
/** As a fraction of a cell. */
const DOT_DIAMETER = 0.76;

interface MonthGridProps {
  firstDate: LocalDate;
  trainedDates: ReadonlySet<LocalDate>;
  today: LocalDate;
}

/** Each dot is a very short stroke with round caps, so one path replaces a view for every day. */
function buildDotPath(cells: readonly { column: number; row: number }[]): string {
  return cells.map(({ column, row }) => `M${column + 0.5} ${row + 0.5}h0.01`).join('');
}

/** A month as a grid of dots, with Monday in the first column. */
export function MonthGrid({ firstDate, trainedDates, today }: MonthGridProps) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const offset = getWeekday(firstDate) - 1;
  const cells = listMonthDates(firstDate).map((date, index) => ({
    date,
    day: index + 1,
    column: (offset + index) % COLUMN_COUNT,
    row: Math.floor((offset + index) / COLUMN_COUNT),
  }));
  const trainedCells = cells.filter(({ date }) => trainedDates.has(date));
  const monthName = formatMonth(firstDate);
  const trainedDays = trainedCells.map(({ day }) => day).join(', ');

  return (
    <Column
      accessible
      role="img"
      aria-label={`${monthName}: ${trainedDays ? `treino em ${trainedDays}` : 'nenhum treino'}`}
      gap="xs"
      style={{ width: isWide ? '14.5%' : '29%' }}
    >
      <Text variant="captionStrong" tone="muted">
        {monthName.slice(0, 3)}
      </Text>
      <View style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}>
          <G stroke={colors.line} strokeWidth={DOT_DIAMETER} strokeLinecap="round">
            <Path d={buildDotPath(cells.filter(({ date }) => date > today))} opacity={0.4} />
            <Path d={buildDotPath(cells.filter(({ date }) => date <= today))} />
            <Path d={buildDotPath(trainedCells)} stroke={colors.accent} />
          </G>
        </Svg>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { aspectRatio: COLUMN_COUNT / ROW_COUNT } });
