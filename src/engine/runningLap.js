import { LAYOUTS } from './layouts';
import { createTopSpeedTracker } from './topSpeedTracker';

const MIN_COVERED_FRACTION = 0.9;
export const MAX_GAP_MS = 3000;

/** Collects the splits, top speed and validity of one lap in progress. */
export function createRunningLap(layout, startedAtMs) {
  const { lengthM, sectorLines } = LAYOUTS[layout];
  const topSpeedTracker = createTopSpeedTracker();
  const splitTimesMs = [];
  let coveredM = 0;
  let hasSignalGap = false;
  let hasLeftCircuit = false;

  function addGap(gapMs) {
    hasSignalGap ||= gapMs > MAX_GAP_MS;
  }

  /** `match` is null while the car is off the circuit. */
  function addFix(fix, match) {
    topSpeedTracker.addFix(fix, match);
    coveredM += match?.progressM ?? 0;
    hasLeftCircuit ||= !match;
  }

  function addCrossing({ line, timeMs }) {
    if (line === sectorLines[splitTimesMs.length]) {
      splitTimesMs.push(timeMs);
    }
  }

  function getInvalidReason() {
    const isShort = coveredM < MIN_COVERED_FRACTION * lengthM;
    if (isShort && (hasLeftCircuit || !hasSignalGap)) {
      return 'leftCircuit';
    }
    return hasSignalGap ? 'signalGap' : null;
  }

  function finish(finishedAtMs) {
    const invalidReason = getInvalidReason();
    const peak = topSpeedTracker.getPeak();
    const bordersMs = [startedAtMs, ...splitTimesMs, finishedAtMs];
    return {
      layout,
      startedAtMs,
      timeMs: finishedAtMs - startedAtMs,
      sectorMs:
        splitTimesMs.length === sectorLines.length
          ? bordersMs.slice(1).map((timeMs, index) => timeMs - bordersMs[index])
          : [],
      valid: invalidReason === null,
      invalidReason,
      topSpeedKmh: peak.speedKmh,
      topSpeedDistM: peak.distM === null ? null : Math.round(peak.distM),
    };
  }

  return {
    summary: { layout, startedAtMs },
    addGap,
    addFix,
    addCrossing,
    finish,
  };
}
