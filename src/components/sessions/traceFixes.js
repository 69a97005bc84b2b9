import { getDistanceBetween } from '../../engine/fix';
import { SPIKE_KMH } from '../../engine/topSpeedTracker';
import { toLocalPoint } from '../../track';

const MIN_STEP_M = 20;
// Keeps a stop in the trace, although the car barely moves.
const MIN_SPEED_STEP_KMH = 10;
const MAX_POINT_COUNT = 3000;

/** Drops speed spikes, and caps the other speeds at the recorded top speed. */
export function cleanSpeeds(fixes, topSpeedKmh) {
  const maxSpeedKmh = topSpeedKmh > 0 ? topSpeedKmh : Infinity;
  return fixes
    .filter(({ speedKmh }, index) => {
      const earlierKmh = fixes[index - 1]?.speedKmh ?? speedKmh;
      const laterKmh = fixes[index + 1]?.speedKmh ?? speedKmh;
      return speedKmh - Math.max(earlierKmh, laterKmh) <= SPIKE_KMH;
    })
    .map(fix =>
      fix.speedKmh > maxSpeedKmh ? { ...fix, speedKmh: maxSpeedKmh } : fix,
    );
}

/** Returns the cleaned `fixes` between the start and finish of `lap`. */
export function selectLapFixes(lap, fixes) {
  const finishedAtMs = lap.startedAtMs + lap.timeMs;
  return cleanSpeeds(fixes, lap.topSpeedKmh).filter(
    ({ t }) => t >= lap.startedAtMs && t <= finishedAtMs,
  );
}

/** Thins `fixes` to what an overview map can show. */
export function downsampleFixes(fixes) {
  let lastKept = null;
  const spacedFixes = fixes.filter((fix, index) => {
    const point = toLocalPoint(fix);
    const isKept =
      lastKept === null ||
      index === fixes.length - 1 ||
      getDistanceBetween(lastKept.point, point) >= MIN_STEP_M ||
      Math.abs(fix.speedKmh - lastKept.speedKmh) >= MIN_SPEED_STEP_KMH;
    if (isKept) {
      lastKept = { point, speedKmh: fix.speedKmh };
    }
    return isKept;
  });
  const stride = Math.ceil(spacedFixes.length / MAX_POINT_COUNT);
  return spacedFixes.filter((_, index) => index % stride === 0);
}
