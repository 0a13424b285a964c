import { StyleSheet, View } from 'react-native';
import { getProgressAccessibilityProps, getProgressFraction, type ProgressProps } from './progress';
import { radii, useTheme } from './theme';

export function ProgressBar({ label, value, max = 1 }: ProgressProps) {
  const { colors } = useTheme();
  const fraction = getProgressFraction(value, max);
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.full, overflow: 'hidden' },
});
