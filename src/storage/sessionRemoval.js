import {
  DELETED_IDS_KEY,
  filterFixKeys,
  getRecordKey,
  listSessionIds,
  parseSessionKey,
} from './sessionKeys';
import { deletedIdsSchema, TOMBSTONE } from './sessionSchemas';
import { decodeVersioned, encodeVersioned } from './versionedValue';

// AsyncStorage rejects an empty batch.
async function removeKeys(keyValueStore, keys) {
  if (keys.length > 0) {
    await keyValueStore.multiRemove(keys);
  }
}

async function writeTombstone(keyValueStore, recordKey) {
  const tombstoneText = encodeVersioned(TOMBSTONE);
  try {
    await keyValueStore.setItem(recordKey, tombstoneText);
  } catch {
    // A full store refuses writes, and deleting is how the user frees space.
    // Without its record, an interrupted session is rebuilt from whole laps.
    if ((await keyValueStore.getItem(recordKey)) !== tombstoneText) {
      await keyValueStore.removeItem(recordKey);
    }
  }
}

/** Removes every key of `sessionId`. A relaunch completes an interrupted call. */
export async function removeSession(keyValueStore, sessionId) {
  const recordKey = getRecordKey(sessionId);
  await writeTombstone(keyValueStore, recordKey);
  const keys = await keyValueStore.getAllKeys();
  await removeKeys(keyValueStore, filterFixKeys(keys, sessionId));
  await keyValueStore.removeItem(recordKey);
}

/** Completes `removeAllSessions` if it was interrupted. */
export async function resumeBulkRemoval(keyValueStore) {
  const { status, data } = decodeVersioned(
    await keyValueStore.getItem(DELETED_IDS_KEY),
    deletedIdsSchema,
  );
  if (status === 'ok') {
    const sessionIds = new Set(data);
    const keys = await keyValueStore.getAllKeys();
    await removeKeys(
      keyValueStore,
      keys.filter(key => sessionIds.has(parseSessionKey(key)?.sessionId)),
    );
    await keyValueStore.removeItem(DELETED_IDS_KEY);
  }
}

/** Removes all sessions. A batch is not atomic, so their ids are stored first. */
export async function removeAllSessions(keyValueStore) {
  const sessionIds = listSessionIds(await keyValueStore.getAllKeys());
  await keyValueStore.setItem(DELETED_IDS_KEY, encodeVersioned(sessionIds));
  await resumeBulkRemoval(keyValueStore);
}
