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

  /** Catches up with real time, then jumps `durationMs` further. */
  async function advance(durationMs) {
    const totalMs = getTimeSinceTickMs() + durationMs;
    isAdvancing = true;
    try {
      await virtualClock.advance(totalMs);
    } finally {
      isAdvancing = false;
      lastTickAtMs = performance.now();
    }
  }

  function getMonotonicMs() {
    return virtualClock.getMonotonicMs() + getTimeSinceTickMs();
  }

  setInterval(() => advance(0), TICK_INTERVAL_MS);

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
