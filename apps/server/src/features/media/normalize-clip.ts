import { createWriteStream, openAsBlob } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  CLIP_FORMATS,
  inspectClip,
  type ClipExtension,
  type ClipInfo,
} from '@diario/core/rules/media-inspection';
import {
  createIncompleteFileError,
  createUnsupportedCodecError,
} from '@diario/core/rules/media-limits';
import { MEGABYTE } from '@diario/core/rules/media-text';
import {
  Conversion,
  FilePathSource,
  Input,
  MkvOutputFormat,
  MovOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  StreamTarget,
  WebMOutputFormat,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { isSystemError } from './storage-error';

async function createOutputFormat(input: Input, extension: ClipExtension): Promise<OutputFormat> {
  if (extension === 'mp3') return new Mp3OutputFormat();
  if (extension === 'ogg') return new OggOutputFormat();
  // With the index at the end, the packets go straight to disk instead of waiting in memory.
  if (extension === 'mov') return new MovOutputFormat({ fastStart: false });
  if (extension !== 'webm') return new Mp4OutputFormat({ fastStart: false });
  // Chrome can record H.264 into a ".webm" file, which strict WebM does not allow.
  const videoTrack = await input.getPrimaryVideoTrack();
  return (await videoTrack?.getCodec()) === 'avc' ? new MkvOutputFormat() : new WebMOutputFormat();
}

/** mediabunny's `FilePathTarget` ignores a short write, so a full disk would truncate the file. */
function createFileTarget(outputFile: string): StreamTarget {
  const writable = new WritableStream<StreamTargetChunk>({
    start: () => writeFile(outputFile, ''),
    write: ({ data, position }) =>
      pipeline([data], createWriteStream(outputFile, { flags: 'r+', start: position })),
  });
  // The default of 16 MB chunks adds 40 MB to the server's peak memory.
  return new StreamTarget(writable, { chunked: true, chunkSize: MEGABYTE });
}

function rethrowRemuxError(error: unknown): never {
  throw isSystemError(error) ? error : createIncompleteFileError();
}

/** Copies the main video and audio tracks into a new container, which has no tags or data tracks. */
export async function normalizeClip(inputFile: string, outputFile: string): Promise<ClipInfo> {
  const input = new Input({ formats: CLIP_FORMATS, source: new FilePathSource(inputFile) });
  try {
    const clip = await inspectClip(input, await openAsBlob(inputFile));
    const format = await createOutputFormat(input, clip.extension);
    await remuxClip(input, new Output({ format, target: createFileTarget(outputFile) }));
    return clip;
  } finally {
    input.dispose();
  }
}

async function remuxClip(input: Input, output: Output): Promise<void> {
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    }).catch(rethrowRemuxError);
    if (conversion.discardedTracks.length > 0) throw createUnsupportedCodecError();
    await conversion.execute().catch(rethrowRemuxError);
  } catch (error) {
    await output.cancel();
    throw error;
  }
}
