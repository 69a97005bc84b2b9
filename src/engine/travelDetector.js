import { clamp } from '../utils/math';
import { KMH_PER_MPS } from '../utils/units';

export const CRAWL_SPEED_MPS = 30 / KMH_PER_MPS;
export const STANDING_SPEED_MPS = 1.5;
const MIN_MOVING_DURATION_MS = 900;
const MIN_PROGRESS_M = 1;
// Without a measured speed, position drift alone looks like slow movement.
const MIN_UNMEASURED_PROGRESS_M = 20;
const WRONG_WAY_DISTANCE_M = 25;
// Bounds the memory of earlier travel in either direction.
const MAX_PROGRESS_M = 50;
// A car crawling this far from the centreline is in a car park.
const CAR_PARK_OFFSET_M = 25;

/**
 * Returns a function that classifies each match as 'forward', 'wrongWay' or
 * 'standing'. Corners are called only while it is 'forward'.
 */
export function createTravelDetector() {
  let movingSinceMs = null;
  let progressM = 0;

  return function detectTravel(match, speedMps) {
    const { fix } = match;
    if (
      speedMps < STANDING_SPEED_MPS ||
      (speedMps < CRAWL_SPEED_MPS && match.offsetM > CAR_PARK_OFFSET_M)
    ) {
      movingSinceMs = null;
      return 'standing';
    }
    if (movingSinceMs === null || match.progressM === null) {
      movingSinceMs = fix.t;
      progressM = Math.min(progressM, 0);
    } else {
      progressM = clamp(
        progressM + match.progressM,
        -MAX_PROGRESS_M,
        MAX_PROGRESS_M,
      );
    }
    if (progressM < -WRONG_WAY_DISTANCE_M) {
      return 'wrongWay';
    }
    const hasProgressed =
      fix.t - movingSinceMs >= MIN_MOVING_DURATION_MS &&
      progressM >=
        (fix.isSpeedMeasured ? MIN_PROGRESS_M : MIN_UNMEASURED_PROGRESS_M);
    return hasProgressed ? 'forward' : 'standing';
  };
}
