import { readFileSync } from 'node:fs';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { saveDownload } from '../../apps/mobile/src/platform/phone/download';
import { mediaServices } from '../../apps/mobile/src/platform/phone/media-services';
import { PICKER_FILE_PREFIX } from '../../apps/mobile/src/platform/phone/picker-files';
import { createStoreOpener } from '../../apps/mobile/src/platform/phone/sqlite-store';
import { sizesByUri, writeFile } from './support/file-system';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('./support/file-system'));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: async () => ({ duration: 30 }),
  createVideoThumbnail: jest.fn().mockResolvedValue({ path: '/cache/frame.jpg' }),
  Video: { compress: jest.fn(async (uri) => uri) },
}));

const TECHNIQUE_ID = 'technique-id';
const CAPTURE_URI = 'file:///tmp/capture.MOV';
const COMPRESSED_URI = 'file:///cache/compressed.mp4';

function writePickerFile(name, sizeBytes = 1000) {
  const uri = `file:///cache/${PICKER_FILE_PREFIX}${name}`;
  writeFile(uri, sizeBytes);
  return uri;
}

function createVideoResponse(uri) {
  writeFile(uri, 1000);
  return { assets: [{ uri, type: 'video/quicktime', width: 1080 }] };
}

async function captureVideo() {
  launchCamera.mockResolvedValueOnce(createVideoResponse(CAPTURE_URI));
  const [video] = await mediaServices.captureMedia('video', TECHNIQUE_ID);
  return video.prepare();
}

/** Runs `task`, then restores the files that existed when it called the mock `nativeFunction`. */
async function simulateKillDuring(nativeFunction, task) {
  let snapshot;
  nativeFunction.mockImplementationOnce(async () => {
    snapshot = new Map(sizesByUri);
    throw new Error('Process killed');
  });
  await Promise.allSettled([task()]);
  for (const [uri, sizeBytes] of snapshot) sizesByUri.set(uri, sizeBytes);
}

function recordKeepAwakeEvents() {
  const events = [];
  activateKeepAwakeAsync.mockImplementationOnce(async () => events.push('activate'));
  deactivateKeepAwake.mockImplementationOnce(async () => events.push('deactivate'));
  return events;
}

beforeEach(() => sizesByUri.clear());

describe('the camera', () => {
  test('opens in full screen', async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });
    await mediaServices.captureMedia('video', TECHNIQUE_ID);
    expect(launchCamera.mock.lastCall[0].presentationStyle).toBe('fullScreen');
  });

  test('yields no file when cancelled', async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });
    expect(await mediaServices.captureMedia('photo', TECHNIQUE_ID)).toEqual([]);
  });

  test.each(['camera_unavailable', 'others'])('explains the error code %s', async (errorCode) => {
    launchCamera.mockResolvedValueOnce({ errorCode });
    await expect(mediaServices.captureMedia('photo', TECHNIQUE_ID)).rejects.toThrow(
      'Não foi possível usar a câmera',
    );
  });

  test('leaves nothing to recover once it has returned', async () => {
    launchCamera.mockImplementationOnce(async () => ({
      assets: [{ uri: writePickerFile('a.mp4') }],
    }));
    await mediaServices.captureMedia('video', TECHNIQUE_ID);
    expect(mediaServices.recoverCapture(TECHNIQUE_ID)).toBeUndefined();
  });

  test('releases every bitmap of a prepared photo', async () => {
    const liveObjects = new Set();
    function createSharedObject(members) {
      const sharedObject = { ...members, release: () => liveObjects.delete(sharedObject) };
      liveObjects.add(sharedObject);
      return sharedObject;
    }
    const saveAsync = async () => ({ uri: writePickerFile('resized.jpg') });
    ImageManipulator.manipulate.mockImplementation(() =>
      createSharedObject({
        resize: jest.fn().mockReturnThis(),
        renderAsync: async () => createSharedObject({ width: 8064, height: 6048, saveAsync }),
      }),
    );
    launchCamera.mockResolvedValueOnce({ assets: [{ uri: writePickerFile('photo.jpg') }] });

    const [photo] = await mediaServices.captureMedia('photo', TECHNIQUE_ID);

    expect(await photo.prepare()).toMatchObject({ kind: 'photo' });
    expect(liveObjects.size).toBe(0);
  });
});

describe('after the process is killed with the camera open', () => {
  beforeEach(async () => {
    writePickerFile('earlier.mp4');
    await simulateKillDuring(launchCamera, () => mediaServices.captureMedia('video', TECHNIQUE_ID));
  });

  test('the first file written since the launch is recovered', async () => {
    const uri = writePickerFile('capture.mp4');
    writePickerFile('later.jpg');
    const video = await mediaServices.recoverCapture(TECHNIQUE_ID).prepare();
    expect(video).toMatchObject({ kind: 'video', uri });
  });

  test('a capture is recovered once', () => {
    writePickerFile('capture.mp4');
    mediaServices.recoverCapture(TECHNIQUE_ID);
    expect(mediaServices.recoverCapture(TECHNIQUE_ID)).toBeUndefined();
  });

  test('another technique recovers nothing', () => {
    writePickerFile('capture.mp4');
    expect(mediaServices.recoverCapture('other-id')).toBeUndefined();
  });

  test('a cancelled capture recovers nothing', () => {
    writePickerFile('capture.mp4', 0);
    writePickerFile('later.jpg');
    expect(mediaServices.recoverCapture(TECHNIQUE_ID)).toBeUndefined();
  });
});

