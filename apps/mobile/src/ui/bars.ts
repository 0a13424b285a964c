import type { ColorName } from './theme';

export interface Bar {
  label: string;
  value: number;
}

export const BAR_SHAPE = {
  widthRatio: 0.68,
  maxWidth: 36,
  minHeight: 2,
  radius: 4,
  topPadding: 4,
} as const;

export function getMaxValue(bars: readonly Bar[], goal = 0): number {
  return Math.max(1, goal, ...bars.map((bar) => bar.value));
}

export function getBarTone(value: number, goal = 0): ColorName {
  return value >= goal ? 'accent' : 'accentMuted';
}
