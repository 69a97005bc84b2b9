import { getPointAt } from '../track';
import { MS_PER_SECOND } from '../utils/units';
import { getDistanceBetween } from './fix';
import { createModeDetector } from './modeDetector';
import { createMotionFilter } from './motionFilter';
import { predictMotion } from './prediction';
import { createTrackMatcher, MATCH_RADIUS_M } from './trackMatcher';
import { createTravelDetector } from './travelDetector';

// Long enough to bridge two missing fixes and a rejected one at 1 Hz.
export const MAX_PREDICTION_MS = 4200;
const ABSENCE_DURATION_MS = 30000;
const EXPECTED_POSITION_RADIUS_M = 15;
const MAX_DELIVERY_DELAY_MS = 2000;
const CLOCK_RATE_TOLERANCE = 1.02;
// After this long, a weak position is better than further prediction.
const WEAK_FIX_HOLD_OFF_MS = 1500;

/** Follows the car: its mode, its position on the circuit and its motion there. */
export function createLocator() {
  const matchFix = createTrackMatcher();
  const estimateMotion = createMotionFilter();
  const detectTravel = createTravelDetector();
  const modeDetector = createModeDetector();
  let latest = null;
  let estimate = null;

  /**
   * Returns the phone-clock time at which `fix` was measured. Only intervals
   * of the two clocks are compared; the least delayed fix sets the phase.
   */
  function getMeasuredAtMs(fix, receivedAtMs) {
    const expectedMs = latest
      ? latest.measuredAtMs + (fix.t - latest.fix.t) * CLOCK_RATE_TOLERANCE
      : Infinity;
    return receivedAtMs - expectedMs > MAX_DELIVERY_DELAY_MS
      ? receivedAtMs
      : Math.min(expectedMs, receivedAtMs);
  }

  function isMatchable(fix, measuredAtMs) {
    return (
      !fix.isWeak ||
      (fix.errorRadiusM <= MATCH_RADIUS_M &&
        measuredAtMs - estimate?.measuredAtMs > WEAK_FIX_HOLD_OFF_MS)
    );
  }

  function isExpected(fix) {
    const elapsedMs = fix.t - estimate?.match.fix.t;
    if (!(elapsedMs > 0 && elapsedMs < MAX_PREDICTION_MS)) {
      return false;
    }
    const { distM } = predictMotion(estimate.motion, elapsedMs / MS_PER_SECOND);
    return (
      getDistanceBetween(getPointAt(distM), fix) <= EXPECTED_POSITION_RADIUS_M
    );
  }

  /** Returns the match of `fix`, or null. */
  function addFix(fix, receivedAtMs) {
    const measuredAtMs = getMeasuredAtMs(fix, receivedAtMs);
    const match = isMatchable(fix, measuredAtMs) ? matchFix(fix) : null;
    modeDetector.update(fix, match);
    latest = { fix, measuredAtMs };
    if (match) {
      const motion = estimateMotion(match);
      // The filter models forward travel only.
      const speedMps = match.isFacingForward
        ? Math.min(motion.speedMps, fix.speedMps)
        : fix.speedMps;
      estimate = {
        match,
        motion,
        measuredAtMs,
        travel: detectTravel(match, speedMps),
      };
    }
    return match;
  }

  /** Returns the predicted motion at `nowMs`, or null if it is not known. */
  function getMotionAt(nowMs) {
    const ageMs = nowMs - estimate?.measuredAtMs;
    return modeDetector.getMode() === 'circuit' && ageMs < MAX_PREDICTION_MS
      ? predictMotion(
          estimate.motion,
          estimate.travel === 'forward' ? ageMs / MS_PER_SECOND : 0,
        )
      : null;
  }

  /** Tells a real absence from the circuit from a short loss of the match. */
  function hasLeftCircuit(nowMs) {
    return nowMs - estimate?.measuredAtMs > ABSENCE_DURATION_MS;
  }

  return {
    modeDetector,
    isExpected,
    addFix,
    hasLeftCircuit,
    getMotionAt,
    getLatest: () => latest,
    getEstimate: () => estimate,
  };
}
