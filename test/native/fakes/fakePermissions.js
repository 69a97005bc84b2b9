import { installNativeModule } from './nativeModules';

const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

/**
 * Follows PermissionsModule.kt, RNFusedLocation.swift and
 * LocationAuthorization.m. `promptResult` is the user's next answer.
 */
export function installFakePermissions({ appState, locationStatus }) {
  const permissions = {
    locationStatus,
    promptResult: 'granted',
    isLocationEnabled: true,
    areNotificationsAllowed: false,
    prompts: [],
    hasLocationGrant: () =>
      ['granted', 'approximate'].includes(permissions.locationStatus),
  };

  function isGranted(name) {
    if (name === NOTIFICATIONS) {
      return permissions.areNotificationsAllowed;
    }
    return name.endsWith('FINE_LOCATION')
      ? permissions.locationStatus === 'granted'
      : permissions.hasLocationGrant();
  }

  function promptForLocation() {
    if (permissions.locationStatus === 'undetermined') {
      permissions.prompts.push('location');
      permissions.locationStatus = permissions.promptResult;
    }
  }

  function promptForNotifications() {
    permissions.prompts.push('notifications');
    permissions.areNotificationsAllowed =
      permissions.promptResult === 'granted';
  }

  // An Android prompt is an activity of its own, which pauses the app's.
  async function showAndroidPrompt(prompt) {
    appState.setState('background');
    await prompt();
    appState.setState('active');
  }

  const getAndroidResult = name => (isGranted(name) ? 'granted' : 'denied');

  installNativeModule('PermissionsAndroid', {
    checkPermission: async name => isGranted(name),
    async requestPermission(name) {
      if (!isGranted(name)) {
        await showAndroidPrompt(promptForNotifications);
      }
      return getAndroidResult(name);
    },
    async requestMultiplePermissions(names) {
      if (names.some(name => name.endsWith('COARSE_LOCATION'))) {
        await showAndroidPrompt(promptForLocation);
      }
      return Object.fromEntries(
        names.map(name => [name, getAndroidResult(name)]),
      );
    },
  });
  installNativeModule('RNFusedLocation', {
    async requestAuthorization() {
      if (!permissions.isLocationEnabled) {
        return 'disabled';
      }
      promptForLocation();
      return permissions.hasLocationGrant() ? 'granted' : 'denied';
    },
  });
  installNativeModule('LocationAuthorization', {
    getStatus: async () =>
      permissions.isLocationEnabled ? permissions.locationStatus : 'disabled',
  });
  return permissions;
}
