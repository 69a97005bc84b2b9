import { getPointAt, toLocalPoint, track } from '../track';
import { createSegmentIndex } from './segmentIndex';
import { MATCH_RADIUS_M } from './trackMatcher';

export const ROAD_SEARCH_RADIUS_M = 40;
// Pit and tourist lanes are too close to the circuit to be told apart from it.
const SEPARATE_ROAD_KINDS = ['road', 'gp'];
const STRETCH_LENGTH_M = 50;

const findNearestRoad = createSegmentIndex(
  track.roads
    .filter(road => SEPARATE_ROAD_KINDS.includes(road.kind))
    .flatMap(road => {
      const points = road.points.map(toLocalPoint);
      const line = {
        xM: points.map(point => point.x),
        yM: points.map(point => point.y),
      };
      return points
        .slice(1)
        .map((_, index) => ({ line, firstIndex: index, lastIndex: index }));
    }),
);

// Most stretches of the circuit have no road in reach of any matched fix.
const hasRoadByStretch = new Map();

function hasRoadNear(distM) {
  const stretchIndex = Math.round(distM / STRETCH_LENGTH_M);
  if (!hasRoadByStretch.has(stretchIndex)) {
    const radiusM =
      STRETCH_LENGTH_M / 2 + MATCH_RADIUS_M + ROAD_SEARCH_RADIUS_M;
    hasRoadByStretch.set(
      stretchIndex,
      findNearestRoad(getPointAt(stretchIndex * STRETCH_LENGTH_M), radiusM) !==
        null,
    );
  }
  return hasRoadByStretch.get(stretchIndex);
}

/** Returns the metres from a matched fix to the nearest road, or Infinity. */
export function getRoadOffsetM({ fix, distM }) {
  const nearest = hasRoadNear(distM)
    ? findNearestRoad(fix, ROAD_SEARCH_RADIUS_M)
    : null;
  return nearest?.offsetM ?? Infinity;
}
