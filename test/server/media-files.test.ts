import { MAX_MEDIA_BYTES } from '@diario/core/rules/media-limits';
import { EncodedPacketSink, Mp4OutputFormat, WebMOutputFormat } from 'mediabunny';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTechniqueOwner } from '../support/media-api';
import {
  createPaddedVideo,
  createPortraitPhoto,
  openClip,
  readFixture,
  remuxFixture,
} from '../support/media-files';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();
const photo = await createPortraitPhoto({ width: 2400, height: 3200 });
let owner;
beforeEach(async () => {
  owner = await createTechniqueOwner(server);
});

async function uploadAndDownload(kind, bytes) {
  const { body } = await owner.upload(kind, bytes);
  return Buffer.from(await (await owner.download(body.path)).arrayBuffer());
}

function truncateBytes(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.7));
}

function createMp3WithoutDuration() {
  const audio = readFixture('audio.mp3');
  const xingOffset = audio.indexOf('Info');
  return audio.fill(0, xingOffset, xingOffset + 4);
}

describe('accepted files', async () => {
  test.each([
    ['jpg', 'photo', null, photo],
    ['png', 'photo', null, await sharp(photo).resize(40).png().toBuffer()],
    ['webp', 'photo', null, await sharp(photo).resize(40).webp().toBuffer()],
    ['mp4', 'video', 30, readFixture('video-30s.mp4')],
    ['mov', 'video', 2, readFixture('rotated-with-location.mov')],
    ['webm', 'video', 6, readFixture('video.webm')],
    ['m4a', 'audio', 4, readFixture('audio.m4a')],
    ['mp3', 'audio', 4, readFixture('audio.mp3')],
    ['ogg', 'audio', 4, readFixture('audio.ogg')],
  ])('a %s file is identified by its bytes', async (extension, kind, durationSec, bytes) => {
    const { id, body } = await owner.upload(kind, bytes, {
      headers: { 'content-type': 'application/json' },
    });

    expect(body.path).toBe(`media/${owner.id}/${owner.techniqueId}/${id}.${extension}`);
    expect(await owner.listMedia()).toMatchObject([{ id, kind, durationSec }]);
  });

  test('a video of 60.4 s passes', async () => {
    await owner.upload('video', readFixture('video-60.4s.mp4'));
    expect(await owner.listMedia()).toMatchObject([{ durationSec: 60 }]);
  });

  test('a video of exactly 100 MB passes', async () => {
    expect((await owner.upload('video', createPaddedVideo(MAX_MEDIA_BYTES))).status).toBe(200);
  });

  test('a photo with EXIF orientation 6 is stored upright, within 2048 px, with no location', async () => {
    const { width, height, exif } = await sharp(await uploadAndDownload('photo', photo)).metadata();
    expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
  });

  test('a video is stored with no location', async () => {
    const original = readFixture('rotated-with-location.mov');
    expect(original.includes('-23.5505')).toBe(true);
    expect((await uploadAndDownload('video', original)).includes('-23.5505')).toBe(false);
  });

  test('a video keeps its rotation', async () => {
    const stored = await uploadAndDownload('video', readFixture('rotated-with-location.mov'));
    const videoTrack = await openClip(stored).getPrimaryVideoTrack();
    expect(await videoTrack.getRotation()).toBe(270);
  });

  test('a photo gets a thumbnail', async () => {
    await owner.upload('photo', photo);
    const [{ thumbnailPath }] = await owner.listMedia();
    const thumbnail = await (await owner.download(thumbnailPath)).arrayBuffer();
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  });
});

describe('a complete clip with padding', () => {
  test('passes when an MP4 ends inside it', async () => {
    const video = createPaddedVideo(8192).subarray(0, -100);
    expect((await owner.upload('video', video)).status).toBe(200);
  });

  test('passes when an MP3 declares no duration', async () => {
    const audio = Buffer.concat([createMp3WithoutDuration(), Buffer.alloc(65_536)]);
    expect((await owner.upload('audio', audio)).status).toBe(200);
  });
});

