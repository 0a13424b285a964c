import { use, useEffect, useId } from 'react';
import { ConfirmDialog } from './confirm-dialog';
import { OverlayStateContext, useOverlayCommands } from './overlay-context';
import { Toast, type ToastPlacement } from './toast';

/**
 * Renders the dialog and the toast inside the topmost modal: a toast at the root would be covered,
 * and iOS presents a modal only from the topmost one. Every modal needs one; sheets include it.
 */
export function OverlayOutlet({ id }: { id?: string }) {
  const defaultId = useId();
  const outletId = id ?? defaultId;
  const { registerOutlet } = useOverlayCommands();
  const { outletIds } = use(OverlayStateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return outletIds.at(-1) === outletId && <Overlays toastPlacement="top" />;
}

export function Overlays({ toastPlacement }: { toastPlacement: ToastPlacement }) {
  const { hideToast } = useOverlayCommands();
  const { confirmRequest, toast } = use(OverlayStateContext);
  return (
    <>
      {toast && <Toast {...toast} placement={toastPlacement} onHide={hideToast} />}
      {confirmRequest && <ConfirmDialog {...confirmRequest} />}
    </>
  );
}
