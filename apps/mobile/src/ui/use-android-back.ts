import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step that is not a route, where Android's back button would otherwise close the app. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
