import { getSpeedKmh } from './fix';

const MAX_ACCURACY_M = 15;
const SPIKE_KMH = 40;

/** Tracks the highest credible speed, and where it was reached. */
export function createTopSpeedTracker() {
  const noSpeed = { speedKmh: 0, distM: null };
  let measuredPeak = noSpeed;
  let derivedPeak = noSpeed;
  let measuredSurplus = 0;
  let earlier = null;
  let candidate = null;

  function evaluateCandidate(later) {
    const { speedKmh, distM, fix } = candidate;
    if (
      fix.errorRadiusM > MAX_ACCURACY_M ||
      speedKmh - Math.max(earlier.speedKmh, later.speedKmh) > SPIKE_KMH
    ) {
      return;
    }
    if (fix.isSpeedMeasured && speedKmh > measuredPeak.speedKmh) {
      measuredPeak = { speedKmh, distM };
    }
    // The maximum of single derived speeds would be biased by position jitter.
    const meanSpeedKmh = (earlier.speedKmh + speedKmh + later.speedKmh) / 3;
    if (meanSpeedKmh > derivedPeak.speedKmh) {
      derivedPeak = { speedKmh: meanSpeedKmh, distM };
    }
  }

  function addFix(fix, match) {
    const sample = {
      fix,
      speedKmh: getSpeedKmh(fix),
      distM: match?.distM ?? null,
    };
    if (candidate) {
      earlier ??= sample;
      evaluateCandidate(sample);
    }
    measuredSurplus += fix.isSpeedMeasured ? Math.sign(fix.speedMps) : -1;
    earlier = candidate;
    candidate = sample;
  }

  /** Derived speeds count only if the receiver mostly reported none. */
  function getPeak() {
    if (earlier) {
      evaluateCandidate(earlier);
    }
    return measuredSurplus >= 0 ? measuredPeak : derivedPeak;
  }

  return { addFix, getPeak };
}
