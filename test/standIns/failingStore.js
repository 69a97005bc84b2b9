import { createMemoryStore } from '../../dev/standIns/memoryStore';

/**
 * A key-value store whose faults a test sets through `shouldFailRead(key)` and
 * `shouldFailWrite({ key, value, attemptIndex })`; a removal has a null value.
 * As on iOS, a batch is not atomic. `onWrite` follows each changed key.
 */
export function createFailingStore(values = new Map()) {
  const memoryStore = createMemoryStore(values);

  function checkRead(key) {
    store.readKeys.push(key);
    if (store.shouldFailRead(key)) {
      throw new Error(`Simulated read failure of key "${key}".`);
    }
  }

  async function writeKey(key, value) {
    const attemptIndex = store.attemptCount++;
    if (store.shouldFailWrite({ key, value, attemptIndex })) {
      throw new Error(`Simulated write failure of key "${key}".`);
    }
    await (value === null
      ? memoryStore.removeItem(key)
      : memoryStore.setItem(key, value));
    store.onWrite({ key, value });
  }

  const store = {
    ...memoryStore,
    readKeys: [],
    attemptCount: 0,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    onWrite: () => {},
    async getItem(key) {
      checkRead(key);
      return memoryStore.getItem(key);
    },
    async multiGet(keys) {
      keys.forEach(checkRead);
      return memoryStore.multiGet(keys);
    },
    setItem: writeKey,
    removeItem: key => writeKey(key, null),
    async multiRemove(keys) {
      for (const key of keys) {
        await writeKey(key, null);
      }
    },
  };
  return store;
}
