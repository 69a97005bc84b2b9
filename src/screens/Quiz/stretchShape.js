import { line } from 'd3-shape';
import { toScreenPoint } from '../../components/map/camera';
import { sampleLine } from '../../engine/trajectory';
import { getForwardDistance, getPointAt, track } from '../../track';

const SURROUNDING_TRACK_M = 130;
const APPROACH_M = 350;
// The centreline starts to bend a little before a corner's entry.
const CONCEALED_APPROACH_M = 10;
const MARGIN_FRACTION = 0.12;
const MAX_POINT_COUNT = 300;

const createPath = line(
  point => point.x,
  point => point.y,
).digits(1);

/** Returns SVG points of a stretch, with `headingDeg` pointing up. */
function listRotatedPoints(startDistM, lengthM, headingDeg) {
  const camera = { x: 0, y: 0, anchorX: 0, anchorY: 0, zoom: 0, headingDeg };
  const points = sampleLine(track, startDistM, lengthM);
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points
    .filter((_, index) => index % stride === 0)
    .map(point => toScreenPoint(camera, point));
}

function createShape(startDistM, lengthM, headingDeg) {
  const points = listRotatedPoints(startDistM, lengthM, headingDeg);
  const left = Math.min(...points.map(point => point.x));
  const top = Math.min(...points.map(point => point.y));
  const width = Math.max(...points.map(point => point.x)) - left;
  const height = Math.max(...points.map(point => point.y)) - top;
  const size = Math.max(width, height);
  const margin = size * MARGIN_FRACTION;
  return {
    size,
    viewBox: [
      left - margin,
      top - margin,
      width + 2 * margin,
      height + 2 * margin,
    ].join(' '),
    trackPath: createPath(points),
    start: points[0],
    startHeadingDeg: getPointAt(startDistM).headingDeg - headingDeg,
    end: points[points.length - 1],
  };
}

/** Returns the whole circuit, north up, with `start` at the apex of `corner`. */
export function createCircuitShape(corner) {
  return createShape(corner.apexDistM, track.lengthM, 0);
}

function getApproachHeading(corner) {
  return getPointAt(corner.entryDistM - CONCEALED_APPROACH_M).headingDeg;
}

/** Returns the drawing of `corner` and the track on either side, in metres. */
export function createCornerShape(corner) {
  const headingDeg = getApproachHeading(corner);
  const lengthM = getForwardDistance(corner.entryDistM, corner.exitDistM);
  return {
    ...createShape(
      corner.entryDistM - SURROUNDING_TRACK_M,
      lengthM + 2 * SURROUNDING_TRACK_M,
      headingDeg,
    ),
    cornerPath: createPath(
      listRotatedPoints(corner.entryDistM, lengthM, headingDeg),
    ),
  };
}

/**
 * Returns the drawing of the track before `corner`. Neither the path nor the
 * view box depends on the corner itself. With `previousCorner`, the drawing
 * starts before that corner and highlights it.
 */
export function createApproachShape(corner, previousCorner) {
  const endDistM = corner.entryDistM - CONCEALED_APPROACH_M;
  if (!previousCorner) {
    return createShape(
      endDistM - APPROACH_M,
      APPROACH_M,
      getApproachHeading(corner),
    );
  }
  const { entryDistM, exitDistM } = previousCorner;
  const headingDeg = getApproachHeading(previousCorner);
  const lengthM = getForwardDistance(entryDistM, endDistM);
  const highlightLengthM = Math.min(
    lengthM,
    getForwardDistance(entryDistM, exitDistM),
  );
  return {
    ...createShape(
      entryDistM - SURROUNDING_TRACK_M,
      lengthM + SURROUNDING_TRACK_M,
      headingDeg,
    ),
    cornerPath: createPath(
      listRotatedPoints(entryDistM, highlightLengthM, headingDeg),
    ),
  };
}
