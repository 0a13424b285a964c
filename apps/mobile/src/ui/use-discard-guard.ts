import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { goBack } from './go-back';
import type { ConfirmOptions } from './overlay-context';
import { useBrowserBack } from './use-browser-back';
import { useConfirm } from './use-confirm';

const DISCARD_PROMPT: ConfirmOptions = {
  title: 'Descartar alterações?',
  message: 'O que você preencheu ainda não foi salvo.',
  confirmLabel: 'Descartar',
  cancelLabel: 'Continuar editando',
  destructive: true,
};

/** Closing the tab and the browser's back button both bypass `usePreventRemove`. */
function useBrowserGuard(isEnabled: boolean, onBack: () => void): void {
  useBrowserBack('guard', isEnabled, onBack);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    const preventUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}

/**
 * Asks before the route is left while `isDirty`. After a save, call the returned `allowLeave`
 * and then navigate. `onDiscard` runs when the user chooses to leave without saving.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveRoute = () => navigation.dispatch(data.action);
    async function confirmDiscard() {
      if (!(await confirm(DISCARD_PROMPT))) return;
      onDiscard?.();
      leaveRoute();
    }
    if (isLeaveAllowed.current) leaveRoute();
    else void confirmDiscard();
  });

  useBrowserGuard(isDirty && isFocused, goBack);

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}

/** Returns an `onClose` for a state-driven `Sheet` that asks first while `isDirty`. */
export function useGuardedClose(isDirty: boolean, onClose: () => void): () => void {
  const confirm = useConfirm();
  function requestClose() {
    if (isDirty) void confirm(DISCARD_PROMPT).then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  }

  useBrowserGuard(isDirty, requestClose);
  return requestClose;
}
