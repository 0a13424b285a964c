import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getProgressAccessibilityProps, getProgressFraction, type ProgressProps } from './progress';
import { Text } from './text';
import { useTheme } from './theme';

const SIZE = 88;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Shows "value/max" inside a ring, which takes the `done` tone once it is full. */
export function ProgressRing({ label, value, max = 1 }: ProgressProps) {
  const { colors } = useTheme();
  const fraction = getProgressFraction(value, max);
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.line} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={value >= max ? colors.done : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.3}>{`${value}/${max}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
