import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';
import { Touchable } from './touchable';

interface ChipSurfaceProps {
  label: string;
  /** Shows only `icon`, and keeps `label` as the accessible name. */
  hideLabel?: boolean;
  selected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

interface ChipProps extends ChipSurfaceProps {
  onPress: () => unknown;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  /** A longer accessible name, such as "Remover Kimura". */
  accessibilityLabel?: string;
}

export function Chip({
  onPress,
  role = 'button',
  disabled,
  accessibilityLabel,
  ...surface
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={accessibilityLabel ?? surface.label}
      role={role}
      aria-checked={role === 'button' ? undefined : !!surface.selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <ChipSurface {...surface} />
    </Touchable>
  );
}

/** The look of a chip without its behaviour. */
export function ChipSurface({ label, hideLabel, selected, icon, trailingIcon }: ChipSurfaceProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <View style={[styles.surface, selected && styles.selected]}>
      {icon && <Icon icon={icon} size={hideLabel ? 20 : 16} tone={tone} />}
      {!hideLabel && (
        <Text variant="control" tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: 3, borderRadius: radii.sheet },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  label: { fontWeight: '500', paddingHorizontal: 2 },
}));
