import { use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { useHasLargeText } from './large-text';
import { OverlayStateContext } from './overlay-context';
import { Text } from './text';
import { radii, spacing, useTheme, type ColorName } from './theme';
import { Touchable, type Action } from './touchable';
import { useGuardedPress } from './use-guarded-press';

type ButtonVariant = 'primary' | 'tinted' | 'plain' | 'danger';

const VARIANTS: Record<ButtonVariant, { tone: ColorName; background?: ColorName }> = {
  primary: { tone: 'onAccent', background: 'accent' },
  tinted: { tone: 'accent', background: 'accentTint' },
  plain: { tone: 'accent' },
  danger: { tone: 'error' },
};

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** 44 points high instead of 54. Plain buttons are always compact. */
  compact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
  /** Not needed when `onPress` returns its promise. */
  busy?: boolean;
  disabled?: boolean;
  /** A longer accessible name, for a `label` that repeats in a list. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fill,
  busy,
  disabled,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { handlePress, isBusy } = useGuardedPress(onPress);
  const { tone, background } = VARIANTS[variant];
  const isCompact = compact || variant === 'plain';
  const showsSpinner = busy || isBusy;
  const hasLargeText = useHasLargeText();
  const leadingIcon = icon && !hasLargeText && (
    <Icon icon={icon} tone={tone} size={isCompact ? 18 : 20} />
  );

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.large,
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
        variant === 'plain' && styles.plain,
        variant === 'danger' && { borderWidth: 1, borderColor: colors.error },
      ]}
    >
      {showsSpinner ? <Spinner color={colors[tone]} fallback={leadingIcon} /> : leadingIcon}
      <Text variant={isCompact ? 'control' : 'heading'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Shows `fallback` while the press waits for the user's confirmation and not for work. */
function Spinner({ color, fallback }: { color: string; fallback: ReactNode }) {
  const { confirmRequest } = use(OverlayStateContext);
  return confirmRequest ? fallback : <ActivityIndicator aria-hidden color={color} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  large: { minHeight: 54, paddingHorizontal: spacing.xl, borderRadius: radii.lg },
  plain: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
