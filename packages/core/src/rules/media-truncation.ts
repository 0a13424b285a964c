import type { ClipExtension } from './media-inspection';

// mediabunny stops silently at a partial packet. These containers are sequences of records that
// each declare a length, so a truncated file is one that ends inside a record.

const WINDOW_BYTES = 64 * 1024;
/** More than any record's header, and than a whole MP3 frame. */
const LOOKAHEAD_BYTES = 2 * 1024;
const OGG_FIXED_HEADER_BYTES = 27;
/** Timestamp, SimpleBlock, BlockGroup, Void and CRC-32. */
const CLUSTER_ELEMENT_IDS = [0xe7, 0xa3, 0xa0, 0xec, 0xbf];
const MP4_HEADER_BYTES = 8;
const MP4_BOX_TYPES = ['ftyp', 'moov', 'styp', 'sidx', 'moof', 'mdat'];
const MP4_PADDING_TYPES = ['free', 'wide'];
const ID3V1_TAG_BYTES = 128;
const ID3V2_HEADER_BYTES = 10;
/** The Shine encoder writes whole 32-bit words, and drops the rest of its last frame. */
const MP3_END_TOLERANCE_BYTES = 3;
const MPEG1_LAYER3 = {
  sampleCount: 1152,
  bitratesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
};
const MPEG2_LAYER3 = {
  sampleCount: 576,
  bitratesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
/** By a frame's first two bytes, with the protection bit set: MPEG-1, MPEG-2 and MPEG-2.5. */
const MP3_VERSIONS = new Map([
  [0xfffb, { ...MPEG1_LAYER3, sampleRatesHz: [44_100, 48_000, 32_000] }],
  [0xfff3, { ...MPEG2_LAYER3, sampleRatesHz: [22_050, 24_000, 16_000] }],
  [0xffe3, { ...MPEG2_LAYER3, sampleRatesHz: [11_025, 12_000, 8_000] }],
]);
/** The start of the frame that declares an MP3's duration. */
const XING_MARKERS = ['Xing\0\0\0', 'Info\0\0\0'];
const XING_SEARCH_BYTES = 16 * 1024;

/** The part of `Blob` that browsers and Node share. */
export interface ClipFile {
  size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

/** Returns the offset of the next record, or undefined when `bytes` start with no known header. */
type RecordMeasurer = (bytes: Uint8Array, remainingBytes: number) => number | undefined;

async function readBytes(file: ClipFile, offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
}

function readText(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

function readBigEndian(bytes: Uint8Array, highBits = 0): number {
  return bytes.reduce((value, byte) => value * 256 + byte, highBits);
}

/** The end-of-stream flag is not required, since some recorders omit it from complete files. */
function measureOggPage(bytes: Uint8Array): number | undefined {
  if (readText(bytes.subarray(0, 4)) !== 'OggS') return undefined;
  const headerLength = OGG_FIXED_HEADER_BYTES + (bytes[OGG_FIXED_HEADER_BYTES - 1] ?? 0);
  const segmentLengths = bytes.subarray(OGG_FIXED_HEADER_BYTES, headerLength);
  return segmentLengths.reduce((sum, length) => sum + length, headerLength);
}

/** A partial header is no truncation: Chrome's recorder can end a file with a block's id alone. */
function measureEbmlElement(bytes: Uint8Array): number | undefined {
  const firstByte = bytes[0] ?? 0;
  const isTopLevel = firstByte >> 4 === 1;
  if (!isTopLevel && !CLUSTER_ELEMENT_IDS.includes(firstByte)) return undefined;
  const idLength = isTopLevel ? 4 : 1;
  const sizeByte = bytes[idLength];
  if (!sizeByte) return undefined;

  // The position of the first set bit gives the length of the size field.
  const sizeLength = Math.clz32(sizeByte) - 23;
  const headerLength = idLength + sizeLength;
  if (headerLength > bytes.length) return undefined;
  const mask = 0xff >> sizeLength;
  const lowBytes = bytes.subarray(idLength + 1, headerLength);
  const isSizeUnknown = (sizeByte & mask) === mask && lowBytes.every((byte) => byte === 0xff);
  // After an element of unknown size, the next record is its first child.
  return headerLength + (isSizeUnknown ? 0 : readBigEndian(lowBytes, sizeByte & mask));
}

function measureMp4Box(bytes: Uint8Array, remainingBytes: number): number | undefined {
  const type = readText(bytes.subarray(4, 8));
  const compactSize = readBigEndian(bytes.subarray(0, 4));
  // A size of 1 means that a 64-bit size follows the type.
  const size = compactSize === 1 ? readBigEndian(bytes.subarray(8, 16)) : compactSize;
  if (size < MP4_HEADER_BYTES) return undefined;
  // A "moof" box is incomplete without the header of the "mdat" box that follows it.
  if (type === 'moof' && remainingBytes < size + MP4_HEADER_BYTES) return size + MP4_HEADER_BYTES;
  // A file that ends inside its padding has lost no media.
  if (MP4_PADDING_TYPES.includes(type)) return Math.min(size, remainingBytes);
  return MP4_BOX_TYPES.includes(type) ? size : undefined;
}

function measureId3v2Tag(bytes: Uint8Array): number | undefined {
  if (readText(bytes.subarray(0, 3)) !== 'ID3') return undefined;
  // Each byte of the size holds seven bits.
  const sizeBytes = bytes.subarray(6, ID3V2_HEADER_BYTES);
  return ID3V2_HEADER_BYTES + sizeBytes.reduce((size, byte) => size * 128 + byte, 0);
}

function measureMp3Record(bytes: Uint8Array, remainingBytes: number): number | undefined {
  const version = MP3_VERSIONS.get(readBigEndian(bytes.subarray(0, 2)) | 1);
  if (!version) return measureId3v2Tag(bytes);
  const rateByte = bytes[2] ?? 0;
  const bitrateKbps = version.bitratesKbps[rateByte >> 4];
  const sampleRateHz = version.sampleRatesHz[(rateByte >> 2) & 0b11];
  if (!bitrateKbps || !sampleRateHz) return undefined;

  const bitCount = (version.sampleCount * bitrateKbps * 1000) / sampleRateHz;
  const paddingBytes = (rateByte >> 1) & 1;
  const length = Math.floor(bitCount / 8) + paddingBytes;
  if (length <= remainingBytes + MP3_END_TOLERANCE_BYTES) return Math.min(length, remainingBytes);
  // A file that still has its trailing tag was written with a partial last frame.
  return readText(bytes.subarray(-ID3V1_TAG_BYTES)).startsWith('TAG') ? remainingBytes : length;
}

const RECORD_MEASURERS: Partial<Record<ClipExtension, RecordMeasurer>> = {
  mp3: measureMp3Record,
  ogg: measureOggPage,
  webm: measureEbmlElement,
  mp4: measureMp4Box,
  mov: measureMp4Box,
  m4a: measureMp4Box,
};

/** False for a file with unknown data, such as a trailing tag, since that proves no truncation. */
export async function endsInsideRecord(file: ClipFile, extension: ClipExtension): Promise<boolean> {
  const measureRecord = RECORD_MEASURERS[extension];
  let offset = 0;
  while (measureRecord && offset < file.size) {
    const windowStart = offset;
    const windowEnd = Math.min(windowStart + WINDOW_BYTES, file.size);
    const bytes = await readBytes(file, windowStart, WINDOW_BYTES + LOOKAHEAD_BYTES);
    while (offset < windowEnd) {
      const length = measureRecord(bytes.subarray(offset - windowStart), file.size - offset);
      if (length === undefined) return false;
      offset += length;
    }
  }
  return offset > file.size;
}

/** Without a Xing frame, mediabunny estimates an MP3's duration from its size and first bitrate. */
export async function hasXingFrame(file: ClipFile): Promise<boolean> {
  const audioOffset = measureId3v2Tag(await readBytes(file, 0, ID3V2_HEADER_BYTES)) ?? 0;
  const text = readText(await readBytes(file, audioOffset, XING_SEARCH_BYTES));
  return XING_MARKERS.some((marker) => text.includes(marker));
}
