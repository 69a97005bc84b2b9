import { wrapDistance } from '../track';

// A driver holds one pedal position only briefly, so acceleration decays.
const ACCELERATION_DECAY_SEC = 2.5;
const DECELERATION_DECAY_SEC = 0.8;

/** Extrapolates `motion` along the centreline by `elapsedSec`. */
export function predictMotion(
  { distM, speedMps, accelerationMps2 },
  elapsedSec,
) {
  const decaySec =
    accelerationMps2 >= 0
      ? ACCELERATION_DECAY_SEC
      : Math.min(
          DECELERATION_DECAY_SEC,
          Math.max(speedMps / -accelerationMps2, Number.EPSILON),
        );
  const remainingFraction = Math.exp(-elapsedSec / decaySec);
  const totalSpeedChangeMps = accelerationMps2 * decaySec;
  const speedChangeMps = totalSpeedChangeMps * (1 - remainingFraction);
  return {
    distM: wrapDistance(
      distM +
        (speedMps + totalSpeedChangeMps) * elapsedSec -
        speedChangeMps * decaySec,
    ),
    speedMps: Math.max(0, speedMps + speedChangeMps),
    accelerationMps2: accelerationMps2 * remainingFraction,
  };
}
