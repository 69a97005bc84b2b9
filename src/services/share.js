import { PixelRatio, Platform } from 'react-native';
import { encode as encodeBase64 } from 'js-base64';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { BYTES_PER_MB, MAX_FILE_SIZE_MB } from '../formats/limits';
import { TransferError } from '../formats/transferError';

// On Android the library holds several copies of the data URL in the Java heap.
const MAX_ANDROID_SHARE_SIZE_MB = 25;

async function openShareSheet(fileName, mimeType, base64) {
  const { success } = await Share.open({
    // Only the plural options keep the file name as given on both platforms.
    urls: [`data:${mimeType};base64,${base64}`],
    filenames: [fileName],
    type: mimeType,
    // Android's default directory is outside the library's file provider paths.
    useInternalStorage: true,
    failOnCancel: false,
  });
  return success;
}

async function shareText({ fileName, mimeType, text }) {
  const limitMb =
    Platform.OS === 'android' ? MAX_ANDROID_SHARE_SIZE_MB : MAX_FILE_SIZE_MB;
  if (text.length > limitMb * BYTES_PER_MB) {
    throw new TransferError('shareTooLarge', { limitMb });
  }
  return openShareSheet(fileName, mimeType, encodeBase64(text));
}

async function shareView({ fileName, view, widthPx, heightPx }) {
  // The capture size is in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
  return openShareSheet(fileName, 'image/png', base64);
}

/** Both calls resolve to false if the user dismisses the share sheet. */
export const share = { shareText, shareView };
