import { DeviceEventEmitter, Platform } from 'react-native';
import { DEFAULT_START_TIME_MS } from '../../../dev/simulator/receiver';
import { createVirtualClock } from '../../../dev/standIns/virtualClock';
import { installFakeAppState } from './fakeAppState';
import { installFakeForegroundService } from './fakeForegroundService';
import { installFakeGps } from './fakeGps';
import { installFakePermissions } from './fakePermissions';
import { installFakeStorage } from './fakeStorage';
import { installFakeTts } from './fakeTts';
import { installNativeModule } from './nativeModules';

export const PLATFORMS = ['ios', 'android'];

const PLATFORM_VERSIONS = { ios: '26.0', android: 36 };
const TIME_STEP_MS = 50;

/**
 * Fakes the native side of every device library, so that the libraries' own
 * JavaScript runs. Import this file before any service.
 */
export function installFakePhone(
  platform,
  { locationStatus = 'granted' } = {},
) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(PLATFORM_VERSIONS[platform]);
  DeviceEventEmitter.removeAllListeners();

  const isAndroid = platform === 'android';
  // Native timers keep running while those of `clock` are disabled.
  const clock = createVirtualClock({ startEpochMs: DEFAULT_START_TIME_MS });
  const nativeClock = createVirtualClock({
    startEpochMs: DEFAULT_START_TIME_MS,
  });
  const appState = installFakeAppState();
  const permissions = installFakePermissions({ appState, locationStatus });
  const service = installFakeForegroundService({
    appState,
    permissions,
    nativeClock,
  });
  const phone = {
    clock,
    appState,
    permissions,
    service,
    gps: installFakeGps({ isAndroid, appState, permissions, service }),
    tts: installFakeTts({ isAndroid, nativeClock }),
    storage: installFakeStorage(),
    languageTags: ['en-GB'],
    hapticEffects: [],
    isKeptAwake: false,
    async advance(durationMs) {
      let remainingMs = durationMs;
      do {
        const stepMs = Math.min(remainingMs, TIME_STEP_MS);
        await nativeClock.advance(stepMs);
        await clock.advance(stepMs);
        remainingMs -= stepMs;
      } while (remainingMs > 0);
    },
  };

  installNativeModule('RNLocalize', {
    getLocales: () => phone.languageTags.map(languageTag => ({ languageTag })),
  });
  installNativeModule('RNHapticFeedback', {
    trigger: effect => phone.hapticEffects.push(effect),
  });
  installNativeModule('ReactNativeKCKeepAwake', {
    activate() {
      phone.isKeptAwake = true;
    },
    deactivate() {
      phone.isKeptAwake = false;
    },
  });
  return phone;
}
