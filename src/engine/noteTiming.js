import { getSignedDistance } from '../track';

const MIN_SPEED_MPS = 5;
// Deadlines assume that the driver may accelerate at least this hard.
const ASSUMED_ACCELERATION_MPS2 = 2;
const DEADLINE_MARGIN_SEC = 0.3;
// Added to the fix's own error radius.
const DEADLINE_MARGIN_M = 8;
// At a crawl, the margin in metres alone would exceed the shortest lead.
const MAX_DEADLINE_MARGIN_SEC = 0.7;

export function getEntryDistanceM(corner, motion) {
  return getSignedDistance(motion.distM, corner.entryDistM);
}

function getTravelTimeSec(distanceM, speedMps, accelerationMps2) {
  const finalSpeedMps = Math.sqrt(
    speedMps ** 2 + 2 * accelerationMps2 * Math.max(0, distanceM),
  );
  return (2 * distanceM) / (speedMps + finalSpeedMps);
}

function getLeadTimeSec(corner, motion, leadSec, accelerationMps2) {
  const speedMps = Math.max(motion.speedMps, MIN_SPEED_MPS);
  // Accelerating also moves the trigger point towards the car.
  return getTravelTimeSec(
    getEntryDistanceM(corner, motion) - leadSec * speedMps,
    speedMps + leadSec * accelerationMps2,
    accelerationMps2,
  );
}

/** Returns the seconds until distance / max(speed, 5 m/s) <= `leadSec`. */
export function getSecondsUntilDue(corner, motion, leadSec) {
  return getLeadTimeSec(
    corner,
    motion,
    leadSec,
    Math.max(0, motion.accelerationMps2),
  );
}

/** Like `getSecondsUntilDue`, for a driver who accelerates from now on. */
export function getMinSecondsUntilDue(corner, motion, leadSec) {
  return getLeadTimeSec(
    corner,
    motion,
    leadSec,
    Math.max(ASSUMED_ACCELERATION_MPS2, motion.accelerationMps2),
  );
}

/** Returns the seconds by which the direction and grade must have been said. */
export function getDeadlineSec(corner, motion) {
  const speedMps = Math.max(
    motion.speedMps + motion.speedErrorMps,
    MIN_SPEED_MPS,
  );
  const marginM = Math.min(
    DEADLINE_MARGIN_M + motion.errorRadiusM,
    MAX_DEADLINE_MARGIN_SEC * speedMps,
  );
  const accelerationMps2 = Math.max(
    ASSUMED_ACCELERATION_MPS2,
    motion.accelerationMps2,
  );
  return (
    getTravelTimeSec(
      getEntryDistanceM(corner, motion) - marginM,
      speedMps,
      accelerationMps2,
    ) - DEADLINE_MARGIN_SEC
  );
}
