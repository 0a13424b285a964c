import { UserFacingError } from '@diario/core/api/errors';
import { createIncompleteFileError, MAX_VIDEO_DURATION_SEC } from '@diario/core/rules/media-limits';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PermissionError, type MediaServices, type PickedFile } from '../media-services';
import { openFileStore } from './file-store';
import { takeInterruptedCapture, trackCapture } from './pending-capture';
import { listPickerFiles } from './picker-files';
import { prepareAvatar, preparePhoto, prepareRecording, prepareVideo } from './prepare-media';

const FAILURE_MESSAGES = {
  camera: 'Não foi possível usar a câmera. Escolha da galeria ou tente de novo.',
  photos: 'Não foi possível abrir o que você escolheu. Tente outra foto ou outro vídeo.',
};

function readAssets({ errorCode, assets = [] }: ImagePickerResponse, source: 'camera' | 'photos') {
  if (errorCode === 'permission') throw new PermissionError(source);
  if (errorCode) throw new UserFacingError(FAILURE_MESSAGES[source]);
  return assets;
}

/** The Android picker copies a photo to the cache twice and a video three times, and returns one copy. */
async function pickAssets(options: ImageLibraryOptions): Promise<Asset[]> {
  const earlierFiles = listPickerFiles();
  const assets = readAssets(await launchImageLibrary(options), 'photos');
  const keptFiles = [...earlierFiles, ...assets];
  for (const file of listPickerFiles()) {
    if (!keptFiles.some(({ uri }) => uri?.endsWith(file.name))) file.delete();
  }
  return assets;
}

function toPickedFile({ uri, type, width }: Asset): PickedFile {
  return {
    async prepare(onProgress) {
      const isVideo = type?.startsWith('video/');
      // On iOS, the compressor never answers for a file that has no video track.
      if (!uri || (isVideo && !width)) throw createIncompleteFileError();
      return isVideo ? prepareVideo(uri, onProgress) : preparePhoto(uri);
    },
  };
}

/**
 * On iOS the picker does not check the permission, and would open a black viewfinder. On Android
 * it opens the system's camera app, which needs no permission of ours.
 */
async function requestCamera(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status === RESULTS.BLOCKED || status === RESULTS.DENIED) throw new PermissionError('camera');
}

export const mediaServices: MediaServices = {
  openFileStore,
  async captureMedia(kind, techniqueId) {
    await requestCamera();
    const response = await trackCapture({ techniqueId }, () =>
      launchCamera({
        mediaType: kind,
        videoQuality: 'high',
        // A camera app that stops slightly late must not produce a clip that is then refused.
        durationLimit: MAX_VIDEO_DURATION_SEC - 1,
        // The default on iOS is a sheet, where a swipe would discard the recording.
        presentationStyle: 'fullScreen',
      }),
    );
    return readAssets(response, 'camera').map((asset) => ({
      prepare: (onProgress) =>
        trackCapture({ techniqueId, captureUri: asset.uri }, () =>
          toPickedFile(asset).prepare(onProgress),
        ),
    }));
  },
  recoverCapture(techniqueId) {
    const file = takeInterruptedCapture(techniqueId);
    if (!file) return undefined;
    const isVideo = ['.mp4', '.mov'].includes(file.extension.toLowerCase());
    return {
      prepare: (onProgress) =>
        isVideo ? prepareVideo(file.uri, onProgress) : preparePhoto(file.uri),
    };
  },
  async pickFromGallery(maxCount) {
    const assets = await pickAssets({ mediaType: 'mixed', selectionLimit: maxCount });
    return assets.map(toPickedFile);
  },
  async pickAvatar() {
    const [asset] = await pickAssets({ mediaType: 'photo' });
    return asset?.uri ? prepareAvatar(asset.uri) : undefined;
  },
  async requestMicrophone() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new PermissionError('microphone');
  },
  prepareRecording,
  openSettings: () => Linking.openSettings(),
};
