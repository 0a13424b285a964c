import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { goBack } from './go-back';
import type { ConfirmOptions } from './overlay-context';
import { useConfirm } from './use-confirm';

const DISCARD_PROMPT: ConfirmOptions = {
  title: 'Descartar alterações?',
  message: 'O que você preencheu ainda não foi salvo.',
  confirmLabel: 'Descartar',
  cancelLabel: 'Continuar editando',
  destructive: true,
};

/**
 * Closing the tab and the browser's back button both bypass `usePreventRemove`. Returns the
 * function that removes the listeners.
 */
function guardBrowserNavigation(onBack: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  function redirectTraversal(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    // Another guard has already asked.
    if (event.defaultPrevented) return;
    event.preventDefault();
    onBack();
  }
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers lack the Navigation API.
  window.navigation?.addEventListener('navigate', redirectTraversal, { signal });
  return () => controller.abort();
}

/**
 * Asks before the route is left while `isDirty`. After a save, call the returned `allowLeave`
 * and then navigate. `onDiscard` runs when the user chooses to leave without saving.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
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

  useFocusEffect(
    useCallback(
      () => (Platform.OS === 'web' && isDirty ? guardBrowserNavigation(goBack) : undefined),
      [isDirty],
    ),
  );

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

  const handleBrowserBack = useEffectEvent(requestClose);
  useEffect(() => {
    if (Platform.OS === 'web' && isDirty) return guardBrowserNavigation(() => handleBrowserBack());
  }, [isDirty]);
  return requestClose;
}
