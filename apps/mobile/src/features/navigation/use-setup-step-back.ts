import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useAndroidBack } from '../../ui/use-android-back';
import { useBrowserBack } from '../../ui/use-browser-back';

/** Calls `onBack` on Android's and the browser's back button, in a step of sign-in or onboarding. */
export function useSetupStepBack(onBack: () => void): void {
  useAndroidBack(onBack);
  useBrowserBack('layer', true, onBack);

  // A cross-document traversal cannot be cancelled, so one history entry is pushed for all steps.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const state = history.state as { isSetupStep?: boolean } | null;
    if (!state?.isSetupStep) history.pushState({ ...state, isSetupStep: true }, '');
  }, []);
}
