import { getSignedDistance, wrapDistance } from '../track';
import { MS_PER_SECOND } from '../utils/units';
import {
  correctDistance,
  correctSpeed,
  createState,
  predictState,
} from './kalman';
import {
  createPaceGainEstimator,
  getReferenceSpeedChange,
} from './referencePace';

// The distance term covers the difference between driven line and centreline.
const PROCESS_NOISE = { dd: 3, vv: 2, aa: 2 };
const MEASURED_SPEED_VARIANCE = 0.1;
const INITIAL_SPEED_VARIANCE = 25;
const INITIAL_ACCELERATION_VARIANCE = 4;
const SPEED_ERROR_SIGMAS = 2;
const RESET_ERROR_M = 40;
const RESET_GAP_MS = 5000;

function getPositionVariance(fix) {
  return (fix.errorRadiusM / 2) ** 2;
}

function createInitialState({ fix, distM }) {
  return createState({
    d: distM,
    v: fix.speedMps,
    dd: getPositionVariance(fix),
    vv: fix.isSpeedMeasured ? MEASURED_SPEED_VARIANCE : INITIAL_SPEED_VARIANCE,
    aa: INITIAL_ACCELERATION_VARIANCE,
  });
}

/**
 * Returns a function from each match to the estimated motion along the
 * centreline at the fix's time. Its `accelerationMps2` is the part that the
 * reference pace does not explain.
 */
export function createMotionFilter() {
  const estimatePaceGain = createPaceGainEstimator();
  let state = null;
  let timeMs = 0;
  let paceGain = 0;

  /** Returns false if `match` is too far from the prediction to continue it. */
  function applyMatch({ fix, distM }) {
    const elapsedSec = (fix.t - timeMs) / MS_PER_SECOND;
    const paceChangeMps =
      paceGain * getReferenceSpeedChange(state.d, state.v, elapsedSec);
    predictState(state, elapsedSec, PROCESS_NOISE);
    state.d += (paceChangeMps * elapsedSec) / 2;
    state.v += paceChangeMps;
    if (fix.isSpeedMeasured) {
      correctSpeed(state, fix.speedMps - state.v, MEASURED_SPEED_VARIANCE);
    }
    const errorM = getSignedDistance(state.d, distM);
    correctDistance(state, errorM, getPositionVariance(fix));
    return Math.abs(errorM) <= RESET_ERROR_M + fix.errorRadiusM;
  }

  return function estimateMotion(match) {
    const { fix } = match;
    const isContinuous =
      match.progressM !== null && fix.t - timeMs <= RESET_GAP_MS;
    if (!isContinuous || !applyMatch(match)) {
      state = createInitialState(match);
    }
    timeMs = fix.t;
    const distM = wrapDistance(state.d);
    const speedMps = Math.max(0, state.v);
    paceGain = estimatePaceGain(timeMs, distM, speedMps);
    return {
      distM,
      speedMps,
      accelerationMps2: state.a,
      paceGain,
      errorRadiusM: fix.errorRadiusM,
      speedErrorMps: SPEED_ERROR_SIGMAS * Math.sqrt(state.vv),
    };
  };
}
