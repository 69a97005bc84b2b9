import { Linking, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { KMH_PER_MPS } from '../../utils/units';
import { createAndroidPermission } from './androidPermission';
import { iosPermission } from './iosPermission';

const RESTART_DELAY_MS = 2000;

// By default the library delivers one fix per 100 m and per 10 s.
const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 500,
  fastestInterval: 100,
  showsBackgroundLocationIndicator: true,
  pauseUpdatesAutomatically: false,
  // The dialog pauses the activity, which stops the watch. The next watch
  // would open it again, so the user could never decline.
  showLocationDialog: false,
  forceRequestLocation: true,
};

// iOS reports an unknown value as negative. Android reports 0, which only the
// engine can distinguish from a standstill or due north.
function convertPosition({ timestamp, coords }) {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedKmh: coords.speed >= 0 ? coords.speed * KMH_PER_MPS : null,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    headingDeg: coords.heading >= 0 ? coords.heading : null,
  };
}

export function createLocationService({ clock, keyValueStore }) {
  const isAndroid = Platform.OS === 'android';
  const permission = isAndroid
    ? createAndroidPermission(keyValueStore)
    : iosPermission;
  // Android reveals the system-wide location switch only through watch errors.
  let isProviderDisabled = false;

  function applyProviderState(status) {
    return status === 'granted' && isProviderDisabled ? 'disabled' : status;
  }

  async function getPermission() {
    return applyProviderState(await permission.getStatus());
  }

  async function requestPermission() {
    return applyProviderState(await permission.requestPermission());
  }

  async function openSettings() {
    const isDisabled = (await getPermission()) === 'disabled';
    return isDisabled
      ? permission.openLocationSwitch()
      : Linking.openSettings();
  }

  /** Requires the permission. The library supports one watch at a time. */
  function watch(onFix, onStatusChange) {
    let watchId = null;
    let restartTimerId = null;
    let reportedStatus = 'granted';

    function reportStatus(status) {
      if (watchId !== null && status !== reportedStatus) {
        reportedStatus = status;
        onStatusChange(status);
      }
    }

    function handlePosition(position) {
      isProviderDisabled = false;
      if (reportedStatus === 'disabled') {
        reportStatus('granted');
      }
      // A negative accuracy marks invalid coordinates on iOS.
      if (position.coords.accuracy >= 0) {
        onFix(convertPosition(position));
      }
    }

    async function handleError({ code }) {
      if (isAndroid && code !== PositionError.PERMISSION_DENIED) {
        isProviderDisabled = true;
        // A watch that failed to start stays inactive once location is enabled.
        clock.clearTimeout(restartTimerId);
        restartTimerId = clock.setTimeout(restartWatch, RESTART_DELAY_MS);
      }
      // iOS uses one error code for disabled location and a transient outage.
      reportStatus(await getPermission());
    }

    function startWatch() {
      watchId = Geolocation.watchPosition(
        handlePosition,
        handleError,
        WATCH_OPTIONS,
      );
    }

    function restartWatch() {
      Geolocation.clearWatch(watchId);
      startWatch();
    }

    startWatch();
    return function stopWatch() {
      clock.clearTimeout(restartTimerId);
      Geolocation.clearWatch(watchId);
      watchId = null;
      isProviderDisabled = false;
    };
  }

  return { watch, getPermission, requestPermission, openSettings };
}
