import { installNativeModule } from './nativeModules';

/** Follows the callback interface of the native AsyncStorage modules. */
export function installFakeStorage() {
  const values = new Map();
  const storage = { values, isFull: false };
  installNativeModule('RNCAsyncStorage', {
    getAllKeys: callback => callback(null, [...values.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, values.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      if (storage.isFull) {
        callback({ message: 'database or disk is full' });
        return;
      }
      pairs.forEach(([key, value]) => values.set(key, value));
      callback();
    },
    multiRemove(keys, callback) {
      keys.forEach(key => values.delete(key));
      callback();
    },
  });
  return storage;
}
