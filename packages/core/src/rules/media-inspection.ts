import {
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WEBM,
  type Input,
  type InputFormat,
} from 'mediabunny';
import { ApiError } from '../api/errors';
import {
  createIncompleteFileError,
  createUnsupportedCodecError,
  createUnsupportedMediaError,
  validateMediaDuration,
} from './media-limits';
import { endsInsideRecord, hasXingFrame, type ClipFile } from './media-truncation';

/** Chrome's recorder labels some of its WebM files as Matroska. */
export const CLIP_FORMATS = [MP4, QTFF, WEBM, MATROSKA, OGG, MP3];

export type ClipExtension = 'mp4' | 'mov' | 'webm' | 'm4a' | 'mp3' | 'ogg';

/** A clip is a video or an audio file. */
export interface ClipInfo {
  kind: 'video' | 'audio';
  extension: ClipExtension;
  durationSec: number;
}

function getClipExtension(format: InputFormat, kind: ClipInfo['kind']): ClipExtension {
  if (format === MP3) return 'mp3';
  if (format === OGG) return 'ogg';
  if (format === WEBM || format === MATROSKA) return 'webm';
  if (kind === 'audio') return 'm4a';
  return format === QTFF ? 'mov' : 'mp4';
}

/** A truncated file still parses, but its packets end before the duration in its header. */
function isTruncated(packetDurationSec: number, headerDurationSec: number): boolean {
  const toleranceSec = Math.min(0.5, headerDurationSec / 10);
  return packetDurationSec <= 0 || packetDurationSec < headerDurationSec - toleranceSec;
}

async function readClipInfo(input: Input, file: ClipFile): Promise<ClipInfo> {
  const videoTrack = await input.getPrimaryVideoTrack();
  const tracks = [videoTrack, await input.getPrimaryAudioTrack()].filter((track) => track !== null);
  if (tracks.length === 0) throw createUnsupportedMediaError();
  for (const track of tracks) {
    if (!(await track.getCodec())) throw createUnsupportedCodecError();
  }

  const packetDurationSec = await input.computeDuration(tracks);
  const format = await input.getFormat();
  const isEstimated = format === MP3 && !(await hasXingFrame(file));
  const headerDurationSec = isEstimated ? 0 : ((await input.getDurationFromMetadata(tracks)) ?? 0);
  if (isTruncated(packetDurationSec, headerDurationSec)) throw createIncompleteFileError();

  const kind = videoTrack ? 'video' : 'audio';
  const extension = getClipExtension(format, kind);
  if (await endsInsideRecord(file, extension)) throw createIncompleteFileError();
  return { kind, extension, durationSec: validateMediaDuration(kind, packetDurationSec) };
}

/**
 * Reads the kind from the tracks and the duration from the packets. `input` reads `file`.
 * Throws only `ApiError`.
 */
export function inspectClip(input: Input, file: ClipFile): Promise<ClipInfo> {
  return readClipInfo(input, file).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    if (error instanceof UnsupportedInputFormatError) throw createUnsupportedMediaError();
    throw createIncompleteFileError();
  });
}
