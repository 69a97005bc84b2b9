import { createStore } from 'zustand/vanilla';
import { createDeltaTracker, createLapProfile } from '../engine/comparison';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../utils/units';
import { selectPersonalBest } from './sessionSelectors';

const NO_DELTA = { deltaMs: null, predictedMs: null, isFinal: false };
const FINAL_DELTA_DURATION_MS = 8000;
// At a racing pace, the first gap between notes comes a minute after the line.
const LAP_TIME_EXPIRY_MS = 90000;

function composeLapAnnouncement(lap, isPersonalBest, i18n) {
  if (!lap.valid) {
    return i18n.t('compare.spoken.invalidLap');
  }
  return i18n.t(
    isPersonalBest ? 'compare.spoken.bestLap' : 'compare.spoken.lap',
    {
      minutes: Math.floor(lap.timeMs / MS_PER_MINUTE),
      seconds: Math.floor((lap.timeMs % MS_PER_MINUTE) / MS_PER_SECOND),
      tenths: Math.floor((lap.timeMs % MS_PER_SECOND) / 100),
    },
  );
}

/**
 * Publishes the running lap's gap to the personal best of its layout, and
 * speaks each lap time. Both happen only while lap times are shown.
 */
export function createLiveDeltaController({ drive, sessions, settings, i18n }) {
  const store = createStore(() => NO_DELTA);
  // By layout, because a full and a Bridge-to-Gantry lap can overlap.
  const comparisons = new Map();
  let finalDeltaExpiresAtMs = -Infinity;

  function areLapTimesShown() {
    return settings.store.getState().lapTimes === 'shown';
  }

  function clearDelta() {
    store.setState(NO_DELTA, true);
  }

  function reset() {
    comparisons.clear();
    finalDeltaExpiresAtMs = -Infinity;
    clearDelta();
  }

  async function startComparison({ layout, startedAtMs }) {
    const bestLap = selectPersonalBest(sessions.store.getState(), layout);
    if (!bestLap) {
      return;
    }
    const comparison = { bestTimeMs: bestLap.timeMs, getDeltaMs: null };
    comparisons.set(layout, comparison);
    // Without the best lap's fixes, the gap still shows at the finish line.
    const fixes = await sessions.loadLapFixes(bestLap.id).catch(() => []);
    const reference = createLapProfile(bestLap, fixes);
    if (reference) {
      comparison.getDeltaMs = createDeltaTracker(
        { layout, startedAtMs },
        reference,
      );
    }
  }

  function handleFix(fix) {
    const shownLayout = drive.store.getState().runningLap?.layout;
    let state = NO_DELTA;
    comparisons.forEach(({ bestTimeMs, getDeltaMs }, layout) => {
      const deltaMs = getDeltaMs ? getDeltaMs(fix) : null;
      if (layout === shownLayout && deltaMs !== null) {
        state = { deltaMs, predictedMs: bestTimeMs + deltaMs, isFinal: false };
      }
    });
    if (fix.t >= finalDeltaExpiresAtMs) {
      store.setState(state, true);
    }
  }

  function handleLapFinished(lap) {
    const comparison = comparisons.get(lap.layout);
    comparisons.delete(lap.layout);
    const deltaMs =
      comparison && lap.valid ? lap.timeMs - comparison.bestTimeMs : null;
    if (deltaMs !== null) {
      finalDeltaExpiresAtMs =
        lap.startedAtMs + lap.timeMs + FINAL_DELTA_DURATION_MS;
      store.setState({ deltaMs, predictedMs: lap.timeMs, isFinal: true });
    }
    const isPersonalBest = deltaMs !== null && deltaMs < 0;
    drive.speakAside(composeLapAnnouncement(lap, isPersonalBest, i18n), {
      expiresInMs: LAP_TIME_EXPIRY_MS,
    });
  }

  function handleEvent(event) {
    if (!areLapTimesShown()) {
      return;
    }
    if (event.type === 'fix') {
      handleFix(event.fix);
    } else if (event.type === 'lapStarted') {
      startComparison(event);
    } else if (event.type === 'lapFinished') {
      handleLapFinished(event.lap);
    } else if (event.type === 'lapDropped') {
      comparisons.delete(event.layout);
    }
  }

  function resetIfInactive() {
    if (!areLapTimesShown() || !sessions.store.getState().activeSession) {
      reset();
    }
  }

  function clearIfSignalLost({ isSignalLost }) {
    if (isSignalLost) {
      clearDelta();
    }
  }

  const unsubscribers = [
    drive.subscribeToEvents(handleEvent),
    drive.store.subscribe(clearIfSignalLost),
    sessions.store.subscribe(resetIfInactive),
    settings.store.subscribe(resetIfInactive),
  ];

  return {
    store,
    reset,
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}
