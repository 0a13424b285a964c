import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from './theme';
import { useDoubleTapGuard } from './use-double-tap-guard';

/** A labelled command, as offered by sections, notices, empty states, menus and toasts. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. Pass `undefined` explicitly to derive it from the text inside. */
  label: string | undefined;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a 44-point target with a role, a name and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps) {
  const { handleTouchStart, handlePress } = useDoubleTapGuard(onPress);

  // react-native-web handles Space only for the button role, and Enter for all but the link role.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  const needsKeyHandler = Platform.OS === 'web' && role !== 'button' && !disabled;

  return (
    <Pressable
      {...props}
      {...(needsKeyHandler && { onKeyDown: handleKeyDown })}
      role={role}
      aria-label={label}
      disabled={disabled}
      onTouchStart={handleTouchStart}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
