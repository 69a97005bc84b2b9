import { getSignedDistance, track } from '../track';
import { interpolate } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { getDistanceBetween, MAX_SPEED_MPS } from './fix';
import { createGate, findCrossingFraction } from './gates';

const REARM_DISTANCE_M = 500;
// A fix farther than this plus its step from a gate has not just crossed it.
const GATE_REACH_M = 100;
const GATE_HALF_WIDTH_M = 25;
const MAX_GAP_MS = 120000;

const TIMING_LINES = [
  track.startLine,
  ...track.sectorLines,
  track.gantryLine,
  track.bridgeLine,
];

/**
 * Finds a crossing whose chord misses the gate, because it spans a gap on a
 * bend or because one of its two fixes is displaced sideways.
 */
function findFractionAlongCircuit(line, fromMatch, toMatch) {
  const gapMs = toMatch.fix.t - fromMatch.fix.t;
  if (
    gapMs > MAX_GAP_MS ||
    Math.min(fromMatch.offsetM, toMatch.offsetM) > GATE_HALF_WIDTH_M
  ) {
    return null;
  }
  const stepM = getSignedDistance(fromMatch.distM, toMatch.distM);
  const toLineM = getSignedDistance(fromMatch.distM, line.distM);
  const isDrivable = stepM <= (MAX_SPEED_MPS * gapMs) / MS_PER_SECOND;
  return isDrivable && toLineM > 0 && toLineM <= stepM ? toLineM / stepM : null;
}

/**
 * Returns a function from each fix and its match to the timing lines crossed
 * since the previous fix, as `{ line, timeMs }` in order of time.
 */
export function createCrossingDetector() {
  const gates = TIMING_LINES.map(line => ({
    line,
    ...createGate(line),
    isArmed: true,
  }));
  let previousFix = null;
  let previousMatch = null;
  // How far the car can travel before any gate can be crossed or rearmed.
  let clearanceM = 0;

  function findFraction(gate, fix, match) {
    const fraction = findCrossingFraction(gate, previousFix, fix);
    return fraction === null && previousMatch && match
      ? findFractionAlongCircuit(gate.line, previousMatch, match)
      : fraction;
  }

  function checkGates(fix, match, stepM) {
    const crossings = [];
    clearanceM = Infinity;
    for (const gate of gates) {
      const distanceM = getDistanceBetween(gate.centre, fix);
      const fraction =
        gate.isArmed &&
        distanceM <= GATE_REACH_M + stepM &&
        previousFix?.t < fix.t
          ? findFraction(gate, fix, match)
          : null;
      gate.isArmed =
        distanceM >= REARM_DISTANCE_M || (gate.isArmed && fraction === null);
      clearanceM = Math.min(
        clearanceM,
        gate.isArmed ? distanceM - GATE_REACH_M : REARM_DISTANCE_M - distanceM,
      );
      if (fraction !== null) {
        crossings.push({
          line: gate.line,
          timeMs: Math.round(interpolate(previousFix.t, fix.t, fraction)),
        });
      }
    }
    return crossings.sort((first, second) => first.timeMs - second.timeMs);
  }

  return function detectCrossings(fix, match) {
    const stepM = getDistanceBetween(previousFix ?? fix, fix);
    clearanceM -= stepM;
    const crossings = clearanceM > 0 ? [] : checkGates(fix, match, stepM);
    previousFix = fix;
    previousMatch = match;
    return crossings;
  };
}
