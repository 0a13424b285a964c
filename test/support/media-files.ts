import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_FORMATS, BufferSource, BufferTarget, Conversion, Input, Output } from 'mediabunny';
import sharp from 'sharp';

function getFixturePath(name) {
  return join(import.meta.dirname, '../fixtures/media', name);
}

export function readFixture(name) {
  return readFileSync(getFixturePath(name));
}

/** Stored sideways with EXIF orientation 6 and a location, as a phone's camera writes it. */
export function createPortraitPhoto({ width = 90, height = 120 } = {}) {
  return sharp({ create: { width: height, height: width, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** A valid 30-second MP4 of exactly `sizeBytes`, padded with a "free" box. */
export function createPaddedVideo(sizeBytes) {
  const video = readFixture('video-30s.mp4');
  const padded = Buffer.concat([video], sizeBytes);
  padded.writeUInt32BE(sizeBytes - video.length, video.length);
  padded.write('free', video.length + 4);
  return padded;
}

export function openClip(bytes) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

/** The fixture's packets in a container of `format`. */
export async function remuxFixture(name, format) {
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({ input: openClip(readFixture(name)), output });
  await conversion.execute();
  return Buffer.from(output.target.buffer);
}

/** The relative paths of the files under `directory`, at any depth. */
export function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    if (!entry.isDirectory()) return entry.name;
    try {
      return listFiles(join(directory, entry.name)).map((path) => join(entry.name, path));
    } catch (error) {
      // A running server can remove a temporary directory during the listing.
      if (error.code === 'ENOENT') return [];
      throw error;
    }
  });
}
