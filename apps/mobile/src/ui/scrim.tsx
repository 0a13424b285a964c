import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { useDoubleTapGuard } from './use-double-tap-guard';

/**
 * Dims what lies behind a modal. It is not a `Pressable`, which would take the modal's initial
 * focus; keyboards and screen readers use the modal's own close button.
 */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const { handleTouchStart, handlePress } = useDoubleTapGuard(onPress);
  // In a browser, closing on touch end would send the click that follows to the screen behind.
  const handlers =
    Platform.OS === 'web'
      ? { onClick: handlePress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: handlePress };
  return (
    <View
      aria-hidden
      {...handlers}
      onTouchStart={handleTouchStart}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
