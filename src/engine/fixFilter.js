import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '../utils/units';
import { getDistanceBetween, MAX_SPEED_MPS } from './fix';
import { createVelocityResolver } from './velocityResolver';

// Beyond this gap, the last accepted fix says nothing about the next one.
const MAX_REFERENCE_AGE_MS = 5000;
// A first fix this much older than the second came from the phone's cache.
const MAX_FIRST_FIX_AGE_MS = 60000;
const CONFIRMATION_DURATION_MS = 900;
// Stale fixes come in short bursts; a corrected clock persists.
const CLOCK_RESET_DURATION_MS = 3500;
const BASE_TOLERANCE_M = 6;
const MAX_ACCELERATION_MPS2 = 16;
const MAX_MEAN_SPEED_ERROR_MPS2 = 2.5;

function getToleranceM(from, to) {
  return BASE_TOLERANCE_M + 1.5 * Math.max(from.errorRadiusM, to.errorRadiusM);
}

/** Tests the step `from` -> `to` against the velocity of the fix `reference`. */
function matchesVelocity(from, to, reference) {
  const elapsedSec = (to.t - from.t) / MS_PER_SECOND;
  if (reference === null || reference.courseDeg === null) {
    return (
      getDistanceBetween(from, to) <=
      MAX_SPEED_MPS * elapsedSec + getToleranceM(from, to)
    );
  }
  const stepM = reference.speedMps * elapsedSec;
  const courseRad = reference.courseDeg * RADIANS_PER_DEGREE;
  const errorM = Math.hypot(
    to.x - from.x - stepM * Math.sin(courseRad),
    to.y - from.y - stepM * Math.cos(courseRad),
  );
  // The course is an average over the second before `reference`.
  const velocityAgeSec =
    ((from.t + to.t) / 2 - reference.t) / MS_PER_SECOND + 0.5;
  return (
    errorM <=
    getToleranceM(from, to) +
      MAX_ACCELERATION_MPS2 * velocityAgeSec * elapsedSec
  );
}

function matchesReportedSpeeds(from, to) {
  if (!from.isSpeedMeasured || !to.isSpeedMeasured) {
    return true;
  }
  const elapsedSec = (to.t - from.t) / MS_PER_SECOND;
  const stepM = getDistanceBetween(from, to);
  // Either speed may be corrupt, so any mean between the two is accepted.
  const toleranceM =
    getToleranceM(from, to) +
    MAX_MEAN_SPEED_ERROR_MPS2 * elapsedSec * (elapsedSec - 1);
  return (
    stepM >= Math.min(from.speedMps, to.speedMps) * elapsedSec - toleranceM &&
    stepM <= Math.max(from.speedMps, to.speedMps) * elapsedSec + toleranceM
  );
}

function followsFrom(reference, fix) {
  return (
    matchesVelocity(reference, fix, reference) &&
    matchesReportedSpeeds(reference, fix)
  );
}

/**
 * Returns a function that takes each normalized fix and returns the fixes
 * accepted by it, oldest first. A fix that does not follow from the last
 * accepted one is held back until later fixes confirm it, or else discarded.
 * `isExpected(fix)` accepts a fix that fits the prediction along the circuit.
 */
export function createFixFilter(isExpected) {
  let resolveVelocity = null;
  let lastFix = null;
  let heldFixes = [];

  function getReference(fix) {
    const isRecent =
      lastFix !== null &&
      fix.t > lastFix.t &&
      fix.t - lastFix.t <= MAX_REFERENCE_AGE_MS;
    return isRecent ? lastFix : null;
  }

  function continuesHeldFixes(fix) {
    const previous = heldFixes[heldFixes.length - 1];
    return (
      previous !== undefined &&
      fix.t > previous.t &&
      fix.t - previous.t <= MAX_FIRST_FIX_AGE_MS &&
      (lastFix === null || previous.t > lastFix.t === fix.t > lastFix.t) &&
      matchesVelocity(previous, fix, getReference(fix))
    );
  }

  function acceptFixes(fixes) {
    fixes.forEach(resolveVelocity);
    lastFix = fixes[fixes.length - 1];
    heldFixes = [];
    return fixes;
  }

  // The jump to the held fixes is not movement, so no velocity derives from it.
  function acceptHeldFixes() {
    const first = heldFixes[0];
    const last = heldFixes[heldFixes.length - 1];
    if (!first.speedMps) {
      first.speedMps =
        last.speedMps ||
        (getDistanceBetween(first, last) * MS_PER_SECOND) / (last.t - first.t);
      first.isSpeedMeasured = false;
    }
    resolveVelocity = createVelocityResolver();
    return acceptFixes(heldFixes);
  }

  return function filterFix(fix) {
    if (fix.t === lastFix?.t || fix.t === heldFixes[heldFixes.length - 1]?.t) {
      return [];
    }
    const reference = getReference(fix);
    if (reference && (followsFrom(reference, fix) || isExpected(fix))) {
      fix.outlierTimeMs =
        heldFixes.find(
          held => !held.isWeak && held.t > reference.t && held.t < fix.t,
        )?.t ?? null;
      return acceptFixes([fix]);
    }
    heldFixes = continuesHeldFixes(fix) ? [...heldFixes, fix] : [fix];
    const requiredDurationMs =
      fix.t < lastFix?.t ? CLOCK_RESET_DURATION_MS : CONFIRMATION_DURATION_MS;
    return fix.t - heldFixes[0].t >= requiredDurationMs
      ? acceptHeldFixes()
      : [];
  };
}
