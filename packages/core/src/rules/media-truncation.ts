import type { ClipExtension } from './media-inspection';

// mediabunny stops silently at a partial packet. These containers are sequences of records that
// each declare a length, so a truncated file is one that ends inside a record.

const WINDOW_BYTES = 64 * 1024;
const OGG_FIXED_HEADER_BYTES = 27;
const MAX_HEADER_BYTES = OGG_FIXED_HEADER_BYTES + 255;
/** Timestamp, SimpleBlock, BlockGroup, Void and CRC-32. */
const CLUSTER_ELEMENT_IDS = [0xe7, 0xa3, 0xa0, 0xec, 0xbf];
const MP4_BOX_TYPES = ['ftyp', 'moov', 'styp', 'sidx', 'moof', 'mdat'];
const MP4_PADDING_TYPES = ['free', 'wide'];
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
  if (size < 8) return undefined;
  // A file that ends inside its padding has lost no media.
  if (MP4_PADDING_TYPES.includes(type)) return Math.min(size, remainingBytes);
  return MP4_BOX_TYPES.includes(type) ? size : undefined;
}

/** MP3 is absent, because complete MP3 files often end in a partial frame. */
const RECORD_MEASURERS: Partial<Record<ClipExtension, RecordMeasurer>> = {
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
    const buffer = await file.slice(windowStart, windowEnd + MAX_HEADER_BYTES).arrayBuffer();
    while (offset < windowEnd) {
      const length = measureRecord(
        new Uint8Array(buffer, offset - windowStart),
        file.size - offset,
      );
      if (length === undefined) return false;
      offset += length;
    }
  }
  return offset > file.size;
}

/** Without a Xing frame, mediabunny estimates an MP3's duration from its size and first bitrate. */
export async function hasXingFrame(file: ClipFile): Promise<boolean> {
  const text = readText(new Uint8Array(await file.slice(0, XING_SEARCH_BYTES).arrayBuffer()));
  return XING_MARKERS.some((marker) => text.includes(marker));
}
