import { createVirtualClock } from './virtualClock';

const TICK_INTERVAL_MS = 25;

/** A clock service that follows real time, multiplied by `speed`; 0 pauses it. */
export function createPreviewClock({ startEpochMs, speed: initialSpeed }) {
  const virtualClock = createVirtualClock();
  let speed = initialSpeed;
  let lastTickAtMs = performance.now();
  let isAdvancing = false;

  function getTimeSinceTickMs() {
    return isAdvancing ? 0 : (performance.now() - lastTickAtMs) * speed;
  }

  function finishAdvance() {
    isAdvancing = false;
    lastTickAtMs = performance.now();
  }

  function catchUpSync() {
    const elapsedMs = getTimeSinceTickMs();
    isAdvancing = true;
    try {
      virtualClock.advanceSync(elapsedMs);
    } finally {
      finishAdvance();
    }
  }

  /** Catches up with real time, then jumps `durationMs` further. */
  async function advance(durationMs) {
    const totalMs = getTimeSinceTickMs() + durationMs;
    isAdvancing = true;
    try {
      await virtualClock.advance(totalMs);
    } finally {
      finishAdvance();
    }
  }

  function getMonotonicMs() {
    return virtualClock.getMonotonicMs() + getTimeSinceTickMs();
  }

  // Only a sped-up tick is long enough to need promises settled within it.
  setInterval(() => (speed > 1 ? advance(0) : catchUpSync()), TICK_INTERVAL_MS);

  return {
    getMonotonicMs,
    getEpochMs: () => Math.round(startEpochMs + getMonotonicMs()),
    setTimeout: (callback, delayMs) =>
      virtualClock.setTimeout(callback, delayMs + getTimeSinceTickMs()),
    clearTimeout: virtualClock.clearTimeout,
    advance,
    getSpeed: () => speed,
    async setSpeed(nextSpeed) {
      await advance(0);
      speed = nextSpeed;
    },
  };
}
