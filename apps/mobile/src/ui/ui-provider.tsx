import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  OverlayCommandsContext,
  OverlayStateContext,
  type ConfirmRequest,
  type OverlayCommands,
  type ToastRequest,
} from './overlay-context';
import { CurrentDialog } from './overlay-outlet';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Hosts toasts and confirmation dialogs. Mount it once, inside `ThemeProvider`. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest>();
  const [toast, setToast] = useState<ToastRequest>();
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const [commands] = useState((): OverlayCommands => {
    let cancelPreviousConfirm: (() => void) | undefined;
    return {
      confirm: (options) =>
        new Promise((resolve) => {
          cancelPreviousConfirm?.();
          cancelPreviousConfirm = () => resolve(false);
          setConfirmRequest({
            ...options,
            onAnswer: (isConfirmed) => {
              setConfirmRequest(undefined);
              resolve(isConfirmed);
            },
          });
        }),
      showToast: (message, options) => setToast({ message, ...options }),
      hideToast: () => setToast(undefined),
      registerOutlet: (outletId) => {
        // An earlier toast would be mistaken for this sheet's result. One with an `action` is kept.
        setToast((current) => (current?.action ? current : undefined));
        setOutletIds((ids) => [...ids, outletId]);
        return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
      },
    };
  });

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const defaultDurationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(commands.hideToast, toast.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timeout);
  }, [toast, commands]);

  const state = useMemo(
    () => ({ confirmRequest, toast, outletIds }),
    [confirmRequest, toast, outletIds],
  );

  return (
    <OverlayCommandsContext value={commands}>
      <OverlayStateContext value={state}>
        {children}
        {outletIds.length === 0 && <CurrentDialog />}
      </OverlayStateContext>
    </OverlayCommandsContext>
  );
}