describe('a clip with no duration in its header', async () => {
  const webm = await remuxFixture('video.webm', new WebMOutputFormat({ appendOnly: true }));
  const mp4 = await remuxFixture('video-30s.mp4', new Mp4OutputFormat({ fastStart: 'fragmented' }));
  const trailingTag = Buffer.from('TAG'.padEnd(128));

  describe.each([
    ['MP3', 'audio', createMp3WithoutDuration()],
    ['Ogg', 'audio', readFixture('audio.ogg')],
    ['WebM', 'video', webm],
    ['fragmented MP4', 'video', mp4],
  ])('in %s', (_name, kind, bytes) => {
    test('passes when it is complete', async () => {
      expect((await owner.upload(kind, bytes)).status).toBe(200);
    });

    test('passes with a trailing tag', async () => {
      const tagged = Buffer.concat([bytes, trailingTag]);
      expect((await owner.upload(kind, tagged)).status).toBe(200);
    });

    test('is refused when it is truncated', async () => {
      expect((await owner.upload(kind, truncateBytes(bytes))).body.code).toBe('incomplete_file');
    });
  });

  test('is refused when it ends inside a box with a 64-bit size', async () => {
    const header = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\x10\0');
    const video = Buffer.concat([readFixture('video-30s.mp4'), header]);
    expect((await owner.upload('video', video)).body.code).toBe('incomplete_file');
  });

  test("is refused when it ends after a fragment's index", async () => {
    const video = mp4.subarray(0, mp4.lastIndexOf('mdat') - 4);
    expect((await owner.upload('video', video)).body.code).toBe('incomplete_file');
  });

  test("passes when the last MP3 frame lacks three bytes, as in Shine's output", async () => {
    const audio = createMp3WithoutDuration().subarray(0, -3);
    expect((await owner.upload('audio', audio)).status).toBe(200);
  });

  test('passes when a tag follows a partial MP3 frame', async () => {
    const partialFrame = Buffer.from([0xff, 0xfb, 0x90, 0x00]);
    const audio = Buffer.concat([createMp3WithoutDuration(), partialFrame, trailingTag]);
    expect((await owner.upload('audio', audio)).status).toBe(200);
  });

  test("passes when it ends with a block's id, as some of Chrome's recordings do", async () => {
    const recording = Buffer.concat([webm, Buffer.from([0xa3])]);
    expect((await owner.upload('video', recording)).status).toBe(200);
  });
});

test('an MP3 with a large leading tag is refused when it is cut between two frames', async () => {
  const audio = readFixture('audio.mp3');
  const packetSink = new EncodedPacketSink(await openClip(audio).getPrimaryAudioTrack());
  const frameOffset = audio.indexOf((await packetSink.getPacket(2)).data);
  const tagHeader = Buffer.from('ID3\x04\0\0\0\x04\0\0');
  const truncated = Buffer.concat([
    tagHeader,
    Buffer.alloc(65_536),
    audio.subarray(0, frameOffset),
  ]);
  expect((await owner.upload('audio', truncated)).body.code).toBe('incomplete_file');
});

describe('refused files', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

  test.each([
    ['a video of 61 s', 'video', readFixture('video-61s.mp4'), 422, '1:01, e o limite é de 60'],
    ['a video of 90 s', 'video', readFixture('video-90s.mp4'), 422, '1:30, e o limite é de 60'],
    ['audio of 301 s', 'audio', readFixture('audio-301s.ogg'), 422, 'limite é de 5 minutos'],
    ['an empty file', 'photo', Buffer.alloc(0), 422, 'vazio'],
    ['text', 'video', Buffer.from('Isto não é um vídeo.'), 415, 'não é aceito'],
    ['an SVG image', 'photo', svg, 415, 'não é aceito'],
    ['a GIF image', 'photo', await sharp(photo).resize(9).gif().toBuffer(), 415, 'não é aceito'],
    ['a HEIC photo', 'photo', heic, 415, 'HEIC'],
    ['an unknown codec', 'video', readFixture('unsupported-codec.mp4'), 415, 'codificação'],
    ['a video sent as audio', 'audio', readFixture('video.webm'), 415, 'enviado como Áudio'],
    ['a truncated JPEG', 'photo', truncateBytes(photo), 422, 'incompleto'],
    ['a truncated MP4', 'video', truncateBytes(readFixture('video-30s.mp4')), 422, 'incompleto'],
    ['a truncated WebM', 'video', truncateBytes(readFixture('video.webm')), 422, 'incompleto'],
    ['a truncated MP3', 'audio', truncateBytes(readFixture('audio.mp3')), 422, 'incompleto'],
    ['a truncated M4A', 'audio', truncateBytes(readFixture('audio.m4a')), 422, 'incompleto'],
  ])('%s gets a message that names the cause', async (_name, kind, bytes, status, cause) => {
    expect(await owner.upload(kind, bytes)).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
    expect(await owner.listMedia()).toEqual([]);
  });

  test.each([
    ['shorter', 1, 'incomplete_file'],
    ['longer', -1, 'size_mismatch'],
  ])('a body %s than its sizeBytes header is refused', async (_name, difference, code) => {
    const headers = { sizeBytes: photo.length + difference };
    expect((await owner.upload('photo', photo, { headers })).body.code).toBe(code);
  });

  test.each([
    ['true', MAX_MEDIA_BYTES + 1],
    ['understated', MAX_MEDIA_BYTES],
  ])('a file over 100 MB gets a 413 when its sizeBytes header is %s', async (_name, sizeBytes) => {
    const video = createPaddedVideo(MAX_MEDIA_BYTES + 1);
    expect(await owner.upload('video', video, { headers: { sizeBytes } })).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('100 MB') },
    });
  });
});
