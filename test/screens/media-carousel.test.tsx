import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { MediaCarousel } from '../../apps/mobile/src/features/media/media-carousel';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../../apps/mobile/src/features/media/use-thumbnail-uri', () => ({
  useThumbnailUri: () => 'file:///poster.jpg',
}));
jest.mock('../../apps/mobile/src/features/media/use-file-uri', () => ({ useFileUri: () => ({}) }));
jest.mock('../../apps/mobile/src/data/use-is-offline', () => ({ useIsOffline: () => false }));
jest.mock('../../apps/mobile/src/features/media/use-technique-media', () => ({
  useTechniqueMedia: () =>
    ['first', 'second'].map((id) => ({ id, kind: 'video', durationSec: 5, sizeBytes: 1000 })),
}));
jest.mock('../../apps/mobile/src/features/media/upload-status', () => ({
  UploadStatus: () => null,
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

test.each([
  ['portrait', { width: 270, height: 480 }, 3 / 4],
  ['landscape', { width: 480, height: 270 }, 5 / 4],
])('a %s video plays in a frame of the same orientation', (_name, source, aspectRatio) => {
  render(<MediaCarousel techniqueId="technique" />);
  fireEvent(screen.UNSAFE_getAllByType(Image)[0], 'load', { source });

  fireEvent.press(screen.getByRole('button', { name: 'Reproduzir Vídeo 1' }));

  expect(screen.UNSAFE_getAllByType(ScrollView)[0].parent).toHaveStyle({ aspectRatio });
});
