import {
  fitImageSize,
  MAX_PHOTO_SIDE_PX,
  throwIncompleteFileError,
  THUMBNAIL_SIDE_PX,
  validateMediaDuration,
  validateNotEmpty,
} from '@diario/core/rules/media-limits';
import type { PreparedMedia } from '@diario/core/sync/media/file-store';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import { AVATAR_SIDE_PX, JPEG_QUALITY } from '../media-services';
import { deleteIfPresent } from './file-store';
import { keepScreenAwake } from './keep-awake';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };

/** 720p H.264, at about 19 MB a minute. */
const VIDEO_COMPRESSION = {
  compressionMethod: 'manual',
  maxSize: 1280,
  bitrate: 2_500_000,
  // In percent. The default reports progress, and so causes a render, for every frame.
  progressDivider: 2,
} as const;

/** The compressor returns a bare path from some of its functions, and a URI from others. */
function toFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

/** A 48-megapixel bitmap takes about 200 MB, so bitmaps are not left to the garbage collector. */
function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** The system's decoder reads HEIC and applies the EXIF orientation. Saving writes no metadata. */
function decodeImage(uri: string): Promise<ImageRef> {
  validateNotEmpty(new File(uri).size);
  return renderImage(ImageManipulator.manipulate(uri)).catch(throwIncompleteFileError);
}

async function saveJpeg(sourceUri: string, maxSidePx: number): Promise<string> {
  const image = await decodeImage(sourceUri);
  const context = ImageManipulator.manipulate(image).resize(fitImageSize(image, maxSidePx));
  const resized = await renderImage(context).finally(() => image.release());
  const { uri } = await resized.saveAsync(JPEG_OPTIONS).finally(() => resized.release());
  return uri;
}

export async function preparePhoto(pickedUri: string): Promise<PreparedMedia> {
  const uri = await saveJpeg(pickedUri, MAX_PHOTO_SIDE_PX);
  const thumbnailUri = await saveJpeg(uri, THUMBNAIL_SIDE_PX);
  deleteIfPresent(new File(pickedUri));
  const sizeBytes = new File(uri).size;
  return { kind: 'photo', extension: 'jpg', uri, thumbnailUri, sizeBytes, durationSec: null };
}

export async function prepareAvatar(pickedUri: string): Promise<string> {
  const image = await decodeImage(pickedUri);
  const sidePx = Math.min(image.width, image.height);
  const origin = { originX: (image.width - sidePx) / 2, originY: (image.height - sidePx) / 2 };
  const avatar = await ImageManipulator.manipulate(image)
    .crop({ ...origin, width: sidePx, height: sidePx })
    .resize({ width: AVATAR_SIDE_PX, height: AVATAR_SIDE_PX })
    .renderAsync();
  const { base64 } = await avatar.saveAsync({ ...JPEG_OPTIONS, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}

async function extractFirstFrame(videoUri: string): Promise<string> {
  const { path } = await createVideoThumbnail(videoUri);
  return toFileUri(path);
}

async function createPoster(videoUri: string): Promise<string> {
  const frameUri = await extractFirstFrame(videoUri);
  return saveJpeg(frameUri, THUMBNAIL_SIDE_PX).finally(() => deleteIfPresent(new File(frameUri)));
}

/**
 * The compressor also resolves with an unfinished file (Android, as on a full disk) and with one
 * that has no video track (iOS), so the output is validated by decoding its first frame.
 */
async function compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<File> {
  const output = new File(toFileUri(await Video.compress(uri, VIDEO_COMPRESSION, onProgress)));
  const frameUri = await extractFirstFrame(output.uri);
  deleteIfPresent(new File(frameUri));
  return output;
}

export async function prepareVideo(
  pickedUri: string,
  onProgress: (fraction: number) => void,
): Promise<PreparedMedia> {
  const pickedFile = new File(pickedUri);
  validateNotEmpty(pickedFile.size);
  // The picker's own duration is truncated on Android, where 60.9 s would pass as 60.
  const { duration } = await getVideoMetaData(pickedUri).catch(throwIncompleteFileError);
  const durationSec = validateMediaDuration('video', duration);

  // A clip just filmed exists nowhere else, so it is kept as it is when the encoder fails.
  const file = await keepScreenAwake(pickedUri, () =>
    compressVideo(pickedUri, onProgress).catch(() => pickedFile),
  );
  if (file.name !== pickedFile.name) deleteIfPresent(pickedFile);
  return {
    kind: 'video',
    extension: file.extension.slice(1).toLowerCase(),
    uri: file.uri,
    thumbnailUri: await createPoster(file.uri).catch(() => undefined),
    sizeBytes: file.size,
    durationSec,
  };
}

export function prepareRecording(uri: string, exactDurationSec: number): Promise<PreparedMedia> {
  const durationSec = validateMediaDuration('audio', exactDurationSec);
  const sizeBytes = new File(uri).size;
  return Promise.resolve({ kind: 'audio', extension: 'm4a', uri, sizeBytes, durationSec });
}
