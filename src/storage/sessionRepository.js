import { writeArchive } from './sessionAddition';
import {
  filterFixKeys,
  getChunkKey,
  getLapKey,
  getRecordKey,
  parseLapId,
} from './sessionKeys';
import {
  decodeBlocks,
  groupFixValues,
  listBlocks,
  readValues,
} from './sessionReader';
import { readSessionRecords } from './sessionRecovery';
import { removeAllSessions, removeSession } from './sessionRemoval';
import { encodeVersioned } from './versionedValue';
import { createWriteQueue } from './writeQueue';

/**
 * Reads and writes sessions. Each session has its own write queue, so a write
 * refused by a full store does not block the deletion of another session.
 * `onWriteStatus(hasFailedWrites)` is called after each attempt to write.
 */
export function createSessionRepository({ keyValueStore, onWriteStatus }) {
  const queueById = new Map();
  const failedIds = new Set();

  function handleFlush(sessionId, hasSucceeded) {
    if (hasSucceeded) {
      failedIds.delete(sessionId);
    } else {
      failedIds.add(sessionId);
    }
    onWriteStatus(failedIds.size > 0);
  }

  function getQueue(sessionId) {
    if (!queueById.has(sessionId)) {
      const onFlush = hasSucceeded => handleFlush(sessionId, hasSucceeded);
      queueById.set(sessionId, createWriteQueue(keyValueStore, onFlush));
    }
    return queueById.get(sessionId);
  }

  /** Each method resolves to false if the write had to stay queued. */
  function getWriter(sessionId) {
    const queue = getQueue(sessionId);
    const saveValue = (key, data) =>
      queue.enqueueItem(key, encodeVersioned(data));
    return {
      saveRecord: record => saveValue(getRecordKey(sessionId), record),
      saveLap: lap => saveValue(getLapKey(sessionId, lap.summary.index), lap),
      saveChunk: chunk =>
        saveValue(getChunkKey(sessionId, chunk.blockIndex), chunk),
      removeChunk: blockIndex =>
        queue.enqueueTask(() =>
          keyValueStore.removeItem(getChunkKey(sessionId, blockIndex)),
        ),
    };
  }

  function deleteSession(sessionId) {
    const queue = getQueue(sessionId);
    queue.cancelWrites();
    return queue.enqueueTask(() => removeSession(keyValueStore, sessionId));
  }

  /** Unlike the queued writes, a failed addition is not retried. */
  async function addArchive(archive) {
    const queue = getQueue(archive.id);
    if (!(await queue.flush())) {
      throw new Error(`The deletion of session ${archive.id} is incomplete.`);
    }
    return queue.runExclusively(() => writeArchive(keyValueStore, archive));
  }

  /** Resolves to `{ laps, chunks }`, including the values not yet written. */
  function readFixValues(sessionId) {
    const queue = getQueue(sessionId);
    return queue.runExclusively(async () => {
      const storedKeys = await keyValueStore.getAllKeys();
      const pendingItems = queue.listPendingItems();
      const keys = filterFixKeys(
        [...storedKeys, ...pendingItems.map(([key]) => key)],
        sessionId,
      );
      const values = await readValues(
        keyValueStore,
        [...new Set(keys)],
        pendingItems,
      );
      if (values.some(value => value.status === 'unreadable')) {
        throw new Error(`A value of session ${sessionId} is unreadable.`);
      }
      return groupFixValues(values);
    });
  }

  async function loadSessionFixes(sessionId) {
    return decodeBlocks(listBlocks(await readFixValues(sessionId)));
  }

  async function loadLapFixes(lapId) {
    const { sessionId, lapIndex } = parseLapId(lapId);
    const [{ status, data: lap }] = await readValues(
      keyValueStore,
      [getLapKey(sessionId, lapIndex)],
      getQueue(sessionId).listPendingItems(),
    );
    if (status !== 'ok') {
      throw new Error(`The value of lap ${lapId} is ${status}.`);
    }
    const { firstBlockIndex, blockCount } = lap;
    // The blocks that did not fit in an oversized lap's value are still chunks.
    const blocks =
      lap.blocks.length === blockCount
        ? lap.blocks
        : listBlocks(
            await readFixValues(sessionId),
            firstBlockIndex,
            firstBlockIndex + blockCount,
          );
    return decodeBlocks([lap.leadIn, ...blocks, lap.leadOut]);
  }

  function retryWrites() {
    return Promise.all([...failedIds].map(id => getQueue(id).flush()));
  }

  function cancelWrites() {
    return Promise.all(
      [...queueById.values()].map(queue => queue.cancelWrites()),
    );
  }

  async function deleteAllSessions() {
    await cancelWrites();
    await removeAllSessions(keyValueStore);
  }

  return {
    readRecords: shouldLoad => readSessionRecords(keyValueStore, shouldLoad),
    readFixValues,
    loadLapFixes,
    loadSessionFixes,
    getWriter,
    addArchive,
    deleteSession,
    deleteAllSessions,
    retryWrites,
    cancelWrites,
  };
}
