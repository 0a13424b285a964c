import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Row } from './layout';
import type { ConfirmRequest } from './overlay-context';
import { OverlayModal } from './overlay-modal';
import { Scrim } from './scrim';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';
import { useBrowserBack } from './use-browser-back';
import { useModalDismissal } from './use-modal-dismissal';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancelar',
  destructive,
  onAnswer,
}: ConfirmRequest) {
  const styles = useStyles();
  const { isDismissing, runAfterDismissal, handleDismiss } = useModalDismissal();
  const handleCancel = () => runAfterDismissal(() => onAnswer(false));
  const handleConfirm = () => runAfterDismissal(() => onAnswer(true));
  // Overrides the discard guard of the underlying form, which would reopen this dialog.
  useBrowserBack('guard', true, handleCancel);

  return (
    <OverlayModal
      label={title}
      visible={!isDismissing}
      onClose={handleCancel}
      onDismiss={handleDismiss}
    >
      <View style={styles.container} onAccessibilityEscape={handleCancel}>
        <Scrim onPress={handleCancel} />
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text variant="title" headingLevel={1}>
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
          </ScrollView>
          <Row wrap>
            <Button fill variant="tinted" label={cancelLabel} onPress={handleCancel} />
            <Button
              fill
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={handleConfirm}
            />
          </Row>
        </View>
      </View>
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  texts: { gap: spacing.sm },
}));
