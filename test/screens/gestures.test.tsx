import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { RefreshControl } from '../../apps/mobile/src/ui/refresh-control.web';
import { useSheetMotion } from '../../apps/mobile/src/ui/use-sheet-motion';

test('a pull in a browser refreshes when it ends before its last move is rendered', () => {
  const onRefresh = jest.fn();
  render(<RefreshControl refreshing={false} onRefresh={onRefresh} />);
  const { onTouchStart, onTouchMove, onTouchEnd } = screen.UNSAFE_getByType('div').props;
  const buildTouchEvent = (clientY) => ({
    currentTarget: {},
    touches: { length: 1, item: () => ({ clientY }) },
  });

  act(() => {
    onTouchStart(buildTouchEvent(300));
    onTouchMove(buildTouchEvent(500));
    onTouchEnd();
  });

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('with reduced motion, a sheet is at rest from its first frame', () => {
  for (const [eventName, listener] of AccessibilityInfo.addEventListener.mock.calls) {
    if (eventName === 'reduceMotionChanged') listener(true);
  }
  const { offset } = renderHook(() => useSheetMotion(jest.fn())).result.current;

  render(<Animated.View style={{ transform: [{ translateY: offset }] }} />);

  expect(screen.root).toHaveStyle({ transform: [{ translateY: 0 }] });
});
