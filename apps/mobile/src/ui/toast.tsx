import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastRequest } from './overlay-context';
import { Text } from './text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

/** The height of the tab bar plus a screen's footer button, at the default text size. */
const BOTTOM_CLEARANCE = 148;
/** The part of `BOTTOM_CLEARANCE` that is text, and so grows with the font scale. */
const CLEARANCE_TEXT_HEIGHT = 40;

export type ToastPlacement = 'top' | 'bottom';

interface ToastProps extends ToastRequest {
  placement: ToastPlacement;
  onHide: () => void;
}

export function Toast({ message, action, placement, onHide }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const position =
    placement === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_CLEARANCE + CLEARANCE_TEXT_HEIGHT * (fontScale - 1) };

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View style={[styles.container, position]}>
      <View role="status" style={styles.toast}>
        <View style={styles.message}>
          <Text tone="background">{message}</Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="bodyStrong" tone="accentTint" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: { paddingHorizontal: spacing.lg, borderRadius: radii.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
