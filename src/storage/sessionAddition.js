import { getChunkKey, getLapKey, getRecordKey } from './sessionKeys';
import { removeSession, resumeBulkRemoval } from './sessionRemoval';
import { TOMBSTONE } from './sessionSchemas';
import { encodeVersioned } from './versionedValue';

/**
 * Stores all of an archive or, if it rejects, none of it. Resolves to false
 * if the id is taken.
 */
export async function writeArchive(
  keyValueStore,
  { id, record, laps, chunks },
) {
  const writeValue = (key, data) =>
    keyValueStore.setItem(key, encodeVersioned(data));
  await resumeBulkRemoval(keyValueStore);
  const storedText = await keyValueStore.getItem(getRecordKey(id));
  if (storedText === encodeVersioned(TOMBSTONE)) {
    await removeSession(keyValueStore, id);
  } else if (storedText !== null) {
    return false;
  }
  try {
    await writeValue(getRecordKey(id), TOMBSTONE);
    for (const lap of laps) {
      await writeValue(getLapKey(id, lap.summary.index), lap);
    }
    for (const chunk of chunks) {
      await writeValue(getChunkKey(id, chunk.blockIndex), chunk);
    }
    await writeValue(getRecordKey(id), record);
    return true;
  } catch (cause) {
    // If this fails too, the tombstone remains and the next launch cleans up.
    await removeSession(keyValueStore, id).catch(() => {});
    throw new Error(`The store refused a write of session ${id}.`, { cause });
  }
}
