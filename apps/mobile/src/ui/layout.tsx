import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapToStyles, spacing, useTheme, type Spacing } from './theme';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(mapToStyles(spacing, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
