import { toLatLon } from '../../src/track';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../src/utils/units';
import { createRandom } from './random';

export const DEFAULT_START_TIME_MS = Date.parse('2026-06-14T08:00:00Z');
const DRIFT_CORRELATION_SEC = 30;
const HEADING_NOISE_DEG = 2;

/**
 * Samples `trajectory` as a phone's receiver would. `driftM` and `jitterM` are
 * the standard deviations per axis of the slow and the white position error.
 */
export function sampleFixes(
  trajectory,
  {
    seed = 1,
    rateHz = 1,
    driftM = 2,
    jitterM = driftM > 0 ? 0.7 : 0,
    speedNoiseMps = driftM > 0 ? 0.25 : 0,
    startTimeMs = DEFAULT_START_TIME_MS,
  },
) {
  const { nextNormal } = createRandom(seed);
  const retention = Math.exp(-1 / (rateHz * DRIFT_CORRELATION_SEC));
  const driftStepM = driftM * Math.sqrt(1 - retention ** 2);
  const drift = { x: nextNormal(driftM), y: nextNormal(driftM) };
  return Array.from(
    { length: Math.floor(trajectory.durationSec * rateHz) + 1 },
    (_, index) => {
      const elapsedMs = Math.round((index * MS_PER_SECOND) / rateHz);
      const { x, y, speedMps, headingDeg } = trajectory.getStateAt(
        elapsedMs / MS_PER_SECOND,
      );
      drift.x = drift.x * retention + nextNormal(driftStepM);
      drift.y = drift.y * retention + nextNormal(driftStepM);
      return {
        t: startTimeMs + elapsedMs,
        ...toLatLon({
          x: x + drift.x + nextNormal(jitterM),
          y: y + drift.y + nextNormal(jitterM),
        }),
        speedKmh: Math.abs(speedMps + nextNormal(speedNoiseMps)) * KMH_PER_MPS,
        accuracyM: Math.max(4, 2 * driftM),
        headingDeg:
          (headingDeg + nextNormal(driftM > 0 ? HEADING_NOISE_DEG : 0) + 360) %
          360,
      };
    },
  );
}
