import { clamp } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { getRoadOffsetM, ROAD_SEARCH_RADIUS_M } from './roadMatcher';

export const MODE_TIMEOUT_MS = 5000;

// A phone on a road can be reported this far from the road's mapped line.
const ROAD_FIT_RADIUS_M = 16;
// A fix is often somewhat farther off than its stated accuracy.
const ERROR_RADIUS_FACTOR = 1.8;
const MIN_CIRCUIT_ADVANTAGE_M = 8;
const MIN_ROAD_ADVANTAGE_RATIO = 2.5;
// Evidence is the time integral of (road offset - circuit offset), in m * s.
const ENTRY_EVIDENCE = 30;
const MAX_EVIDENCE = 120;

/** Decides between 'circuit' and 'navigation' mode. */
export function createModeDetector() {
  let mode = 'navigation';
  let evidence = 0;
  let previousTimeMs = -Infinity;
  let lastOnCircuitTimeMs = -Infinity;
  let isNearerToCircuit = false;

  function fitsCircuitOnly(match, roadOffsetM) {
    return (
      roadOffsetM === Infinity ||
      (evidence >= ENTRY_EVIDENCE &&
        roadOffsetM >
          Math.max(
            ROAD_FIT_RADIUS_M,
            ERROR_RADIUS_FACTOR * match.fix.errorRadiusM,
            match.offsetM + MIN_CIRCUIT_ADVANTAGE_M,
          ))
    );
  }

  function fitsRoadOnly({ fix, offsetM }, roadOffsetM) {
    return (
      offsetM >
      Math.max(
        ROAD_FIT_RADIUS_M,
        ERROR_RADIUS_FACTOR * fix.errorRadiusM,
        MIN_ROAD_ADVANTAGE_RATIO * roadOffsetM,
      )
    );
  }

  function update(fix, match) {
    const elapsedSec = clamp((fix.t - previousTimeMs) / MS_PER_SECOND, 0, 1);
    previousTimeMs = fix.t;
    isNearerToCircuit = false;
    if (match) {
      const roadOffsetM = getRoadOffsetM(match);
      if (!fitsRoadOnly(match, roadOffsetM)) {
        lastOnCircuitTimeMs = fix.t;
      }
      // A weak fix cannot tell the circuit from a road beside it.
      if (!fix.isWeak) {
        const advantageM = Math.min(
          roadOffsetM - match.offsetM,
          ROAD_SEARCH_RADIUS_M,
        );
        isNearerToCircuit = advantageM > 0;
        evidence = clamp(
          evidence + advantageM * elapsedSec,
          -MAX_EVIDENCE,
          MAX_EVIDENCE,
        );
        mode = fitsCircuitOnly(match, roadOffsetM) ? 'circuit' : mode;
      }
    }
    if (Math.abs(fix.t - lastOnCircuitTimeMs) > MODE_TIMEOUT_MS) {
      mode = 'navigation';
      evidence = Math.min(evidence, 0);
    }
  }

  /** Leaves circuit mode without a fix; one fitting fix re-enters it. */
  function handleSignalTimeout() {
    mode = 'navigation';
    evidence = Math.min(evidence, ENTRY_EVIDENCE);
  }

  return {
    update,
    handleSignalTimeout,
    getMode: () => mode,
    isProbablyOnCircuit: () => mode === 'circuit' || isNearerToCircuit,
  };
}
