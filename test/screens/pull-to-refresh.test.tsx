import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from '../../apps/mobile/src/ui/refresh-control.web';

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