describe('video compression', () => {
  function mockCompressedOutput() {
    writeFile(COMPRESSED_URI, 100);
    Video.compress.mockResolvedValueOnce(COMPRESSED_URI);
  }

  test('replaces the original', async () => {
    mockCompressedOutput();
    await captureVideo();
    expect([...sizesByUri.keys()]).toEqual([COMPRESSED_URI]);
  });

  test('keeps the original when the encoder rejects', async () => {
    Video.compress.mockRejectedValueOnce(new Error('No encoder'));
    expect(await captureVideo()).toMatchObject({ uri: CAPTURE_URI, extension: 'mov' });
  });

  test('keeps the original when the output has no decodable frame', async () => {
    mockCompressedOutput();
    createVideoThumbnail.mockRejectedValueOnce(new Error('setDataSource failed'));
    expect(await captureVideo()).toMatchObject({ uri: CAPTURE_URI });
    expect(sizesByUri.has(CAPTURE_URI)).toBe(true);
  });

  test('keeps the screen awake', async () => {
    const events = recordKeepAwakeEvents();
    Video.compress.mockImplementationOnce(async (uri) => {
      events.push('compress');
      return uri;
    });
    await captureVideo();
    expect(events).toEqual(['activate', 'compress', 'deactivate']);
  });

  test('succeeds after Android has destroyed the activity', async () => {
    mockCompressedOutput();
    deactivateKeepAwake.mockRejectedValueOnce(new Error('No current activity'));
    expect(await captureVideo()).toMatchObject({ uri: COMPRESSED_URI });
  });

  test('leaves the capture recoverable when the process is killed', async () => {
    await simulateKillDuring(Video.compress, captureVideo);
    const video = await mediaServices.recoverCapture(TECHNIQUE_ID).prepare();
    expect(video).toMatchObject({ kind: 'video', uri: CAPTURE_URI });
  });

  test('hides its capture from an editor that is reopened meanwhile', async () => {
    const recoveredFiles = [];
    Video.compress.mockImplementationOnce(async (uri) => {
      recoveredFiles.push(mediaServices.recoverCapture(TECHNIQUE_ID));
      return uri;
    });
    await captureVideo();
    expect(recoveredFiles).toEqual([undefined]);
  });
});

describe('the gallery', () => {
  test("deletes the Android picker's extra copies", async () => {
    launchImageLibrary.mockImplementationOnce(async () => {
      writePickerFile('extra.mp4');
      return { assets: [{ uri: writePickerFile('returned.mp4') }] };
    });
    await mediaServices.pickFromGallery(1);
    expect([...sizesByUri.keys()]).toEqual([expect.stringContaining('returned.mp4')]);
  });

  test('keeps the files of an earlier pick', async () => {
    const earlierUri = writePickerFile('earlier.mp4');
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    await mediaServices.pickFromGallery(1);
    expect(sizesByUri.has(earlierUri)).toBe(true);
  });
});

test("PICKER_FILE_PREFIX matches the installed picker's Android source", () => {
  const path =
    'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java';
  expect(readFileSync(path, 'utf8')).toContain(`fileNamePrefix = "${PICKER_FILE_PREFIX}"`);
});

test('the screen stays awake until a download ends, even in failure', async () => {
  const events = recordKeepAwakeEvents();
  File.downloadFileAsync = async () => {
    events.push('download');
    throw new Error('Timeout');
  };

  await expect(saveDownload({ fileName: 'diario.zip' })).rejects.toThrow('Não foi possível baixar');

  expect(events).toEqual(['activate', 'download', 'deactivate']);
});

describe('the store opener', () => {
  const database = { execAsync: jest.fn() };

  test('opens each database file once', async () => {
    const openDatabase = jest.fn().mockResolvedValue(database);
    const openStore = createStoreOpener(openDatabase);
    await Promise.all([openStore('invites'), openStore('invites'), openStore('user')]);
    expect(openDatabase.mock.calls).toEqual([['diario-invites.db'], ['diario-user.db']]);
  });

  test('retries after a failure', async () => {
    const openDatabase = jest.fn().mockResolvedValue(database);
    const openStore = createStoreOpener(openDatabase.mockRejectedValueOnce(new Error('Disk full')));
    await expect(openStore('user')).rejects.toThrow('Disk full');
    await expect(openStore('user')).resolves.toHaveProperty('commit');
  });
});
