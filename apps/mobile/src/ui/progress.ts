export interface ProgressProps {
  label: string;
  value: number;
  /** Defaults to 1, for a `value` that is a fraction. */
  max?: number;
}

export function getProgressFraction(value: number, max: number): number {
  return max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
}

export function getProgressAccessibilityProps(label: string, fraction: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  } as const;
}
