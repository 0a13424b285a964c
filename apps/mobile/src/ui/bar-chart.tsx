import { lazy, Suspense, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import type { BarChartPlotProps } from './bar-chart-plot';
import { BAR_SHAPE, getBarTone, getMaxValue, type Bar } from './bars';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

// The chart library is a separate 300 kB chunk, whose download can fail offline.
const BarChartPlot = lazy<ComponentType<BarChartPlotProps>>(() =>
  import('./bar-chart-plot').catch(() => ({ default: PlotFallback })),
);

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  /** Draws a dashed line, and mutes the bars below it. */
  goal?: number;
  /** Formats a value for the text equivalent, such as "3 dias". */
  formatValue?: (value: number) => string;
  height?: number;
}

/** Past this many bars, only the first, middle and last are labelled. */
const MAX_LABEL_COUNT = 7;

export function BarChart({ label, bars, goal, formatValue = String, height = 96 }: BarChartProps) {
  const [width, setWidth] = useState(0);
  const description = bars.map((bar) => `${bar.label}: ${formatValue(bar.value)}`).join('; ');
  const labelsEveryBar = bars.length <= MAX_LABEL_COUNT;
  const labelledIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  const labelledBars = bars.filter(
    (_bar, index) => labelsEveryBar || labelledIndexes.includes(index),
  );

  return (
    <Column accessible role="img" aria-label={`${label}. ${description}`} gap="xs">
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && bars.length > 0 && (
          <Suspense fallback={<PlotFallback bars={bars} goal={goal} />}>
            <BarChartPlot bars={bars} goal={goal} width={width} height={height} />
          </Suspense>
        )}
      </View>
      <Row gap="none" justify="space-between">
        {labelledBars.map((bar, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={labelsEveryBar && { flex: 1 }}
          >
            {bar.label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** The bars without the goal line, shown until the plot's chunk has loaded. */
function PlotFallback({ bars, goal }: Pick<BarChartProps, 'bars' | 'goal'>) {
  const { colors } = useTheme();
  const maxValue = getMaxValue(bars, goal);
  return (
    <Row
      fill
      gap="none"
      align="flex-end"
      style={{ justifyContent: 'space-around', marginTop: BAR_SHAPE.topPadding }}
    >
      {bars.map(({ value }, index) => (
        <View
          key={index}
          style={{
            width: `${(100 * BAR_SHAPE.widthRatio) / bars.length}%`,
            maxWidth: BAR_SHAPE.maxWidth,
            height: `${(100 * value) / maxValue}%`,
            minHeight: BAR_SHAPE.minHeight,
            borderRadius: BAR_SHAPE.radius,
            backgroundColor: colors[getBarTone(value, goal)],
          }}
        />
      ))}
    </Row>
  );
}
