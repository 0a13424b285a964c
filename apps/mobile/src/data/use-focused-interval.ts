import { useIsFocused } from 'expo-router';

/** A query's `refreshIntervalMs` that is 0, which stops polling, while another screen is on top. */
export function useFocusedInterval(intervalMs: number): number {
  return useIsFocused() ? intervalMs : 0;
}
