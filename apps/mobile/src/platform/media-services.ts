import { UserFacingError } from '@diario/core/api/errors';
import type { FileStore, PreparedMedia } from '@diario/core/sync/media/file-store';

export const AVATAR_SIDE_PX = 256;
export const JPEG_QUALITY = 0.85;

export type MediaPermission = 'camera' | 'microphone' | 'photos';

const PERMISSION_MESSAGES: Record<MediaPermission, string> = {
  camera: 'Para fotografar ou filmar, o Diário de Treino precisa de acesso à câmera.',
  microphone: 'Para gravar áudio, o Diário de Treino precisa de acesso ao microfone.',
  photos: 'Para escolher da galeria, o Diário de Treino precisa de acesso às suas fotos.',
};

export class PermissionError extends UserFacingError {
  override readonly name = 'PermissionError';

  constructor(readonly permission: MediaPermission) {
    super(PERMISSION_MESSAGES[permission]);
  }
}

export interface PickedFile {
  /** The name that the user knows the file by, where it has one. */
  name?: string;
  /** Checks the real file and shrinks it. Rejects with a `UserFacingError` that names the cause. */
  prepare(onProgress: (fraction: number) => void): Promise<PreparedMedia>;
}

/** A method that needs a permission rejects with `PermissionError` when the user has refused it. */
export interface MediaServices {
  openFileStore: (userId: string) => FileStore;
  /** Resolves with no files when the user cancels, as does `pickFromGallery`. */
  captureMedia: (kind: 'photo' | 'video', techniqueId: string) => Promise<PickedFile[]>;
  /** Returns, once, a capture that was pending when the app was killed. Absent in a browser. */
  recoverCapture?: (techniqueId: string) => PickedFile | undefined;
  pickFromGallery: (maxCount: number) => Promise<PickedFile[]>;
  /** A small square JPEG as a data URL. Undefined when the user cancels. */
  pickAvatar: () => Promise<string | undefined>;
  requestMicrophone: () => Promise<void>;
  prepareRecording: (uri: string, durationSec: number) => Promise<PreparedMedia>;
  /** Opens the app's page in the system settings. Absent in a browser. */
  openSettings?: () => Promise<void>;
}
