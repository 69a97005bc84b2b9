import { getBearingDeg, getTurnDeg } from '../utils/math';
import { KMH_PER_MPS, MS_PER_SECOND } from '../utils/units';
import { getDistanceBetween } from './fix';

// Over a shorter baseline, position jitter would dominate the displacement.
const BASELINE_MS = 900;
const MIN_COURSE_DISTANCE_M = 4;
const MAX_UNCONFIRMED_ACCELERATION_MPS2 = 35 / KMH_PER_MPS;
const MIN_CONFIRMED_FRACTION = 0.25;
const MAX_TURN_RATE_DEG_PER_SEC = 60;

/** A sudden change of the reported speed must show in the positions too. */
function isReportedSpeedPlausible(fix, previous, derivedSpeedMps) {
  const elapsedSec = Math.max(1, (fix.t - previous.t) / MS_PER_SECOND);
  const toleranceMps = MAX_UNCONFIRMED_ACCELERATION_MPS2 * elapsedSec;
  const changeMps = fix.speedMps - previous.speedMps;
  // The derived speed is a mean, so a real change moves it about half as far.
  const confirmedFraction = (derivedSpeedMps - previous.speedMps) / changeMps;
  return (
    Math.abs(changeMps) <= toleranceMps ||
    (confirmedFraction > MIN_CONFIRMED_FRACTION &&
      Math.abs(fix.speedMps - derivedSpeedMps) <= toleranceMps)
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
    const baselineSec = (fix.t - origin.t) / MS_PER_SECOND;
    const isWeak = fix.isWeak || origin.isWeak;
    const isDisplaced =
      !isWeak && distanceM > Math.max(MIN_COURSE_DISTANCE_M, fix.errorRadiusM);
    const derivedSpeedMps =
      isWeak || fix.t - origin.t < BASELINE_MS
        ? previous.speedMps
        : distanceM / baselineSec;

    // Android reports an unknown speed as exactly 0.
    const isFalseZero = fix.speedMps === 0 && isDisplaced;
    if (
      !fix.isSpeedMeasured ||
      isFalseZero ||
      !(isWeak || isReportedSpeedPlausible(fix, previous, derivedSpeedMps))
    ) {
      fix.isSpeedMeasured = false;
      fix.speedMps = derivedSpeedMps;
    }
    fix.courseDeg = isDisplaced
      ? getBearingDeg(fix.x - origin.x, fix.y - origin.y)
      : (fix.headingDeg ?? previous.courseDeg);
    const isHeadingContradicted =
      isDisplaced &&
      Math.abs(getTurnDeg(fix.courseDeg, fix.headingDeg)) >
        MAX_TURN_RATE_DEG_PER_SEC * Math.max(1, baselineSec);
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
    history.push(fix);
  };
}
