import { Linking, PermissionsAndroid } from 'react-native';
import * as v from 'valibot';
import { createVersionedValue } from '../../storage/versionedValue';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;

/** Returns 'granted', 'approximate', or null without a grant. */
async function getGrant() {
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'granted';
  }
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return 'approximate';
  }
  return null;
}

export function createAndroidPermission(keyValueStore) {
  // Android does not distinguish a denied permission from an unrequested one.
  const storedDenial = createVersionedValue({
    keyValueStore,
    key: 'location:wasDenied',
    schema: v.boolean(),
  });

  function saveDenial(wasDenied) {
    // After a failed write, the app offers the system prompt once more.
    return storedDenial.write(wasDenied).catch(() => {});
  }

  async function getStatus() {
    const grant = await getGrant();
    await storedDenial.waitForWrites();
    const { data: wasDenied } = await storedDenial.read();
    if (grant && wasDenied) {
      await saveDenial(false);
    }
    return grant ?? (wasDenied ? 'denied' : 'undetermined');
  }

  async function requestPermission() {
    // Android 12 and later ignore a request for fine location alone.
    await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    const grant = await getGrant();
    await saveDenial(grant === null);
    return grant ?? 'denied';
  }

  return {
    getStatus,
    requestPermission,
    openLocationSwitch: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
