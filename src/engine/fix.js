import { toLocalPoint } from '../track';
import { KMH_PER_MPS } from '../utils/units';

export const MAX_SPEED_MPS = 450 / KMH_PER_MPS;
const WEAK_ACCURACY_M = 30;
const ASSUMED_ACCURACY_M = 6;

function isInRange(value, min, max) {
  return Number.isFinite(value) && value >= min && value <= max;
}

/**
 * Converts a location service's `rawFix` to the engine's fix, or returns null
 * if its time or position is unusable. Other impossible values become null.
 */
export function normalizeFix(rawFix) {
  const { t, lat, lon, speedKmh, headingDeg } = rawFix;
  if (
    !Number.isFinite(t) ||
    !isInRange(lat, -90, 90) ||
    !isInRange(lon, -180, 180)
  ) {
    return null;
  }
  const { x, y } = toLocalPoint(rawFix);
  const accuracyM = rawFix.accuracyM > 0 ? rawFix.accuracyM : null;
  const isSpeedMeasured = isInRange(speedKmh, 0, MAX_SPEED_MPS * KMH_PER_MPS);
  return {
    t: Math.round(t),
    lat,
    lon,
    x,
    y,
    accuracyM,
    errorRadiusM: accuracyM ?? ASSUMED_ACCURACY_M,
    isWeak: accuracyM > WEAK_ACCURACY_M,
    speedMps: isSpeedMeasured ? speedKmh / KMH_PER_MPS : null,
    isSpeedMeasured,
    // Android reports an unknown heading as exactly 0.
    headingDeg: headingDeg > 0 && headingDeg <= 360 ? headingDeg : null,
    // The direction of travel over the last second.
    courseDeg: null,
    // The time of an outlier that was discarded just before this fix.
    outlierTimeMs: null,
  };
}

export function getDistanceBetween(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the speed of `fix` in km/h, without the conversion's rounding error. */
export function getSpeedKmh(fix) {
  return Math.round(fix.speedMps * KMH_PER_MPS * 100) / 100;
}
