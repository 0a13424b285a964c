import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { radii, sizes, useTheme, type ColorName } from './theme';
import { Touchable, type Action } from './touchable';
import { useGuardedPress } from './use-guarded-press';

type IconButtonVariant = 'plain' | 'primary' | 'tinted' | 'media';

const VARIANTS: Record<IconButtonVariant, { tone: ColorName; background?: ColorName }> = {
  plain: { tone: 'text' },
  primary: { tone: 'onAccent', background: 'accent' },
  tinted: { tone: 'accent', background: 'accentTint' },
  media: { tone: 'onMedia', background: 'scrim' },
};

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: IconButtonVariant;
  tone?: ColorName;
  /** Makes the button a toggle, whose icon is filled while checked. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  tone = VARIANTS[variant].tone,
  checked,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { handlePress } = useGuardedPress(onPress);
  const { background } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={22} tone={tone} filled={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    borderRadius: radii.full,
  },
});
