// Enough turns for the longest promise chain between two timers.
const MICROTASK_TURN_COUNT = 20;

async function flushMicrotasks() {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) {
    await null;
  }
}

/** A clock service whose time moves only through `advance`. */
export function createVirtualClock({ startEpochMs = 0 } = {}) {
  const timers = new Map();
  let elapsedMs = 0;
  let nextTimerId = 1;
  let areTimersEnabled = true;

  function findDueTimer(untilMs) {
    let earliest = null;
    for (const timer of timers.values()) {
      if (
        timer.dueAtMs <= untilMs &&
        (!earliest || timer.dueAtMs < earliest.dueAtMs)
      ) {
        earliest = timer;
      }
    }
    return earliest;
  }

  /** Runs the next timer due by `untilMs`; returns false if there is none. */
  function runNextTimer(untilMs) {
    const timer = areTimersEnabled ? findDueTimer(untilMs) : null;
    elapsedMs = Math.max(elapsedMs, timer ? timer.dueAtMs : untilMs);
    if (timer) {
      timers.delete(timer.id);
      timer.callback();
    }
    return timer !== null;
  }

  return {
    getEpochMs: () => startEpochMs + elapsedMs,
    getMonotonicMs: () => elapsedMs,
    setTimeout(callback, delayMs) {
      const id = nextTimerId++;
      timers.set(id, { id, callback, dueAtMs: elapsedMs + delayMs });
      return id;
    },
    clearTimeout(id) {
      timers.delete(id);
    },
    /** With `isEnabled` false, timers stall as on a locked Android phone. */
    setTimersEnabled(isEnabled) {
      areTimersEnabled = isEnabled;
    },
    /** Moves time on, and lets promises settle around each timer. */
    async advance(durationMs) {
      const untilMs = elapsedMs + durationMs;
      do {
        await flushMicrotasks();
      } while (runNextTimer(untilMs));
    },
    /** Moves time on without settling promises. */
    advanceSync(durationMs) {
      const untilMs = elapsedMs + durationMs;
      let hasRunTimer = true;
      while (hasRunTimer) {
        hasRunTimer = runNextTimer(untilMs);
      }
    },
  };
}
