import { AppRegistry } from 'react-native';
import { installNativeModule } from './nativeModules';

const START_DELAY_MS = 50;

/**
 * Follows the Android sources of react-native-background-actions. It throws
 * outside any promise wherever the real service would crash the app.
 */
export function installFakeForegroundService({
  appState,
  permissions,
  nativeClock,
}) {
  let isStarting = false;
  const service = {
    isRunning: false,
    startCount: 0,
    notification: null,
    destroy() {
      service.isRunning = false;
      service.notification = null;
    },
  };

  function postNotification({ taskTitle, taskDesc }) {
    if (permissions.areNotificationsAllowed) {
      service.notification = { title: taskTitle, description: taskDesc };
    }
  }

  function handleStartCommand(options) {
    if (!options.foregroundServiceType?.includes('location')) {
      throw new Error('InvalidForegroundServiceTypeException');
    }
    if (!permissions.hasLocationGrant()) {
      throw new Error('SecurityException');
    }
    isStarting = false;
    service.isRunning = true;
    postNotification(options);
    AppRegistry.startHeadlessTask(service.startCount, options.taskName, {});
  }

  function throwStartTimeout() {
    throw new Error('ForegroundServiceDidNotStartInTimeException');
  }

  installNativeModule('RNBackgroundActions', {
    async start(options) {
      if (!appState.isActive()) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      isStarting = true;
      service.startCount += 1;
      nativeClock.setTimeout(() => handleStartCommand(options), START_DELAY_MS);
    },
    async stop() {
      if (isStarting) {
        nativeClock.setTimeout(throwStartTimeout, 0);
      }
      service.destroy();
    },
    updateNotification: async options => postNotification(options),
  });
  return service;
}
