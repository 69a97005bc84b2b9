import { getPointAt, getSignedDistance, track, wrapDistance } from '../track';
import { getTurnDeg } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { createSegmentIndex, projectOntoLine } from './segmentIndex';

export const MATCH_RADIUS_M = 60;
const SEGMENTS_PER_CHUNK = 12;
const EXPECTED_MARGIN_M = 6;
const SEARCH_MARGIN_M = 30;
const SEARCH_SPEED_MARGIN_MPS = 10;
const MAX_SEARCH_AGE_SEC = 20;
const MAX_FORWARD_TURN_DEG = 100;
const REMATCH_ADVANTAGE_M = 10;

const findNearestOnCircuit = createSegmentIndex(
  Array.from(
    { length: Math.ceil(track.pointCount / SEGMENTS_PER_CHUNK) },
    (_, chunkIndex) => ({
      line: track,
      firstIndex: chunkIndex * SEGMENTS_PER_CHUNK,
      lastIndex: (chunkIndex + 1) * SEGMENTS_PER_CHUNK - 1,
    }),
  ),
);

function createMatch(fix, { offsetM, fractionalIndex }, previousMatch) {
  const distM = wrapDistance(fractionalIndex * track.stepM);
  const turnDeg =
    fix.headingDeg === null
      ? 0
      : getTurnDeg(getPointAt(distM).headingDeg, fix.headingDeg);
  return {
    fix,
    distM,
    offsetM,
    isFacingForward: Math.abs(turnDeg) <= MAX_FORWARD_TURN_DEG,
    // Null when the match does not continue the previous one.
    progressM: previousMatch && getSignedDistance(previousMatch.distM, distM),
  };
}

function projectBetween(fix, fromDistM, toDistM) {
  return projectOntoLine(
    track,
    Math.floor(fromDistM / track.stepM),
    Math.floor(toDistM / track.stepM),
    fix.x,
    fix.y,
  );
}

/** The usual case: the fix lies where its speed leads from the last match. */
function matchExpectedPosition(fix, previousMatch, elapsedSec) {
  const stepM = fix.speedMps * elapsedSec;
  const expectedDistM = previousMatch.distM + stepM;
  const projection = projectBetween(
    fix,
    expectedDistM - EXPECTED_MARGIN_M,
    expectedDistM + EXPECTED_MARGIN_M,
  );
  const match = createMatch(fix, projection, previousMatch);
  // At the edge of the range, the nearest point may lie beyond it.
  return Math.abs(match.progressM - stepM) < EXPECTED_MARGIN_M ? match : null;
}

function matchReachableRange(fix, previousMatch, elapsedSec) {
  const speedMps =
    Math.max(fix.speedMps, previousMatch.fix.speedMps) +
    SEARCH_SPEED_MARGIN_MPS;
  const aheadM = SEARCH_MARGIN_M + speedMps * elapsedSec;
  const behindM = previousMatch.isFacingForward ? SEARCH_MARGIN_M : aheadM;
  const projection = projectBetween(
    fix,
    previousMatch.distM - behindM,
    previousMatch.distM + aheadM,
  );
  return createMatch(fix, projection, previousMatch);
}

function matchNearPrevious(fix, previousMatch) {
  const elapsedSec = (fix.t - previousMatch.fix.t) / MS_PER_SECOND;
  if (elapsedSec < 0 || elapsedSec > MAX_SEARCH_AGE_SEC) {
    return null;
  }
  const match =
    matchExpectedPosition(fix, previousMatch, elapsedSec) ??
    matchReachableRange(fix, previousMatch, elapsedSec);
  return match.offsetM <= MATCH_RADIUS_M ? match : null;
}

/**
 * Returns a function that projects each fix onto the centreline, or gives null
 * beyond MATCH_RADIUS_M. It searches on from the last match, so that it cannot
 * jump between adjacent sections such as the two legs of the Karussell.
 */
export function createTrackMatcher() {
  let previousMatch = null;

  return function matchFix(fix) {
    let match = previousMatch && matchNearPrevious(fix, previousMatch);
    // Facing backwards can also mean that the adjacent section was matched.
    if (!match?.isFacingForward) {
      const radiusM = match
        ? match.offsetM - REMATCH_ADVANTAGE_M
        : MATCH_RADIUS_M;
      const nearest = radiusM > 0 ? findNearestOnCircuit(fix, radiusM) : null;
      match = nearest ? createMatch(fix, nearest, null) : match;
    }
    previousMatch = match ?? previousMatch;
    return match;
  };
}
