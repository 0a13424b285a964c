import { use, useId } from 'react';
import { OverlayStateContext } from './overlay-context';
import { OverlayModal } from './overlay-modal';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

interface SheetProps extends SheetPanelProps {
  /** Defaults to true, for a sheet that is mounted only while open. */
  visible?: boolean;
  isRoute?: boolean;
  onDismiss?: () => void;
}

/**
 * A bottom sheet opened by state; a centred dialog on wide screens. Render a second sheet among
 * the children of the first, because iOS cannot present a modal from a sibling of an open one.
 */
export function Sheet({ visible = true, isRoute, onDismiss, ...panelProps }: SheetProps) {
  const outletId = useId();
  const { confirmRequest, outletIds } = use(OverlayStateContext);
  const isCovered = !!confirmRequest || outletIds.slice(0, -1).includes(outletId);
  return (
    <OverlayModal
      label={panelProps.title}
      visible={visible}
      aria-hidden={isCovered}
      isRoute={isRoute}
      onClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <SheetPanel {...panelProps} outletId={outletId} />
    </OverlayModal>
  );
}
