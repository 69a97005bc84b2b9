import { clamp } from '../utils/math';

// Bounds the pull of one outlier, in standard deviations.
const MAX_INNOVATION_SIGMAS = 4;

/**
 * A Kalman filter of distance (d), speed (v) and acceleration (a). A state
 * holds the three estimates and the six terms of their covariance.
 */
export function createState({ d, v, dd, vv, aa }) {
  return { d, v, a: 0, dd, dv: 0, da: 0, vv, va: 0, aa };
}

/**
 * Advances `state` in place by `dt` seconds at constant acceleration. `noise`
 * holds the variance that each estimate gains per second.
 */
export function predictState(state, dt, noise) {
  const { v, a, dd, dv, da, vv, va, aa } = state;
  const halfDt2 = (dt * dt) / 2;
  state.d += v * dt + a * halfDt2;
  state.v += a * dt;

  // The covariances of the new distance with the old d, v and a.
  const withD = dd + dv * dt + da * halfDt2;
  const withV = dv + vv * dt + va * halfDt2;
  const withA = da + va * dt + aa * halfDt2;
  // A change of acceleration is modelled at the middle of the interval.
  const noiseAa = noise.aa * dt;
  const noiseVa = (noiseAa * dt) / 2;
  const noiseDa = (noiseAa * halfDt2) / 4;
  state.dd =
    withD +
    withV * dt +
    withA * halfDt2 +
    (noiseDa * halfDt2) / 4 +
    noise.dd * dt;
  state.dv = withV + withA * dt + (noiseDa * dt) / 2;
  state.da = withA + noiseDa;
  state.vv = vv + (2 * va + aa * dt + noiseVa / 2 + noise.vv) * dt;
  state.va = va + aa * dt + noiseVa;
  state.aa = aa + noiseAa;
}

/** `withD`, `withV` and `withA` are the measured estimate's covariances. */
function correctState(state, innovation, variance, withD, withV, withA) {
  const limit = MAX_INNOVATION_SIGMAS * Math.sqrt(variance);
  const weight = clamp(innovation, -limit, limit) / variance;
  state.d += withD * weight;
  state.v += withV * weight;
  state.a += withA * weight;
  state.dd -= (withD * withD) / variance;
  state.dv -= (withD * withV) / variance;
  state.da -= (withD * withA) / variance;
  state.vv -= (withV * withV) / variance;
  state.va -= (withV * withA) / variance;
  state.aa -= (withA * withA) / variance;
}

export function correctDistance(state, innovation, measurementVariance) {
  const { dd, dv, da } = state;
  correctState(state, innovation, dd + measurementVariance, dd, dv, da);
}

export function correctSpeed(state, innovation, measurementVariance) {
  const { dv, vv, va } = state;
  correctState(state, innovation, vv + measurementVariance, dv, vv, va);
}
