import { OverlayModal } from './overlay-modal';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

interface SheetProps extends SheetPanelProps {
  /** Defaults to true, for a sheet that is mounted only while open. */
  visible?: boolean;
  onDismiss?: () => void;
}

/**
 * A bottom sheet opened by state; a centred dialog on wide screens. Render a second sheet among
 * the children of the first, because iOS cannot present a modal from a sibling of an open one.
 */
export function Sheet({ visible = true, onDismiss, ...panelProps }: SheetProps) {
  return (
    <OverlayModal
      label={panelProps.title}
      visible={visible}
      onClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <SheetPanel {...panelProps} />
    </OverlayModal>
  );
}
