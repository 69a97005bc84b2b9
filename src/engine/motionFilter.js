import { getSignedDistance, wrapDistance } from '../track';
import { clamp } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import {
  createPaceGainEstimator,
  getReferenceSpeedChange,
} from './referencePace';

// Indices into the state vector.
const DISTANCE = 0;
const SPEED = 1;
const ACCELERATION = 2;

// Process noise per second. The distance term covers the difference between
// the driven line and the centreline.
const DISTANCE_VARIANCE_RATE = 3;
const SPEED_VARIANCE_RATE = 2;
const ACCELERATION_VARIANCE_RATE = 2;
const MEASURED_SPEED_VARIANCE = 0.1;
const INITIAL_SPEED_VARIANCE = 25;
const INITIAL_ACCELERATION_VARIANCE = 4;
// Bounds the pull of one outlier, in standard deviations.
const MAX_INNOVATION_SIGMAS = 4;
// Converts the uncertainty of the speed into one of position at a corner.
const SPEED_ERROR_HORIZON_SEC = 4;
const RESET_ERROR_M = 40;
const RESET_GAP_MS = 5000;

function getPositionVariance(fix) {
  return (fix.errorRadiusM / 2) ** 2;
}

/** Applies the constant-acceleration transition to `vector` in place. */
function applyTransition(vector, elapsedSec) {
  vector[DISTANCE] +=
    (vector[SPEED] + (vector[ACCELERATION] * elapsedSec) / 2) * elapsedSec;
  vector[SPEED] += vector[ACCELERATION] * elapsedSec;
}

function transposeMatrix([a, b, c]) {
  return [
    [a[0], b[0], c[0]],
    [a[1], b[1], c[1]],
    [a[2], b[2], c[2]],
  ];
}

/** Adds `factor` times the outer product of `vector` to `matrix` in place. */
function addOuterProduct(matrix, vector, factor) {
  for (let row = 0; row < 3; row++) {
    for (let column = 0; column < 3; column++) {
      matrix[row][column] += factor * vector[row] * vector[column];
    }
  }
}

/**
 * Returns a Kalman filter along the centreline: a function from each match to
 * the estimated motion at the fix's time. Its `accelerationMps2` is the part
 * that the reference pace does not explain.
 */
export function createMotionFilter() {
  const estimatePaceGain = createPaceGainEstimator();
  let state = null;
  let covariance = null;
  let timeMs = 0;
  let paceGain = 0;

  function resetState({ fix, distM }) {
    state = [distM, fix.speedMps, 0];
    covariance = [
      [getPositionVariance(fix), 0, 0],
      [
        0,
        fix.isSpeedMeasured ? MEASURED_SPEED_VARIANCE : INITIAL_SPEED_VARIANCE,
        0,
      ],
      [0, 0, INITIAL_ACCELERATION_VARIANCE],
    ];
  }

  function predictState(elapsedSec) {
    const paceChangeMps =
      paceGain *
      getReferenceSpeedChange(state[DISTANCE], state[SPEED], elapsedSec);
    applyTransition(state, elapsedSec);
    state[DISTANCE] += (paceChangeMps * elapsedSec) / 2;
    state[SPEED] += paceChangeMps;
    covariance.forEach(row => applyTransition(row, elapsedSec));
    covariance = transposeMatrix(covariance);
    covariance.forEach(row => applyTransition(row, elapsedSec));
    // A change of acceleration is modelled at the middle of the interval.
    addOuterProduct(
      covariance,
      [elapsedSec ** 2 / 8, elapsedSec / 2, 1],
      ACCELERATION_VARIANCE_RATE * elapsedSec,
    );
    covariance[DISTANCE][DISTANCE] += DISTANCE_VARIANCE_RATE * elapsedSec;
    covariance[SPEED][SPEED] += SPEED_VARIANCE_RATE * elapsedSec;
  }

  function correctState(stateIndex, innovation, measurementVariance) {
    const gains = covariance[stateIndex].slice();
    const innovationVariance = gains[stateIndex] + measurementVariance;
    const limit = MAX_INNOVATION_SIGMAS * Math.sqrt(innovationVariance);
    const weight = clamp(innovation, -limit, limit) / innovationVariance;
    for (let row = 0; row < 3; row++) {
      state[row] += gains[row] * weight;
    }
    addOuterProduct(covariance, gains, -1 / innovationVariance);
  }

  return function estimateMotion(match) {
    const { fix } = match;
    const isContinuous =
      match.progressM !== null && fix.t - timeMs <= RESET_GAP_MS;
    if (isContinuous) {
      predictState((fix.t - timeMs) / MS_PER_SECOND);
      if (fix.isSpeedMeasured) {
        correctState(
          SPEED,
          fix.speedMps - state[SPEED],
          MEASURED_SPEED_VARIANCE,
        );
      }
    }
    const errorM = isContinuous
      ? getSignedDistance(state[DISTANCE], match.distM)
      : Infinity;
    if (Math.abs(errorM) > RESET_ERROR_M + fix.errorRadiusM) {
      resetState(match);
    } else {
      correctState(DISTANCE, errorM, getPositionVariance(fix));
    }
    timeMs = fix.t;
    const distM = wrapDistance(state[DISTANCE]);
    const speedMps = Math.max(0, state[SPEED]);
    paceGain = estimatePaceGain(timeMs, distM, speedMps);
    return {
      distM,
      speedMps,
      accelerationMps2: state[ACCELERATION],
      paceGain,
      errorRadiusM:
        fix.errorRadiusM +
        Math.sqrt(covariance[SPEED][SPEED]) * SPEED_ERROR_HORIZON_SEC,
    };
  };
}
