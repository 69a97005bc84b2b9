import { NativeModules } from 'react-native';

// A library keeps the module object that it finds when it is imported, so
// these must exist first, and each fake phone only replaces their methods.
const MODULE_NAMES = [
  'LocationAuthorization',
  'PermissionsAndroid',
  'RNBackgroundActions',
  'RNCAsyncStorage',
  'RNDocumentPicker',
  'RNFusedLocation',
  'RNHapticFeedback',
  'RNLocalize',
  'RNMapsAirModule',
  'RNShare',
  'RNViewShot',
  'ReactNativeKCKeepAwake',
  'TextToSpeech',
];

for (const name of MODULE_NAMES) {
  NativeModules[name] = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
  };
}

export function installNativeModule(name, methods) {
  Object.assign(NativeModules[name], methods);
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
