import { MINUTE_MS } from '@diario/core/rules/clock';
import { toLocalDate, toLocalDateInZone, type LocalDate } from '@diario/core/rules/dates';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from './contexts';

// Polling also follows changes of clock and time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 10_000;

function useClockValue<Value>(select: (now: Date) => Value): Value {
  const { clock, subscribeToFocus } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeFromFocus = subscribeToFocus(listener);
      return () => {
        clearInterval(timer);
        unsubscribeFromFocus();
      };
    },
    [subscribeToFocus],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** The device's date. The component renders again after midnight. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

/** Like `useToday`, in an academy's time zone. */
export function useTodayInZone(timeZone: string): LocalDate {
  return useClockValue((now) => toLocalDateInZone(now, timeZone));
}

/** The start of the current minute. */
export function useCurrentMinute(): Date {
  const epochMinutes = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS));
  return useMemo(() => new Date(epochMinutes * MINUTE_MS), [epochMinutes]);
}
