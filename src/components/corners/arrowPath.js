import { RADIANS_PER_DEGREE } from '../../utils/units';

// All lengths are in units of the square view box.
export const ARROW_VIEW_BOX_SIZE = 80;

const ARROW_SHAPES = {
  1: { turnDeg: 180, radius: 11, approachLength: 33, exitLength: 20 },
  2: { turnDeg: 145, radius: 13, approachLength: 30, exitLength: 15 },
  3: { turnDeg: 105, radius: 16, approachLength: 25, exitLength: 16 },
  4: { turnDeg: 75, radius: 22, approachLength: 17, exitLength: 16 },
  5: { turnDeg: 50, radius: 32, approachLength: 12, exitLength: 13 },
  6: { turnDeg: 25, radius: 54, approachLength: 12, exitLength: 13 },
};
const ARC_SEGMENT_COUNT = 24;
const BARB_LENGTH = 13;
const BARB_ANGLE_DEG = 140;

/** `headingDeg` runs clockwise from the top of the view box. */
function movePoint({ x, y }, headingDeg, length) {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return {
    x: x + length * Math.sin(headingRad),
    y: y - length * Math.cos(headingRad),
  };
}

function createPolylines(direction, severity) {
  const { turnDeg, radius, approachLength, exitLength } =
    ARROW_SHAPES[severity];
  const turnSign = direction === 'R' ? 1 : -1;
  const exitHeadingDeg = turnSign * turnDeg;
  const arcCentre = { x: turnSign * radius, y: -approachLength };
  const arc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const headingDeg = (exitHeadingDeg * index) / ARC_SEGMENT_COUNT;
    return movePoint(arcCentre, headingDeg - turnSign * 90, radius);
  });
  const tip = movePoint(arc[ARC_SEGMENT_COUNT], exitHeadingDeg, exitLength);
  return [
    [{ x: 0, y: 0 }, ...arc, tip],
    [
      movePoint(tip, exitHeadingDeg - BARB_ANGLE_DEG, BARB_LENGTH),
      tip,
      movePoint(tip, exitHeadingDeg + BARB_ANGLE_DEG, BARB_LENGTH),
    ],
  ];
}

function getCentringOffset(coordinates) {
  const centre = (Math.min(...coordinates) + Math.max(...coordinates)) / 2;
  return ARROW_VIEW_BOX_SIZE / 2 - centre;
}

/** Returns the SVG path of an arrow that bends more at a lower `severity`. */
export function createArrowPath(direction, severity) {
  const polylines = createPolylines(direction, severity);
  const offsetX = getCentringOffset(polylines.flat().map(point => point.x));
  const offsetY = getCentringOffset(polylines.flat().map(point => point.y));
  const formatPoint = ({ x, y }) =>
    `${(x + offsetX).toFixed(1)} ${(y + offsetY).toFixed(1)}`;
  return polylines
    .map(points => `M${points.map(formatPoint).join('L')}`)
    .join('');
}
