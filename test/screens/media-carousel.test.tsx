import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { MediaCarousel } from '../../apps/mobile/src/features/media/media-carousel';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../../apps/mobile/src/features/media/use-thumbnail-uri', () => ({
  useThumbnailUri: () => undefined,
}));
jest.mock('../../apps/mobile/src/features/media/use-technique-media', () => ({
  useTechniqueMedia: () =>
    ['first', 'second'].map((id) => ({ id, kind: 'audio', durationSec: 5, sizeBytes: 1000 })),
}));

test('the carousel stays on its slide when a rotation changes its width', () => {
  render(<MediaCarousel techniqueId="technique" />);
  const [pager] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 350 } } });
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 350 } } });

  fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 640 } } });
  fireEvent(pager, 'contentSizeChange');

  expect(pager.instance.scrollTo).toHaveBeenLastCalledWith({ x: 640, animated: false });
});
