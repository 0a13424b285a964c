import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { OverlayOutlet } from './overlay-outlet';
import { Scrim } from './scrim';
import { Text } from './text';
import { createThemedStyles, radii, sizes, spacing, useIsWide } from './theme';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  headerAction?: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` for a full-height sheet whose child, such as `List`, scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Memoized, since `Sheet` renders again for each toast and dialog. */
export const SheetPanel = memo(function SheetPanel({
  title,
  subtitle,
  onClose,
  headerAction,
  footer,
  scroll = true,
  children,
  outletId,
}: SheetPanelProps & { outletId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { offset, dragHandlers } = useSheetMotion(onClose);

  return (
    <View
      style={styles.fill}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      // Focus events bubble through a modal, to the `FormScrollView` behind it.
      onFocus={(event) => event.stopPropagation()}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          isWide && styles.centered,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            isWide && styles.dialog,
            !scroll && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
          ]}
        >
          <View {...(!isWide && dragHandlers)} style={styles.header}>
            {!isWide && <View style={styles.handle} />}
            <Row gap="xs" align="flex-start">
              <Row fill wrap justify="space-between" style={styles.titleLine}>
                <Text variant="title" headingLevel={1}>
                  {title}
                </Text>
                {headerAction}
              </Row>
              <IconButton label="Fechar" icon={X} tone="muted" onPress={onClose} />
            </Row>
            {!!subtitle && (
              <Text variant="caption" tone="muted" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
          {scroll ? (
            <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
          ) : (
            <View style={[styles.body, styles.fixedBody]}>{children}</View>
          )}
          <OverlayOutlet id={outletId} />
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  header: {
    userSelect: 'none',
    touchAction: 'none',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginRight: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titleLine: { minHeight: sizes.touchTarget, alignContent: 'center' },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: 2,
    paddingBottom: spacing.lg,
  },
  fixedBody: { flex: 1, paddingBottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
