import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

/**
 * Dims what lies behind a modal. It is not a `Pressable`, which would take the modal's initial
 * focus; keyboards and screen readers use the modal's own close button.
 */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  // In a browser, closing on touch end would send the click that follows to the screen behind.
  const handlers =
    Platform.OS === 'web'
      ? { onClick: onPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return (
    <View
      aria-hidden
      {...handlers}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
