import { use, useEffect, useId } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from './confirm-dialog';
import { OverlayStateContext, useOverlayCommands } from './overlay-context';
import { Toast } from './toast';

/**
 * Renders the dialog and the toast inside the topmost modal: a toast at the root would be covered,
 * and iOS presents a modal only from the topmost one. Every modal needs one; sheets include it.
 * It takes no space, and the toast shows just above it.
 */
export function OverlayOutlet({ id }: { id?: string }) {
  const defaultId = useId();
  const outletId = id ?? defaultId;
  const { registerOutlet } = useOverlayCommands();
  const { outletIds } = use(OverlayStateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  if (outletIds.at(-1) !== outletId) return null;
  return (
    <View>
      <CurrentToast />
      <CurrentDialog />
    </View>
  );
}

/** Takes no space, and shows the toast just above itself while no modal is open. */
export function ToastAnchor() {
  const { outletIds } = use(OverlayStateContext);
  return <View>{outletIds.length === 0 && <CurrentToast />}</View>;
}

function CurrentToast() {
  const { hideToast } = useOverlayCommands();
  const { toast } = use(OverlayStateContext);
  return toast && <Toast {...toast} onHide={hideToast} />;
}

export function CurrentDialog() {
  const { confirmRequest } = use(OverlayStateContext);
  return confirmRequest && <ConfirmDialog {...confirmRequest} />;
}
