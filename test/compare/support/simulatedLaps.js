import { RUN_UP_M, simulateLaps } from '../../../dev/simulator/routes';
import { corners, track } from '../../../src/track';

const SLOW_ZONE_RADIUS_M = 25;
export const SLOW_SPEED_KMH = 36;

/** Simulates two flying laps that differ only at one corner of the second. */
export function simulateSlowCorner(cornerId, options) {
  const { apexDistM } = corners.find(corner => corner.id === cornerId);
  const drive = simulateLaps({
    lapCount: 2,
    limitSpeed: (distM, travelledM) =>
      travelledM > RUN_UP_M + track.lengthM &&
      Math.abs(distM - apexDistM) < SLOW_ZONE_RADIUS_M
        ? SLOW_SPEED_KMH / 3.6
        : Infinity,
    ...options,
  });
  const [startMs, middleMs, endMs] = [0, 1, 2].map(lapCount =>
    drive.getTimeAt(RUN_UP_M + lapCount * track.lengthM),
  );
  return {
    fixes: drive.fixes,
    trueLossMs: endMs - middleMs - (middleMs - startMs),
  };
}
