import { clamp } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { createPaceProfile } from './paceProfile';
import { interpolateAtDistance } from './trajectory';

const SAMPLE_INTERVAL_MS = { min: 900, max: 1500 };
// Each sample's weight halves after about 35 further samples.
const RETENTION = 0.98;
// In (m/s)^2; pulls the gain to 0 until the driver has shown a pattern.
const PRIOR_WEIGHT = 5;
// Bounds the pull of one corrupt speed.
const MAX_SPEED_CHANGE_MPS = 15;

// Only ratios of this profile are used, so its lap time does not matter.
const referenceSpeeds = createPaceProfile({ lapTimeSec: 600 });

function getReferenceSpeed(distM) {
  return interpolateAtDistance(referenceSpeeds, distM);
}

/**
 * Returns the change of speed over `elapsedSec` of a driver who brakes and
 * accelerates in proportion to the reference lap.
 */
export function getReferenceSpeedChange(distM, speedMps, elapsedSec) {
  return (
    speedMps *
    (getReferenceSpeed(distM + speedMps * elapsedSec) /
      getReferenceSpeed(distM) -
      1)
  );
}

/**
 * Returns a function that learns, by least squares, how closely the driver
 * follows the reference lap: 0 at a steady speed, 1 when fully in step.
 */
export function createPaceGainEstimator() {
  let sample = { timeMs: -Infinity };
  let productSum = 0;
  let squareSum = 0;

  return function estimatePaceGain(timeMs, distM, speedMps) {
    const elapsedMs = Math.abs(timeMs - sample.timeMs);
    if (elapsedMs >= SAMPLE_INTERVAL_MS.min) {
      if (elapsedMs <= SAMPLE_INTERVAL_MS.max) {
        const expectedMps = getReferenceSpeedChange(
          sample.distM,
          sample.speedMps,
          elapsedMs / MS_PER_SECOND,
        );
        const actualMps = clamp(
          speedMps - sample.speedMps,
          -MAX_SPEED_CHANGE_MPS,
          MAX_SPEED_CHANGE_MPS,
        );
        productSum = productSum * RETENTION + expectedMps * actualMps;
        squareSum = squareSum * RETENTION + expectedMps ** 2;
      }
      sample = { timeMs, distM, speedMps };
    }
    return clamp(productSum / (squareSum + PRIOR_WEIGHT), 0, 1);
  };
}
