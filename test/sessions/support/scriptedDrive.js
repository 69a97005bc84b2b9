import { createStore } from 'zustand/vanilla';
import { createRandom } from '../../../dev/simulator/random';
import { DEFAULT_START_TIME_MS } from '../../../dev/simulator/receiver';

const FIX_INTERVAL_MS = 40;

/** A drive controller that emits the events given to it, without an engine. */
export function createScriptedDrive() {
  const listeners = new Set();
  let fixCount = 0;
  return {
    store: createStore(() => ({ position: null })),
    startTiming() {},
    stopTiming() {},
    getTotals: () => ({ topSpeedKmh: 200, distanceM: fixCount }),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(event) {
      fixCount += event.type === 'fix' ? 1 : 0;
      listeners.forEach(listener => listener(event));
    },
  };
}

// Unpredictable values fill a block within seconds. All are stored exactly.
function createRandomFix(t, { nextUniform }) {
  return {
    t,
    lat: Math.round(nextUniform(1, 90e6)) / 1e6,
    lon: Math.round(nextUniform(1, 180e6)) / 1e6,
    speedKmh: Math.round(nextUniform(0, 3000)) / 10,
    accuracyM: Math.round(nextUniform(1, 300)) / 10,
    distM: Math.round(nextUniform(0, 200000)) / 10,
  };
}

function createLap(layout, startedAtMs, finishedAtMs) {
  return {
    layout,
    startedAtMs,
    timeMs: finishedAtMs - startedAtMs,
    sectorMs: [],
    invalidReason: null,
    topSpeedKmh: 200,
    topSpeedDistM: null,
  };
}

/**
 * Returns drive events for `steps`. Each step is `fixCount` fixes and then a
 * line of `layout`, which finishes or drops its running lap and starts the next.
 */
export function createDriveEvents(steps) {
  const random = createRandom(1);
  const startTimesMs = {};
  const events = [];
  let t = DEFAULT_START_TIME_MS;
  for (const { fixCount, layout, isDropped } of steps) {
    for (let index = 0; index < fixCount; index++) {
      t += FIX_INTERVAL_MS;
      events.push({ type: 'fix', fix: createRandomFix(t, random) });
    }
    const crossedAtMs = t - FIX_INTERVAL_MS / 2;
    if (layout in startTimesMs) {
      const lap = createLap(layout, startTimesMs[layout], crossedAtMs);
      events.push(
        isDropped
          ? { type: 'lapDropped', layout }
          : { type: 'lapFinished', lap },
      );
    }
    startTimesMs[layout] = crossedAtMs;
    events.push({ type: 'lapStarted', layout, startedAtMs: crossedAtMs });
  }
  return events;
}

export function listFixes(events) {
  return events.filter(event => event.type === 'fix').map(event => event.fix);
}

export function listFinishedLaps(events) {
  return events
    .filter(event => event.type === 'lapFinished')
    .map(event => event.lap);
}

export function filterFixesInLap(fixes, { startedAtMs, timeMs }) {
  return fixes.filter(({ t }) => t >= startedAtMs && t <= startedAtMs + timeMs);
}
