import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * iOS cannot present or dismiss a view controller while another is being dismissed, so there
 * `runAfterDismissal` hides the modal and defers its callback to the modal's `onDismiss`.
 */
export function useModalDismissal() {
  const [pending, setPending] = useState<{ callback: () => void } | null>(null);

  function runAfterDismissal(callback: () => void) {
    if (Platform.OS === 'ios') setPending({ callback });
    else callback();
  }

  function handleDismiss() {
    setPending(null);
    pending?.callback();
  }

  return { isDismissing: pending !== null, runAfterDismissal, handleDismiss };
}
