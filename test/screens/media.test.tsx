import { MEGABYTE } from '@diario/core/rules/media-text';
import { screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { mediaServices } from '../../apps/mobile/src/platform/phone/media-services';
import { pressControl } from './support/actions';
import { moveAppDirectory, sizesByUri } from './support/file-system';
import { renderApp, USER_ID } from './support/render-app';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/file-system'));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: jest.fn(),
  createVideoThumbnail: async () => ({ path: '/cache/frame.jpg' }),
  Video: { compress: jest.fn() },
}));

describe("the editor, on the phone's adapters", () => {
  beforeEach(() => renderApp({ path: '/tecnica/nova', services: { media: mediaServices } }));

  function denyCamera() {
    if (Platform.OS === 'ios') request.mockResolvedValueOnce('blocked');
    else launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
  }

  function denyMicrophone() {
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  }

  function denyPhotos() {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
  }

  async function pickVideo(duration) {
    const uri = 'file:///cache/picked.mov';
    sizesByUri.set(uri, 300 * MEGABYTE).set('file:///cache/compressed.mp4', 12 * MEGABYTE);
    const asset = { uri, type: 'video/quicktime', width: 3840, duration: Math.floor(duration) };
    launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });
    getVideoMetaData.mockResolvedValueOnce({ duration });
    Video.compress.mockResolvedValue('file:///cache/compressed.mp4');
    await pressControl('Galeria');
  }

  test.each([
    ['Foto', /precisa de acesso à câmera/, denyCamera],
    ['Vídeo', /precisa de acesso à câmera/, denyCamera],
    ['Galeria', /precisa de acesso às suas fotos/, denyPhotos],
    ['Áudio', /precisa de acesso ao microfone/, denyMicrophone],
  ])(
    '"%s" without its permission explains why and opens the settings',
    async (label, explanation, denyPermission) => {
      const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
      denyPermission();
      await pressControl(label);
      await pressControl('Abrir configurações');

      expect(screen.getByText(explanation)).toBeVisible();
      expect(openSettings).toHaveBeenCalledTimes(1);
      expect(screen.getByLabelText('Nome')).toBeEnabled();
    },
  );

  test('a double tap opens one picker', async () => {
    launchImageLibrary.mockClear().mockReturnValueOnce(new Promise(() => undefined));
    await pressControl('Galeria');
    await pressControl('Galeria');
    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  test('a 300 MB video of 60.4 s is compressed before its size is checked', async () => {
    await pickVideo(60.4);
    expect(await screen.findByText('1:00 · 12 MB')).toBeVisible();
  });

  test('a video of 60.9 s is refused, though the picker reports 60', async () => {
    await pickVideo(60.9);
    expect(await screen.findByText(/dura 1:01, e o limite é de 60 segundos/)).toBeVisible();
  });
});

test('the editor attaches a capture that was recovered after a restart', async () => {
  const uri = 'file:///cache/recovered.mp4';
  sizesByUri.set(uri, 12 * MEGABYTE);
  const video = { kind: 'video', extension: 'mp4', uri, sizeBytes: 12 * MEGABYTE, durationSec: 30 };
  const recoverCapture = jest.fn().mockReturnValueOnce({ prepare: async () => video });

  await renderApp({
    path: '/tecnica/nova',
    services: { media: { ...mediaServices, recoverCapture } },
  });

  expect(await screen.findByText('0:30 · 12 MB')).toBeVisible();
});

test("a stored file still opens after the app's directory moves", async () => {
  sizesByUri.set('file:///cache/photo.jpg', MEGABYTE);
  await mediaServices.openFileStore(USER_ID).importFile('stored.jpg', 'file:///cache/photo.jpg');

  moveAppDirectory('file:///updated-app');

  expect(await mediaServices.openFileStore(USER_ID).findUri('stored.jpg')).toBe(
    `file:///updated-app/media/${USER_ID}/stored.jpg`,
  );
});
