import { getBearingDeg, getTurnDeg } from '../utils/math';
import { KMH_PER_MPS, MS_PER_SECOND } from '../utils/units';
import { getDistanceBetween } from './fix';

// Over a shorter baseline, position jitter would dominate the displacement.
const BASELINE_MS = 900;
const MIN_COURSE_DISTANCE_M = 4;
const MAX_ACCELERATION_MPS2 = 40 / KMH_PER_MPS;
const MAX_DECELERATION_MPS2 = 65 / KMH_PER_MPS;
const MAX_HEADING_ERROR_DEG = 60;

function isReportedSpeedPlausible(fix, previous, isDisplaced) {
  // Android reports an unknown speed as exactly 0.
  if (fix.speedMps === 0 && isDisplaced) {
    return false;
  }
  const elapsedSec = Math.max(1, (fix.t - previous.t) / MS_PER_SECOND);
  const accelerationMps2 = (fix.speedMps - previous.speedMps) / elapsedSec;
  return (
    accelerationMps2 <= MAX_ACCELERATION_MPS2 &&
    accelerationMps2 >= -MAX_DECELERATION_MPS2
  );
}

/**
 * Returns a function that completes each accepted fix in place: a missing or
 * implausible speed or heading is derived from the preceding positions.
 */
export function createVelocityResolver() {
  const history = [];

  function deriveVelocity(fix) {
    const origin = history[0];
    const previous = history[history.length - 1];
    const distanceM = getDistanceBetween(origin, fix);
    const isDisplaced =
      distanceM > Math.max(MIN_COURSE_DISTANCE_M, fix.errorRadiusM);

    fix.isSpeedMeasured &&= isReportedSpeedPlausible(
      fix,
      previous,
      isDisplaced,
    );
    if (!fix.isSpeedMeasured) {
      fix.speedMps = fix.isWeak
        ? previous.speedMps
        : (distanceM * MS_PER_SECOND) / (fix.t - origin.t);
    }
    fix.courseDeg =
      distanceM > MIN_COURSE_DISTANCE_M &&
      (!fix.isWeak || distanceM > 2 * fix.errorRadiusM)
        ? getBearingDeg(fix.x - origin.x, fix.y - origin.y)
        : previous.courseDeg;
    const isHeadingContradicted =
      isDisplaced &&
      !fix.isWeak &&
      Math.abs(getTurnDeg(fix.courseDeg, fix.headingDeg)) >
        MAX_HEADING_ERROR_DEG * Math.max(1, (fix.t - origin.t) / MS_PER_SECOND);
    if (fix.headingDeg === null || isHeadingContradicted) {
      fix.headingDeg = fix.courseDeg;
    }
  }

  return function resolveVelocity(fix) {
    while (history.length > 1 && fix.t - history[1].t >= BASELINE_MS) {
      history.shift();
    }
    if (history.length > 0) {
      deriveVelocity(fix);
    }
    if (!fix.isWeak || history.length === 0) {
      history.push(fix);
    }
  };
}
