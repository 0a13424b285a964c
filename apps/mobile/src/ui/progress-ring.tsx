import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getProgressAccessibilityProps, getProgressFraction, type ProgressProps } from './progress';
import { Text } from './text';
import { useTheme } from './theme';

const STROKE_WIDTH = 9;

/** Shows "value/max" inside a ring, which takes the `done` tone once it is full. */
export function ProgressRing({
  label,
  value,
  max = 1,
  tone = value >= max ? 'done' : 'accent',
  size = 88,
}: ProgressProps & { size?: number }) {
  const { colors } = useTheme();
  const fraction = getProgressFraction(value, max);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.3}>{`${value}/${max}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
