import { getDistanceBetween } from './fix';
import { createTopSpeedTracker } from './topSpeedTracker';
import { STANDING_SPEED_MPS } from './travelDetector';

// Summing shorter steps would add up position jitter.
const MIN_STEP_M = 15;
// The route across a longer gap is unknown.
const MAX_GAP_MS = 120000;

/** Accumulates a session's top speed and distance. */
export function createTotalsTracker() {
  const topSpeedTracker = createTopSpeedTracker();
  let distanceM = 0;
  let anchorFix = null;
  let previousTimeMs = -Infinity;

  function addFix(fix, match) {
    topSpeedTracker.addFix(fix, match);
    if (
      fix.speedMps < STANDING_SPEED_MPS ||
      Math.abs(fix.t - previousTimeMs) > MAX_GAP_MS
    ) {
      anchorFix = fix;
    }
    const stepM = getDistanceBetween(anchorFix, fix);
    if (stepM >= MIN_STEP_M) {
      distanceM += stepM;
      anchorFix = fix;
    }
    previousTimeMs = fix.t;
  }

  function getTotals() {
    return {
      topSpeedKmh: topSpeedTracker.getPeak().speedKmh,
      distanceM: Math.round(distanceM),
    };
  }

  return { addFix, getTotals };
}
