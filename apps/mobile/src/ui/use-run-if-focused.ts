import { useNavigation } from 'expo-router';

/** For navigation that follows a server reply, by which time the user may be on another screen. */
export function useRunIfFocused() {
  const navigation = useNavigation();
  return function runIfFocused(callback: () => void): void {
    if (navigation.isFocused()) callback();
  };
}
