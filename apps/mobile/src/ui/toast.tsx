import { View } from 'react-native';
import type { ToastRequest } from './overlay-context';
import { Text } from './text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface ToastProps extends ToastRequest {
  onHide: () => void;
}

export function Toast({ message, action, onHide }: ToastProps) {
  const styles = useStyles();

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View style={styles.container}>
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
    bottom: spacing.sm,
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
