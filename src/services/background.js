import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { colors } from '../constants/theme';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const SERVICE_OPTIONS = {
  taskName: 'Session',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: colors.blue,
  // Must match AndroidManifest.xml, or the service crashes the app.
  foregroundServiceType: ['location'],
};

// On iOS, 'inactive' means that system UI covers an app that is still running.
function isForeground() {
  return AppState.currentState !== 'background';
}

function subscribeToForeground(listener) {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isForeground() !== wasForeground) {
      wasForeground = isForeground();
      listener(wasForeground);
    }
  });
  return () => subscription.remove();
}

async function requestNotificationPermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
  );
  if (result === PermissionsAndroid.RESULTS.GRANTED) {
    // A notification posted before the grant stays hidden until it is updated.
    await BackgroundActions.updateNotification({});
  }
}

/**
 * Reports the foreground state and runs Android's foreground service. iOS
 * needs no service: an active location watch keeps the app running.
 */
export function createBackgroundService() {
  let finishTask = null;
  let needsRestart = false;
  let shouldRequestNotifications =
    Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;

  /** Idempotent. Requires the foreground and the location permission. */
  async function start({ title, description }) {
    if (Platform.OS !== 'android' || (finishTask && !needsRestart)) {
      return;
    }
    needsRestart = false;
    const taskPromise = new Promise(resolve => {
      finishTask = resolve;
    });
    try {
      await BackgroundActions.stop();
      await BackgroundActions.start(() => taskPromise, {
        ...SERVICE_OPTIONS,
        taskTitle: title,
        taskDesc: description,
      });
    } catch (error) {
      finishTask = null;
      throw error;
    }
    if (shouldRequestNotifications) {
      shouldRequestNotifications = false;
      // The service also runs with its notification hidden.
      requestNotificationPermission().catch(() => {});
    }
  }

  // The library stops the service when its task finishes. Stopping it directly
  // could precede its startForeground() call, which crashes the app.
  async function stop() {
    finishTask?.();
    finishTask = null;
  }

  /** Removing the app from Recents stops the service without any event. */
  function handleRootUnmount() {
    needsRestart = true;
  }

  return {
    isForeground,
    subscribeToForeground,
    start,
    stop,
    handleRootUnmount,
  };
}
