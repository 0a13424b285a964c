import { CLIP_FORMATS, inspectClip } from '@diario/core/rules/media-inspection';
import {
  createHeicError,
  createIncompleteFileError,
  createUnsupportedMediaError,
  fitImageSize,
  MAX_PHOTO_SIDE_PX,
  PHOTO_EXTENSIONS,
  THUMBNAIL_SIDE_PX,
  validateMediaSize,
} from '@diario/core/rules/media-limits';
import type { PreparedMedia } from '@diario/core/sync/media/file-store';
import { fileTypeFromBlob } from 'file-type';
import {
  BlobSource,
  CanvasSink,
  EncodedPacketSink,
  Input,
  type EncodedPacket,
  type InputVideoTrack,
} from 'mediabunny';
import { AVATAR_SIDE_PX, JPEG_QUALITY } from '../media-services';
import { drawImage, encodeJpeg } from './canvas';

type Image = ImageBitmap | HTMLCanvasElement | OffscreenCanvas;

function resizeToJpeg(image: Image, maxSidePx: number): Promise<Blob> {
  return encodeJpeg(drawImage(image, fitImageSize(image, maxSidePx)));
}

async function createThumbnailUri(image: Image): Promise<string> {
  return URL.createObjectURL(await resizeToJpeg(image, THUMBNAIL_SIDE_PX));
}

/** Takes whatever the browser can decode, which in Safari includes HEIC. The result is upright. */
async function decodePhoto(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch {
    const extension = (await fileTypeFromBlob(file))?.ext ?? '';
    if (extension === 'heic') throw createHeicError();
    if (PHOTO_EXTENSIONS.includes(extension)) throw createIncompleteFileError();
    throw createUnsupportedMediaError('Esse arquivo não é uma foto aceita. Use JPEG, PNG ou WebP.');
  }
}

async function preparePhoto(file: Blob): Promise<PreparedMedia> {
  const image = await decodePhoto(file);
  const photo = await resizeToJpeg(image, MAX_PHOTO_SIDE_PX);
  const thumbnailUri = await createThumbnailUri(image);
  image.close();
  const uri = URL.createObjectURL(photo);
  const sizeBytes = photo.size;
  return { kind: 'photo', extension: 'jpg', uri, thumbnailUri, sizeBytes, durationSec: null };
}

async function decodeWithoutAlpha(keyPacket: EncodedPacket, config: VideoDecoderConfig) {
  let image: Promise<ImageBitmap> | undefined;
  const decoder = new VideoDecoder({
    output(frame) {
      image = createImageBitmap(frame).finally(() => frame.close());
    },
    // `flush` rejects with the same error.
    error: () => undefined,
  });
  decoder.configure(config);
  decoder.decode(keyPacket.toEncodedVideoChunk());
  await decoder.flush();
  decoder.close();
  return image;
}

async function decodeMiddleFrame(track: InputVideoTrack): Promise<Image | undefined> {
  const timestampSec = (await track.computeDuration()) / 2;
  const keyPacket = await new EncodedPacketSink(track).getKeyPacket(timestampSec);
  const config = await track.getDecoderConfig();
  // `CanvasSink` merges alpha in a "blob:" worker, which the content security policy forbids.
  if (config && keyPacket?.sideData.alpha) return decodeWithoutAlpha(keyPacket, config);
  return (await new CanvasSink(track).getCanvas(timestampSec))?.canvas;
}

async function createPosterUri(input: Input): Promise<string | undefined> {
  const track = await input.getPrimaryVideoTrack();
  const image = track && (await decodeMiddleFrame(track));
  return image ? createThumbnailUri(image) : undefined;
}

async function prepareClip(file: Blob): Promise<PreparedMedia> {
  const input = new Input({ formats: CLIP_FORMATS, source: new BlobSource(file) });
  try {
    const clip = await inspectClip(input, file);
    // A video that this browser cannot decode still plays on other devices.
    const thumbnailUri = await createPosterUri(input).catch(() => undefined);
    return { ...clip, uri: URL.createObjectURL(file), thumbnailUri, sizeBytes: file.size };
  } finally {
    input.dispose();
  }
}

export async function prepareFile(file: Blob): Promise<PreparedMedia> {
  validateMediaSize(file.size);
  const fileType = await fileTypeFromBlob(file);
  return fileType?.mime.startsWith('image/') ? preparePhoto(file) : prepareClip(file);
}

export async function prepareAvatar(file: Blob): Promise<string> {
  validateMediaSize(file.size);
  const size = { width: AVATAR_SIDE_PX, height: AVATAR_SIDE_PX };
  return drawImage(await decodePhoto(file), size).toDataURL('image/jpeg', JPEG_QUALITY);
}
