import { getForwardDistance } from '../../track';
import { clamp, interpolate } from '../../utils/math';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../utils/units';
import { LAYOUTS } from '../layouts';
import { createProgressFilter, smoothEstimates } from './progressFilter';

// Bounds the work for recordings at up to 25 Hz.
const MIN_SAMPLE_INTERVAL_MS = 400;
// Across a longer gap, the speed is unknown.
const MAX_SAMPLE_INTERVAL_MS = 5000;
// A larger error comes from a gap at the line, not from position noise.
const MAX_LINE_ERROR_M = 25;

function listEstimates(lap, fixes) {
  const estimateProgress = createProgressFilter(lap);
  const estimates = [];
  let nextSampleAtMs = lap.startedAtMs;
  for (const fix of fixes) {
    const isDue =
      fix.t >= nextSampleAtMs && fix.t < lap.startedAtMs + lap.timeMs;
    const estimate = isDue ? estimateProgress(fix) : null;
    if (estimate) {
      estimates.push(estimate);
      nextSampleAtMs = fix.t + MIN_SAMPLE_INTERVAL_MS;
    }
  }
  return estimates;
}

function extrapolateProgress({ progressM, elapsedMs, speedKmh }, toElapsedMs) {
  const intervalSec = (toElapsedMs - elapsedMs) / MS_PER_SECOND;
  return progressM + (speedKmh / KMH_PER_MPS) * intervalSec;
}

// The lap time comes from raw positions at the lines. Their error is spread
// over the whole lap, so that it does not show as a loss in one section.
function alignWithLines(samples, { timeMs, lengthM }) {
  const first = samples[0];
  const last = samples[samples.length - 1];
  const [startErrorM, finishErrorM] = [
    extrapolateProgress(first, 0),
    extrapolateProgress(last, timeMs) - lengthM,
  ].map(errorM => (Math.abs(errorM) < MAX_LINE_ERROR_M ? errorM : 0));

  const aligned = [{ progressM: 0, elapsedMs: 0, speedKmh: first.speedKmh }];
  samples.forEach(({ progressM, elapsedMs, speedKmh }, index) => {
    const errorM = interpolate(startErrorM, finishErrorM, progressM / lengthM);
    aligned.push({
      progressM: clamp(progressM - errorM, aligned[index].progressM, lengthM),
      elapsedMs,
      speedKmh,
    });
  });
  aligned.push({
    progressM: lengthM,
    elapsedMs: timeMs,
    speedKmh: last.speedKmh,
  });
  return aligned;
}

/**
 * Returns a lap's time and speed by distance, from 0 at its start line to
 * exactly `timeMs` at its finish, or null if no fix lies within the lap.
 * `lap` is `{ layout, startedAtMs, timeMs }`.
 */
export function createLapProfile(lap, fixes) {
  const { layout, timeMs } = lap;
  const { lengthM } = LAYOUTS[layout];
  const estimates = listEstimates(lap, fixes);
  if (estimates.length === 0) {
    return null;
  }
  smoothEstimates(estimates);
  const samples = alignWithLines(estimates, { timeMs, lengthM });
  return { layout, timeMs, lengthM, samples };
}

/** Returns the index of the sample that starts the interval around progressM. */
function findIntervalIndex(samples, progressM) {
  let low = 0;
  let high = samples.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (samples[middle].progressM < progressM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Returns `{ elapsedMs, speedKmh }` at progressM, assuming a constant
 * acceleration between samples. speedKmh is null in a gap of the recording.
 */
export function sampleProfile({ samples, lengthM, timeMs }, progressM) {
  const index = findIntervalIndex(samples, progressM);
  const from = samples[index];
  const to = samples[index + 1];
  const intervalM = to.progressM - from.progressM;
  const fraction =
    intervalM > 0 ? clamp((progressM - from.progressM) / intervalM, 0, 1) : 0;
  const speedKmh = Math.sqrt(
    interpolate(from.speedKmh ** 2, to.speedKmh ** 2, fraction),
  );
  const timeFraction =
    speedKmh > 0
      ? (fraction * (from.speedKmh + to.speedKmh)) / (from.speedKmh + speedKmh)
      : fraction;
  const isGap = to.elapsedMs - from.elapsedMs > MAX_SAMPLE_INTERVAL_MS;
  return {
    elapsedMs:
      progressM < lengthM
        ? interpolate(from.elapsedMs, to.elapsedMs, timeFraction)
        : timeMs,
    speedKmh: isGap ? null : speedKmh,
  };
}

function toProgress({ layout }, distM) {
  return getForwardDistance(LAYOUTS[layout].startDistM, distM);
}

/** Returns km/h at a centreline distance, or null where the lap has no data. */
export function getSpeedAt(profile, distM) {
  const progressM = toProgress(profile, distM);
  return progressM > profile.lengthM
    ? null
    : sampleProfile(profile, progressM).speedKmh;
}

/** Returns the lowest km/h between two centreline distances, or null. */
export function getMinSpeed(profile, fromDistM, toDistM) {
  const fromM = toProgress(profile, fromDistM);
  const spanM = getForwardDistance(fromDistM, toDistM);
  const speedsKmh = profile.samples
    .slice(1, -1)
    .filter(sample => getForwardDistance(fromM, sample.progressM) <= spanM)
    .map(sample => sample.speedKmh)
    .concat(getSpeedAt(profile, fromDistM), getSpeedAt(profile, toDistM))
    .filter(speedKmh => speedKmh !== null);
  return speedsKmh.length > 0 ? Math.min(...speedsKmh) : null;
}
