import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Between the starts of the two touches. Too short to read a new control and tap it. */
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

interface Touch {
  timeStamp: number;
  pageX: number;
  pageY: number;
}

let previousTap: { touch: Touch; controlId: string } | undefined;

function isDoubleTap(first: Touch, second: Touch): boolean {
  return (
    Math.abs(second.timeStamp - first.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Ignores the second tap of a double tap when the first one put this control under the finger, as
 * "Salvar" does with the tab bar. Mice, keyboards and screen readers send no touch, and always pass.
 */
export function useDoubleTapGuard(onPress: () => unknown) {
  const controlId = useId();
  const touchRef = useRef<Touch>(undefined);

  function handleTouchStart({ timeStamp, nativeEvent }: GestureResponderEvent) {
    const point = nativeEvent.changedTouches[0];
    touchRef.current = point && { timeStamp, pageX: point.pageX, pageY: point.pageY };
  }

  function handlePress() {
    const touch = touchRef.current;
    touchRef.current = undefined;
    if (touch) {
      const isOtherControl = previousTap?.controlId !== controlId;
      if (previousTap && isOtherControl && isDoubleTap(previousTap.touch, touch)) return;
      previousTap = { touch, controlId };
    }
    onPress();
  }

  return { handleTouchStart, handlePress };
}
