/**
 * Runs writes strictly in order, so that the store always holds a prefix of
 * them. A failed write stays at the head until a later flush succeeds.
 * `onFlush(hasSucceeded)` is called after each attempt to empty the queue.
 */
export function createWriteQueue(keyValueStore, onFlush) {
  let writes = [];
  let lastTask = Promise.resolve();

  /** Runs `task` while no write of this queue is in flight. */
  function runExclusively(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function runWrites() {
    try {
      while (writes.length > 0) {
        const write = writes[0];
        await write.run();
        // While in flight, the write may have been replaced or cancelled.
        if (writes[0] === write) {
          writes.shift();
        }
      }
    } catch {
      onFlush(false);
      return false;
    }
    onFlush(true);
    return true;
  }

  /** Resolves to true if every queued write has reached the store. */
  function flush() {
    return runExclusively(runWrites);
  }

  /** Queues `run`, which must be safe to repeat after a failure. */
  function enqueueTask(run) {
    writes.push({ run });
    return flush();
  }

  function enqueueItem(key, text) {
    if (writes[writes.length - 1]?.key === key) {
      writes.pop();
    }
    writes.push({ key, text, run: () => keyValueStore.setItem(key, text) });
    return flush();
  }

  function listPendingItems() {
    return writes.filter(({ key }) => key).map(({ key, text }) => [key, text]);
  }

  /** Drops the queued writes; resolves once the one in flight has settled. */
  function cancelWrites() {
    writes = [];
    return flush();
  }

  return {
    enqueueItem,
    enqueueTask,
    flush,
    cancelWrites,
    listPendingItems,
    runExclusively,
  };
}
