import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  Platform,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from './reduced-motion';

/** Short, so that the sheet is readable from its first frame. */
const ENTRY_OFFSET = 32;
const CLOSE_DISTANCE = 80;

function animateToRest(offset: Animated.Value, isMotionReduced: boolean) {
  Animated.timing(offset, {
    toValue: 0,
    duration: isMotionReduced ? 0 : 140,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** Slides a sheet in, and calls `onClose` when the view with `dragHandlers` is dragged down. */
export function useSheetMotion(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const dragStartY = useRef(0);
  useEffect(() => animateToRest(offset, isMotionReduced), [offset, isMotionReduced]);

  const getDragDistance = (event: GestureResponderEvent) =>
    Math.max(event.nativeEvent.pageY - dragStartY.current, 0);

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => offset.setValue(getDragDistance(event)),
    onResponderTerminate: () => animateToRest(offset, isMotionReduced),
    onResponderRelease: (event) => {
      // The sheet returns in either case, because a discard guard may keep it open.
      animateToRest(offset, isMotionReduced);
      if (getDragDistance(event) > CLOSE_DISTANCE) onClose();
    },
  };

  return { offset, dragHandlers };
}
