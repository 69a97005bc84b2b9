// Fakes of the native libraries, written from their iOS and Android sources.
import { PixelRatio, Platform } from 'react-native';

const DATA_URL_PATTERN = /^data:(.+?);base64,(.*)$/;

export const device = {};

export function resetDevice() {
  Object.assign(device, {
    sharedFiles: [],
    shareOutcome: 'shared',
    pickedFile: null,
    cachedFiles: new Map(),
  });
}

export const fakeShareLibrary = {
  async open({ urls, filenames, useInternalStorage, failOnCancel = true }) {
    if (Platform.OS === 'android' && !useInternalStorage) {
      throw new Error('Failed to find configured root.');
    }
    if (device.shareOutcome === 'failed') {
      throw new Error('No activity found.');
    }
    if (device.shareOutcome === 'dismissed') {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    }
    const [, mimeType, base64] = DATA_URL_PATTERN.exec(urls[0]);
    const text = Buffer.from(base64, 'base64').toString();
    const content = mimeType === 'image/png' ? JSON.parse(text) : { text };
    device.sharedFiles.push({ fileName: filenames[0], mimeType, ...content });
    return { success: true };
  },
};

export const fakeViewShotLibrary = {
  /** In place of pixels, the image holds its own size as JSON. */
  async captureRef(view, { width, height, result }) {
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const image = JSON.stringify({
      widthPx: width * scale,
      heightPx: height * scale,
    });
    return result === 'base64'
      ? Buffer.from(image).toString('base64')
      : 'file:///capture.png';
  },
};

export const fakePickerLibrary = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  async pick() {
    if (device.pickedFile === null) {
      throw Object.assign(new Error('Cancelled.'), {
        code: 'OPERATION_CANCELED',
      });
    }
    const { name, bytes } = device.pickedFile;
    const uri =
      Platform.OS === 'ios' ? 'file:///inbox/1' : 'content://documents/1';
    return [{ uri, name, size: bytes?.length ?? null }];
  },
  async keepLocalCopy({ files: [{ fileName }], destination }) {
    if (!device.pickedFile.bytes) {
      return [{ status: 'error', copyError: 'The provider is offline.' }];
    }
    const localUri = `file:///${destination}/${fileName}`;
    device.cachedFiles.set(localUri, device.pickedFile.bytes);
    return [{ status: 'success', localUri }];
  },
};

export async function fetchLocalFile(uri) {
  const bytes = device.cachedFiles.get(uri);
  if (!bytes) {
    throw new TypeError('Network request failed');
  }
  const text = bytes.toString();
  const isUndecodable = Platform.OS === 'ios' && text.includes('\ufffd');
  return { text: async () => (isUndecodable ? null : text) };
}
