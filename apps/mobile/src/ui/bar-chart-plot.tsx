import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { BAR_SHAPE, getBarTone, getMaxValue, type Bar } from './bars';
import { useTheme } from './theme';

export interface BarChartPlotProps {
  bars: readonly Bar[];
  goal?: number;
  width: number;
  height: number;
}

export default function BarChartPlot({ bars, goal = 0, width, height }: BarChartPlotProps) {
  const { colors } = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_SHAPE.widthRatio, BAR_SHAPE.maxWidth);
  const gap = slotWidth - barWidth;
  return (
    <View
      style={{ width, height, paddingLeft: gap / 2, overflow: 'hidden', pointerEvents: 'none' }}
    >
      <BarChart
        data={bars.map(({ value }) => ({
          value,
          frontColor: colors[getBarTone(value, goal)],
        }))}
        width={width}
        height={height - BAR_SHAPE.topPadding}
        yAxisExtraHeight={BAR_SHAPE.topPadding}
        maxValue={getMaxValue(bars, goal)}
        barWidth={barWidth}
        barBorderRadius={BAR_SHAPE.radius}
        minHeight={BAR_SHAPE.minHeight}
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
