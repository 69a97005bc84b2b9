import { Platform } from 'react-native';
import { files as deviceFiles } from '../../src/services/files';
import { share as deviceShare } from '../../src/services/share';
import { createRecordingShare } from '../standIns/recordingShare';
import { createScriptedFiles } from '../standIns/scriptedFiles';
import { device, fetchLocalFile, resetDevice } from './libraryFakes';

jest.mock(
  'react-native-share',
  () => require('./libraryFakes').fakeShareLibrary,
);
jest.mock(
  'react-native-view-shot',
  () => require('./libraryFakes').fakeViewShotLibrary,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./libraryFakes').fakePickerLibrary,
);

const TEXT = 'Grüne Hölle 🏁';
const TEXT_FILE = {
  fileName: '2026-06-14 Grüne Hölle.gpx',
  mimeType: 'application/gpx+xml',
  text: TEXT,
};

function setUpDevice(platform) {
  resetDevice();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchLocalFile);
  return {
    share: deviceShare,
    files: deviceFiles,
    sharedFiles: device.sharedFiles,
    setShareOutcome(outcome) {
      device.shareOutcome = outcome;
    },
    setNextFile({ name, text }) {
      device.pickedFile = { name, bytes: text && Buffer.from(text) };
    },
  };
}

function setUpStandIns() {
  const share = createRecordingShare();
  const files = createScriptedFiles();
  return {
    share,
    files,
    sharedFiles: share.sharedFiles,
    setShareOutcome: share.setOutcome,
    setNextFile: files.setNextFile,
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['iOS', () => setUpDevice('ios')],
  ['Android', () => setUpDevice('android')],
  ['the stand-ins', setUpStandIns],
])('on %s', (_, setUpServices) => {
  test('shareText keeps the name, type and text', async () => {
    const { share, sharedFiles } = setUpServices();
    expect(await share.shareText(TEXT_FILE)).toBe(true);
    expect(sharedFiles).toEqual([TEXT_FILE]);
  });

  test('shareText resolves to false if the sheet is dismissed', async () => {
    const { share, setShareOutcome } = setUpServices();
    setShareOutcome('dismissed');
    expect(await share.shareText(TEXT_FILE)).toBe(false);
  });

  test('shareText rejects if the sheet fails', async () => {
    const { share, setShareOutcome } = setUpServices();
    setShareOutcome('failed');
    await expect(share.shareText(TEXT_FILE)).rejects.toThrow();
  });

  test('shareView shares a PNG of the requested size in pixels', async () => {
    const { share, sharedFiles } = setUpServices();
    const image = { fileName: 'lap.png', widthPx: 1080, heightPx: 1920 };
    await share.shareView({ ...image, view: {} });
    expect(sharedFiles).toEqual([{ ...image, mimeType: 'image/png' }]);
  });

  test('pickFile gives the name, size and text', async () => {
    const { files, setNextFile } = setUpServices();
    setNextFile({ name: 'laps.vbo', text: TEXT });
    const file = await files.pickFile();
    expect(file).toMatchObject({ name: 'laps.vbo', sizeBytes: 18 });
    expect(await file.readText()).toBe(TEXT);
  });

  test('pickFile resolves to null if the user cancels', async () => {
    expect(await setUpServices().files.pickFile()).toBeNull();
  });

  test('readText rejects for an unreadable file', async () => {
    const { files, setNextFile } = setUpServices();
    setNextFile({ name: 'laps.vbo' });
    await expect((await files.pickFile()).readText()).rejects.toThrow();
  });
});

test('shareText refuses more than 25 MB on Android', async () => {
  const { share } = setUpDevice('android');
  const file = { ...TEXT_FILE, text: 'x'.repeat(25000001) };
  await expect(share.shareText(file)).rejects.toThrow('larger than 25 MB');
});

test('pickFile copies nothing before readText is called', async () => {
  const { files, setNextFile } = setUpDevice('android');
  setNextFile({ name: 'laps.vbo', text: TEXT });
  await files.pickFile();
  expect(device.cachedFiles.size).toBe(0);
});

test('readText rejects invalid UTF-8 on iOS', async () => {
  const { files } = setUpDevice('ios');
  device.pickedFile = {
    name: 'laps.vbo',
    bytes: Buffer.from('Grün', 'latin1'),
  };
  await expect((await files.pickFile()).readText()).rejects.toThrow(
    'not valid UTF-8',
  );
});
