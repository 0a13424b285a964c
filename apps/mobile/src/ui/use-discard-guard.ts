import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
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
 * Asks before the route is left while `isDirty`. After a save, call the returned `allowLeave`
 * and then navigate.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveRoute = () => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) leaveRoute();
    else void confirm(DISCARD_PROMPT).then((isConfirmed) => isConfirmed && leaveRoute());
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}

/** Returns an `onClose` for a state-driven `Sheet` that asks first while `isDirty`. */
export function useGuardedClose(isDirty: boolean, onClose: () => void): () => void {
  const confirm = useConfirm();
  return () => {
    if (isDirty) void confirm(DISCARD_PROMPT).then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  };
}
