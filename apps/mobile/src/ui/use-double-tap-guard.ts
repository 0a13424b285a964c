import { useRef } from 'react';
import type { GestureResponderEvent, HostInstance } from 'react-native';

/** Between the starts of the two touches. Too short to read a new control and tap it. */
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  control: HostInstance;
  timeStamp: number;
  pageX: number;
  pageY: number;
}

let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const intervalMs = second.timeStamp - first.timeStamp;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  // An interval of 0 is one touch that bubbled from a nested control.
  return intervalMs > 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_DISTANCE;
}

/** Whether `control` now covers the point where another one was tapped. False for adjacent rows. */
function hasReplacedControl(control: HostInstance, tap: Tap): boolean {
  if (control === tap.control) return false;
  const { left, right, top, bottom } = control.getBoundingClientRect();
  return tap.pageX > left && tap.pageX < right && tap.pageY > top && tap.pageY < bottom;
}

function isAccidentalTap(tap: Tap): boolean {
  if (!previousTap) return false;
  return isDoubleTap(previousTap, tap) && hasReplacedControl(tap.control, previousTap);
}

/**
 * Ignores the second tap of a double tap when the first one put this control under the finger, as
 * "Salvar" does with the tab bar. Mice, keyboards and screen readers send no touch, and always pass.
 */
export function useDoubleTapGuard(onPress: () => unknown) {
  const tapRef = useRef<Tap>(undefined);

  function handleTouchStart({ currentTarget, timeStamp, nativeEvent }: GestureResponderEvent) {
    const point = nativeEvent.changedTouches[0];
    if (!point) return;
    tapRef.current = { control: currentTarget, timeStamp, pageX: point.pageX, pageY: point.pageY };
  }

  function handlePress() {
    const tap = tapRef.current;
    tapRef.current = undefined;
    if (tap && isAccidentalTap(tap)) return;
    previousTap = tap;
    onPress();
  }

  return { handleTouchStart, handlePress };
}
