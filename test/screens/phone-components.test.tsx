import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';
import { Platform, StatusBar, TextInput } from 'react-native';
import { ServicesContext } from '../../apps/mobile/src/data/contexts';
import { PhotoViewer } from '../../apps/mobile/src/features/media/photo-viewer';
import { RecorderSheet } from '../../apps/mobile/src/features/media/recorder-sheet';
import { FormScrollView } from '../../apps/mobile/src/ui/form-scroll-view';
import { UiProvider } from '../../apps/mobile/src/ui/ui-provider';
import { pressControl } from './support/actions';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: ({ isRecording }) => ({ isRecording, durationMillis: 5000 }),
}));
jest.mock('../../apps/mobile/src/features/media/lazy-zoomable-photo', () => ({
  ZoomablePhoto: () => null,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

describe('the audio recorder', () => {
  const recorder = {
    isRecording: false,
    prepareToRecordAsync: jest.fn(),
    stop: jest.fn(),
    record() {
      this.isRecording = true;
    },
    pause() {
      this.isRecording = false;
    },
  };

  function Recorder() {
    return (
      <ServicesContext value={{ media: {} }}>
        <UiProvider>
          <RecorderSheet onRecorded={jest.fn()} onClose={jest.fn()} />
        </UiProvider>
      </ServicesContext>
    );
  }

  beforeEach(async () => {
    useAudioRecorder.mockReturnValue(recorder);
    render(<Recorder />);
    await act(async () => undefined);
  });

  test('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("interrupts other apps' audio", () => {
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, interruptionMode: 'doNotMix' }),
    );
  });

  test('can be resumed after the system pauses it', async () => {
    recorder.pause();
    screen.rerender(<Recorder />);
    await pressControl('Continuar gravando');
    expect(recorder.isRecording).toBe(true);
  });

  test('pauses while it asks whether to discard', async () => {
    await pressControl('Fechar');
    expect(screen.getByText('Descartar alterações?', { includeHiddenElements: true })).toBeTruthy();
    expect(recorder.isRecording).toBe(false);
  });
});

test('the full-screen photo makes the status bar legible on its dark backdrop', () => {
  render(<PhotoViewer uri="file:///photo.jpg" name="Foto 1" onClose={jest.fn()} />);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

if (Platform.OS === 'ios') {
  describe('when the keyboard shrinks a form', () => {
    /** The form is scrolled by 100 points, and its bottom edge moves from y = 800 to y = 500. */
    function openKeyboard(inputBottom) {
      const scrollView = createRef();
      render(
        <FormScrollView ref={scrollView}>
          <TextInput aria-label="Anotação" multiline />
        </FormScrollView>,
      );
      const viewportRect = { bottom: 800 };
      const viewport = { scrollTop: 100, getBoundingClientRect: () => viewportRect };
      scrollView.current.getNativeScrollRef.mockReturnValue(viewport);
      scrollView.current.scrollTo.mockClear();

      const input = screen.getByLabelText('Anotação');
      fireEvent(input, 'focus', {
        target: { getBoundingClientRect: () => ({ bottom: inputBottom }) },
      });
      viewportRect.bottom = 500;
      fireEvent(input, 'layout');
      return scrollView.current;
    }

    test('a covered input is scrolled to 32 points above it', () => {
      expect(openKeyboard(700).scrollTo.mock.calls).toEqual([[{ y: 332 }]]);
    });

    test('a visible input stays where it is', () => {
      expect(openKeyboard(400).scrollTo).not.toHaveBeenCalled();
    });
  });
}
