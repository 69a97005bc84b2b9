import { wrapDistance } from '../track';
import { getReferenceSpeedChange } from './referencePace';

// A driver holds one pedal position only briefly, so acceleration decays.
const ACCELERATION_DECAY_SEC = 1.2;
const DIFFERENTIATION_STEP_SEC = 0.2;

/** Extrapolates the filter's estimate along the centreline by `elapsedSec`. */
export function predictMotion(
  { distM, speedMps, accelerationMps2, paceGain, errorRadiusM, speedErrorMps },
  elapsedSec,
) {
  function getSpeedAt(timeSec) {
    if (timeSec === 0) {
      return speedMps;
    }
    const residualMps =
      accelerationMps2 *
      ACCELERATION_DECAY_SEC *
      (1 - Math.exp(-timeSec / ACCELERATION_DECAY_SEC));
    return Math.max(
      0,
      speedMps +
        residualMps +
        paceGain * getReferenceSpeedChange(distM, speedMps, timeSec),
    );
  }

  const finalSpeedMps = getSpeedAt(elapsedSec);
  // Simpson's rule.
  const meanSpeedMps =
    (speedMps + 4 * getSpeedAt(elapsedSec / 2) + finalSpeedMps) / 6;
  return {
    distM: wrapDistance(distM + meanSpeedMps * elapsedSec),
    errorRadiusM,
    speedErrorMps,
    speedMps: finalSpeedMps,
    accelerationMps2:
      (getSpeedAt(elapsedSec + DIFFERENTIATION_STEP_SEC) - finalSpeedMps) /
      DIFFERENTIATION_STEP_SEC,
  };
}
