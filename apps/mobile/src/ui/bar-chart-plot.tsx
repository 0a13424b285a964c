import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from './theme';

export interface Bar {
  label: string;
  value: number;
}

export interface BarChartPlotProps {
  bars: readonly Bar[];
  goal?: number;
  width: number;
  height: number;
}

const MAX_BAR_WIDTH = 36;
const TOP_PADDING = 4;

export default function BarChartPlot({ bars, goal = 0, width, height }: BarChartPlotProps) {
  const { colors } = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const gap = slotWidth - barWidth;
  return (
    <View
      style={{ width, height, paddingLeft: gap / 2, overflow: 'hidden', pointerEvents: 'none' }}
    >
      <BarChart
        data={bars.map(({ value }) => ({
          value,
          frontColor: value >= goal ? colors.accent : colors.accentMuted,
        }))}
        width={width}
        height={height - TOP_PADDING}
        yAxisExtraHeight={TOP_PADDING}
        maxValue={Math.max(1, goal, ...bars.map((bar) => bar.value))}
        barWidth={barWidth}
        barBorderRadius={4}
        minHeight={2}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        disablePress
        disableScroll
        showReferenceLine1={goal > 0}
        referenceLine1Position={goal}
        referenceLine1Config={{
          color: colors.muted,
          width: width - gap,
          thickness: 1,
          dashWidth: 3,
          dashGap: 3,
        }}
      />
    </View>
  );
}
