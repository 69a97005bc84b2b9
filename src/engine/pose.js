import { getPointAt, getSignedDistance, wrapDistance } from '../track';
import { clamp, getBearingDeg, getTurnDeg, interpolate } from '../utils/math';
import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '../utils/units';
import { getDistanceBetween } from './fix';
import { MAX_PREDICTION_MS } from './locator';
import { predictMotion } from './prediction';
import { STANDING_SPEED_MPS } from './travelDetector';

// Within this offset the car is on the asphalt, and the offset is GPS error.
const SNAP_OFFSET_M = 25;
const MAX_DEAD_RECKONING_MS = 1500;
const CORRECTION_DURATION_MS = 800;
const MAX_CORRECTION_M = 80;
const HEADING_BASELINE_M = 8;

function getPoseOnCircuit({ motion, measuredAtMs }, nowMs) {
  const elapsedSec =
    Math.min(nowMs - measuredAtMs, MAX_PREDICTION_MS) / MS_PER_SECOND;
  const { distM, speedMps } = predictMotion(motion, elapsedSec);
  const { x, y } = getPointAt(distM);
  // A segment's own heading would change in steps.
  const behind = getPointAt(distM - HEADING_BASELINE_M);
  const ahead = getPointAt(distM + HEADING_BASELINE_M);
  return {
    x,
    y,
    headingDeg: getBearingDeg(ahead.x - behind.x, ahead.y - behind.y),
    speedMps,
    distM,
  };
}

function getFreePose({ fix, measuredAtMs }, headingDeg, distM, nowMs) {
  const speedMps =
    fix.speedMps < STANDING_SPEED_MPS || fix.headingDeg === null
      ? 0
      : fix.speedMps;
  const stepM =
    (speedMps * Math.min(nowMs - measuredAtMs, MAX_DEAD_RECKONING_MS)) /
    MS_PER_SECOND;
  return {
    x: fix.x + stepM * Math.sin(headingDeg * RADIANS_PER_DEGREE),
    y: fix.y + stepM * Math.cos(headingDeg * RADIANS_PER_DEGREE),
    headingDeg,
    speedMps,
    distM,
  };
}

/**
 * Returns a function from the time to the pose that the screen shows. The
 * correction that each fix brings is faded in, so that the arrow never jumps.
 */
export function createPoseSmoother(locator) {
  let source = null;
  let correction = null;

  function createSource(latest) {
    const { fix } = latest;
    const estimate =
      locator.modeDetector.getMode() === 'circuit'
        ? locator.getEstimate()
        : null;
    const isCurrent = estimate?.match.fix === fix || fix.isWeak;
    if (
      isCurrent &&
      estimate?.travel === 'forward' &&
      (fix.isWeak || estimate.match.offsetM <= SNAP_OFFSET_M)
    ) {
      return { latest, getPose: nowMs => getPoseOnCircuit(estimate, nowMs) };
    }
    // A standing receiver's heading is noise.
    const heldHeadingDeg = source?.getPose(latest.measuredAtMs).headingDeg;
    const headingDeg =
      (fix.speedMps < STANDING_SPEED_MPS ? heldHeadingDeg : null) ??
      fix.headingDeg ??
      0;
    return {
      latest,
      getPose: nowMs =>
        getFreePose(latest, headingDeg, estimate?.motion.distM ?? null, nowMs),
    };
  }

  function getCorrectedPose(nowMs) {
    const pose = source.getPose(nowMs);
    const weight = correction
      ? clamp(1 - (nowMs - correction.atMs) / CORRECTION_DURATION_MS, 0, 1)
      : 0;
    if (weight === 0) {
      return pose;
    }
    const { shown, actual } = correction;
    const hasDistances = pose.distM !== null && shown.distM !== null;
    return {
      x: pose.x + (shown.x - actual.x) * weight,
      y: pose.y + (shown.y - actual.y) * weight,
      headingDeg:
        (pose.headingDeg +
          getTurnDeg(actual.headingDeg, shown.headingDeg) * weight +
          360) %
        360,
      speedMps: interpolate(pose.speedMps, shown.speedMps, weight),
      distM: hasDistances
        ? wrapDistance(
            pose.distM + getSignedDistance(actual.distM, shown.distM) * weight,
          )
        : pose.distM,
    };
  }

  return function getPose(nowMs) {
    const latest = locator.getLatest();
    if (!latest) {
      return null;
    }
    if (latest !== source?.latest) {
      const shown = source && getCorrectedPose(nowMs);
      source = createSource(latest);
      const actual = source.getPose(nowMs);
      correction =
        shown && getDistanceBetween(shown, actual) <= MAX_CORRECTION_M
          ? { shown, actual, atMs: nowMs }
          : null;
    }
    return getCorrectedPose(nowMs);
  };
}
