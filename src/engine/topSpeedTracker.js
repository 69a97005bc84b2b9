import { getSpeedKmh } from './fix';

const MAX_ACCURACY_M = 15;
export const SPIKE_KMH = 40;
const NO_PEAK = { speedKmh: 0, distM: null };

function selectHigherPeak(peak, speedKmh, distM) {
  return speedKmh > peak.speedKmh ? { speedKmh, distM } : peak;
}

/** Returns `peaks` raised by `sample`, unless it is inaccurate or a spike. */
function raisePeaks(peaks, earlier, { fix, speedKmh, distM }, later) {
  if (
    fix.errorRadiusM > MAX_ACCURACY_M ||
    speedKmh - Math.max(earlier.speedKmh, later.speedKmh) > SPIKE_KMH
  ) {
    return peaks;
  }
  // Position jitter inflates single derived speeds, but not three in a row.
  const sustainedSpeedKmh = Math.min(
    earlier.speedKmh,
    speedKmh,
    later.speedKmh,
  );
  return {
    measured: selectHigherPeak(
      peaks.measured,
      fix.isSpeedMeasured ? speedKmh : 0,
      distM,
    ),
    derived: selectHigherPeak(peaks.derived, sustainedSpeedKmh, distM),
  };
}

/** Tracks the highest credible speed, and where it was reached. */
export function createTopSpeedTracker() {
  let peaks = { measured: NO_PEAK, derived: NO_PEAK };
  let measuredSurplus = 0;
  let earlier = null;
  let latest = null;

  function addFix(fix, match) {
    const sample = {
      fix,
      speedKmh: getSpeedKmh(fix),
      distM: match?.distM ?? null,
    };
    if (latest) {
      peaks = raisePeaks(peaks, earlier ?? sample, latest, sample);
    }
    measuredSurplus += fix.isSpeedMeasured ? Math.sign(fix.speedMps) : -1;
    earlier = latest;
    latest = sample;
  }

  /** Derived speeds count only if the receiver mostly reported none. */
  function getPeak() {
    // The latest fix has only one neighbour so far.
    const { measured, derived } = earlier
      ? raisePeaks(peaks, earlier, latest, earlier)
      : peaks;
    return measuredSurplus >= 0 ? measured : derived;
  }

  return { addFix, getPeak };
}
