import { DeviceEventEmitter } from 'react-native';
import { toLocalPoint } from '../../../src/track';
import { KMH_PER_MPS } from '../../../src/utils/units';
import { installNativeModule } from './nativeModules';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const DEFAULT_OPTIONS = {
  distanceFilter: 100,
  interval: 10000,
  fastestInterval: 5000,
  showLocationDialog: true,
};

/** Follows the native sources of react-native-geolocation-service. */
export function installFakeGps({ isAndroid, appState, permissions, service }) {
  let options = null;
  let lastDeliveredFix = null;

  function emitError(code) {
    DeviceEventEmitter.emit('geolocationError', { code });
  }

  async function startObserving(givenOptions) {
    options = { ...DEFAULT_OPTIONS, ...givenOptions };
    const { showLocationDialog } = options;
    const canStart =
      permissions.hasLocationGrant() && permissions.isLocationEnabled;
    if (canStart) {
      return;
    }
    // On Android, a watch that fails to start never delivers a fix.
    options = isAndroid ? null : options;
    // Native errors arrive after the library has added its listeners.
    await Promise.resolve();
    if (isAndroid && showLocationDialog && !permissions.isLocationEnabled) {
      permissions.prompts.push('locationSwitch');
    }
    emitError(
      permissions.isLocationEnabled ? PERMISSION_DENIED : POSITION_UNAVAILABLE,
    );
  }

  function passesFilters(fix) {
    if (lastDeliveredFix === null) {
      return true;
    }
    const [from, to] = [lastDeliveredFix, fix].map(toLocalPoint);
    const minIntervalMs = isAndroid
      ? Math.max(options.interval, options.fastestInterval)
      : 0;
    return (
      Math.hypot(to.x - from.x, to.y - from.y) >= options.distanceFilter &&
      fix.t - lastDeliveredFix.t >= minIntervalMs
    );
  }

  function emitFix(fix) {
    const canDeliver =
      options !== null &&
      permissions.hasLocationGrant() &&
      permissions.isLocationEnabled &&
      (!isAndroid || appState.isActive() || service.isRunning);
    if (!canDeliver || !passesFilters(fix)) {
      return;
    }
    lastDeliveredFix = fix;
    const unknown = isAndroid ? 0 : -1;
    DeviceEventEmitter.emit('geolocationDidChange', {
      timestamp: fix.t,
      coords: {
        latitude: fix.lat,
        longitude: fix.lon,
        speed: fix.speedKmh === null ? unknown : fix.speedKmh / KMH_PER_MPS,
        accuracy: fix.accuracyM ?? unknown,
        heading: fix.headingDeg ?? unknown,
      },
    });
  }

  installNativeModule('RNFusedLocation', {
    startObserving,
    stopObserving() {
      options = null;
    },
  });

  return {
    emitFix,
    isRunning: () => options !== null,
    loseSignal: () => emitError(POSITION_UNAVAILABLE),
    setEnabled(isEnabled) {
      permissions.isLocationEnabled = isEnabled;
      if (!isEnabled && options !== null) {
        emitError(POSITION_UNAVAILABLE);
      }
    },
    // Android terminates the process instead.
    revokeIosPermission() {
      permissions.locationStatus = 'denied';
      emitError(PERMISSION_DENIED);
    },
  };
}
