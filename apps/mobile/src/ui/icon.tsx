import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColorName;
  filled?: boolean;
  /** Omit for a decorative icon. */
  label?: string;
}

/** Memoized, since a recycled list row would otherwise render each of its SVG shapes again. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  filled,
  label,
}: IconProps) {
  const color = useTheme().colors[tone];
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
});
