import { Linking, NativeModules } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

// The library cannot read the status without prompting, and reports reduced
// accuracy as granted. See ios/Beifahrer/LocationAuthorization.m.
function getStatus() {
  return NativeModules.LocationAuthorization.getStatus();
}

async function requestPermission() {
  await Geolocation.requestAuthorization('whenInUse');
  return getStatus();
}

export const iosPermission = {
  getStatus,
  requestPermission,
  // iOS has no public link to the system-wide location switch.
  openLocationSwitch: () => Linking.openSettings(),
};
