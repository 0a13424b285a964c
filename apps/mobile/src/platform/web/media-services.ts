import { UserFacingError } from '@diario/core/api/errors';
import { PermissionError, type MediaServices, type PickedFile } from '../media-services';
import { chooseFiles } from './choose-files';
import { openFileStore } from './file-store';

/** The parsers are large, so they stay out of the first bundle. */
const loadPreparation = () => import('./prepare-media');

async function prepareFile(file: Blob) {
  return (await loadPreparation()).prepareFile(file);
}

function toPickedFile(file: File): PickedFile {
  return { name: file.name, prepare: () => prepareFile(file) };
}

async function isCameraDenied(): Promise<boolean> {
  // Firefox before version 132 rejects the name "camera".
  const status = await navigator.permissions.query({ name: 'camera' }).catch(() => undefined);
  return status?.state === 'denied';
}

export const mediaServices: MediaServices = {
  openFileStore,
  async captureMedia(kind) {
    if (await isCameraDenied()) throw new PermissionError('camera');
    const accept = kind === 'photo' ? 'image/*' : 'video/*';
    return (await chooseFiles({ accept, capture: 'environment' })).map(toPickedFile);
  },
  async pickFromGallery() {
    const files = await chooseFiles({ accept: 'image/*,video/*,audio/*', multiple: '' });
    return files.map(toPickedFile);
  },
  async pickAvatar() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file && (await loadPreparation()).prepareAvatar(file);
  },
  async requestMicrophone() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      if (isDenied) throw new PermissionError('microphone');
      throw new UserFacingError('Nenhum microfone respondeu. Conecte um e tente de novo.');
    }
  },
  async prepareRecording(uri) {
    const recording = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    return prepareFile(recording);
  },
};
