import { processColor, StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

export interface BeltProps {
  /** One body colour, or two that alternate in blocks. */
  colors: readonly string[];
  /** A lengthwise centre stripe, as on children's belts. */
  stripeColor?: string;
  /** The colour of the belt's end ("ponta"). */
  tipColor?: string;
  /** The rank bar that carries the degrees. Without it they are drawn on the body. */
  barColor?: string;
  degree: number;
  label: string;
  size?: 'large' | 'mini';
}

const BLOCK_COUNT = 6;

const DIMENSIONS = {
  large: { width: '100%', height: 26, radius: 4, barWidth: 96, endWidth: 26, degreeWidth: 5 },
  mini: { width: 68, height: 12, radius: 2, barWidth: 22, endWidth: 7, degreeWidth: 2 },
} as const;

function isLightColor(color: string | undefined): boolean {
  const argb = Number(processColor(color));
  const luma = 0.299 * ((argb >> 16) & 255) + 0.587 * ((argb >> 8) & 255) + 0.114 * (argb & 255);
  return luma > 160;
}

export function Belt({
  colors: bodyColors,
  stripeColor,
  tipColor,
  barColor,
  degree,
  label,
  size = 'large',
}: BeltProps) {
  const { colors } = useTheme();
  const { width, height, radius, barWidth, endWidth, degreeWidth } = DIMENSIONS[size];
  const [bodyColor, alternateColor] = bodyColors;
  const degreeColor = isLightColor(barColor ?? bodyColor)
    ? colors.beltDegreeOnLight
    : colors.beltDegree;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.belt, { width, height, borderRadius: radius, backgroundColor: bodyColor }]}
    >
      <View style={styles.body}>
        {!!alternateColor &&
          Array.from({ length: BLOCK_COUNT }, (_, index) => (
            <View
              key={index}
              style={{ flex: 1, backgroundColor: index % 2 ? bodyColor : alternateColor }}
            />
          ))}
      </View>
      {!!stripeColor && <View style={[styles.centerBand, { backgroundColor: stripeColor }]} />}
      {size === 'large' && (
        <View style={[styles.centerBand, styles.stitches, { borderColor: colors.outline }]} />
      )}
      {(!!barColor || degree > 0) && (
        <View
          style={[
            styles.bar,
            {
              minWidth: barWidth,
              gap: degreeWidth,
              paddingHorizontal: degreeWidth * 2,
              backgroundColor: barColor,
            },
          ]}
        >
          {Array.from({ length: degree }, (_, index) => (
            <View key={index} style={{ width: degreeWidth, backgroundColor: degreeColor }} />
          ))}
        </View>
      )}
      <View style={{ width: tipColor ? endWidth * 2 : endWidth, backgroundColor: tipColor }} />
      <View style={[styles.edge, { borderRadius: radius, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { flexDirection: 'row', overflow: 'hidden' },
  body: { flex: 1, flexDirection: 'row' },
  centerBand: { position: 'absolute', left: 0, right: 0, top: '33%', bottom: '33%' },
  stitches: { borderTopWidth: 1, borderBottomWidth: 1, opacity: 0.25 },
  bar: { flexDirection: 'row', justifyContent: 'flex-end' },
  // Keeps a white belt visible on a light card, and a black belt on a dark one.
  edge: { position: 'absolute', inset: 0, borderWidth: 1, opacity: 0.35 },
});
