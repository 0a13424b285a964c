import { createContext, use } from 'react';
import type { Action } from './touchable';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** A verb that names the result, such as "Excluir". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export interface ToastOptions {
  action?: Action;
  durationMs?: number;
}

export interface ToastRequest extends ToastOptions {
  message: string;
}

export interface OverlayCommands {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showToast: (message: string, options?: ToastOptions) => void;
  hideToast: () => void;
  /** Makes `outletId` the active outlet, and returns the function that unregisters it. */
  registerOutlet: (outletId: string) => () => void;
}

interface OverlayState {
  confirmRequest?: ConfirmRequest;
  toast?: ToastRequest;
  /** One for each open modal, the topmost last. */
  outletIds: string[];
}

export const OverlayCommandsContext = createContext<OverlayCommands | null>(null);
export const OverlayStateContext = createContext<OverlayState>({ outletIds: [] });

export function useOverlayCommands(): OverlayCommands {
  const commands = use(OverlayCommandsContext);
  if (!commands) throw new Error('useOverlayCommands requires a UiProvider ancestor.');
  return commands;
}
